import type { Day } from "@gunbegun/domain/days";
import {
  NO_VISITS,
  visit,
  visitsSchema,
  withEveItem,
  type Visits,
} from "@gunbegun/domain/home/visits";
import { closeDay, wasEverClosed } from "@gunbegun/domain/road/closing";

import { unchanged } from "@/services/storage/records";
import { createShelf } from "@/stores/shelf";
import { changeStudy } from "@/stores/study-store";

export const visitsShelf = createShelf({
  name: "visits",
  schema: visitsSchema,
  migrations: [unchanged],
  empty: NO_VISITS,
});

const remember = (change: Partial<Visits>) =>
  visitsShelf.update((visits) => ({ ...visits, ...change }));

export const markDayClosed = (day: Day) =>
  changeStudy([day], (study) => ({ closings: closeDay(study, day) }));

/** The one migration that crosses shelves, so it runs at the first visit and not in a read. */
const moveClosedDays = (days: readonly Day[]) =>
  changeStudy(days, (study) => {
    void remember({ closedDays: undefined });
    return days
      .filter((day) => !wasEverClosed(study, day))
      .reduce((moved, day) => ({ ...moved, closings: closeDay(moved, day) }), study);
  });

export async function noteVisit(today: Day): Promise<void> {
  await visitsShelf.update((visits) => visit(visits, today));
  const closedDays = visitsShelf.peek()?.closedDays;
  if (closedDays) await moveClosedDays(closedDays);
}

export const dismissQuietCard = (today: Day) => remember({ quietCardDismissedOn: today });

/** `undefined` brings the step back. */
export const putStepAway = (today: Day | undefined) => remember({ stepPutAwayOn: today });

export const markGreeted = (day: Day) => remember({ greetedOn: day });

export const markLastExam = (date: Day) => remember({ lastExam: date });

export const tickEveItem = (day: Day, id: string, isTicked: boolean) =>
  visitsShelf.update((visits) => withEveItem(visits, day, id, isTicked));
