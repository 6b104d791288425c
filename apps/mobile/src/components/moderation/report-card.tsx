import type { QueueItem } from "@gunbegun/domain/api/moderation";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Age } from "@/components/app/age";
import { HiddenPill } from "@/components/app/hidden-pill";
import { PersonLine } from "@/components/people/person-line";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";

import { Decisions, SharedMailbox } from "./decisions";

type Props = { item: QueueItem };

/** The messages before a reported one, which its reporter agreed to show. */
function Context({ item: { context, author } }: Props) {
  const { t } = useTranslation();
  if (context.length === 0) return null;
  return (
    <View className="gap-2 border-l-2 border-line pl-3">
      <Text variant="label" color="quiet">
        {t("moderation.reports.context")}
      </Text>
      {context.map(({ fromAuthor, text }, index) => (
        <View key={index}>
          <Text variant="caption" color="quiet">
            {fromAuthor ? author.displayName : t("moderation.reports.reporter")}
          </Text>
          <Text variant="detail">{text}</Text>
        </View>
      ))}
    </View>
  );
}

/** Who raised it, and why. */
function Origin({
  item: { reasons, reportCount, worriedCount, needsSupport, listedAsAbuse, approvalNote },
}: Props) {
  const { t } = useTranslation();
  const named = reasons.map((reason) => t(`moderation.report.reasons.${reason}`)).join(", ");
  const support = listedAsAbuse ? "supportAndListed" : "supportHint";
  const lines = [
    worriedCount > 0 && t("moderation.reports.worried", { value: worriedCount }),
    reportCount > 0
      ? t("moderation.reports.reporters", { value: reportCount, reasons: named })
      : t(`moderation.reports.${needsSupport ? support : "listed"}`),
    approvalNote !== null && t("moderation.reports.approvalNote", { note: approvalNote }),
  ];
  return (
    <Text variant="detail" color="quiet">
      {lines.filter(Boolean).join("\n")}
    </Text>
  );
}

export function ReportCard({ item }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View role="article">
      <Card tone={item.needsSupport ? "blue" : undefined} className="gap-3">
        <View className="flex-row flex-wrap gap-1.5">
          {item.needsSupport && (
            <Pill tone="blue" icon="heart" label={t("moderation.reports.needsSupport")} />
          )}
          <Pill label={t(`moderation.targets.${item.targetType}`)} />
          {item.hidden && <HiddenPill underReview={item.underReview} />}
          {item.authorStatus !== "active" && (
            <Pill tone="orange" label={t(`moderation.reports.${item.authorStatus}`)} />
          )}
        </View>
        <PersonLine person={item.author} detail={<Age time={item.createdAt} />} />
        <Context item={item} />
        <Text selectable>{item.text}</Text>
        <Origin item={item} />
        <SharedMailbox key={`mailbox ${item.id}`} item={item} />
        {item.targetType === "post" && item.authorStatus !== "deleted" && (
          <Button
            small
            variant="ghost"
            icon="open-outline"
            label={t("moderation.reports.open")}
            onPress={() => navigation.navigate("Post", { id: item.targetId })}
            className="-my-2 -ml-4 self-start"
          />
        )}
        <Decisions key={item.id} item={item} />
      </Card>
    </View>
  );
}
