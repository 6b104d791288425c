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

type ReasonProps = { reason: ReportReason | null; onChange: (reason: ReportReason) => void };

function Reasons({ reason, onChange }: ReasonProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t("moderation.report.reason")}>
      <RowGroup>
        {REPORT_REASONS.map((each) => (
          <Touchable
            key={each}
            role="radio"
            aria-checked={each === reason}
            onPress={() => onChange(each)}
            className="min-h-13 flex-row items-center gap-3 px-4 py-2"
          >
            <Icon name={each === reason ? "radio-button-on" : "radio-button-off"} />
            <Text className="flex-1">{t(`moderation.report.reasons.${each}`)}</Text>
          </Touchable>
        ))}
      </RowGroup>
    </View>
  );
}

type Props = {
  targetType: ReportTarget;
  targetId: string;
  /** The reader has said that they are worried, so no reason is asked for. */
  worried?: boolean;
  onClose: () => void;
};

export function ReportSheet({ targetType, targetId, worried, onClose }: Props) {
  const { t } = useTranslation();
  const [reason, setReason] = useState<ReportReason | null>(worried ? "worried" : null);
  const [withContext, setWithContext] = useState(false);
  const report = reason && { targetType, targetId, reason, withContext };
  const { submit, isPending } = useReport(report, onClose);
  const kind = reason === "worried" ? "worry" : "report";
  return (
    <Sheet
      title={t(worried ? "moderation.worry.action" : `moderation.report.titles.${targetType}`)}
      onClose={onClose}
      footer={
        <Button
          label={t(`moderation.${kind}.send`)}
          disabled={!reason}
          busy={isPending}
          onPress={submit}
        />
      }
    >
      <Text color="quiet">{t(`moderation.${kind}.hint`)}</Text>
      {!worried && <Reasons reason={reason} onChange={setReason} />}
      {(reason === "harmful" || reason === "worried") && (
        <Text variant="label">{t("moderation.report.urgent")}</Text>
      )}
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
