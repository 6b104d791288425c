import type { Day } from "@gunbegun/domain/days";
import { parseInRange } from "@gunbegun/domain/range";
import { ROUND_MINUTES_RANGE, type Round } from "@gunbegun/domain/timer/round";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { FormSheet } from "@/components/app/form-sheet";
import { SubjectChips } from "@/components/app/subject-chips";
import { Button } from "@/components/ui/button";
import { Stepper } from "@/components/ui/stepper";
import { offerUndo } from "@/services/undo";
import { deleteRound, editRound, logRound, restoreRound } from "@/stores/round-store";

type Props = {
  day: Day;
  /** Without one, a round is added. */
  round?: Round;
  onClose: () => void;
};

const USUAL_MINUTES = 25;

export function RoundSheet({ day, round, onClose }: Props) {
  const { t } = useTranslation();
  // A round that was left within its first minute has none, which is fewer than can be typed.
  const initial = String(Math.max(1, round?.minutes ?? USUAL_MINUTES));
  const [typed, setTyped] = useState(initial);
  const [subject, setSubject] = useState(round?.subject ?? null);
  const [state, setState] = useState<"editing" | "saving" | "failed">("editing");
  const minutes = parseInRange(typed, ROUND_MINUTES_RANGE);

  async function store(change: Promise<boolean>): Promise<boolean> {
    setState("saving");
    const isStored = await change;
    if (isStored) onClose();
    else setState("failed");
    return isStored;
  }

  function save() {
    if (minutes === null) return;
    void store(
      round ? editRound(round, { minutes, subject }) : logRound(day, { minutes, subject }),
    );
  }

  async function remove(removed: Round) {
    if (await store(deleteRound(removed))) {
      offerUndo(t("road.round.removed"), () => restoreRound(removed));
    }
  }

  return (
    <FormSheet
      title={round ? t("road.round.edit") : t("road.round.add")}
      isDirty={typed !== initial || subject !== (round?.subject ?? null)}
      error={state === "failed" ? t("road.round.notSaved") : null}
      buttons={
        <>
          {round && (
            <Button variant="danger" label={t("road.round.remove")} onPress={() => remove(round)} />
          )}
          <Button
            label={t("common.save")}
            busy={state === "saving"}
            onPress={save}
            className="grow"
          />
        </>
      }
      onClose={onClose}
    >
      <Stepper
        label={t("road.round.minutes")}
        range={ROUND_MINUTES_RANGE}
        value={typed}
        onChange={setTyped}
      />
      <SubjectChips chosen={subject} onChoose={setSubject} />
    </FormSheet>
  );
}
