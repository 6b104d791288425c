import { addDays, monthOf, type Day } from "@gunbegun/domain/days";
import {
  addRound,
  changeRound,
  removeRound,
  roundByHand,
  type Round,
  type RoundChange,
} from "@gunbegun/domain/timer/round";

import { newId } from "@/services/stamp";

import { changeStudy, inTurn, rewriteStudy, taskShelf } from "./study-store";

// Each action resolves to `false` when the records could not be read; a form then stays open.

/** The round's day and its task's, to whichever later month that has been moved. */
async function daysBehind({ day, taskId }: Round): Promise<Day[]> {
  const months = (taskId !== null && (await taskShelf.parts())) || [];
  for (const month of months.filter((each) => each >= monthOf(addDays(day, -1)))) {
    const task = (await taskShelf.glance(month))?.find(({ id }) => id === taskId);
    if (task) return [day, task.date];
  }
  return [day];
}

export const editRound = (round: Round, change: RoundChange) =>
  changeStudy([round.day], (study) => changeRound(study, round.id, change));

export const deleteRound = (round: Round) =>
  inTurn(async () =>
    rewriteStudy(await daysBehind(round), (study) => removeRound(study, round.id)),
  );

export const restoreRound = (round: Round) =>
  inTurn(async () => rewriteStudy(await daysBehind(round), (study) => addRound(study, round)));

export const logRound = (day: Day, fields: Required<RoundChange>) =>
  changeStudy([day], (study) => addRound(study, roundByHand(newId(), day, fields)));
