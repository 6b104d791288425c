import { parse } from "node:querystring";

import type { FastifyInstance } from "fastify";

/** `?cursor=` with nothing after it means no cursor. */
export const parseQuery = (text: string) =>
  Object.fromEntries(Object.entries(parse(text)).filter(([, value]) => value !== ""));

/** HTTP clients name a content type even when they send nothing, which Fastify would refuse. */
export function acceptEmptyBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>("*", { parseAs: "string" }, (request, text, done) =>
    text === "" ? done(null, undefined) : parseJson(request, text, done),
  );
}
