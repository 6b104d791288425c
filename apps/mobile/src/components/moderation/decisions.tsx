import type { QueueItem } from "@gunbegun/domain/api/moderation";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { RowGroup, SwitchRow } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useDismissMailbox, useReportDecision } from "@/hooks/moderation/use-moderation";

type SheetProps = {
  title: string;
  body: string;
  confirmLabel: string;
  /** Something more that the decision can do, which is off at first. */
  option?: string;
  onConfirm: (withOption: boolean) => void;
  onClose: () => void;
};

function DecisionSheet({ title, body, confirmLabel, option, onConfirm, onClose }: SheetProps) {
  const { t } = useTranslation();
  const [withOption, setWithOption] = useState(false);
  function confirm() {
    onClose();
    onConfirm(withOption);
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="quiet">{body}</Text>
      {option && (
        <RowGroup>
          <SwitchRow label={option} value={withOption} onChange={setWithOption} />
        </RowGroup>
      )}
      <Button variant="danger" label={confirmLabel} onPress={confirm} />
      <Button variant="ghost" label={t("common.cancel")} onPress={onClose} />
    </Sheet>
  );
}

/** Reporters who share a mailbox are likely one person, and all their reports go at once. */
export function SharedMailbox({ item: { id, sharedMailbox } }: { item: QueueItem }) {
  const { t } = useTranslation();
  const { dismiss, isPending } = useDismissMailbox(id);
  const [isAsking, setAsking] = useState(false);
  if (!sharedMailbox) return null;
  const { reporters, targetCount } = sharedMailbox;
  const names = reporters.map(({ displayName }) => displayName).join(", ");
  return (
    <View className="items-start gap-1.5 border-l-2 border-line pl-3">
      <Text variant="label">{t("moderation.mailbox.mark", { value: reporters.length })}</Text>
      <Text variant="detail" color="quiet" className="max-w-full">
        {t("moderation.mailbox.detail", { names, value: targetCount })}
      </Text>
      <Button
        small
        variant="outline"
        label={t("moderation.mailbox.action")}
        busy={isPending}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <DecisionSheet
          title={t("moderation.mailbox.title")}
          body={t("moderation.mailbox.body")}
          confirmLabel={t("moderation.mailbox.action")}
          option={t("moderation.mailbox.suspend")}
          onConfirm={dismiss}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}

export function Decisions({ item }: { item: QueueItem }) {
  const { t } = useTranslation();
  const { hide, dismiss, acknowledge, suspend, isPending } = useReportDecision(item);
  const [isAsking, setAsking] = useState(false);
  const button = { small: true, variant: "outline", disabled: isPending } as const;
  const isDeleted = item.authorStatus === "deleted";
  const isAboutName = item.targetType === "user" && !isDeleted;
  return (
    <View className="flex-row flex-wrap gap-2">
      {item.canAcknowledge && (
        <Button {...button} label={t("moderation.reports.acknowledge")} onPress={acknowledge} />
      )}
      {(item.reportCount > 0 || !item.canAcknowledge) && (
        <Button
          {...button}
          label={t(`moderation.reports.${item.underReview ? "publish" : "dismiss"}`)}
          onPress={dismiss}
        />
      )}
      {!isDeleted && (
        <Button
          {...button}
          label={t(`moderation.reports.${isAboutName ? "removeName" : "hide"}`)}
          onPress={hide}
        />
      )}
      {!item.authorIsModerator && (
        <Button
          {...button}
          variant="danger"
          label={t("moderation.reports.suspend")}
          onPress={() => setAsking(true)}
        />
      )}
      {isAsking && (
        <DecisionSheet
          title={t("moderation.reports.suspendTitle", { name: item.author.displayName })}
          body={t(`moderation.reports.${isDeleted ? "suspendDeleted" : "suspendBody"}`)}
          confirmLabel={t("moderation.reports.suspend")}
          option={isAboutName ? t("moderation.reports.alsoRemoveName") : undefined}
          onConfirm={suspend}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}
