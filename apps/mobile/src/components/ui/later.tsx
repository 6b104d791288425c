import { useDeferredValue, type ReactNode } from "react";

import { useHasPainted } from "@/hooks/use-has-painted";

/** At the app's start, holds its children back until the first screen is on the display. */
export function Later({ children }: { children: ReactNode }) {
  return useDeferredValue(useHasPainted()) ? children : null;
}
