import { isFocusing } from "@gunbegun/domain/timer/timer";

import { useStored } from "@/hooks/use-stored";
import { timerShelf } from "@/stores/timer-store";

/** The community keeps quiet during a focus round, and until it is known that none is running. */
export function useIsQuiet(): boolean {
  const timer = useStored(timerShelf);
  return !timer || isFocusing(timer);
}
