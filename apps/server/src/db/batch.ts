import { setTimeout as sleep } from "node:timers/promises";

import type { Instant } from "@gunbegun/domain/days";
import DataLoader from "dataloader";
import { type SQL, sql } from "drizzle-orm";

import type { Database } from "./database";

/** Small enough that a busy process keeps several of the database's cores at work. */
const MAX_BATCH = 16;

/** In milliseconds, so that a run on a connection that hangs holds up no other. */
const LONGEST_WAIT = 50;

type FieldType = "text" | "uuid" | "bigint" | "date";

/** The parts of a query that answers many lookups, with one row for each, in their order. */
export const LOOKUPS = {
  table: sql`jsonb_array_elements(${sql.placeholder("batch")}::text::jsonb) with ordinality as asked (fields, place)`,
  // Always true. Without it PostgreSQL plans for a hundred lookups, and may read whole tables.
  few: sql`jsonb_typeof(asked.fields) = 'object'`,
  order: sql`asked.place`,
};

/** A field of the object that a lookup was given. */
export const asked = (field: string, type: FieldType = "text") =>
  sql.raw(`(asked.fields ->> '${field}')::${type}`);

/**
 * A field of the lookup with the latest `now`. What depends on no other field is worked out once
 * for the whole batch. The subquery hides the value, so that one plan serves them all.
 */
export const askedLast = (field: string, type: FieldType) =>
  sql`(select ${sql.placeholder(field)}::${sql.raw(type)})`;

type Lookup = object & { now?: Instant };

type Batched<Row> = <Asked extends Lookup>(lookup: Asked) => Promise<Row>;

const later = (one: Lookup, other: Lookup) => ((other.now ?? 0) > (one.now ?? 0) ? other : one);

/**
 * Gathers lookups into one run of a query made of `LOOKUPS`: those of one turn of the event loop,
 * and those that come while the last run lasts. So the busier the database, the less a lookup costs.
 * A run starts after the last of them was asked, and nothing is kept, so no answer is stale.
 */
export function batched<Row>(query: {
  execute(values: { batch: string }): Promise<Row[]>;
}): Batched<Row> {
  let running: Promise<unknown> = Promise.resolve();

  function run(lookups: readonly Lookup[]) {
    const rows = query.execute({ ...lookups.reduce(later), batch: JSON.stringify(lookups) });
    running = Promise.race([Promise.allSettled([rows]), sleep(LONGEST_WAIT)]);
    return rows;
  }

  const loader = new DataLoader(run, {
    cache: false,
    maxBatchSize: MAX_BATCH,
    batchScheduleFn: (dispatch) => void running.then(() => setImmediate(dispatch)),
  });
  return (lookup) => loader.load(lookup);
}

/** Gives each lookup these columns, which are subqueries on what was `asked`. */
export function batchedSelect<Columns extends Record<string, SQL>>(
  db: Database,
  name: string,
  columns: Columns,
) {
  const select = db.select(columns as Record<string, SQL>).from(LOOKUPS.table);
  const query = select.where(LOOKUPS.few).orderBy(LOOKUPS.order).prepare(name);
  return batched(query) as Batched<{ [Name in keyof Columns]: Columns[Name]["_"]["type"] }>;
}
