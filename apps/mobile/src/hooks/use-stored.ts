import { useEffect } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";

import type { Shelf } from "@/stores/shelf";

/** Changes with the account, whose records then have to be read in their turn. */
const useOwner = <T>(shelf: Shelf<T>): string => useStore(shelf.store, () => shelf.keyOf());

/** One part of a shelf, or `undefined` until it has been read. */
export function useStored<T>(shelf: Shelf<T>, part?: string): T | undefined {
  const owner = useOwner(shelf);
  useEffect(() => void shelf.load(part), [shelf, owner, part]);
  return useStore(shelf.store, (values) => values[shelf.keyOf(part)]);
}

/** Several parts, in an array that keeps its identity until one of them changes. */
export function useStoredParts<T>(shelf: Shelf<T>, parts: readonly string[]): (T | undefined)[] {
  const owner = useOwner(shelf);
  const wanted = parts.join();
  useEffect(() => {
    if (wanted) for (const part of wanted.split(",")) void shelf.load(part);
  }, [shelf, owner, wanted]);
  return useStore(
    shelf.store,
    useShallow((values) => parts.map((part) => values[shelf.keyOf(part)])),
  );
}
