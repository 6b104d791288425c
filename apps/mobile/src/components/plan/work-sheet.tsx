import { EXTRA_MINUTES_RANGE, hasQuestions, type Task } from "@gunbegun/domain/plan/task";
import { parseInRange } from "@gunbegun/domain/range";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { FormSheet } from "@/components/app/form-sheet";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { ChipGroup } from "@/components/ui/chip-group";
import { Stepper } from "@/components/ui/stepper";
import { Text } from "@/components/ui/text";
import { useSolved } from "@/hooks/plan/use-solved";
import { formatMinutes } from "@/locales/format";
import { editTask } from "@/stores/plan-store";

import { SolvedFields } from "./question-count";

// 40 minutes is one lesson, and 165 a full TYT mock exam.
const USUAL_MINUTES = [20, 40, 60, 90, 120, 165];

/** The work that a task took: its questions, and once it is ticked, its minutes away from the timer. */
export function WorkSheet({ task, onClose }: { task: Task; onClose: () => void }) {
  const { t } = useTranslation();
  const questions = useSolved(task);
  const [isCounted, setCounted] = useState(hasQuestions(task));
  const [minutes, setMinutes] = useState<string>();
  const [hasFailed, setFailed] = useState(false);
  const typed = minutes ?? String(task.extraMinutes ?? 0);
  const extraMinutes = parseInRange(typed, EXTRA_MINUTES_RANGE);

  async function save() {
    const { solved, isChanged } = questions;
    if (extraMinutes === null || solved === null) return;
    const patch = { ...(isChanged && { solved }), ...(minutes !== undefined && { extraMinutes }) };
    if (await editTask(task, patch)) onClose();
    else setFailed(true);
  }

  return (
    <FormSheet
      title={t("plan.minutes.title")}
      isDirty={questions.isChanged || minutes !== undefined}
      error={hasFailed ? t("plan.form.notSaved") : null}
      buttons={<Button label={t("common.save")} onPress={save} className="grow" />}
      onClose={onClose}
    >
      <Text variant="strong">{task.title}</Text>
      {isCounted && <SolvedFields task={task} form={questions} />}
      {task.done && (
        <>
          <ChipGroup label={t("plan.minutes.away")}>
            {USUAL_MINUTES.map((usual) => (
              <Chip
                key={usual}
                label={formatMinutes(usual)}
                chosen={usual === extraMinutes}
                onPress={() => setMinutes(String(usual))}
              />
            ))}
          </ChipGroup>
          <Stepper
            label={t("plan.minutes.label")}
            range={EXTRA_MINUTES_RANGE}
            value={typed}
            onChange={setMinutes}
          />
          <Text variant="detail" color="quiet">
            {t("plan.minutes.body")}
          </Text>
        </>
      )}
      {!isCounted && (
        <Button
          small
          variant="ghost"
          icon="add"
          label={t("plan.questions.add")}
          onPress={() => setCounted(true)}
        />
      )}
    </FormSheet>
  );
}
