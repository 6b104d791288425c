import { MINUTE, SECOND } from "@gunbegun/domain/days";
import { sql } from "drizzle-orm";
import { drizzle } from "drizzle-orm/node-postgres";
import { Client, Pool, type PoolClient } from "pg";

import { OperatorError } from "../operator-error";

import type { Database, OpenDatabase } from "./database";
import { migrate, type SchemaVersion } from "./migrate";

/** Where a socket event that is too large for NOTIFY waits, for a minute at most. */
export const RELAY_TABLE = "relay.attachments";

const CREATE_RELAY_TABLE = `
  create schema if not exists relay;
  create table if not exists ${RELAY_TABLE} (
    id bigserial primary key,
    created_at timestamptz not null default now(),
    payload bytea
  )`;

const NAMING = { casing: "snake_case" } as const;
const POOL_SIZE = 10;
/** A new connection has to plan every prepared query again. */
const IDLE_TIMEOUT = 10 * MINUTE;
const CONNECT_TIMEOUT = 5 * SECOND;

// A query that a lost connection cuts short fails on its own, and its caller reports that.
const ignore = () => {};

export async function openPostgres(url: string, upTo?: SchemaVersion): Promise<OpenDatabase> {
  await migrateAlone(url, upTo);
  const pool = new Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT,
    idleTimeoutMillis: IDLE_TIMEOUT,
    keepAlive: true,
  });
  dropLostConnections(pool);
  const db = Object.assign(drizzle(pool, NAMING), { transaction: transactionsOn(pool) });
  return { db, pool, close: () => pool.end() };
}

/**
 * Drizzle's own transactions wrap the connection anew each time, which would lose the queries that
 * were prepared on it. And they never hand back a connection on which BEGIN failed.
 */
function transactionsOn(pool: Pool): Database["transaction"] {
  const wrapped = new WeakMap<PoolClient, Database>();
  return async (work, config) => {
    const client = await pool.connect();
    const db = wrapped.get(client) ?? drizzle(client, NAMING);
    wrapped.set(client, db);
    return db.transaction(work, config).finally(() => client.release());
  };
}

/** Processes that start together take turns. The lock ends with its connection. */
async function migrateAlone(url: string, upTo?: SchemaVersion): Promise<void> {
  const client = await connect(url);
  const db = drizzle(client);
  try {
    await db.execute(sql`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(db, upTo);
    await client.query(CREATE_RELAY_TABLE);
  } finally {
    await client.end();
  }
}

async function connect(url: string): Promise<Client> {
  try {
    const client = new Client({ connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT });
    client.on("error", ignore);
    await client.connect();
    return client;
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new OperatorError(`Cannot connect to DATABASE_URL: ${reason || "nothing answers there"}`);
  }
}

/**
 * An `error` event that nobody hears ends the process. And a lost connection that its borrower
 * keeps would shrink the pool for good.
 */
function dropLostConnections(pool: Pool): void {
  const lent = new WeakSet<PoolClient>();
  pool.on("error", ignore);
  pool.on("acquire", (client) => lent.add(client));
  pool.on("release", (_error, client) => lent.delete(client));
  pool.on("connect", (client) => {
    client.on("error", (error) => {
      if (!lent.has(client)) return;
      client.release(error);
      client.release = ignore;
    });
  });
}
