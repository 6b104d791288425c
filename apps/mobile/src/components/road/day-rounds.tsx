import type { Day } from "@gunbegun/domain/days";
import type { StudyLog } from "@gunbegun/domain/road/study-log";
import type { Round } from "@gunbegun/domain/timer/round";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Row, RowGroup } from "@/components/ui/row";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { subjectTone } from "@/constants/subjects";
import { formatMinutes } from "@/locales/format";

import { RoundSheet } from "./round-sheet";

/** A day's rounds, each of which can be put right. `log` holds that day alone. */
export function DayRounds({ day, log }: { day: Day; log: StudyLog }) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<{ round?: Round } | null>(null);
  const rounds = [...log.rounds].sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt));
  const detailOf = ({ taskId, completed }: Round) =>
    [log.tasks.find(({ id }) => id === taskId)?.title, !completed && t("road.round.unfinished")]
      .filter(Boolean)
      .join(" · ");
  return (
    <Section
      title={t("road.day.rounds")}
      aside={
        <Button
          small
          variant="outline"
          icon="add"
          label={t("road.round.add")}
          onPress={() => setEditing({})}
        />
      }
    >
      {rounds.length === 0 && (
        <Text variant="detail" color="quiet">
          {t("road.round.none")}
        </Text>
      )}
      {rounds.length > 0 && (
        <RowGroup>
          {rounds.map((round) => (
            <Row
              key={round.id}
              icon="timer-outline"
              tone={subjectTone(round.subject)}
              label={[formatMinutes(round.minutes), round.subject].filter(Boolean).join(" · ")}
              detail={detailOf(round)}
              onPress={() => setEditing({ round })}
            />
          ))}
        </RowGroup>
      )}
      {editing && <RoundSheet day={day} round={editing.round} onClose={() => setEditing(null)} />}
    </Section>
  );
}
