import { inArray } from "drizzle-orm";

import { keyedHash } from "../../access/keyed-hash";
import { deletedIds } from "../../db/schema";
import type { Scope } from "../../scope";

// A phone erases its records only on this word. An id that is merely unknown, as after a restore
// or on an empty database, is never said to be deleted.

export async function rememberDeletion(scope: Scope, { id }: { id: string }): Promise<void> {
  const hash = await keyedHash(scope, id);
  await scope.db.insert(deletedIds).values({ hash }).onConflictDoNothing();
}

export async function deletedAmong(scope: Scope, ids: readonly string[]): Promise<string[]> {
  if (ids.length === 0) return [];
  const hashes = await Promise.all(ids.map((id) => keyedHash(scope, id)));
  const rows = await scope.db.select().from(deletedIds).where(inArray(deletedIds.hash, hashes));
  return ids.filter((_, index) => rows.some(({ hash }) => hash === hashes[index]));
}
