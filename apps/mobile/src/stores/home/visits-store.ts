import type { Day } from "@gunbegun/domain/days";
import { closeDay, NO_VISITS, visit, visitsSchema } from "@gunbegun/domain/home/visits";

import { createShelf } from "@/stores/shelf";

export const visitsShelf = createShelf({ name: "visits", schema: visitsSchema, empty: NO_VISITS });

export const noteVisit = (today: Day) => visitsShelf.update((visits) => visit(visits, today));

export const markDayClosed = (day: Day) => visitsShelf.update((visits) => closeDay(visits, day));

export const dismissQuietCard = (today: Day) =>
  visitsShelf.update((visits) => ({ ...visits, quietCardDismissedOn: today }));
