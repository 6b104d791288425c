import { create } from "zustand";

/** Longer than a phone takes to put a modal away. */
const CLOSING_MS = 500;

/** How many sheets are open, or still on their way out. */
export const useSheetCount = create(() => 0);

export function countSheet(): () => void {
  useSheetCount.setState((open) => open + 1);
  return () => void setTimeout(() => useSheetCount.setState((open) => open - 1), CLOSING_MS);
}

/** Acts at once, or when the last sheet has gone. Returns what calls it off. */
export function whenNoSheetIsOpen(act: () => void): () => void {
  const check = (open: number) => open === 0 && act();
  check(useSheetCount.getState());
  return useSheetCount.subscribe(check);
}
