import { guessNextYear } from "@gunbegun/domain/account/exam-date";
import type { Day } from "@gunbegun/domain/days";
import type { Track } from "@gunbegun/domain/tracks";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { DaySheet } from "@/components/ui/day-sheet";
import { useConfig } from "@/hooks/use-config";
import { formatExamDate } from "@/locales/format";
import { useToday } from "@/stores/clock-store";

type Props = {
  track: Track;
  chosen: Day;
  /** `null` follows the official date, and its corrections. */
  onChoose: (day: Day | null) => void;
  onClose: () => void;
};

export function ExamDateSheet({ track, ...picker }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const official = useConfig().examDates[track];
  const nextYear = guessNextYear(official);
  return (
    <DaySheet title={t("account.entry.examDate.label")} earliest={today} {...picker}>
      {official.date >= today && (
        <Button
          variant="outline"
          label={t("account.entry.examDate.official", { date: formatExamDate(official) })}
          onPress={() => picker.onChoose(null)}
        />
      )}
      {nextYear >= today && (
        <Button
          variant="outline"
          label={t("account.entry.examDate.nextYear")}
          onPress={() => picker.onChoose(nextYear)}
        />
      )}
    </DaySheet>
  );
}
