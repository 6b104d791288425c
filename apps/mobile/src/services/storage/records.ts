import AsyncStorage from "@react-native-async-storage/async-storage";
import * as z from "zod/mini";

import { createDisk } from "./disk";

/** The version of the stored format. Raise it, with a migration, when a stored schema changes. */
export const FORMAT = 1;

export type Reading<T> =
  | { status: "found"; value: T }
  | { status: "missing" | "newer" }
  | { status: "unreadable"; text: string };

const envelopeSchema = z.object({ v: z.int(), data: z.optional(z.unknown()) });

export const disk = createDisk(AsyncStorage);

/** The start of every key of one account, or of the phone itself. */
export const ownerPrefix = (owner: string): string => `gunbegun/${owner}/`;

function decode<T>(text: string, schema: z.ZodMiniType<T>): Reading<T> {
  try {
    const { v, data } = envelopeSchema.parse(JSON.parse(text));
    return v > FORMAT ? { status: "newer" } : { status: "found", value: schema.parse(data) };
  } catch {
    return { status: "unreadable", text };
  }
}

/** Rejects when the storage itself fails. */
export async function readRecord<T>(key: string, schema: z.ZodMiniType<T>): Promise<Reading<T>> {
  const text = await disk.read(key);
  return text === null ? { status: "missing" } : decode(text, schema);
}

/** Text that makes no sense is moved out of the way, never replaced. */
export async function setAside(key: string, text: string): Promise<void> {
  await Promise.all([disk.write(`${key}#unreadable-${Date.now()}`, text), disk.write(key, null)]);
}

/** `null` removes the record. */
export const writeRecord = (key: string, data: unknown): Promise<void> =>
  disk.write(key, data === null ? null : JSON.stringify({ v: FORMAT, data }));

/** What follows `prefix` in the keys of its records, in order. */
export const listRecords = async (prefix: string): Promise<string[]> =>
  (await disk.keys(prefix))
    .filter((key) => !key.includes("#"))
    .map((key) => key.slice(prefix.length))
    .sort();

/** Removes every record under `prefix`, those set aside too. */
export const eraseRecords = (prefix: string): Promise<void> => disk.erase(prefix);
