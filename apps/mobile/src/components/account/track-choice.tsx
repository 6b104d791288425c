import { examDateFor, sameYearOn } from "@gunbegun/domain/account/exam-date";
import type { Day } from "@gunbegun/domain/days";
import type { Track } from "@gunbegun/domain/tracks";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Choice } from "@/components/ui/choice";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { TRACK_OPTIONS } from "@/constants/tracks";
import { useConfig } from "@/hooks/use-config";
import { formatExamDate, formatFullDate } from "@/locales/format";

type Props = {
  track: Track;
  /** `null` while the official date is followed. */
  ownDate: Day | null;
  isTeacher: boolean;
  hint?: string;
  onChange: (change: { track: Track; examDate: Day | null }) => void;
};

/** A date that was chosen for one track is asked about before it goes along to the other. */
export function TrackChoice({ track, ownDate, isTeacher, hint, onChange }: Props) {
  const { t } = useTranslation();
  const { examDates } = useConfig();
  const [wanted, setWanted] = useState<Track | null>(null);

  function switchTo(next: Track, examDate: Day | null) {
    setWanted(null);
    onChange({ track: next, examDate });
  }

  function choose(next: Track) {
    if (next === track) return;
    if (ownDate) setWanted(next);
    else switchTo(next, null);
  }

  const offered = wanted && ownDate && sameYearOn(examDates[wanted], ownDate);
  return (
    <>
      <Choice
        label={t(`account.entry.onboarding.${isTeacher ? "teacherTrack" : "track"}`)}
        options={TRACK_OPTIONS}
        value={track}
        onChange={choose}
        hint={hint}
      />
      {wanted && ownDate && (
        <Sheet title={t("account.entry.examDate.onSwitch.title")} onClose={() => setWanted(null)}>
          <Text color="quiet">
            {t("account.entry.examDate.onSwitch.body", { from: track, to: wanted })}
          </Text>
          <Button
            label={t("account.entry.examDate.onSwitch.take", {
              track: wanted,
              date: formatExamDate(examDateFor(offered, examDates[wanted])),
            })}
            onPress={() => switchTo(wanted, offered)}
          />
          <Button
            variant="outline"
            label={t("account.entry.examDate.onSwitch.keep", { date: formatFullDate(ownDate) })}
            onPress={() => switchTo(wanted, ownDate)}
          />
        </Sheet>
      )}
    </>
  );
}
