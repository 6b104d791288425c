import type { Database } from "./database";

/** Builds a prepared query or a cache on first use, once for each database. */
export function perDatabase<Value>(build: (db: Database) => Value): (db: Database) => Value {
  const built = new WeakMap<Database, Value>();
  return (db) => {
    const value = built.get(db) ?? build(db);
    built.set(db, value);
    return value;
  };
}
