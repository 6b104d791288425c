import { getPost, likePost, unlikePost, type LikeState } from "@gunbegun/domain/api/feed";
import { create } from "zustand";

import { call } from "@/services/api/client";
import { showFailure } from "@/services/failure";

import { editPosts, only } from "./feed-cache";

/** Likes and unlikes that are shown but not yet confirmed by the server, by post. */
export const useWantedLikes = create<Partial<Record<string, boolean>>>(() => ({}));

const wantedFor = (id: string) => useWantedLikes.getState()[id];

function dropWanted(id: string): void {
  const { [id]: _, ...others } = useWantedLikes.getState();
  useWantedLikes.setState(others, true);
}

const adopt = (id: string, { liked, likeCount }: LikeState) =>
  editPosts(only(id, (post) => ({ ...post, liked, likeCount })));

/** A call that failed may still have arrived, so the server is asked how things stand. */
async function recover(id: string): Promise<void> {
  const post = await call(getPost, { params: { id } }).catch(() => null);
  if (post && wantedFor(id) === undefined) await adopt(id, post);
}

/** One call at a time for a post, so that slow replies cannot overtake each other. */
async function settle(id: string): Promise<void> {
  try {
    let sent: boolean | undefined;
    while (sent !== wantedFor(id)) {
      sent = wantedFor(id);
      const state = await call(sent ? likePost : unlikePost, { params: { id } });
      if (sent === wantedFor(id)) await adopt(id, state);
    }
    dropWanted(id);
  } catch (error) {
    const wanted = wantedFor(id) ?? false;
    dropWanted(id);
    showFailure(error, () => setLiked(id, wanted));
    await recover(id);
  }
}

/** Shows at once. However often it is called, the server ends up with the last choice. */
export function setLiked(id: string, liked: boolean): void {
  const isSettling = wantedFor(id) !== undefined;
  useWantedLikes.setState({ [id]: liked });
  if (!isSettling) void settle(id);
}
