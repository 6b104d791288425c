import { MINUTE, SECOND } from "@gunbegun/domain/days";
import type { FastifyInstance } from "fastify";

import { buildApp } from "./app";
import { readContent } from "./commands/content";
import { acceptJobs } from "./commands/jobs";
import { type OpenDatabase, openDatabase } from "./db/database";
import { relaySockets } from "./db/socket-relay";
import { seatSamples } from "./demo/sample-table";
import { seedDemo } from "./demo/seed-demo";
import { accountDeletion } from "./features/account/deletion-form";
import { mailTeachers } from "./features/chat/mail";
import { mailModerators } from "./features/moderation/mail";
import { type Chore, startHousekeeping } from "./housekeeping";
import { closeConnectionsOnStop } from "./http/draining";
import { addSecurityHeaders } from "./http/security-headers";
import { webApp } from "./http/web-app";
import { createMailer } from "./mailer";
import { OperatorError } from "./operator-error";
import type { Settings } from "./settings";
import { sweep } from "./sweep";

export interface RunningServer {
  url: string;
  stop(): Promise<void>;
}

const choresOf = (app: FastifyInstance, { tidy }: OpenDatabase, { demo }: Settings): Chore[] => [
  { name: "sweep", every: MINUTE, run: () => sweep(app.scope()) },
  { name: "moderators' mail", every: 5 * SECOND, run: () => mailModerators(app.scope()) },
  { name: "teachers' mail", every: MINUTE, run: () => mailTeachers(app.scope()) },
  ...(tidy ? [{ name: "tidy", every: 10 * MINUTE, run: tidy }] : []),
  ...(demo ? [{ name: "table", every: MINUTE / 2, run: () => seatSamples(app.scope()) }] : []),
];

async function listen(app: FastifyInstance, { host, port }: Settings): Promise<string> {
  try {
    return await app.listen({ host, port });
  } catch (error) {
    if (!(error instanceof Error && "syscall" in error)) throw error;
    throw new OperatorError(
      `Cannot listen on ${host}:${port}. Choose another PORT or HOST. (${error.message})`,
    );
  }
}

/** Puts the API, the web app and the database together, and listens. */
export async function startServer(settings: Settings): Promise<RunningServer> {
  const content = await readContent(settings.contentDir);
  const database = await openDatabase(settings.database);
  const { db, pool } = database;
  const mailer = createMailer(settings);
  const app = await buildApp({ settings, db, clock: Date.now, mailer, content });

  addSecurityHeaders(app, settings);
  closeConnectionsOnStop(app);
  await app.register(webApp, { webDir: settings.webDir });
  await app.register(accountDeletion);
  if (pool) await relaySockets(app, pool);
  if (settings.demo) await seedDemo(app.scope());

  const stopJobs =
    settings.database.kind === "folder" && (await acceptJobs(settings.database.dir, db));
  const url = await listen(app, settings);
  const stopHousekeeping = startHousekeeping(choresOf(app, database, settings), app.log);

  return {
    url,
    async stop() {
      await Promise.all([app.close(), stopHousekeeping(), stopJobs && stopJobs()]);
      await database.close();
    },
  };
}
