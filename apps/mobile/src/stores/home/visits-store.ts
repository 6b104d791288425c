import type { Day } from "@gunbegun/domain/days";
import { closeDay, wasEverClosed } from "@gunbegun/domain/home/closing";
import { NO_VISITS, visit, visitsSchema } from "@gunbegun/domain/home/visits";

import { unchanged } from "@/services/storage/records";
import { createShelf } from "@/stores/shelf";
import { changeStudy } from "@/stores/study-store";

export const visitsShelf = createShelf({
  name: "visits",
  schema: visitsSchema,
  migrations: [unchanged],
  empty: NO_VISITS,
});

export const markDayClosed = (day: Day) =>
  changeStudy([day], (study) => ({ closings: closeDay(study, day) }));

/** The one migration that crosses shelves, so it runs at the first visit and not in a read. */
const moveClosedDays = (days: readonly Day[]) =>
  changeStudy(days, (study) => {
    void visitsShelf.update((visits) => ({ ...visits, closedDays: undefined }));
    return days
      .filter((day) => !wasEverClosed(study, day))
      .reduce((moved, day) => ({ ...moved, closings: closeDay(moved, day) }), study);
  });

export async function noteVisit(today: Day): Promise<void> {
  await visitsShelf.update((visits) => visit(visits, today));
  const closedDays = visitsShelf.peek()?.closedDays;
  if (closedDays) await moveClosedDays(closedDays);
}

export const dismissQuietCard = (today: Day) =>
  visitsShelf.update((visits) => ({ ...visits, quietCardDismissedOn: today }));
