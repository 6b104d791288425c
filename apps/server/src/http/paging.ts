import type { Page } from "@gunbegun/domain/api/fields";
import { PAGE_SIZE } from "@gunbegun/domain/community";
import { gt, lt, sql, type SQLWrapper } from "drizzle-orm";

export type Cursor = string | undefined;

/** One row more than a page, which tells whether another page follows. */
export const PAGE_AND_ONE = PAGE_SIZE + 1;

// Typed outright, or a large cursor would overflow a narrower column's type.
const position = (cursor: string) => sql`${cursor}::bigint`;

export const before = (seq: SQLWrapper, cursor: Cursor) =>
  cursor === undefined ? undefined : lt(seq, position(cursor));

export const after = (seq: SQLWrapper, cursor: Cursor) =>
  cursor === undefined ? undefined : gt(seq, position(cursor));

export function toPage<Row extends { seq: number }, Item>(
  rows: Row[],
  toItem: (row: Row) => Item,
  size = PAGE_SIZE,
): Page<Item> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { items: rows.slice(0, size).map(toItem), nextCursor: last ? String(last.seq) : null };
}
