import type { EventEmitter } from "node:events";

import { createAdapter } from "@socket.io/postgres-adapter";
import type { FastifyInstance } from "fastify";
import type { Pool } from "pg";

import { RELAY_TABLE } from "./postgres";

/** Calls back whenever the adapter begins to listen: at the start, and after a lost connection. */
function whenListening(pool: Pool, callback: () => void): void {
  pool.on("connect", (client: EventEmitter) => {
    client.on("newListener", (event) => {
      if (event === "notification") client.once("drain", callback);
    });
  });
}

/** Carries Socket.IO's events between the processes that share a PostgreSQL. */
export function relaySockets(app: FastifyInstance, pool: Pool): Promise<void> {
  const { io, log } = app;
  app.addHook("onClose", async () => io.sockets.adapter.close());
  return new Promise((resolve) => {
    whenListening(pool, () => {
      // What was announced while this process was deaf is gone. A client whose transport closes
      // connects again and reads its threads from the database, so it misses nothing.
      for (const socket of io.sockets.sockets.values()) socket.conn.close();
      resolve();
    });
    io.adapter(
      createAdapter(pool, {
        tableName: RELAY_TABLE,
        errorHandler: (err) => log.warn({ err }, "could not relay a socket event"),
      }),
    );
  });
}
