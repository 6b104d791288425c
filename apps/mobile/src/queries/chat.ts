import { getUnread } from "@gunbegun/domain/api/activity";
import {
  acceptContactRequest,
  closeContactRequest,
  declineContactRequest,
  getContactRequest,
  joinAckSchema,
  listContactRequests,
  listMessages,
  markThreadRead,
  newMessageSchema,
  sendAckSchema,
  sendContactRequest,
  type ContactRequest,
  type Message,
  type NewMessage,
} from "@gunbegun/domain/api/chat";
import { parseReply } from "@gunbegun/domain/api/unknown-kinds";
import { latestFirst } from "@gunbegun/domain/chat/thread";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

import { ApiError } from "@/services/api/api-error";
import { call } from "@/services/api/client";

import { addToThread, REQUEST_VIEWS } from "./chat-cache";
import { keyOf, queryClient, refetch } from "./client";
import { mutationOf, type Mutation } from "./mutation";
import { connect, useIsConnected } from "./realtime";
import { useServerQuery } from "./use-server";
import { useServerList } from "./use-server-list";

export const useInbox = () => useServerList(listContactRequests, { query: {} });

export const useContactRequest = (id: string) =>
  useServerQuery(getContactRequest, { params: { id } });

/** A thread that the server no longer lets this user join is read again, to show why. */
async function joinThread(requestId: string): Promise<void> {
  const ack = parseReply(joinAckSchema, await connect().ask("thread:join", { requestId }));
  if (!ack.ok) await refetch(getContactRequest);
}

async function markRead(id: string, seq: number): Promise<void> {
  await call(markThreadRead, { params: { id }, body: { seq } });
  await refetch(getUnread, listContactRequests);
}

// Neither is worth a word to the user: both are done again on the next connection.
const ignore = () => undefined;

/** A thread's messages, the latest first. Those that arrive while it is in view count as read. */
export function useMessages(id: string, readerId: string) {
  const isConnected = useIsConnected();
  const isFocused = useIsFocused();
  const list = useServerList(listMessages, { params: { id }, query: {} });
  const items = list.items && latestFirst(list.items);
  const seq = items?.find(({ senderId }) => senderId !== readerId)?.seq;

  useEffect(() => {
    if (isConnected) joinThread(id).catch(ignore);
  }, [id, isConnected]);

  useEffect(() => {
    if (seq && isFocused) markRead(id, seq).catch(ignore);
  }, [id, seq, isFocused, isConnected]);

  return { ...list, items };
}

/** Goes over the socket, with the key as the message's `clientId`. */
export const messageMutation: Mutation<NewMessage, Message> = {
  check: (message) => newMessageSchema.safeParse(message).error,
  async send({ requestId, text }, clientId) {
    const reply = await connect().ask("message:send", { requestId, text, clientId });
    const ack = parseReply(sendAckSchema, reply);
    if (ack.ok) return ack.message;
    void refetch(getContactRequest, listMessages);
    throw ApiError.fromBody(ack);
  },
  apply: addToThread,
};

export const contactMutation = mutationOf(sendContactRequest, { stale: REQUEST_VIEWS });

const answering = {
  apply: (request: ContactRequest) =>
    queryClient.setQueryData(keyOf(getContactRequest, { params: { id: request.id } }), request),
  stale: REQUEST_VIEWS,
};

export const acceptContactMutation = mutationOf(acceptContactRequest, answering);
export const declineContactMutation = mutationOf(declineContactRequest, answering);
export const closeContactMutation = mutationOf(closeContactRequest, answering);
