import { WebSocket } from "ws";

import type { Phone } from "../native/phone";

import type { Runtime } from "./runtime";

/** Pairs on Android, and an object on iOS. */
type Headers = [name: string, value: string][] | Record<string, string>;
type Request = { method: string; url: string; headers: Headers; data?: { string?: string } };

/** Socket.IO's frames for a handshake, and for an event that asks for an acknowledgement. */
const GETS_AN_ANSWER = /^4(0|2\d)/;

/** React Native's HTTP and WebSocket modules. They reach `server`, and any other host is an error. */
export function networkModules(runtime: Runtime, phone: Phone, server: string) {
  const sockets = new Map<number, WebSocket>();
  const tell = (name: string, event: unknown) => runtime.later(() => runtime.emit(name, event));
  let lastId = 0;

  function canReach(url: string): boolean {
    const isOurs = new URL(url).host === new URL(server).host;
    if (!isOurs) runtime.errors.push(`The app called a third party: ${url}`);
    return isOurs && phone.hasNetwork;
  }

  async function exchange(id: number, { method, url, headers, data }: Request) {
    if (!canReach(url)) throw new Error("offline");
    const reply = await fetch(url, { method, headers, body: data?.string });
    const body = await reply.text();
    tell("didReceiveNetworkResponse", [id, reply.status, Object.fromEntries(reply.headers), url]);
    tell("didReceiveNetworkData", [id, body]);
  }

  function send(id: number, request: Request) {
    const end = (error: string | null) => tell("didCompleteNetworkResponse", [id, error, false]);
    runtime.awaitReal(
      exchange(id, request).then(
        () => end(null),
        () => end("offline"),
      ),
    );
  }

  const awaitAnswer = (socket: WebSocket) =>
    runtime.awaitReal(new Promise((done) => socket.once("message", done).once("close", done)));

  function connect(url: string, _protocols: unknown, _options: unknown, id: number) {
    const fail = () => tell("websocketFailed", { id, message: "offline" });
    if (!canReach(url)) return fail();
    const socket = new WebSocket(url)
      .on("open", () => tell("websocketOpen", { id }))
      .on("message", (data) => tell("websocketMessage", { id, type: "text", data: String(data) }))
      .on("close", (code) => tell("websocketClosed", { id, code, reason: "" }))
      .on("error", fail);
    sockets.set(id, socket);
    awaitAnswer(socket.setMaxListeners(0));
  }

  function sendFrame(text: string, id: number) {
    const socket = sockets.get(id);
    if (socket?.readyState !== WebSocket.OPEN) return;
    socket.send(text);
    if (GETS_AN_ANSWER.test(text)) awaitAnswer(socket);
  }

  const Networking = {
    android: {
      sendRequest: (method: string, url: string, id: number, headers: Headers, data = {}) =>
        send(id, { method, url, headers, data }),
    },
    ios: {
      sendRequest(request: Request, giveId: (id: number) => void) {
        giveId((lastId += 1));
        send(lastId, request);
      },
    },
  };

  return {
    Networking,
    WebSocketModule: {
      connect,
      send: sendFrame,
      close: (code: number, _reason: string, id: number) => sockets.get(id)?.close(code),
    },
    hangUp: () => sockets.forEach((socket) => socket.terminate()),
  };
}
