import AsyncStorage from "@react-native-async-storage/async-storage";
import * as z from "zod/mini";

import { createDisk } from "./disk";

/** The version of the stored format. Raise it, with a migration, when a stored schema changes. */
export const FORMAT = 1;

export type Reading<T> =
  { status: "found"; value: T } | { status: "missing" | "set-aside" | "newer" };

const envelopeSchema = z.object({ v: z.int(), data: z.unknown() });

export const disk = createDisk(AsyncStorage);

/** The start of every key of one account, or of the phone itself. */
export const ownerPrefix = (owner: string): string => `gunbegun/${owner}/`;

function decode<T>(text: string, schema: z.ZodMiniType<T>): Reading<T> {
  try {
    const { v, data } = envelopeSchema.parse(JSON.parse(text));
    return v > FORMAT ? { status: "newer" } : { status: "found", value: schema.parse(data) };
  } catch {
    return { status: "set-aside" };
  }
}

/** Rejects when the storage itself fails. Text that makes no sense is moved, never replaced. */
export async function readRecord<T>(key: string, schema: z.ZodMiniType<T>): Promise<Reading<T>> {
  const text = await disk.read(key);
  if (text === null) return { status: "missing" };
  const reading = decode(text, schema);
  if (reading.status === "set-aside") {
    await Promise.all([disk.write(`${key}#unreadable-${Date.now()}`, text), disk.write(key, null)]);
  }
  return reading;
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
export async function eraseRecords(prefix: string): Promise<void> {
  await Promise.all((await disk.keys(prefix)).map((key) => disk.write(key, null)));
}
