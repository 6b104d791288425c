import { createHash, randomUUID, timingSafeEqual } from "node:crypto";
import { readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

import Fastify from "fastify";
import * as z from "zod";

import { OperatorError } from "../operator-error";

// Only one process can open an embedded database, so a running server does the operator's jobs
// itself. It takes them on a loopback port of their own, from whoever can read the data folder.

const addressSchema = z.object({ url: z.string(), key: z.string() });

const addressFile = (dir: string) => join(dir, "job-port.json");
const digest = (text = "") => createHash("sha256").update(text).digest();

/** Returns the function that closes the port. */
export async function openJobPort(
  dir: string,
  perform: (job: unknown) => Promise<string>,
): Promise<() => Promise<void>> {
  const key = randomUUID();
  const app = Fastify();
  app.setErrorHandler((error: Error, _request, reply) => reply.code(422).send(error.message));
  app.post("/", async ({ headers, body }, reply) =>
    timingSafeEqual(digest(headers.authorization), digest(key))
      ? perform(body)
      : reply.code(403).send(),
  );
  const url = await app.listen({ host: "127.0.0.1", port: 0 });
  await writeFile(addressFile(dir), JSON.stringify({ url, key }), { mode: 0o600 });
  return async () => {
    await rm(addressFile(dir), { force: true });
    await app.close();
  };
}

async function post(dir: string, job: unknown): Promise<Response> {
  const { url, key } = addressSchema.parse(JSON.parse(await readFile(addressFile(dir), "utf8")));
  return fetch(url, {
    method: "POST",
    headers: { authorization: key, "content-type": "application/json" },
    body: JSON.stringify(job),
  });
}

/** The server's answer, or nothing when what holds the folder is not a running server. */
export async function askServer(dir: string, job: unknown): Promise<string | undefined> {
  const response = await post(dir, job).catch(() => undefined);
  if (response?.status === 422) throw new OperatorError(await response.text());
  return response?.ok ? response.text() : undefined;
}
