import type { FeedFilter, Post } from "@gunbegun/domain/api/feed";
import { startOfDay } from "@gunbegun/domain/days";
import type { Track } from "@gunbegun/domain/tracks";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PagedList } from "@/components/app/paged-list";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { Text } from "@/components/ui/text";
import { useFeed } from "@/hooks/feed/use-feed";
import { useToday } from "@/stores/clock-store";

import { FeedHead } from "./feed-head";
import { PostCard } from "./post-card";

/** Further down than this, posts that come or go above the reader do not move what they read. */
const HEAD_HEIGHT = 400;

/** A place to stop: what follows is from earlier days. */
function DayEnd({ hasPostsAbove }: { hasPostsAbove: boolean }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 pb-5 pt-2">
      <View className="h-px grow bg-line" />
      <Text variant="label" color="quiet" className="shrink text-center">
        {t(hasPostsAbove ? "feed.endOfToday" : "feed.earlier")}
      </Text>
      <View className="h-px grow bg-line" />
    </View>
  );
}

function EmptyFeed({ filter = "all" }: { filter?: FeedFilter | "all" }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      icon="chatbubbles-outline"
      title={t(`feed.empty.${filter}.title`)}
      body={t(`feed.empty.${filter}.body`)}
    >
      {filter === "friends" && (
        <Button
          small
          variant="outline"
          label={t("people.person.add")}
          onPress={() => navigation.navigate("Friends")}
        />
      )}
    </Notice>
  );
}

export function Feed({ track }: { track: Track }) {
  const [filter, setFilter] = useState<FeedFilter>();
  const [isPastHead, setPastHead] = useState(false);
  const feed = useFeed(track, filter);
  const midnight = startOfDay(useToday());
  const firstEarlier = feed.items?.findIndex((post) => Date.parse(post.createdAt) < midnight);
  const renderItem = ({ item, index }: { item: Post; index: number }) => (
    <>
      {index === firstEarlier && <DayEnd hasPostsAbove={index > 0} />}
      <PostCard post={item} />
    </>
  );
  return (
    <PagedList
      list={feed}
      onScroll={({ nativeEvent }) => setPastHead(nativeEvent.contentOffset.y > HEAD_HEIGHT)}
      maintainVisibleContentPosition={{ disabled: !isPastHead }}
      renderItem={renderItem}
      empty={<EmptyFeed filter={filter} />}
      ListHeaderComponent={
        <FeedHead
          track={track}
          filter={filter}
          onFilter={setFilter}
          onRefresh={feed.refresh}
          isSaved={feed.isSaved}
        />
      }
    />
  );
}
