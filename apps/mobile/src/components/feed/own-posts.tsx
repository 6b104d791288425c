import type { Post } from "@gunbegun/domain/api/feed";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Age } from "@/components/app/age";
import { HiddenPill } from "@/components/app/hidden-pill";
import { PagedList } from "@/components/app/paged-list";
import { HelpNumbers } from "@/components/support/help-numbers";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useFeedTrack } from "@/hooks/feed/use-feed-track";
import { useOwnPosts } from "@/queries/feed";

import { DeletePostButton } from "./delete-post-button";
import { PostCard } from "./post-card";

function hiddenReason({ hidden, underReview }: Post) {
  if (!hidden) return null;
  return underReview ? "feed.post.underReviewBody" : "feed.post.hiddenBody";
}

/** A post that cannot be opened: hidden, or on a track that its author has left. It can be deleted. */
function ClosedPost({ post }: { post: Post }) {
  const { t } = useTranslation();
  const reason = hiddenReason(post);
  return (
    <Card bare className="gap-2 px-4 pb-1 pt-4">
      <View className="flex-row flex-wrap items-center gap-2">
        {post.hidden && <HiddenPill underReview={post.underReview} />}
        <Age time={post.createdAt} />
      </View>
      <Text color={reason ? "quiet" : "ink"}>{reason ? t(reason) : post.text}</Text>
      {post.hidden && post.needsSupport && (
        <>
          <Text>{t("support.concern.body")}</Text>
          <HelpNumbers />
        </>
      )}
      <View className="-mr-2.5 items-end">
        <DeletePostButton id={post.id} />
      </View>
    </Card>
  );
}

function OwnPost({ post }: { post: Post }) {
  const isOpen = useFeedTrack().tracks.includes(post.track) && !post.hidden;
  return isOpen ? <PostCard post={post} /> : <ClosedPost key={post.id} post={post} />;
}

export function OwnPosts({ head }: { head: ReactNode }) {
  const { t } = useTranslation();
  const list = useOwnPosts();
  return (
    <PagedList
      list={list}
      renderItem={({ item }) => <OwnPost post={item} />}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {head}
          <Section title={t("people.profile.posts")} />
        </View>
      }
      empty={
        <Notice
          icon="create-outline"
          title={t("people.profile.empty.title")}
          body={t("people.profile.empty.body")}
        />
      }
    />
  );
}
