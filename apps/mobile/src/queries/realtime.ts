import { create } from "zustand";

import { openSocket, type ChatSocket } from "@/services/realtime/chat-socket";

import { onMessage, onRequestUpdate, refetchChat } from "./chat-cache";

export const useIsConnected = create<boolean>(() => false);

let socket: ChatSocket | undefined;

/** The app's one socket. It only announces: what was missed while it was down is read again. */
export const connect = (): ChatSocket =>
  (socket ??= openSocket({
    connect() {
      useIsConnected.setState(true);
      refetchChat();
    },
    disconnect: () => useIsConnected.setState(false),
    "message:new": onMessage,
    "request:update": onRequestUpdate,
  }));

export function disconnect(): void {
  socket?.close();
  socket = undefined;
  useIsConnected.setState(false);
}
