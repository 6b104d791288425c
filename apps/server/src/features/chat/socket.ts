import { joinThreadSchema, newMessageSchema } from "@gunbegun/domain/api/chat";
import type { FastifyBaseLogger } from "fastify";
import type * as z from "zod/mini";

import { accessTokenIn, identify } from "../../access/identity";
import { inCommunity, notSuspended, viewerOf } from "../../access/permissions";
import { invalidInput, toRefusal } from "../../http/refusals";
import { sessionRoom, userRoom } from "../../notify/rooms";
import type { Call, Connection, Realtime, Scope } from "../../scope";

import { sendMessage } from "./messages";
import { readThread } from "./thread";

type Handler = (call: Call, input: unknown) => Promise<object>;

/** Far more than a phone sends after a reconnect. A connection that piles up more is cut. */
const MAX_WAITING_EVENTS = 200;

const EVENTS: Record<string, Handler> = {
  "thread:join": async (call, input) => ({
    request: await readThread(call, parse(joinThreadSchema, input).requestId),
  }),
  "message:send": async (call, input) => {
    notSuspended(call);
    return { message: await sendMessage(call, parse(newMessageSchema, input)) };
  },
};

function parse<Output>(schema: z.ZodMiniType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw invalidInput(issue?.message, issue?.path[0]?.toString());
}

/** Runs for the handshake and again for every event, as it does for every HTTP call. */
async function authenticate(scope: Scope, socket: Connection) {
  const token = accessTokenIn(socket.handshake.auth.token);
  const identity = await identify(scope, token);
  const call = { ...scope, viewer: viewerOf(identity) };
  inCommunity(call);
  return { call, sessionId: token.sessionId, lifeLeft: identity.expiresAt - scope.now };
}

export function serveChat(io: Realtime, scope: () => Scope, log: FastifyBaseLogger): void {
  io.use((socket, next) => {
    authenticate(scope(), socket).then(
      ({ call, sessionId, lifeLeft }) => {
        socket.data = { rooms: [userRoom(call.viewer.id), sessionRoom(sessionId)], lifeLeft };
        next();
      },
      (error: unknown) => {
        const { body } = toRefusal(error, log);
        next(Object.assign(new Error(body.code), { data: body }));
      },
    );
  });

  io.on("connection", (socket) => {
    void socket.join(socket.data.rooms);
    // Dropping the transport, unlike a disconnect, makes the client come back with a fresh token.
    const expiry = setTimeout(() => socket.conn.close(), socket.data.lifeLeft);
    socket.on("disconnect", () => clearTimeout(expiry));

    answerInTurn(socket);
  });

  /** One event at a time, so that messages sent in a burst keep their order. */
  function answerInTurn(socket: Connection): void {
    let previous = Promise.resolve();
    let waiting = 0;
    for (const [event, handler] of Object.entries(EVENTS)) {
      socket.on(event, (...input) => {
        if (waiting >= MAX_WAITING_EVENTS) return socket.disconnect(true);
        waiting += 1;
        previous = previous.then(async () => {
          await answer(socket, handler, input);
          waiting -= 1;
        });
      });
    }
  }

  async function answer(socket: Connection, handler: Handler, input: unknown[]): Promise<void> {
    const reply = await authenticate(scope(), socket)
      .then(async ({ call }) => ({ ok: true, ...(await handler(call, input[0])) }))
      .catch((error: unknown) => ({ ok: false, ...toRefusal(error, log).body }));
    const acknowledge = input.at(-1);
    if (typeof acknowledge === "function") acknowledge(reply);
  }
}
