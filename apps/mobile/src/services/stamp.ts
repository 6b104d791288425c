import type { Stamp } from "@gunbegun/domain/plan/task";
import { randomUUID } from "expo-crypto";

export const newId = (): string => randomUUID();

/** A new id and the time: what the domain's pure functions need in order to create a record. */
export const stamp = (): Stamp => ({ id: newId(), now: Date.now() });
