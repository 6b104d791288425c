import { existsSync } from "node:fs";
import { extname, join } from "node:path";

import fastifyStatic from "@fastify/static";
import type { FastifyPluginAsync } from "fastify";

const INDEX = "index.html";

/** Expo puts a hash of the content into the name of each script, style sheet and asset. */
const isHashed = (file: string) => /[.-][0-9a-f]{32}[.@]/.test(file);

export const hasWebBuild = (webDir: string) => existsSync(join(webDir, INDEX));

/** The app's web build, under `/app/` so that its screens' addresses never meet the API's. */
export const webApp: FastifyPluginAsync<{ webDir: string }> = async (app, { webDir }) => {
  await app.register(fastifyStatic, {
    root: webDir,
    serve: false,
    preCompressed: true,
    dotfiles: "ignore",
    suppressWarning: true,
    setHeaders(reply, file) {
      const rule = isHashed(file) ? "public, max-age=31536000, immutable" : "no-cache";
      reply.header("cache-control", rule);
    },
  });

  app.get("/", (_request, reply) => reply.redirect("/app/"));
  app.get("/app", (_request, reply) => reply.redirect("/app/"));

  // An address with no extension is one of the app's screens, which the page itself draws.
  app.get<{ Params: { "*": string } }>("/app/*", ({ params }, reply) =>
    reply.sendFile(extname(params["*"]) ? `/${params["*"]}` : INDEX),
  );
};
