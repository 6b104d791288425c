import { createStore, type StoreApi } from "zustand";

import { onOutsideChange } from "@/services/storage/outside-changes";
import {
  decodeRecord,
  disk,
  eraseRecords,
  listRecords,
  ownerPrefix,
  readRecord,
  setAside,
  versionOf,
  writeRecord,
  type Decoded,
  type Format,
} from "@/services/storage/records";

import { clearTrouble, clearTroublesUnder, reportTrouble, watchWrite } from "./storage-health";

/**
 * Stored records of one kind, split into parts such as months, and kept in memory once read.
 * No part can be written before it has been read, so a slow or failed read overwrites nothing.
 * Failures are reported to `storage-health`, which is why nothing here rejects.
 */
export type Shelf<T> = {
  /** The parts that have been read, by key. */
  store: StoreApi<Record<string, T>>;
  /** The version in which its records are written. */
  version: number;
  /** Reads a record that comes from elsewhere, as one on the disk is read. */
  decode: (record: unknown) => Decoded<T>;
  keyOf: (part?: string) => string;
  /** Resolves to `undefined` when the part could not be read. */
  load: (part?: string) => Promise<T | undefined>;
  peek: (part?: string) => T | undefined;
  /** Like `load`, but keeps nothing new in memory: for a walk through years of parts. */
  glance: (part?: string) => Promise<T | undefined>;
  /** For a part that has been read. Parts set in one tick reach the disk together or not at all. */
  set: (value: T, part?: string) => void;
  /** Shows at once if the part has been read. Resolves to `false` when it could not be changed. */
  update: (change: (value: T) => T, part?: string) => Promise<boolean>;
  /** The stored parts, in order, or `undefined` when they could not be listed. */
  parts: () => Promise<string[] | undefined>;
};

type Definition<T> = Format<T> & {
  name: string;
  /** The value of a part that was never written. Setting `null` removes a part. */
  empty: T;
  /** Belongs to the phone, whoever is signed in. */
  shared?: true;
  /** Holds no record's only copy, so a part that cannot be read is quietly taken for empty. */
  cache?: true;
};

const PHONE = ownerPrefix("phone");
const NOBODY = ownerPrefix("nobody");

const forgetters: ((prefix: string) => void)[] = [];
/** Accounts that are being erased, which a late read or write must not bring back. */
const erased = new Set<string>();
let owner = NOBODY;

const isErased = (key: string) => [...erased].some((prefix) => key.startsWith(prefix));
const isWritable = (key: string) => !key.startsWith(NOBODY) && !isErased(key);

function forget(prefix: string): void {
  clearTroublesUnder(prefix);
  for (const forgetUnder of forgetters) forgetUnder(prefix);
}

/** From now on, every shelf keeps this account's records. With nobody, they read as empty. */
export function openAccount(id: string | null): void {
  const previous = owner;
  owner = id === null ? NOBODY : ownerPrefix(id);
  if (owner === previous) return;
  erased.delete(owner);
  forget(previous);
}

/** Rejects unless every record of the account is gone from the disk. */
export async function eraseAccount(id: string): Promise<void> {
  const prefix = ownerPrefix(id);
  erased.add(prefix);
  forget(prefix);
  await eraseRecords(prefix);
  // The writes that were stuck have gone with the account, or have room now.
  await watchWrite(disk.flush());
}

export function createShelf<T>(definition: Definition<T>): Shelf<T> {
  const { name, empty, shared, cache, ...format } = definition;
  const store = createStore<Record<string, T>>(() => ({}));
  const reads = new Map<string, Promise<void>>();
  const keyOf = (part = "") => `${shared ? PHONE : owner}${name}/${part}`;

  function drop(isDropped: (key: string) => boolean) {
    const kept = Object.entries(store.getState()).filter(([key]) => !isDropped(key));
    store.setState(Object.fromEntries(kept), true);
  }

  async function read(key: string) {
    const reading = await readRecord(key, format).catch(() => undefined);
    reads.delete(key);
    if (isErased(key)) return;
    if (cache && reading?.status !== "found") return store.setState({ [key]: empty });
    if (!reading) return reportTrouble(key, { trouble: "read", retry: () => loadKey(key) });
    if (reading.status === "newer") {
      reportTrouble(key, { trouble: "newer" });
      return drop((other) => other === key);
    }
    if (reading.status === "unreadable") {
      reportTrouble(key, { trouble: "set-aside" });
      void watchWrite(setAside(key, reading.text));
    } else clearTrouble(key);
    store.setState({ [key]: reading.status === "found" ? reading.value : empty });
  }

  async function loadKey(key: string) {
    if (!(key in store.getState()) && !reads.has(key)) reads.set(key, read(key));
    await reads.get(key);
    return store.getState()[key];
  }

  async function glanceAt(key: string) {
    if (key in store.getState()) return store.getState()[key];
    const reading = await readRecord(key, format).catch(() => undefined);
    if (reading?.status === "found") return reading.value;
    return reading?.status === "missing" ? empty : loadKey(key);
  }

  function setKey(key: string, value: T) {
    if (!isWritable(key)) return;
    const before = store.getState()[key];
    if (before === undefined) throw new Error(`${name} was written before it was read`);
    if (before === value) return;
    // The disk first, so that a listener's own change to this part is the one that stays.
    void watchWrite(writeRecord(key, format, value));
    store.setState({ [key]: value });
  }

  async function updateKey(key: string, change: (value: T) => T): Promise<boolean> {
    if (!(key in store.getState())) await loadKey(key);
    const value = store.getState()[key];
    if (value === undefined || !isWritable(key)) return false;
    setKey(key, change(value));
    return true;
  }

  async function listParts(prefix: string): Promise<string[] | undefined> {
    const parts = await listRecords(prefix).catch(() => undefined);
    if (parts) clearTrouble(`${prefix}*`);
    else reportTrouble(`${prefix}*`, { trouble: "read", retry: () => listParts(prefix) });
    return parts;
  }

  if (!shared) forgetters.push((prefix) => drop((key) => key.startsWith(prefix)));
  onOutsideChange((key) => {
    if (key in store.getState()) void read(key);
  });

  return {
    store,
    version: versionOf(format),
    decode: (record) => decodeRecord(record, format),
    keyOf,
    load: (part) => loadKey(keyOf(part)),
    peek: (part) => store.getState()[keyOf(part)],
    glance: (part) => glanceAt(keyOf(part)),
    set: (value, part) => setKey(keyOf(part), value),
    update: (change, part) => updateKey(keyOf(part), change),
    parts: () => listParts(keyOf()),
  };
}
