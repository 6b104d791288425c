import { type Placeholder, sql } from "drizzle-orm";

import type { Database } from "./database";
import { perDatabase } from "./per-database";

type Values = Record<string, unknown>;

type Query<Result> = { prepare(name: string): { execute(values: Values): Promise<Result> } };

/** For what a whole school does at eight: the SQL is built and planned once, not for each call. */
export function prepared<Result>(name: string, build: (db: Database) => Query<Result>) {
  const queryOf = perDatabase((db) => build(db).prepare(name));
  return (db: Database, values: Values) => queryOf(db).execute(values);
}

/** What stands for the values that are given later under these names. */
export const placeholders = <Name extends string>(...names: Name[]) =>
  Object.fromEntries<Placeholder>(names.map((name) => [name, sql.placeholder(name)])) as Record<
    Name,
    Placeholder
  >;
