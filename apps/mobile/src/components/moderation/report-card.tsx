import type { QueueItem } from "@gunbegun/domain/api/moderation";
import { REPORTS_TO_HIDE } from "@gunbegun/domain/community";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Age } from "@/components/feed/age";
import { HiddenPill } from "@/components/feed/hidden-pill";
import { PersonLine } from "@/components/people/person-line";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useReportDecision } from "@/hooks/moderation/use-moderation";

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

function Decisions({ item }: Props) {
  const { t } = useTranslation();
  const { hide, dismiss, suspend, isPending } = useReportDecision(item.id);
  const [isAsking, setAsking] = useState(false);
  const button = { small: true, variant: "outline", disabled: isPending } as const;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        {...button}
        label={t(`moderation.reports.${item.needsSupport ? "acknowledge" : "dismiss"}`)}
        onPress={dismiss}
      />
      {item.targetType !== "user" && (
        <Button {...button} label={t("moderation.reports.hide")} onPress={hide} />
      )}
      <Button
        {...button}
        variant="danger"
        label={t("moderation.reports.suspend")}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t("moderation.reports.suspendTitle", { name: item.author.displayName })}
          body={t("moderation.reports.suspendBody")}
          confirmLabel={t("moderation.reports.suspend")}
          onConfirm={() => {
            setAsking(false);
            suspend();
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}

export function ReportCard({ item }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reasons = item.reasons.map((reason) => t(`moderation.report.reasons.${reason}`)).join(", ");
  return (
    <View role="article">
      <Card tone={item.needsSupport ? "blue" : undefined} className="gap-3">
        <View className="flex-row flex-wrap gap-1.5">
          {item.needsSupport && (
            <Pill tone="blue" icon="heart" label={t("moderation.reports.needsSupport")} />
          )}
          <Pill label={t(`moderation.targets.${item.targetType}`)} />
          {item.hidden && <HiddenPill underReview={item.reportCount >= REPORTS_TO_HIDE} />}
          {item.authorStatus === "suspended" && (
            <Pill tone="orange" label={t("moderation.reports.suspended")} />
          )}
        </View>
        <PersonLine person={item.author} detail={<Age time={item.createdAt} />} />
        <Context item={item} />
        <Text selectable>{item.text}</Text>
        <Text variant="detail" color="quiet">
          {item.reportCount > 0
            ? t("moderation.reports.reporters", { value: item.reportCount, reasons })
            : t("moderation.reports.supportHint")}
        </Text>
        {item.targetType === "post" && (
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
