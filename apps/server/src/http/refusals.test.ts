import { once } from "node:events";
import { createServer } from "node:net";

import { drizzle } from "drizzle-orm/node-postgres";
import Fastify from "fastify";
import { Pool } from "pg";
import { expect, onTestFinished, test } from "vitest";

import { portOf } from "../testing/ports";

import { toRefusal } from "./refusals";

const { log } = Fastify();

test("a transaction that gets no connection is 503, whether it connects or queues", async () => {
  const silent = createServer((socket) => socket.resume()).listen(0, "127.0.0.1");
  await once(silent, "listening");
  onTestFinished(() => void silent.close());
  const address = { host: "127.0.0.1", port: portOf(silent), user: "app" };
  const pool = new Pool({ ...address, max: 1, connectionTimeoutMillis: 50 });
  onTestFinished(() => pool.end());

  const attempt = () =>
    drizzle(pool)
      .transaction(async () => 200)
      .catch((error: unknown) => toRefusal(error, log).status);
  expect(await Promise.all([attempt(), attempt(), attempt()])).toEqual([503, 503, 503]);
});

test("a fault of the server's own is 500", () => {
  expect(toRefusal(new TypeError("x is not a function"), log).status).toBe(500);
});
