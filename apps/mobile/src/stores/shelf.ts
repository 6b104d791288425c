import type * as z from "zod/mini";
import { createStore, type StoreApi } from "zustand";

import { onOutsideChange } from "@/services/storage/outside-changes";
import {
  eraseRecords,
  listRecords,
  ownerPrefix,
  readRecord,
  writeRecord,
} from "@/services/storage/records";

import { clearTrouble, reportTrouble, watchWrite } from "./storage-health";

/**
 * Stored records of one kind, split into parts such as months, and kept in memory once read.
 * No part can be written before it has been read, so a slow or failed read overwrites nothing.
 * Failures are reported to `storage-health`, which is why nothing here rejects.
 */
export type Shelf<T> = {
  /** The parts that have been read, by key. */
  store: StoreApi<Record<string, T>>;
  keyOf: (part?: string) => string;
  /** Resolves to `undefined` when the part could not be read. */
  load: (part?: string) => Promise<T | undefined>;
  peek: (part?: string) => T | undefined;
  /** For a part that has been read. Parts set in one tick reach the disk together or not at all. */
  set: (value: T, part?: string) => void;
  /** Shows at once if the part has been read. Resolves to `false` when it could not be. */
  update: (change: (value: T) => T, part?: string) => Promise<boolean>;
  /** The stored parts, in order, or `undefined` when they could not be listed. */
  parts: () => Promise<string[] | undefined>;
};

type Definition<T> = {
  name: string;
  schema: z.ZodMiniType<T>;
  /** The value of a part that was never written. Setting `null` removes a part. */
  empty: T;
  /** Belongs to the phone, whoever is signed in. */
  shared?: true;
};

const forgetters: ((prefix: string) => void)[] = [];
let owner = "nobody";

/** From now on, every shelf reads and writes this account's records. */
export function openAccount(id: string | null): void {
  const next = id ?? "nobody";
  if (next === owner) return;
  for (const forget of forgetters) forget(ownerPrefix(owner));
  owner = next;
}

/** Rejects unless every record of the account is gone from the disk. */
export async function eraseAccount(id: string): Promise<void> {
  for (const forget of forgetters) forget(ownerPrefix(id));
  await eraseRecords(ownerPrefix(id));
}

export function createShelf<T>({ name, schema, empty, shared }: Definition<T>): Shelf<T> {
  const store = createStore<Record<string, T>>(() => ({}));
  const reads = new Map<string, Promise<void>>();
  const keyOf = (part = "") => `${ownerPrefix(shared ? "phone" : owner)}${name}/${part}`;

  async function read(key: string) {
    try {
      const reading = await readRecord(key, schema);
      if (reading.status === "found" || reading.status === "missing") clearTrouble(key);
      else reportTrouble(key, { trouble: reading.status });
      if (reading.status === "newer") return;
      store.setState({ [key]: reading.status === "found" ? reading.value : empty });
    } catch {
      reportTrouble(key, { trouble: "read", retry: () => loadKey(key) });
    } finally {
      reads.delete(key);
    }
  }

  async function loadKey(key: string) {
    if (!(key in store.getState()) && !reads.has(key)) reads.set(key, read(key));
    await reads.get(key);
    return store.getState()[key];
  }

  function setKey(key: string, value: T) {
    const before = store.getState()[key];
    if (before === undefined) throw new Error(`${name} was written before it was read`);
    if (before === value) return;
    store.setState({ [key]: value });
    void watchWrite(writeRecord(key, value));
  }

  async function updateKey(key: string, change: (value: T) => T): Promise<boolean> {
    if (!(key in store.getState())) await loadKey(key);
    const value = store.getState()[key];
    if (value !== undefined) setKey(key, change(value));
    return value !== undefined;
  }

  forgetters.push((prefix) => {
    const kept = Object.entries(store.getState()).filter(([key]) => !key.startsWith(prefix));
    store.setState(Object.fromEntries(kept), true);
  });
  onOutsideChange((key) => {
    if (key in store.getState()) void read(key);
  });

  return {
    store,
    keyOf,
    load: (part) => loadKey(keyOf(part)),
    peek: (part) => store.getState()[keyOf(part)],
    set: (value, part) => setKey(keyOf(part), value),
    update: (change, part) => updateKey(keyOf(part), change),
    parts: () => listRecords(keyOf()).catch(() => undefined),
  };
}
