import type { Post } from "@gunbegun/domain/api/feed";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useLike } from "@/hooks/feed/use-like";

const ACTION = "min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 px-2.5";

function Count({ value }: { value: number }) {
  if (value === 0) return null;
  return (
    <Text variant="label" color="quiet">
      {value}
    </Text>
  );
}

export function LikeButton({ post }: { post: Post }) {
  const { t } = useTranslation();
  const { liked, likeCount, toggle } = useLike(post);
  const label = t(liked ? "feed.post.unlike" : "feed.post.like");
  return (
    <Touchable
      aria-label={likeCount > 0 ? t("feed.post.likes", { label, value: likeCount }) : label}
      disabled={post.hidden}
      onPress={toggle}
      className={ACTION}
    >
      <Icon name={liked ? "heart" : "heart-outline"} size={20} tone={liked ? "pink" : "grey"} />
      <Count value={likeCount} />
    </Touchable>
  );
}

export function CommentsButton({ value, onPress }: { value: number; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={value > 0 ? t("feed.post.comments", { value }) : t("feed.post.writeComment")}
      onPress={onPress}
      className={ACTION}
    >
      <Icon name="chatbubble-outline" size={19} tone="grey" />
      <Count value={value} />
    </Touchable>
  );
}
