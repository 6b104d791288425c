import type { Post } from "@gunbegun/domain/api/feed";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Age } from "@/components/app/age";
import { HiddenPill } from "@/components/app/hidden-pill";
import { ReportSheet } from "@/components/moderation/report-sheet";
import { PersonLink } from "@/components/people/person-line";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useUser } from "@/hooks/account/use-user";
import { useConfig } from "@/hooks/use-config";
import { useLeave } from "@/hooks/use-leave";

import { DeletePostButton } from "./delete-post-button";
import { LikeButton } from "./post-actions";

function AnsweredQuestion({ quoteId }: { quoteId: number }) {
  const { t } = useTranslation();
  const quote = useConfig().quotes.find(({ id }) => id === quoteId);
  if (!quote) return null;
  return (
    <Card tone="amber" washed className="items-start gap-2">
      <Pill tone="amber" label={t("circle.talk")} />
      <Text variant="strong">{quote.question}</Text>
    </Card>
  );
}

export function PostDetail({ post }: { post: Post }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<"report" | "worry" | null>(null);
  const isOwn = useUser().id === post.authorId;
  const leave = useLeave();
  return (
    <View className="gap-3">
      {post.quoteId !== null && <AnsweredQuestion quoteId={post.quoteId} />}
      <Card bare className="gap-2 px-4 pb-1 pt-3">
        <PersonLink person={post.author} detail={<Age time={post.createdAt} />} />
        <Text selectable>{post.text}</Text>
        <View className="-mx-2.5 flex-row flex-wrap items-center justify-between">
          <LikeButton post={post} />
          {post.hidden && <HiddenPill underReview={post.underReview} />}
          {isOwn ? (
            <DeletePostButton id={post.id} onDeleted={leave} />
          ) : (
            <Button
              small
              variant="ghost"
              icon="flag-outline"
              label={t("moderation.report.action")}
              onPress={() => setSheet("report")}
            />
          )}
        </View>
      </Card>
      {!isOwn && (
        <Button
          small
          variant="ghost"
          icon="hand-left-outline"
          label={t("moderation.worry.action")}
          onPress={() => setSheet("worry")}
          className="-my-2 -mr-1.5 self-end"
        />
      )}
      {sheet && (
        <ReportSheet
          targetType="post"
          targetId={post.id}
          worried={sheet === "worry"}
          onClose={() => setSheet(null)}
        />
      )}
    </View>
  );
}
