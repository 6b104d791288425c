import { isFocusing } from "@gunbegun/domain/timer";

import { timerShelf } from "@/stores/timer-store";

import { useStored } from "./use-stored";

/** The community keeps quiet during a focus round, and until it is known that none is running. */
export function useIsQuiet(): boolean {
  const timer = useStored(timerShelf);
  return !timer || isFocusing(timer);
}
