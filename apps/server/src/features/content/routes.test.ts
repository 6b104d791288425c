import { readFileSync } from "node:fs";
import { join } from "node:path";
import { brotliDecompressSync, gunzipSync } from "node:zlib";

import { configSchema } from "@gunbegun/domain/content";
import Fastify from "fastify";
import { describe, expect, test } from "vitest";

import { sendRefusal } from "../../http/refusals";
import { SHIPPED_CONTENT_DIR } from "../../paths";

import { loadContent, musicDir } from "./load-content";
import { contentRoutes } from "./routes";

const content = await loadContent(SHIPPED_CONTENT_DIR);
const community = { YKS: true, LGS: false };

function serve(changes = {}) {
  const app = Fastify().setErrorHandler(sendRefusal);
  app.register(contentRoutes, { content, community, contentDir: SHIPPED_CONTENT_DIR, ...changes });
  return (url, headers = {}) => app.inject({ url, headers });
}

const get = serve();

describe("GET /config", () => {
  test("answers with the content and the community switches", async () => {
    const reply = await get("/config");
    expect(reply.headers["content-type"]).toBe("application/json; charset=utf-8");
    expect(configSchema.parse(reply.json())).toEqual({ ...content, community, oldestApp: "0.1.0" });
  });

  test.each([
    ["gzip, deflate, br", "br", brotliDecompressSync],
    ["gzip", "gzip", gunzipSync],
    ["br;q=0, gzip", "gzip", gunzipSync],
    ["identity", undefined, (bytes) => bytes],
  ])("serves Accept-Encoding: %s", async (accepted, encoding, decode) => {
    const reply = await get("/config", { "accept-encoding": accepted });
    expect(reply.headers["content-encoding"]).toBe(encoding);
    expect(reply.headers.vary).toBe("accept-encoding");
    expect(JSON.parse(decode(reply.rawPayload))).toEqual({
      ...content,
      community,
      oldestApp: "0.1.0",
    });
  });

  test("answers 304 to its own tag, from any process and in the form that fetch() sends", async () => {
    const { etag } = (await get("/config")).headers;
    const reply = await serve()("/config", {
      "if-none-match": `"old", ${etag}`,
      "cache-control": "no-cache",
    });
    expect([reply.statusCode, reply.body, reply.headers.etag]).toEqual([304, "", etag]);
  });

  test.each([
    ["content", { content: { ...content, quotes: content.quotes.slice(1) } }],
    ["community switch", { community: { YKS: true, LGS: true } }],
    ["operator", { operator: { name: "Örnek Dernek", contact: "veri@example.org" } }],
  ])("sends everything again after a change of %s", async (_, change) => {
    const { etag } = (await get("/config")).headers;
    expect((await serve(change)("/config", { "if-none-match": etag })).statusCode).toBe(200);
  });
});

describe("GET /music/:fileKey", () => {
  const audio = (fileKey) => readFileSync(join(musicDir(SHIPPED_CONTENT_DIR), fileKey));
  const rain = audio("rain.m4a");

  test.each(content.music)("serves $fileKey whole", async ({ fileKey }) => {
    const reply = await get(`/music/${fileKey}`);
    expect(reply.headers).toMatchObject({ "content-type": "audio/mp4", "accept-ranges": "bytes" });
    expect(reply.rawPayload.equals(audio(fileKey))).toBe(true);
  });

  test("serves a range", async () => {
    const reply = await get("/music/rain.m4a", { range: "bytes=100-199" });
    expect(reply.statusCode).toBe(206);
    expect(reply.headers["content-range"]).toBe(`bytes 100-199/${rain.length}`);
    expect(reply.rawPayload).toEqual(rain.subarray(100, 200));
  });

  test("tells the length to a player that asks past the end", async () => {
    const reply = await get("/music/rain.m4a", { range: `bytes=${rain.length}-` });
    expect([reply.statusCode, reply.json().code]).toEqual([416, "invalid_request"]);
    expect(reply.headers["content-range"]).toBe(`bytes */${rain.length}`);
  });

  test.each(["waves.m4a", "RAIN.m4a", "..%2Fquotes.json", "%00"])(
    "does not serve the unlisted %s",
    async (key) => {
      const reply = await serve({ content: { ...content, music: content.music.slice(0, 1) } })(
        `/music/${key}`,
      );
      expect([reply.statusCode, reply.json().code]).toEqual([404, "not_found"]);
    },
  );
});
