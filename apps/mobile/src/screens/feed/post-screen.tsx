import type { StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PagedList } from "@/components/app/paged-list";
import { Pending } from "@/components/app/pending";
import { CommentBox } from "@/components/feed/comment-box";
import { CommentRow } from "@/components/feed/comment-row";
import { PostDetail } from "@/components/feed/post-detail";
import { Notice } from "@/components/ui/notice";
import { StackScreen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { useReveal } from "@/hooks/use-reveal";
import { usePost } from "@/queries/feed";

function Discussion({ id }: { id: string }) {
  const { t } = useTranslation();
  const { post, error, isGone, comments } = usePost(id);
  const { ref, reveal } = useReveal(comments);
  if (isGone) {
    return (
      <Notice
        icon="eye-off-outline"
        title={t("feed.post.gone.title")}
        body={t("feed.post.gone.body")}
      />
    );
  }
  if (!post) return <Pending error={error} onRetry={comments.refresh} />;
  return (
    <>
      <PagedList
        ref={ref}
        list={comments}
        renderItem={({ item }) => (
          <CommentRow key={item.id} comment={item} postAuthorId={post.authorId} />
        )}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <PostDetail post={post} />
            <Section title={t("feed.comment.title")} />
          </View>
        }
        empty={
          <Notice
            icon="chatbubble-outline"
            title={t("feed.comment.empty.title")}
            body={t("feed.comment.empty.body")}
          />
        }
      />
      {!post.hidden && <CommentBox postId={id} onSent={reveal} />}
    </>
  );
}

export function PostScreen({ route: { params } }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("feed.post.title")}>
      <Discussion key={params.id} id={params.id} />
    </StackScreen>
  );
}
