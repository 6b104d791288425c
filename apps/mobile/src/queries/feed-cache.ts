import { getMe, listMyPosts } from "@gunbegun/domain/api/account/profile";
import { getToday, type Today } from "@gunbegun/domain/api/circle";
import type { Endpoint } from "@gunbegun/domain/api/endpoint";
import { getFeed, getPost, type Post } from "@gunbegun/domain/api/feed";
import type { Page } from "@gunbegun/domain/api/fields";
import { getConfig } from "@gunbegun/domain/api/open";
import { TRACKS } from "@gunbegun/domain/tracks";
import { replaceEqualDeep, type InfiniteData, type QueryKey } from "@tanstack/react-query";

import { savedFeedShelf } from "@/stores/feed-store";

import { keyOf, queryClient } from "./client";

type Pages = InfiniteData<Page<Post>>;
/** Gives the same post back to leave it alone, or `null` to take it off the lists. */
type Edit = (post: Post) => Post | null;

const LISTS = [getFeed, listMyPosts];
const HOLDERS = [...LISTS, getPost, getToday];

const cached = <Data>(endpoint: Endpoint) =>
  queryClient.getQueriesData<Data>({ queryKey: keyOf(endpoint) });

/** Unlike `setQueryData`, this does not make an old answer pass for a fresh one. */
function rewrite<Data>(endpoint: Endpoint, change: (data: Data) => Data): void {
  for (const [queryKey, data] of cached<Data>(endpoint)) {
    if (data)
      queryClient
        .getQueryCache()
        .find({ queryKey })
        ?.setState({ data: change(data) });
  }
}

/** Changes every copy that the phone holds. A post that is left alone does not render again. */
export function editPostsNow(edit: Edit): void {
  const editAll = (posts: Post[]) => posts.flatMap((post) => edit(post) ?? []);
  for (const list of LISTS) {
    rewrite<Pages>(list, (data) => ({
      ...data,
      pages: data.pages.map((page) => ({ ...page, items: editAll(page.items) })),
    }));
  }
  rewrite<Post>(getPost, (post) => edit(post) ?? post);
  rewrite<Today>(getToday, (today) =>
    replaceEqualDeep(today, { ...today, answers: editAll(today.answers) }),
  );
  for (const track of TRACKS) {
    void savedFeedShelf.update((posts) => replaceEqualDeep(posts, editAll(posts)), track);
  }
}

/** A read that is under way may bring back what was true before, so its answer is edited too. */
export async function editPosts(edit: Edit): Promise<void> {
  editPostsNow(edit);
  const reads = HOLDERS.flatMap((endpoint) =>
    queryClient.getQueryCache().findAll({ queryKey: keyOf(endpoint), fetchStatus: "fetching" }),
  );
  if (reads.length === 0) return;
  await Promise.allSettled(reads.map((read) => read.promise));
  editPostsNow(edit);
}

export const only =
  (id: string, edit: Edit): Edit =>
  (post) =>
    post.id === id ? edit(post) : post;

/** Lets a post's own page show a list's copy until the server answers. */
export function borrowListed(id: string): void {
  const listed = [
    ...LISTS.flatMap((list) => cached<Pages>(list))
      .flatMap(([, data]) => data?.pages ?? [])
      .flatMap((page) => page.items),
    ...cached<Today>(getToday).flatMap(([, today]) => today?.answers ?? []),
    ...TRACKS.flatMap((track) => savedFeedShelf.peek(track) ?? []),
  ].find((post) => post.id === id);
  const key = keyOf(getPost, { params: { id } });
  if (listed) queryClient.setQueryData(key, listed, { updatedAt: 0 });
}

/** The next read of a feed starts from its top, instead of going through every page again. */
export const dropLaterPages = (): void =>
  rewrite<Pages>(getFeed, ({ pages, pageParams }) => ({
    pages: pages.slice(0, 1),
    pageParams: pageParams.slice(0, 1),
  }));

/** Empties the feeds too, which brings the one on screen back to its newest post. */
export const restartFeeds = (): Promise<void> =>
  queryClient.resetQueries({ queryKey: keyOf(getFeed) });

/** The feed is edited, so that the reader keeps their place. All else that can name people goes. */
export function forgetPerson(id: string): void {
  const isKept = ([path]: QueryKey) => [getFeed, getMe, getConfig].some((e) => e.path === path);
  void editPosts((post) => (post.authorId === id ? null : post));
  void queryClient.resetQueries({ predicate: ({ queryKey }) => !isKept(queryKey) });
}
