import type { Post } from "@gunbegun/domain/api/feed";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Age } from "@/components/app/age";
import { HiddenPill } from "@/components/app/hidden-pill";
import { PersonLink } from "@/components/people/person-line";
import { Card } from "@/components/ui/card";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

import { CommentsButton, LikeButton } from "./post-actions";

/** A post of many short lines would otherwise fill the feed. Its own page shows all of it. */
const MAX_LINES = 14;

export function PostCard({ post }: { post: Post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = () => navigation.navigate("Post", { id: post.id });
  return (
    <View role="article">
      <Card bare className="px-4 pb-1 pt-3">
        <PersonLink person={post.author} detail={<Age time={post.createdAt} />} />
        <Touchable onPress={open} className="min-h-11 justify-center pt-2">
          <Text numberOfLines={MAX_LINES}>{post.text}</Text>
        </Touchable>
        <View className="-ml-2.5 flex-row flex-wrap items-center">
          <LikeButton post={post} />
          <CommentsButton value={post.commentCount} onPress={open} />
          <View className="max-w-full grow flex-row flex-wrap justify-end gap-1.5 py-2">
            {post.hidden && <HiddenPill underReview={post.underReview} />}
            {post.quoteId !== null && <Pill tone="amber" label={t("circle.talk")} />}
          </View>
        </View>
      </Card>
    </View>
  );
}
