import * as z from "zod/mini";

import { CHEER_KINDS } from "../community";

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

export const todaySchema = z.object({
  day: z.string(),
  quoteId: z.int(),
  /** How many of the track are in, the caller included. */
  checkInCount: z.int(),
  checkedIn: z.boolean(),
  /** The caller's friends who are in. */
  friends: z.array(friendSchema),
  /** One or two answers to today's question, an approved teacher's first. */
  answers: z.array(postSchema),
  answerCount: z.int(),
  /** The cheers that the caller got today. */
  cheers: z.array(cheerSchema),
});

export type Cheer = z.infer<typeof cheerSchema>;
export type Today = z.infer<typeof todaySchema>;

export const getToday = endpoint({
  method: "GET",
  path: "/today",
  query: trackQuery,
  reply: todaySchema,
});

/** "Ben de varım", on the caller's own track. */
export const checkIn = endpoint({ method: "PUT", path: "/today/check-in", reply: todaySchema });

export const undoCheckIn = endpoint({
  method: "DELETE",
  path: "/today/check-in",
  reply: todaySchema,
});

export const sendCheer = endpoint({
  method: "POST",
  path: "/cheers",
  body: z.object({ toId: idSchema, kind: z.enum(CHEER_KINDS) }),
  reply: cheerSchema,
  status: 201,
});
