import { daysBehindRun, recordRun } from "@gunbegun/domain/road/recording";
import {
  advance,
  IDLE_TIMER,
  timerSchema,
  withoutClosedTask,
  type Timer,
  type TimerEvent,
} from "@gunbegun/domain/timer/timer";
import * as z from "zod/mini";

import { stamp } from "@/services/stamp";
import { migration } from "@/services/storage/records";
import { settingsShelf } from "@/stores/settings/settings-store";

import { createShelf } from "./shelf";
import { inTurn, loadStudy, rewriteStudy } from "./study-store";

export const timerShelf = createShelf({
  name: "timer",
  schema: timerSchema,
  migrations: [
    migration(z.looseObject({}), (timer) => ({
      ...timer,
      mode: { kind: "rounds" },
      finishedExam: null,
      forgotten: null,
    })),
  ],
  empty: IDLE_TIMER,
});

/** A task is ticked on many screens, so the timer looks at its own before it acts. */
async function checkLink(timer: Timer): Promise<Timer> {
  const plan = timer.task && (await loadStudy([timer.task.date]));
  return plan ? withoutClosedTask(timer, plan) : timer;
}

/** A run that ends is stored together with the timer that no longer holds it: exactly once. */
export function sendToTimer(event: TimerEvent): Promise<boolean> {
  const at = stamp();
  return inTurn(async () => {
    const [stored, settings] = await Promise.all([timerShelf.load(), settingsShelf.load()]);
    if (!stored || !settings) return false;
    const before = event.type === "tick" ? stored : await checkLink(stored);
    const { ended, ...outcome } = advance(before, event, settings, at);
    if (!ended) return timerShelf.update(() => outcome.timer);

    return rewriteStudy(daysBehindRun(ended), (study) => {
      const { records, timer } = recordRun(study, { ...outcome, ended });
      timerShelf.set(timer);
      return records;
    });
  });
}
