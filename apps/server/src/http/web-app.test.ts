import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync, gzipSync } from "node:zlib";

import Fastify from "fastify";
import { expect, test } from "vitest";

import { readSettings } from "../settings";
import { temporaryFolder } from "../testing/temporary-folder";

import { addSecurityHeaders } from "./security-headers";
import { webApp } from "./web-app";

const SCRIPT = `index-${"0a".repeat(16)}.js`;

function serve(publicUrl?: string) {
  const parent = temporaryFolder();
  const webDir = join(parent, "web");
  mkdirSync(webDir);
  writeFileSync(join(parent, "outside.txt"), "private");
  writeFileSync(join(webDir, "index.html"), "the page");
  writeFileSync(join(webDir, SCRIPT), "the script");
  writeFileSync(join(webDir, `${SCRIPT}.gz`), gzipSync("the script"));

  const app = Fastify();
  addSecurityHeaders(app, { ...readSettings({}), publicUrl });
  return app.register(webApp, { webDir });
}

test.each(["/", "/app"])("%s leads to the app", async (url) => {
  expect((await serve().inject(url)).headers.location).toBe("/app/");
});

test.each(["/app/", "/app/plan", "/app/posts/42?from=a.b"])("%s gets the page", async (url) => {
  const headers = { "accept-encoding": "br, gzip" };
  expect(await serve().inject({ url, headers })).toMatchObject({
    body: "the page",
    headers: { "cache-control": "no-cache" },
  });
});

test("a file with a hash in its name is sent compressed, and is kept for good", async () => {
  const app = serve();
  const url = `/app/${SCRIPT}`;
  const response = await app.inject({ url, headers: { "accept-encoding": "br, gzip" } });
  expect(gunzipSync(response.rawPayload).toString()).toBe("the script");
  expect(response.headers).toMatchObject({
    "content-type": expect.stringContaining("javascript"),
    "cache-control": expect.stringContaining("immutable"),
  });
  expect((await app.inject(url)).body).toBe("the script");
});

test("a missing script is not answered with the page", async () => {
  expect((await serve().inject("/app/old.js")).statusCode).toBe(404);
});

test.each(["..%2Foutside.txt", "..%5Coutside.txt", "%00.js", `${"a".repeat(300)}.js`])(
  "a bad file name is refused (%#)",
  async (name) => {
    expect((await serve().inject(`/app/${name}`)).statusCode).toBeOneOf([400, 403, 404]);
  },
);

test("the page runs only its own scripts, and asks for HTTPS once it is public", async () => {
  const local = (await serve().inject("/app/")).headers;
  expect(local["content-security-policy"]).toMatch(/default-src 'none';script-src 'self';/);
  expect(local["strict-transport-security"]).toBeUndefined();

  const { headers } = await serve("https://study.example.org").inject("/app/");
  expect(headers["strict-transport-security"]).toMatch(/^max-age=\d+$/);
});
