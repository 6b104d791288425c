import { useDeferredValue, type ReactNode } from "react";

/** Mounts its children once what stands around them has been drawn. */
export function Later({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
