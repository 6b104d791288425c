import { getMe, listMyPosts } from "@gunbegun/domain/api/account/profile";
import { getUnread } from "@gunbegun/domain/api/activity";
import { getToday } from "@gunbegun/domain/api/circle";
import type { Endpoint } from "@gunbegun/domain/api/endpoint";
import {
  createComment,
  createPost,
  deleteComment,
  deletePost,
  getFeed,
  getPost,
  listComments,
  type FeedFilter,
} from "@gunbegun/domain/api/feed";
import type { Page } from "@gunbegun/domain/api/fields";
import { listTeachers } from "@gunbegun/domain/api/teachers";
import type { Track } from "@gunbegun/domain/tracks";
import { replaceEqualDeep, type InfiniteData, type Query } from "@tanstack/react-query";
import { useEffect } from "react";

import { failureCode, isPassing } from "@/services/api/api-error";
import { call } from "@/services/api/client";

import { keyOf, PLACE_KEPT_FOR, queryClient, refetch, refresh } from "./client";
import {
  borrowListed,
  dropLaterPages,
  editPosts,
  editPostsNow,
  only,
  restartFeeds,
} from "./feed-cache";
import { mutationOf, type Mutation } from "./mutation";
import { useServerQuery } from "./use-server";
import { useServerList } from "./use-server-list";

function refreshFeed(): Promise<void> {
  dropLaterPages();
  return refresh(getFeed, getToday, listTeachers, getUnread);
}

export const useFeedPages = (track: Track, filter: FeedFilter | undefined) => ({
  ...useServerList(getFeed, { query: { track, filter } }, { pagesReadAgain: 3 }),
  refresh: refreshFeed,
});

export function rewindFeeds(): Promise<void> {
  dropLaterPages();
  return refetch(getFeed);
}

const isScrolled = ({ queryKey }: Query): boolean =>
  (queryClient.getQueryData<InfiniteData<unknown>>(queryKey)?.pages.length ?? 0) > 1;

export function restartFeedsIfLeftLong(): void {
  const feeds = queryClient.getQueryCache().findAll({ queryKey: keyOf(getFeed) });
  const isOld = ({ state }: Query) => Date.now() - state.dataUpdatedAt >= PLACE_KEPT_FOR;
  if (feeds.some((feed) => isScrolled(feed) && isOld(feed))) void restartFeeds();
}

export const useOwnPosts = () => useServerList(listMyPosts, { query: {} });

/** Opens with a list's copy of the post, and hands what the server says of it back to the lists. */
export function usePost(id: string) {
  useEffect(() => borrowListed(id), [id]);
  const { data: post, error } = useServerQuery(getPost, { params: { id } });
  const comments = useServerList(listComments, { params: { id }, query: {} });
  const isGone = failureCode(error) === "not_found";

  useEffect(() => {
    if (isGone) void editPosts(only(id, () => null));
    else if (post) editPostsNow(only(id, (old) => replaceEqualDeep(old, post)));
  }, [id, post, isGone]);

  return {
    post: isGone ? undefined : post,
    error,
    isGone,
    comments: { ...comments, refresh: () => refresh(getPost, listComments) },
  };
}

type ById = { params: { id: string } };

/** A deletion has worked if the thing is gone, whatever became of the reply. */
const checkedBy = (
  isGone: (id: string) => Promise<boolean>,
  deletion: Mutation<ById, void>,
): Mutation<ById, void> => ({
  ...deletion,
  send: (input, key) =>
    deletion.send(input, key).catch(async (error: unknown) => {
      if (failureCode(error) === "not_found") return;
      if (!isPassing(error) || !(await isGone(input.params.id))) throw error;
    }),
});

/** Reads the lists on screen again, and gives the ids in each. A list that fails keeps its own. */
async function listedIds(list: Endpoint): Promise<string[][]> {
  const open = { queryKey: keyOf(list), type: "active" } as const;
  await queryClient.refetchQueries(open);
  return queryClient
    .getQueriesData<InfiniteData<Page<{ id: string }>>>(open)
    .map(([, data]) => (data?.pages ?? []).flatMap(({ items }) => items.map(({ id }) => id)));
}

async function isPostGone(id: string): Promise<boolean> {
  const isMissing = await call(getPost, { params: { id } }).then(
    () => false,
    (error: unknown) => failureCode(error) === "not_found",
  );
  // A post that is hidden, or on a track that its author has left, opens no more but is still listed.
  return isMissing && !(await listedIds(listMyPosts)).flat().includes(id);
}

async function isCommentGone(id: string): Promise<boolean> {
  const lists = await listedIds(listComments);
  return lists.length > 0 && !lists.flat().includes(id);
}

export const postMutation = mutationOf(createPost, {
  apply: () => void restartFeeds(),
  stale: [getMe],
});

export const deletePostMutation = checkedBy(
  isPostGone,
  mutationOf(deletePost, {
    apply: (_, { params }) => void editPosts(only(params.id, () => null)),
    stale: [getMe],
  }),
);

const commenting = { stale: [listComments, getPost, getMe] };

export const commentMutation = mutationOf(createComment, commenting);
export const deleteCommentMutation = checkedBy(
  isCommentGone,
  mutationOf(deleteComment, commenting),
);
