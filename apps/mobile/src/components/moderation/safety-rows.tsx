import type { Person } from "@gunbegun/domain/api/fields";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BlockSheet } from "@/components/people/block-sheet";
import { Row, RowGroup } from "@/components/ui/row";
import { useLeave } from "@/hooks/use-leave";

import { ReportSheet } from "./report-sheet";

/** Without `person`, the card cannot be shown. Someone behind a block can still be reported. */
type Props = { id: string; person?: Person };

/** Worry, reporting and blocking, for a screen about one person. Blocking leaves that screen. */
export function SafetyRows({ id, person }: Props) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<"worry" | "report" | "block" | null>(null);
  const leave = useLeave();
  const close = () => setSheet(null);
  return (
    <>
      <RowGroup>
        {person && (
          <Row
            icon="hand-left-outline"
            label={t("moderation.worry.action")}
            onPress={() => setSheet("worry")}
          />
        )}
        <Row
          icon="flag-outline"
          label={t("moderation.report.titles.user")}
          onPress={() => setSheet("report")}
        />
        {person && (
          <Row
            icon="ban-outline"
            label={t("people.block.action")}
            onPress={() => setSheet("block")}
          />
        )}
      </RowGroup>
      {(sheet === "worry" || sheet === "report") && (
        <ReportSheet targetType="user" targetId={id} worried={sheet === "worry"} onClose={close} />
      )}
      {sheet === "block" && person && (
        <BlockSheet person={person} onClose={close} onBlocked={leave} />
      )}
    </>
  );
}
