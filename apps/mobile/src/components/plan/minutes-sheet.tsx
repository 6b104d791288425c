import { EXTRA_MINUTES_RANGE, type Task } from "@gunbegun/domain/plan/task";
import { parseInRange } from "@gunbegun/domain/range";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Stepper } from "@/components/ui/stepper";
import { Text } from "@/components/ui/text";
import { formatMinutes } from "@/locales/format";
import { editTask } from "@/stores/plan-store";

import { ChipGroup } from "./chip-group";
import { FormSheet } from "./form-sheet";

// 40 minutes is one lesson, and 165 a full TYT mock exam.
const USUAL_MINUTES = [20, 40, 60, 90, 120, 165];

/** The minutes that a ticked task took away from the timer. */
export function MinutesSheet({ task, onClose }: { task: Task; onClose: () => void }) {
  const { t } = useTranslation();
  const initial = String(task.extraMinutes ?? 0);
  const [typed, setTyped] = useState(initial);
  const [hasFailed, setFailed] = useState(false);
  const extraMinutes = parseInRange(typed, EXTRA_MINUTES_RANGE);

  async function save() {
    if (extraMinutes === null) return;
    if (await editTask(task, { extraMinutes })) onClose();
    else setFailed(true);
  }

  return (
    <FormSheet
      title={t("plan.minutes.title")}
      isDirty={typed !== initial}
      error={hasFailed ? t("plan.form.notSaved") : null}
      buttons={<Button label={t("common.save")} onPress={save} className="grow" />}
      onClose={onClose}
    >
      <Text variant="detail" color="quiet">
        {t("plan.minutes.body")}
      </Text>
      <ChipGroup label={task.title}>
        {USUAL_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={formatMinutes(minutes)}
            chosen={minutes === extraMinutes}
            onPress={() => setTyped(String(minutes))}
          />
        ))}
      </ChipGroup>
      <Stepper
        label={t("plan.minutes.label")}
        range={EXTRA_MINUTES_RANGE}
        value={typed}
        onChange={setTyped}
      />
    </FormSheet>
  );
}
