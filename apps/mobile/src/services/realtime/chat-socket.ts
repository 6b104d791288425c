import {
  contactRequestSchema,
  type ClientEvents,
  type ServerEvents,
} from "@gunbegun/domain/api/chat";
import { safeParseReply } from "@gunbegun/domain/api/unknown-kinds";
import { SECOND } from "@gunbegun/domain/days";
import { io } from "socket.io-client";

import { accessToken, withAccess } from "@/services/api/access";
import { API_URL } from "@/services/api/address";
import { ApiError } from "@/services/api/api-error";

export type SocketListeners = ServerEvents & { connect: () => void; disconnect: () => void };

export type ChatSocket = {
  /** Resolves to the acknowledgement. Waits a while for a connection, then rejects as `offline`. */
  ask: <Event extends keyof ClientEvents>(
    event: Event,
    input: Parameters<ClientEvents[Event]>[0],
  ) => Promise<unknown>;
  close: () => void;
};

const ACK_TIMEOUT = 10 * SECOND;
const FIRST_WAIT = SECOND / 2;
const LONGEST_WAIT = 30 * SECOND;

/** A request in a state that is newer than this app is passed over, as it is in a list. */
const onlyKnown = (listener: ServerEvents["request:update"]) => (sent: unknown) => {
  const { data } = safeParseReply(contactRequestSchema, sent);
  if (data) listener(data);
};

/**
 * A connection that keeps coming back until it is closed. Socket.IO itself retries a network that
 * fails, but not a server that refuses or ends the connection, as it does for an expired token.
 */
export function openSocket(listeners: SocketListeners): ChatSocket {
  let sentToken = "";
  let wait = FIRST_WAIT;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  const socket = io(API_URL, {
    transports: ["websocket"],
    forceNew: true,
    auth: (send) =>
      void accessToken()
        .catch(() => "")
        .then((token) => send({ token: (sentToken = token) })),
  });

  function connectLater() {
    if (isClosed) return;
    retry = setTimeout(() => socket.connect(), wait);
    wait = Math.min(wait * 2, LONGEST_WAIT);
  }

  /** Goes the way of a refused call: the token is renewed, or the session ends and closes this. */
  function onRefused(refusal: ApiError) {
    withAccess(async (token) => {
      if (token === sentToken) throw refusal;
    }).then(connectLater, connectLater);
  }

  for (const [event, listener] of Object.entries(listeners)) {
    socket.on(event, event === "request:update" ? onlyKnown(listeners[event]) : listener);
  }
  socket.on("connect", () => (wait = FIRST_WAIT));
  socket.on("disconnect", (reason) => reason === "io server disconnect" && connectLater());
  socket.on("connect_error", (error) => {
    if (!socket.active) onRefused(ApiError.fromBody("data" in error && error.data));
  });

  const emit = (event: string, input: unknown): Promise<unknown> =>
    socket
      .timeout(ACK_TIMEOUT)
      .emitWithAck(event, input)
      .catch(() => Promise.reject(new ApiError("offline")));

  return {
    async ask(event, input) {
      const ack = await emit(event, input);
      if (isClosed || ApiError.fromBody(ack).code !== "unauthorized") return ack;
      // A token can expire on an open connection. A new handshake is what renews it.
      socket.disconnect().connect();
      return emit(event, input);
    },
    close() {
      isClosed = true;
      clearTimeout(retry);
      socket.disconnect();
    },
  };
}
