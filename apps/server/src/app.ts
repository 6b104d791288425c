import type { Content } from "@gunbegun/domain/content";
import Fastify, { type FastifyInstance } from "fastify";
import { Server } from "socket.io";

import type { Database } from "./db/database";
import { accountRoutes } from "./features/account/routes";
import { activityRoutes } from "./features/activity/routes";
import { chatRoutes } from "./features/chat/routes";
import { serveChat } from "./features/chat/socket";
import { circleRoutes } from "./features/circle/routes";
import { contentRoutes } from "./features/content/routes";
import { feedRoutes } from "./features/feed/routes";
import { healthRoutes } from "./features/health/routes";
import { moderationRoutes } from "./features/moderation/routes";
import { peopleRoutes } from "./features/people/routes";
import { teacherRoutes } from "./features/teachers/routes";
import { ApiError } from "./http/api-error";
import { acceptEmptyBodies, parseQuery } from "./http/lenient-input";
import { serveOpenApi } from "./http/openapi";
import { sendRefusal } from "./http/refusals";
import { createRoute } from "./http/route";
import { serverOptions } from "./http/server-options";
import type { Mailer } from "./mailer";
import type { Clock, Realtime, Scope } from "./scope";
import type { Settings } from "./settings";

declare module "fastify" {
  interface FastifyInstance {
    io: Realtime;
    /** For work that no request starts, such as the sweep. */
    scope(): Scope;
  }
}

export interface AppParts {
  settings: Settings;
  db: Database;
  clock: Clock;
  mailer: Mailer;
  content: Content;
}

/** For a body and a socket frame. The longest message fits even with every character escaped. */
const MAX_INPUT_BYTES = 16 * 1024;

const FEATURES = [
  healthRoutes,
  accountRoutes,
  activityRoutes,
  feedRoutes,
  circleRoutes,
  peopleRoutes,
  teacherRoutes,
  chatRoutes,
  moderationRoutes,
];

/** The whole API. It does not listen, and stays open to more plugins. */
export async function buildApp({
  settings,
  db,
  clock,
  mailer,
  content,
}: AppParts): Promise<FastifyInstance> {
  const app = Fastify({
    ...serverOptions(settings),
    bodyLimit: MAX_INPUT_BYTES,
    routerOptions: { querystringParser: parseQuery },
    frameworkErrors: sendRefusal,
  });
  const io: Realtime = new Server(app.server, {
    serveClient: false,
    maxHttpBufferSize: MAX_INPUT_BYTES,
  });
  const scope = (): Scope => ({ db, now: clock(), settings, content, mailer, io });

  app.decorate("io", io);
  app.decorate("scope", scope);
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler(() => {
    throw new ApiError("not_found");
  });
  // Drops the transports, which clients take as a reason to reconnect, to this process or another.
  app.addHook("preClose", async () => {
    io.engine.close();
  });

  await serveOpenApi(app);
  app.register(contentRoutes, {
    content,
    contentDir: settings.contentDir,
    community: settings.community,
    operator: settings.operator,
    demo: settings.demo || undefined,
  });
  app.register(async (api) => {
    acceptEmptyBodies(api);
    const route = createRoute(api, scope);
    for (const addRoutes of FEATURES) addRoutes(route);
  });
  serveChat(io, scope, app.log);
  return app;
}
