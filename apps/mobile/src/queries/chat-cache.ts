import { getUnread, listActivity } from "@gunbegun/domain/api/activity";
import {
  getContactRequest,
  listContactRequests,
  listMessages,
  type Message,
} from "@gunbegun/domain/api/chat";
import type { Page } from "@gunbegun/domain/api/fields";
import { getPerson } from "@gunbegun/domain/api/people";
import { placeOf } from "@gunbegun/domain/chat/thread";
import type { InfiniteData } from "@tanstack/react-query";

import { keyOf, queryClient, refetch, refetchKey } from "./client";

/** The endpoints whose answers change with the state of a contact request. */
export const REQUEST_VIEWS = [
  getContactRequest,
  listContactRequests,
  getUnread,
  getPerson,
  listActivity,
];

export function addToThread(message: Message): void {
  const key = keyOf(listMessages, { params: { id: message.requestId }, query: {} });
  const state = queryClient.getQueryState<InfiniteData<Page<Message>>>(key);
  const [latest, ...earlier] = state?.data?.pages ?? [];
  if (!state?.data || !latest) return void refetchKey(key);
  const place = placeOf(message, latest.items.at(-1)?.seq ?? 0);
  if (place === "known") return;
  if (place === "next") {
    const pages = [{ ...latest, items: [...latest.items, message] }, ...earlier];
    queryClient.setQueryData(key, { ...state.data, pages });
  }
  if (place === "after-gap" || state.fetchStatus !== "idle" || state.isInvalidated)
    void refetchKey(key);
}

export function onMessage(message: Message): void {
  addToThread(message);
  void refetch(listContactRequests, getUnread);
}

export const onRequestUpdate = (): void => void refetch(...REQUEST_VIEWS, listMessages);

export const refetchChat = (): void =>
  void refetch(listMessages, getContactRequest, listContactRequests, getUnread);
