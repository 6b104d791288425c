import type { Database } from "./database";

/**
 * Builds a query or a cache on first use, once for each database. What is built in a transaction
 * runs on its connection: PostgreSQL's keep it for their next, and the embedded one does not.
 */
export function perDatabase<Value>(build: (db: Database) => Value): (db: Database) => Value {
  const built = new WeakMap<object, Value>();
  return (db) => {
    const value = built.get(db._.session) ?? build(db);
    built.set(db._.session, value);
    return value;
  };
}
