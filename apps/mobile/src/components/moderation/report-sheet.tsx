import {
  REPORT_CONTEXT_MESSAGES,
  REPORT_REASONS,
  type ReportReason,
  type ReportTarget,
} from "@gunbegun/domain/community";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { RowGroup, SwitchRow } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useReport } from "@/hooks/moderation/use-report";

type Props = { targetType: ReportTarget; targetId: string; onClose: () => void };

export function ReportSheet({ targetType, targetId, onClose }: Props) {
  const { t } = useTranslation();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [withContext, setWithContext] = useState(false);
  const report = reason && { targetType, targetId, reason, withContext };
  const { submit, isPending } = useReport(report, onClose);
  const send = (
    <Button
      label={t("moderation.report.send")}
      disabled={!reason}
      busy={isPending}
      onPress={submit}
    />
  );
  return (
    <Sheet title={t(`moderation.report.titles.${targetType}`)} onClose={onClose} footer={send}>
      <Text color="quiet">{t("moderation.report.hint")}</Text>
      <View role="radiogroup" aria-label={t("moderation.report.reason")}>
        <RowGroup>
          {REPORT_REASONS.map((each) => (
            <Touchable
              key={each}
              role="radio"
              aria-checked={each === reason}
              onPress={() => setReason(each)}
              className="min-h-13 flex-row items-center gap-3 px-4 py-2"
            >
              <Icon name={each === reason ? "radio-button-on" : "radio-button-off"} />
              <Text className="flex-1">{t(`moderation.report.reasons.${each}`)}</Text>
            </Touchable>
          ))}
        </RowGroup>
      </View>
      {reason === "harmful" && <Text variant="label">{t("moderation.report.urgent")}</Text>}
      {targetType === "message" && (
        <RowGroup>
          <SwitchRow
            label={t("moderation.report.context", { value: REPORT_CONTEXT_MESSAGES })}
            detail={t("moderation.report.contextHint")}
            value={withContext}
            onChange={setWithContext}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
