import { getToday } from "@gunbegun/domain/api/circle";
import {
  createComment,
  deleteComment,
  deletePost,
  getPost,
  listComments,
} from "@gunbegun/domain/api/feed";
import { getMe, listMyPosts } from "@gunbegun/domain/api/me";
import { replaceEqualDeep, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { borrowListed, editPosts, editPostsNow, only } from "@/background/post-cache";
import { useServerAction } from "@/hooks/server/use-server";
import { useServerList } from "@/hooks/server/use-server-list";
import { failureCode } from "@/services/api/api-error";
import { queryOf, refetch } from "@/services/api/queries";
import { showToast } from "@/services/toast";

import { useDraftSending } from "./use-draft-sending";

const COMMENT_CHANGES = [listComments, getPost, getMe];

/** Opens with a list's copy of the post, and hands what the server says of it back to the lists. */
export function usePost(id: string) {
  useEffect(() => borrowListed(id), [id]);
  const { data: post, error } = useQuery({
    ...queryOf(getPost, { params: { id } }),
    staleTime: 0,
  });
  const comments = useServerList(listComments, { params: { id }, query: {} });
  const isGone = failureCode(error) === "not_found";

  useEffect(() => {
    if (isGone) void editPosts(only(id, () => null)).then(() => refetch(listMyPosts));
    else if (post) editPostsNow(only(id, (old) => replaceEqualDeep(old, post)));
  }, [id, post, isGone]);

  const refresh = () => refetch(getPost, listComments);
  return { post: isGone ? undefined : post, error, isGone, comments: { ...comments, refresh } };
}

export function useDeletePost(id: string, onDeleted: () => void) {
  const { t } = useTranslation();
  const { run, isPending } = useServerAction(deletePost, {
    changes: [getMe, getToday],
    onDone: () => {
      onDeleted();
      void editPosts(only(id, () => null));
      showToast(t("community.post.deleted"));
    },
  });
  return { remove: () => run({ params: { id } }), isPending };
}

export function useCommentComposer(postId: string, onSent: (commentId: string) => void) {
  const { t } = useTranslation();
  return useDraftSending(createComment, {
    place: `comment-${postId}`,
    inputOf: (text) => ({ params: { id: postId }, body: { text } }),
    changes: COMMENT_CHANGES,
    onSent: (comment) => {
      onSent(comment.id);
      if (!comment.needsSupport) showToast(t("community.comment.sent"));
    },
  });
}

export function useDeleteComment(id: string, onDeleted: () => void) {
  const { t } = useTranslation();
  const { run, isPending } = useServerAction(deleteComment, {
    changes: COMMENT_CHANGES,
    onDone: () => {
      onDeleted();
      showToast(t("community.comment.deleted"));
    },
  });
  return { remove: () => run({ params: { id } }), isPending };
}
