import * as z from "zod/mini";

import { CHEER_KINDS, MAX_SEAT_MINUTES } from "../community";

import { endpoint } from "./endpoint";
import { postSchema } from "./feed";
import { idSchema, personSchema, trackQuery } from "./fields";
import { friendSchema } from "./people";

export const cheerSchema = z.object({
  id: z.string(),
  fromId: z.string(),
  toId: z.string(),
  from: personSchema,
  kind: z.enum(CHEER_KINDS),
  createdAt: z.string(),
});

export const tableSchema = z.object({
  /** How many of the track are seated, the caller included. */
  count: z.int(),
  seated: z.boolean(),
  /** The one who stays longest first. Only a student is told who they are. */
  friends: z.array(z.object({ id: z.string(), displayName: z.string(), endsAt: z.string() })),
});

export const todaySchema = z.object({
  day: z.string(),
  quoteId: z.int(),
  /** How many of the track are in, the caller included. */
  checkInCount: z.int(),
  checkedIn: z.boolean(),
  /** The first page of the caller's friends who are in, and how many those are in all. */
  friends: z.array(friendSchema),
  friendCount: z.int(),
  /** How many of the track said "Ben de attım", the caller included, and how many are friends. */
  stepCount: z.int(),
  stepFriendCount: z.int(),
  tookStep: z.boolean(),
  table: tableSchema,
  /** One or two answers to today's question, an approved teacher's first. */
  answers: z.array(postSchema),
  answerCount: z.int(),
  /** The cheers that the caller got today. */
  cheers: z.array(cheerSchema),
});

export type Cheer = z.infer<typeof cheerSchema>;
export type Table = z.infer<typeof tableSchema>;
export type Today = z.infer<typeof todaySchema>;

export const getToday = endpoint({
  method: "GET",
  path: "/today",
  query: trackQuery,
  reply: todaySchema,
});

/** "Ben de varım", on the caller's own track. */
export const checkIn = endpoint({ method: "PUT", path: "/today/check-in", reply: todaySchema });

/** Takes back the step and the seat too. */
export const undoCheckIn = endpoint({
  method: "DELETE",
  path: "/today/check-in",
  reply: todaySchema,
});

/** "Ben de attım", which checks the caller in too. */
export const takeStep = endpoint({ method: "PUT", path: "/today/step", reply: todaySchema });

export const undoStep = endpoint({ method: "DELETE", path: "/today/step", reply: todaySchema });

/** A seat at the table of the caller's own track, which checks them in too and ends by itself. */
export const takeSeat = endpoint({
  method: "PUT",
  path: "/today/seat",
  body: z.object({ minutes: z.int().check(z.minimum(1), z.maximum(MAX_SEAT_MINUTES)) }),
  reply: todaySchema,
});

export const leaveSeat = endpoint({ method: "DELETE", path: "/today/seat", reply: todaySchema });

export const sendCheer = endpoint({
  method: "POST",
  path: "/cheers",
  body: z.object({ toId: idSchema, kind: z.enum(CHEER_KINDS) }),
  reply: cheerSchema,
  status: 201,
});
