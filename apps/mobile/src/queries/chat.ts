import { getUnread, listActivity } from "@gunbegun/domain/api/activity";
import {
  getContactRequest,
  joinAckSchema,
  listContactRequests,
  listMessages,
  sendAckSchema,
  type Message,
  type NewMessage,
} from "@gunbegun/domain/api/chat";
import type { Endpoint } from "@gunbegun/domain/api/endpoint";
import type { Page } from "@gunbegun/domain/api/fields";
import { getPerson } from "@gunbegun/domain/api/people";
import { placeOf } from "@gunbegun/domain/chat/thread";
import type { InfiniteData, QueryKey } from "@tanstack/react-query";
import { create } from "zustand";

import { ApiError } from "@/services/api/api-error";
import { openSocket, type ChatSocket } from "@/services/realtime/chat-socket";

import { keyOf, queryClient } from "./client";

/** The endpoints whose answers change with the state of a contact request. */
export const requestViews = (): Endpoint[] => [
  getContactRequest,
  listContactRequests,
  getUnread,
  getPerson,
  listActivity,
];

export const useChatConnected = create<boolean>(() => false);

let socket: ChatSocket | undefined;

/** A read that is under way may have begun before the change, so it is dropped first. */
async function reread(queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

function rereadAll(endpoints: Endpoint[]): void {
  for (const endpoint of endpoints) void reread(keyOf(endpoint));
}

function addToThread(message: Message): void {
  const key = keyOf(listMessages, { params: { id: message.requestId }, query: {} });
  const state = queryClient.getQueryState<InfiniteData<Page<Message>>>(key);
  const [latest, ...earlier] = state?.data?.pages ?? [];
  if (!state?.data || !latest) return void reread(key);
  const place = placeOf(message, latest.items.at(-1)?.seq ?? 0);
  if (place === "known") return;
  if (place === "next") {
    const pages = [{ ...latest, items: [...latest.items, message] }, ...earlier];
    queryClient.setQueryData(key, { ...state.data, pages });
  }
  if (place === "after-gap" || state.fetchStatus !== "idle" || state.isInvalidated)
    void reread(key);
}

function onMessage(message: Message): void {
  addToThread(message);
  rereadAll([listContactRequests, getUnread]);
}

/** The socket only announces. What was missed while it was down is read from the server. */
export const connectChat = (): ChatSocket =>
  (socket ??= openSocket({
    connect() {
      useChatConnected.setState(true);
      rereadAll([listMessages, getContactRequest, listContactRequests, getUnread]);
    },
    disconnect: () => useChatConnected.setState(false),
    "message:new": onMessage,
    "request:update": () => rereadAll(requestViews()),
  }));

export function disconnectChat(): void {
  socket?.close();
  socket = undefined;
  useChatConnected.setState(false);
}

/** A thread that the server no longer lets this user join is read again, to show why. */
export async function joinThread(requestId: string): Promise<void> {
  const ack = joinAckSchema.parse(await connectChat().ask("thread:join", { requestId }));
  if (!ack.ok) await reread(keyOf(getContactRequest, { params: { id: requestId } }));
}

/** Rejects with an `ApiError`. Sending again with the same `clientId` creates nothing twice. */
export async function sendMessage(message: NewMessage): Promise<void> {
  const ack = sendAckSchema.parse(await connectChat().ask("message:send", message));
  if (!ack.ok) throw ApiError.fromBody(ack);
  addToThread(ack.message);
}
