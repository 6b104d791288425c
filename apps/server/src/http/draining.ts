import type { FastifyInstance } from "fastify";

/** Otherwise a call that is under way at a stop keeps its connection, and the stop waits on it. */
export function closeConnectionsOnStop(app: FastifyInstance): void {
  let stopping = false;
  app.addHook("preClose", async () => {
    stopping = true;
  });
  app.addHook("onResponse", (_request, _reply, done) => {
    if (stopping) app.server.closeIdleConnections();
    done();
  });
}
