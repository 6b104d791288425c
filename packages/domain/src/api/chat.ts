import * as z from "zod/mini";

import { TEXT_LIMITS } from "../text";

import { endpoint } from "./endpoint";
import { errorBodySchema } from "./errors";
import {
  idParams,
  idSchema,
  needsSupportSchema,
  pageOf,
  pageQuery,
  personSchema,
  publicText,
} from "./fields";

export const CONTACT_STATES = [
  "pending",
  "accepted",
  "declined",
  "cancelled",
  "lapsed",
  "closed",
] as const;

export const messageSchema = z.object({
  id: z.string(),
  requestId: z.string(),
  senderId: z.string(),
  clientId: z.string(),
  /** Counts 1, 2, 3 within its thread, so it gives the order and shows a gap. */
  seq: z.int(),
  /** Empty once a moderator has hidden the message. */
  text: z.string(),
  createdAt: z.string(),
  needsSupport: needsSupportSchema,
});

/** A contact request, which is also the thread once it is accepted. */
export const contactRequestSchema = z.object({
  id: z.string(),
  studentId: z.string(),
  teacherId: z.string(),
  student: personSchema,
  teacher: personSchema,
  note: z.string(),
  state: z.enum(CONTACT_STATES),
  lastMessage: z.nullable(messageSchema),
  /** The other side's messages that the caller has not read. */
  unreadCount: z.int(),
  createdAt: z.string(),
  needsSupport: needsSupportSchema,
});

export const newContactRequestSchema = z.object({
  teacherId: idSchema,
  note: publicText(TEXT_LIMITS.contactNote),
});

export type Message = z.infer<typeof messageSchema>;
export type ContactRequest = z.infer<typeof contactRequestSchema>;
export type ContactState = ContactRequest["state"];
export type NewContactRequest = z.infer<typeof newContactRequestSchema>;

/** The inbox: the requests that wait for the caller's answer, then the latest request or message. */
export const listContactRequests = endpoint({
  method: "GET",
  path: "/contact-requests",
  query: pageQuery,
  reply: pageOf(contactRequestSchema),
});

export const sendContactRequest = endpoint({
  method: "POST",
  path: "/contact-requests",
  body: newContactRequestSchema,
  reply: contactRequestSchema,
  status: 201,
});

export const getContactRequest = endpoint({
  method: "GET",
  path: "/contact-requests/:id",
  params: idParams,
  reply: contactRequestSchema,
});

export const acceptContactRequest = endpoint({
  method: "POST",
  path: "/contact-requests/:id/accept",
  params: idParams,
  reply: contactRequestSchema,
});

export const declineContactRequest = endpoint({
  method: "POST",
  path: "/contact-requests/:id/decline",
  params: idParams,
  reply: contactRequestSchema,
});

/** Closes an open thread, from either side, or cancels the student's own pending request. */
export const closeContactRequest = endpoint({
  method: "POST",
  path: "/contact-requests/:id/close",
  params: idParams,
  reply: contactRequestSchema,
});

/** The latest messages, oldest first within the page. `nextCursor` leads to earlier ones. */
export const listMessages = endpoint({
  method: "GET",
  path: "/contact-requests/:id/messages",
  params: idParams,
  query: pageQuery,
  reply: pageOf(messageSchema),
});

/** Marks the messages up to `seq` as read. */
export const markThreadRead = endpoint({
  method: "POST",
  path: "/contact-requests/:id/read",
  params: idParams,
  body: z.object({ seq: z.int32().check(z.nonnegative()) }),
});

export const joinThreadSchema = z.object({ requestId: idSchema });

export const newMessageSchema = z.object({
  requestId: idSchema,
  text: publicText(TEXT_LIMITS.message),
  /** Sending again with the same `clientId` gives the first message back. */
  clientId: z.optional(z.string().check(z.regex(/^[\w.:-]{1,100}$/))),
});

const refusal = z.extend(errorBodySchema, { ok: z.literal(false) });

export const joinAckSchema = z.union([
  z.object({ ok: z.literal(true), request: contactRequestSchema }),
  refusal,
]);

export const sendAckSchema = z.union([
  z.object({ ok: z.literal(true), message: messageSchema }),
  refusal,
]);

export type JoinThread = z.infer<typeof joinThreadSchema>;
export type NewMessage = z.infer<typeof newMessageSchema>;
export type JoinAck = z.infer<typeof joinAckSchema>;
export type SendAck = z.infer<typeof sendAckSchema>;

/** Socket.IO's `auth`. A refusal is a `connect_error` whose `data` is an error body. */
export type SocketAuth = { token: string };

export type ClientEvents = {
  "thread:join": (input: JoinThread, ack: (reply: JoinAck) => void) => void;
  "message:send": (input: NewMessage, ack: (reply: SendAck) => void) => void;
};

/**
 * Both parties get these on every connection, joined or not. They only announce: they can be lost
 * or reordered, so read `listMessages` after a reconnect or a gap in `seq`.
 */
export type ServerEvents = {
  "message:new": (message: Message) => void;
  "request:update": (request: ContactRequest) => void;
  /** A message was hidden or shown again, or a thread went with the other party's account. */
  "chat:update": () => void;
  /** A friend has come or gone, so `getToday` has changed. */
  "circle:update": () => void;
};
