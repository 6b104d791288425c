import type { Database } from "./database";

/**
 * Builds a query or a cache on first use, once for each database. In a transaction it is once for
 * each connection, and what is built runs on that connection.
 */
export function perDatabase<Value>(build: (db: Database) => Value): (db: Database) => Value {
  const built = new WeakMap<object, Value>();
  return (db) => {
    const value = built.get(db._.session) ?? build(db);
    built.set(db._.session, value);
    return value;
  };
}
