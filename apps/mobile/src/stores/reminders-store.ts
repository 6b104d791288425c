import { EMPTY_HISTORY, reminderHistorySchema } from "@gunbegun/domain/reminders/history";
import * as z from "zod/mini";

import { createShelf } from "./shelf";

/** The phone's own, so that a second account does not bring a second notification that day. */
export const reminderHistoryShelf = createShelf({
  name: "reminders",
  schema: reminderHistorySchema,
  empty: EMPTY_HISTORY,
  shared: true,
});

export const exactAlarmAnsweredShelf = createShelf({
  name: "exact-alarm-answered",
  schema: z.boolean(),
  empty: false,
  shared: true,
});
