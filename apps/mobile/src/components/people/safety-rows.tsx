import type { Person } from "@gunbegun/domain/api/fields";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ReportSheet } from "@/components/moderation/report-sheet";
import { Row, RowGroup } from "@/components/ui/row";
import { useLeave } from "@/hooks/use-leave";

import { BlockSheet } from "./block-sheet";

/** Reporting and blocking, for a screen about one person. Blocking leaves that screen. */
export function SafetyRows({ person }: { person: Person }) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<"report" | "block" | null>(null);
  const leave = useLeave();
  const close = () => setSheet(null);
  return (
    <>
      <RowGroup>
        <Row
          icon="flag-outline"
          label={t("moderation.report.titles.user")}
          onPress={() => setSheet("report")}
        />
        <Row
          icon="ban-outline"
          label={t("people.block.action")}
          onPress={() => setSheet("block")}
        />
      </RowGroup>
      {sheet === "report" && <ReportSheet targetType="user" targetId={person.id} onClose={close} />}
      {sheet === "block" && <BlockSheet person={person} onClose={close} onBlocked={leave} />}
    </>
  );
}
