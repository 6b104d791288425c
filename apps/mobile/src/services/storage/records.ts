import AsyncStorage from "@react-native-async-storage/async-storage";
import * as z from "zod/mini";

import { createDisk } from "./disk";

/** Turns a record of one version into the next. Throws when the record makes no sense. */
export type Migration = (data: unknown) => unknown;

/**
 * How one kind of record is stored. Its first version is 1, and each migration adds one. A record
 * is migrated as it is read, and stays as it was on the disk until it is next changed.
 */
export type Format<T> = { schema: z.ZodMiniType<T>; migrations?: readonly Migration[] };

/** A migration from records that fit `before`, which need name only the fields that it reads. */
export const migration =
  <Before>(before: z.ZodMiniType<Before>, change: (data: Before) => unknown): Migration =>
  (data) =>
    change(before.parse(data));

/** For a version that only adds optional fields, which an older app would drop when it writes. */
export const unchanged: Migration = (data) => data;

export const versionOf = ({ migrations = [] }: Format<unknown>): number => migrations.length + 1;

export type Decoded<T> = { status: "found"; value: T } | { status: "newer" | "unreadable" };

export type Reading<T> =
  | { status: "found"; value: T }
  | { status: "missing" }
  | { status: "newer" | "unreadable"; text: string };

const envelopeSchema = z.object({ v: z.int().check(z.minimum(1)), data: z.optional(z.unknown()) });

export const disk = createDisk(AsyncStorage);

/** The start of every key of one account, or of the phone itself. */
export const ownerPrefix = (owner: string): string => `gunbegun/${owner}/`;

/** A `{ v, data }` of any version so far, brought up to date and checked. */
export function decodeRecord<T>(record: unknown, format: Format<T>): Decoded<T> {
  try {
    const { v, data } = envelopeSchema.parse(record);
    if (v > versionOf(format)) return { status: "newer" };
    const due = format.migrations?.slice(v - 1) ?? [];
    const migrated = due.reduce((record, migrate) => migrate(record), data);
    return { status: "found", value: format.schema.parse(migrated) };
  } catch {
    return { status: "unreadable" };
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Rejects when the storage itself fails. */
export async function readRecord<T>(key: string, format: Format<T>): Promise<Reading<T>> {
  const text = await disk.read(key);
  if (text === null) return { status: "missing" };
  const decoded = decodeRecord(parseJson(text), format);
  return decoded.status === "found" ? decoded : { status: decoded.status, text };
}

/** Text that makes no sense is moved out of the way, never replaced. */
export async function setAside(key: string, text: string): Promise<void> {
  await Promise.all([disk.write(`${key}#unreadable-${Date.now()}`, text), disk.write(key, null)]);
}

/**
 * Moves every record from one prefix to another. Each is copied before it is removed, so this
 * needs room for one record only, and can be run again from wherever it stopped.
 */
export async function moveRecords(from: string, to: string): Promise<void> {
  for (const key of await disk.keys(from)) {
    const target = to + key.slice(from.length);
    const [text, inTheWay] = await Promise.all([disk.read(key), disk.read(target)]);
    if (text === null) continue;
    const isFree = inTheWay === null || inTheWay === text;
    await disk.write(isFree ? target : `${target}#replaced-${Date.now()}`, text);
    await disk.write(key, null);
  }
}

/** `null` removes the record. */
export const writeRecord = <T>(key: string, format: Format<T>, data: T): Promise<void> =>
  disk.write(key, data === null ? null : JSON.stringify({ v: versionOf(format), data }));

/** What follows `prefix` in the keys of its records, in order. */
export const listRecords = async (prefix: string): Promise<string[]> =>
  (await disk.keys(prefix))
    .filter((key) => !key.includes("#"))
    .map((key) => key.slice(prefix.length))
    .sort();

/** Removes every record under `prefix`, those set aside too. */
export const eraseRecords = (prefix: string): Promise<void> => disk.erase(prefix);
