import { joinAckSchema, sendAckSchema } from "@gunbegun/domain/api/chat";
import { io } from "socket.io-client";
import { onTestFinished } from "vitest";

import type { Client } from "./client";
import type { World } from "./world";

/** A real Socket.IO client over loopback. It rejects with the error's code when it is refused. */
export async function connect({ app }: World, { tokens }: Pick<Client, "tokens">) {
  if (!app.server.listening) await app.listen({ host: "127.0.0.1", port: 0 });
  const socket = io(app.listeningOrigin, {
    auth: { token: tokens?.accessToken },
    transports: ["websocket"],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const heard: { event: string; payload: unknown }[] = [];
  socket.onAny((event, payload) => heard.push({ event, payload }));
  const closed = new Promise<string>((resolve) => socket.on("disconnect", resolve));
  await new Promise<void>((resolve, reject) =>
    socket.on("connect", resolve).on("connect_error", reject),
  );

  const join = async (input: unknown) =>
    joinAckSchema.parse(await socket.emitWithAck("thread:join", input));
  return {
    socket,
    closed,
    join,
    send: async (input: unknown) =>
      sendAckSchema.parse(await socket.emitWithAck("message:send", input)),
    /** After a round trip, by which time whatever was sent earlier has arrived. */
    async heard(name: string) {
      await join(null);
      return heard.filter(({ event }) => event === name).map(({ payload }) => payload);
    },
  };
}
