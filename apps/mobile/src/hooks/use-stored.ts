import { use, useEffect, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";

import type { Shelf } from "@/stores/shelf";

import { SightContext } from "./use-sight";

/** Reads a shelf, and hears nothing of it while out of sight, so that a tick draws only its own tab. */
function useInSight<T, Part>({ store }: Shelf<T>, select: (values: Record<string, T>) => Part) {
  const sight = use(SightContext);
  function subscribe(listener: () => void) {
    const tell = () => sight.getState() > 0 && listener();
    const ends = [store.subscribe(tell), sight.subscribe(tell)];
    return () => ends.forEach((end) => end());
  }
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}

/** Changes with the account, whose records then have to be read in their turn. */
const useOwner = <T>(shelf: Shelf<T>): string => useStore(shelf.store, () => shelf.keyOf());

/** One part of a shelf, or `undefined` until it has been read. */
export function useStored<T>(shelf: Shelf<T>, part?: string): T | undefined {
  const owner = useOwner(shelf);
  useEffect(() => void shelf.load(part), [shelf, owner, part]);
  return useInSight(shelf, (values) => values[shelf.keyOf(part)]);
}

/** Several parts, in an array that keeps its identity until one of them changes. */
export function useStoredParts<T>(shelf: Shelf<T>, parts: readonly string[]): (T | undefined)[] {
  const owner = useOwner(shelf);
  const wanted = parts.join();
  useEffect(() => {
    if (wanted) for (const part of wanted.split(",")) void shelf.load(part);
  }, [shelf, owner, wanted]);
  return useInSight(
    shelf,
    useShallow((values) => parts.map((part) => values[shelf.keyOf(part)])),
  );
}
