import { getPost, likePost, unlikePost, type LikeState } from "@gunbegun/domain/api/feed";

import { call } from "@/services/api/client";
import { showFailure } from "@/services/failure";
import { useLikeWishes } from "@/stores/feed-store";

import { editPosts, only } from "./feed-cache";

const wishFor = (id: string) => useLikeWishes.getState()[id];

function dropWish(id: string): void {
  const { [id]: _, ...others } = useLikeWishes.getState();
  useLikeWishes.setState(others, true);
}

const adopt = (id: string, { liked, likeCount }: LikeState) =>
  editPosts(only(id, (post) => ({ ...post, liked, likeCount })));

/** A call that failed may still have arrived, so the server is asked how things stand. */
async function recover(id: string): Promise<void> {
  const post = await call(getPost, { params: { id } }).catch(() => null);
  if (post && wishFor(id) === undefined) await adopt(id, post);
}

/** One call at a time for a post, so that slow replies cannot overtake each other. */
async function settle(id: string): Promise<void> {
  try {
    let sent: boolean | undefined;
    while (sent !== wishFor(id)) {
      sent = wishFor(id);
      const state = await call(sent ? likePost : unlikePost, { params: { id } });
      if (sent === wishFor(id)) await adopt(id, state);
    }
    dropWish(id);
  } catch (error) {
    const wish = wishFor(id) ?? false;
    dropWish(id);
    showFailure(error, () => setLiked(id, wish));
    await recover(id);
  }
}

/** Shows at once. However often it is called, the server ends up with the last wish. */
export function setLiked(id: string, liked: boolean): void {
  const isSettling = wishFor(id) !== undefined;
  useLikeWishes.setState({ [id]: liked });
  if (!isSettling) void settle(id);
}
