import { getToday } from "@gunbegun/domain/api/circle";
import { create } from "zustand";

import { openSocket, type ChatSocket } from "@/services/realtime/chat-socket";

import { onMessage, onRequestUpdate, refetchChat } from "./chat-cache";
import { refetch } from "./client";

export const useIsConnected = create<boolean>(() => false);

const refetchCircle = () => void refetch(getToday);

let socket: ChatSocket | undefined;

/** The app's one socket. It only announces: what was missed while it was down is read again. */
export const connect = (): ChatSocket =>
  (socket ??= openSocket({
    connect() {
      useIsConnected.setState(true);
      refetchChat();
      refetchCircle();
    },
    disconnect: () => useIsConnected.setState(false),
    "message:new": onMessage,
    "request:update": onRequestUpdate,
    "chat:update": onRequestUpdate,
    "circle:update": refetchCircle,
  }));

export function disconnect(): void {
  socket?.close();
  socket = undefined;
  useIsConnected.setState(false);
}
