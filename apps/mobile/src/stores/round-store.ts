import { addDays, dayAt, type Day } from "@gunbegun/domain/days";
import { CARRY_OVER_DAYS } from "@gunbegun/domain/plan/plan";
import {
  addRound,
  changeRound,
  removeRound,
  roundByHand,
  type Round,
  type RoundChange,
} from "@gunbegun/domain/timer/round";

import { newId } from "@/services/stamp";

import { changeStudy } from "./study-store";

// Each action resolves to `false` when the records could not be read; a form then stays open.

/** Where a round's task can be: on its day or the next, carried over, or moved to today. */
const daysAround = ({ day }: Round): Day[] => [
  addDays(day, -1),
  day,
  addDays(day, CARRY_OVER_DAYS),
  dayAt(Date.now()),
];

export const editRound = (round: Round, change: RoundChange) =>
  changeStudy([round.day], (study) => changeRound(study, round.id, change));

export const deleteRound = (round: Round) =>
  changeStudy(daysAround(round), (study) => removeRound(study, round.id));

export const restoreRound = (round: Round) =>
  changeStudy(daysAround(round), (study) => addRound(study, round));

export const logRound = (day: Day, fields: Required<RoundChange>) =>
  changeStudy([day], (study) => addRound(study, roundByHand(newId(), day, fields)));
