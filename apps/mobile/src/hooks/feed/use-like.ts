import type { Post } from "@gunbegun/domain/api/feed";

import { setLiked, useWantedLikes } from "@/queries/feed-likes";
import { haptics } from "@/services/haptics";

/** A tap is laid over the server's figures, so a refresh in between neither undoes nor doubles it. */
export function useLike(post: Post) {
  const liked = useWantedLikes((wanted) => wanted[post.id]) ?? post.liked;
  return {
    liked,
    likeCount: post.likeCount + Number(liked) - Number(post.liked),
    toggle: () => {
      haptics.select();
      setLiked(post.id, !liked);
    },
  };
}
