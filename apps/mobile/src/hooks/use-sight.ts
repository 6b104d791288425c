import { createContext, use, useLayoutEffect } from "react";
import { createStore } from "zustand";

/** Counts the reasons why a part of the app can be seen. At none, it stops following its records. */
export const createSight = (reasons = 0) => createStore(() => reasons);

export const SightContext = createContext(createSight(1));

/** Keeps the tab around it in sight. A tab that comes back catches up before it is painted. */
export function useKeepInSight(isShown = true): void {
  const sight = use(SightContext);
  useLayoutEffect(() => {
    if (!isShown) return;
    sight.setState((reasons) => reasons + 1);
    return () => sight.setState((reasons) => reasons - 1);
  }, [sight, isShown]);
}
