import type { Post } from "@gunbegun/domain/api/feed";

import { setLiked } from "@/queries/feed-likes";
import { haptics } from "@/services/haptics";
import { useLikeWishes } from "@/stores/feed-store";

/** The wish is laid over the server's figures, so a refresh in between neither undoes nor doubles it. */
export function useLike(post: Post) {
  const liked = useLikeWishes((wishes) => wishes[post.id]) ?? post.liked;
  return {
    liked,
    likeCount: post.likeCount + Number(liked) - Number(post.liked),
    toggle: () => {
      haptics.select();
      setLiked(post.id, !liked);
    },
  };
}
