import DataLoader from "dataloader";
import { sql } from "drizzle-orm";

/** Small enough that a busy process keeps several of the database's cores at work. */
const MAX_BATCH = 16;

/** The parts of a query that answers many lookups, with one row for each, in their order. */
export const LOOKUPS = {
  table: sql`jsonb_array_elements(${sql.placeholder("batch")}::text::jsonb) with ordinality as asked (fields, place)`,
  // Always true. Without it PostgreSQL plans for a hundred lookups, and may read whole tables.
  few: sql`jsonb_typeof(asked.fields) = 'object'`,
  order: sql`asked.place`,
};

/** A field of the object that a lookup was given. */
export const asked = (field: string, type: "text" | "uuid" | "bigint" | "date" = "text") =>
  sql.raw(`(asked.fields ->> '${field}')::${type}`);

/**
 * Gathers the lookups of one turn of the event loop into one run of a query made of `LOOKUPS`.
 * It starts after the last of them was asked, and nothing is kept, so no answer is stale.
 */
export function batched<Row>(query: { execute(values: { batch: string }): Promise<Row[]> }) {
  const loader = new DataLoader(
    (lookups: readonly object[]) => query.execute({ batch: JSON.stringify(lookups) }),
    { cache: false, maxBatchSize: MAX_BATCH, batchScheduleFn: setImmediate },
  );
  return (lookup: object): Promise<Row> => loader.load(lookup);
}
