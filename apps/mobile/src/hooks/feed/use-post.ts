import { getMe, listMyPosts } from "@gunbegun/domain/api/account/profile";
import { getToday } from "@gunbegun/domain/api/circle";
import {
  createComment,
  deleteComment,
  deletePost,
  getPost,
  listComments,
} from "@gunbegun/domain/api/feed";
import { replaceEqualDeep, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { queryOf, refetch } from "@/queries/client";
import { borrowListed, editPosts, editPostsNow, only } from "@/queries/feed-cache";
import { useServerAction } from "@/queries/use-server";
import { useServerList } from "@/queries/use-server-list";
import { failureCode } from "@/services/api/api-error";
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
      showToast(t("feed.post.deleted"));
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
      if (!comment.needsSupport) showToast(t("feed.comment.sent"));
    },
  });
}

export function useDeleteComment(id: string, onDeleted: () => void) {
  const { t } = useTranslation();
  const { run, isPending } = useServerAction(deleteComment, {
    changes: COMMENT_CHANGES,
    onDone: () => {
      onDeleted();
      showToast(t("feed.comment.deleted"));
    },
  });
  return { remove: () => run({ params: { id } }), isPending };
}
