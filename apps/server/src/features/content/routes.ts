import { createHash } from "node:crypto";
import type { OutgoingHttpHeaders } from "node:http";
import { resolve } from "node:path";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";

import fastifyAccepts from "@fastify/accepts";
import fastifyStatic from "@fastify/static";
import { OLDEST_APP } from "@gunbegun/domain/account/app-version";
import { getConfig, getMusic } from "@gunbegun/domain/api/open";
import type { Config, Content } from "@gunbegun/domain/content";
import type { FastifyError, FastifyPluginAsync } from "fastify";
import { serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import fresh from "fresh";
import * as z from "zod/mini";

import { ApiError } from "../../http/api-error";

import { musicDir } from "./load-content";

type ContentOptions = Omit<Config, keyof Content> & { content: Content; contentDir: string };

/** The config changes only with a restart, so it is serialised, hashed and compressed once. */
function prepare(config: Config) {
  const json = Buffer.from(JSON.stringify(config));
  const brotli = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };
  return {
    // Weak, because one tag stands for every encoding.
    etag: `W/"${createHash("sha256").update(json).digest("base64url")}"`,
    json,
    compressed: [
      { encoding: "br", bytes: brotliCompressSync(json, brotli) },
      { encoding: "gzip", bytes: gzipSync(json) },
    ],
  };
}

const configRoute: FastifyPluginAsync<ContentOptions> = async (app, options) => {
  const { content, community, operator, demo } = options;
  const { etag, json, compressed } = prepare({
    ...content,
    community,
    operator,
    demo,
    oldestApp: OLDEST_APP,
  });
  await app.register(fastifyAccepts);

  const schema = { response: { 200: getConfig.reply, 304: z.undefined() }, security: [] };
  app.get(getConfig.path, { schema }, (request, reply) => {
    reply.headers({ etag, "cache-control": "no-cache", vary: "accept-encoding" });
    // Only the tag is compared: fetch() adds `no-cache` to every request that sets one itself.
    if (fresh({ "if-none-match": request.headers["if-none-match"] }, { etag })) {
      return reply.status(304).send();
    }
    const body = compressed.find(({ encoding }) => request.accepts().encoding([encoding]));
    if (body) reply.header("content-encoding", body.encoding);
    return reply.type("application/json; charset=utf-8").send(body?.bytes ?? json);
  });
};

const musicRoute: FastifyPluginAsync<ContentOptions> = async (app, { content, contentDir }) => {
  const listed = new Set(content.music.map(({ fileKey }) => fileKey));
  await app.register(fastifyStatic, {
    root: resolve(musicDir(contentDir)),
    serve: false,
    maxAge: "1d",
  });

  // Players expect HTTP's own 416 for a range past the end, and not the API's usual 400.
  app.setErrorHandler<FastifyError & { headers: OutgoingHttpHeaders }>((error, _request, reply) => {
    if (error.statusCode !== 416) throw error;
    return reply.status(416).headers(error.headers).send(new ApiError("invalid_request").body);
  });

  const schema = { params: getMusic.params, security: [] };
  app.get<{ Params: { fileKey: string } }>(getMusic.path, { schema }, ({ params }, reply) => {
    if (!listed.has(params.fileKey)) throw new ApiError("not_found");
    return reply.sendFile(`/${params.fileKey}`);
  });
};

export const contentRoutes: FastifyPluginAsync<ContentOptions> = async (app, options) => {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  await app.register(configRoute, options);
  await app.register(musicRoute, options);
};
