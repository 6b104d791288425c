import { recordRound } from "@gunbegun/domain/timer/round";
import { advance, IDLE_TIMER, timerSchema, type TimerEvent } from "@gunbegun/domain/timer/timer";

import { stamp } from "@/services/stamp";
import { settingsShelf } from "@/stores/settings/settings-store";

import { createShelf } from "./shelf";
import { inTurn, rewriteStudy } from "./study-store";

export const timerShelf = createShelf({ name: "timer", schema: timerSchema, empty: IDLE_TIMER });

/** A round that ends is stored together with the timer that no longer holds it: exactly once. */
export function sendToTimer(event: TimerEvent): Promise<boolean> {
  const at = stamp();
  return inTurn(async () => {
    const [before, settings] = await Promise.all([timerShelf.load(), settingsShelf.load()]);
    if (!before || !settings) return false;
    const { timer, ended } = advance(before, event, settings, at);
    if (!ended) return timerShelf.update(() => timer);

    const link = before.task;
    return rewriteStudy([ended.day, ...(link ? [link.date] : [])], (study) => {
      timerShelf.set(timer);
      return recordRound(study, ended, link);
    });
  });
}
