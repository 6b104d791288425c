import Fastify from "fastify";
import { describe, expect, test } from "vitest";

import { readSettings } from "../settings";

import { serverOptions } from "./server-options";

describe("the caller's address", () => {
  async function addressSeen(trustedProxies: string[], remoteAddress: string) {
    const app = Fastify(serverOptions({ ...readSettings({}), trustedProxies }));
    app.get("/", (request) => request.ip);
    const headers = { "x-forwarded-for": "192.0.2.1, 192.0.2.2" };
    return (await app.inject({ url: "/", remoteAddress, headers })).body;
  }

  test("is the connection's own, unless a trusted proxy made it", async () => {
    expect(await addressSeen([], "127.0.0.1")).toBe("127.0.0.1");
    expect(await addressSeen(["127.0.0.1"], "127.0.0.9")).toBe("127.0.0.9");
  });

  test("is what a trusted proxy added, not what the caller told the proxy", async () => {
    expect(await addressSeen(["127.0.0.1"], "127.0.0.1")).toBe("192.0.2.2");
  });
});

test("the log says what failed and where, and quotes nothing of the call", async () => {
  let log = "";
  const options = serverOptions(readSettings({ LOG_LEVEL: "info" }));
  const stream = { write: (line: string) => (log += line) };
  const app = Fastify({ ...options, logger: { ...options.logger, stream } });
  app.post("/posts/:id", (request) => {
    const cause = Object.assign(new Error("SECRET"), { code: "23505", detail: "SECRET" });
    const error = new Error("Failed query\nparams: SECRET\n    at SECRET", { cause });
    request.log.error(error);
    request.log.error({ err: error });
    request.log.error({ err: error }, "could not save");
    throw error;
  });

  await app.inject({
    method: "POST",
    url: "/posts/SECRET?email=SECRET",
    remoteAddress: "192.0.2.1",
    headers: { authorization: "Bearer SECRET" },
    body: { text: "SECRET" },
  });

  expect(log).not.toMatch(/SECRET|192\.0\.2\.1/);
  expect(log.match(/"responseTime"|incoming request/g)).toEqual(['"responseTime"']);
  for (const clue of ["/posts/:id", "could not save", "23505", "server-options.test.ts"]) {
    expect(log).toContain(clue);
  }
});
