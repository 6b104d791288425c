import type { Month } from "@gunbegun/domain/days";

import { glanceAtMonth, inTurn, studiedMonths } from "@/stores/study-store";

import { countMonth, hasTotals, loadTotals, totalShelf } from "./totals-store";

/** Whose totals are being counted right now. */
const underWay = new Set<string>();

const listMonths = (owner: string) =>
  inTurn(async () => {
    const uncounted = await studiedMonths();
    if (uncounted && totalShelf.keyOf() === owner) {
      await totalShelf.update((totals) => ({ ...totals, uncounted }));
    }
  });

export const recountMonth = (month: Month): Promise<void> =>
  inTurn(async () => {
    const owner = totalShelf.keyOf();
    const [log] = await Promise.all([glanceAtMonth(month), loadTotals([month])]);
    if (log && totalShelf.keyOf() === owner && hasTotals([month])) countMonth(month, log);
  });

/**
 * Counts whatever the totals lack, a month at a time and the latest first. Taps and changes get
 * their turn between two months, and a count that is cut short goes on where it stopped.
 */
export async function completeTotals(): Promise<void> {
  const owner = totalShelf.keyOf();
  if (underWay.has(owner)) return;
  underWay.add(owner);
  if ((await totalShelf.load())?.uncounted === null) await listMonths(owner);
  for (const month of [...(totalShelf.peek()?.uncounted ?? [])].reverse()) {
    if (totalShelf.keyOf() !== owner) break;
    await recountMonth(month);
    await new Promise((resolve) => setTimeout(resolve));
  }
  underWay.delete(owner);
}
