import { create } from "zustand";

/** Longer than a phone takes to put a modal away. */
const CLOSING_MS = 500;

/** How many sheets are open, or still on their way out. */
export const useSheetCount = create(() => 0);

/** Counts a sheet as open. Returns what to call when it closes. */
export function countSheet(): () => void {
  useSheetCount.setState((open) => open + 1);
  return () => void setTimeout(() => useSheetCount.setState((open) => open - 1), CLOSING_MS);
}
