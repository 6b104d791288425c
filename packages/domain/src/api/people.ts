import * as z from "zod/mini";

import { cleanFriendCode } from "../people/friend-code";

import { endpoint } from "./endpoint";
import { idParams, idSchema, pageOf, pageQuery, personSchema, userIdParams } from "./fields";
import { teacherProfileSchema } from "./teachers";

export const FRIENDSHIP_STATES = ["pending", "accepted", "declined"] as const;

export const personCardSchema = z.extend(personSchema, {
  /** `sent` and `received` are a pending friend request, from the caller's side. */
  relation: z.enum(["self", "none", "sent", "received", "friend"]),
  friendRequestId: z.nullable(z.string()),
  /** `null` unless the person is an approved teacher. */
  teacher: z.nullable(teacherProfileSchema),
  /** The caller's pending request or open thread with this person. */
  contactRequestId: z.nullable(z.string()),
});

export const friendSchema = z.extend(personSchema, {
  /** The friend said "Ben de varım" today. */
  checkedIn: z.boolean(),
  /** The caller has cheered this friend today. */
  cheered: z.boolean(),
});

export const friendRequestSchema = z.object({
  id: z.string(),
  fromId: z.string(),
  toId: z.string(),
  /** The one of the two who is not the caller. */
  person: personSchema,
  state: z.enum(FRIENDSHIP_STATES),
  createdAt: z.string(),
});

export const newFriendRequestSchema = z.union([
  z.object({ toId: idSchema }),
  z.object({ code: z.string().check(z.overwrite(cleanFriendCode)) }),
]);

export type PersonCard = z.infer<typeof personCardSchema>;
export type Friend = z.infer<typeof friendSchema>;
export type FriendRequest = z.infer<typeof friendRequestSchema>;
export type NewFriendRequest = z.infer<typeof newFriendRequestSchema>;

export const getPerson = endpoint({
  method: "GET",
  path: "/users/:id",
  params: idParams,
  reply: personCardSchema,
});

export const listFriends = endpoint({
  method: "GET",
  path: "/friends",
  query: pageQuery,
  reply: pageOf(friendSchema),
});

/** Ends a friendship, or withdraws the caller's pending request. */
export const removeFriend = endpoint({
  method: "DELETE",
  path: "/friends/:userId",
  params: userIdParams,
});

/** Pending requests, both sent and received. */
export const listFriendRequests = endpoint({
  method: "GET",
  path: "/friend-requests",
  query: pageQuery,
  reply: pageOf(friendRequestSchema),
});

/** Comes back `accepted` when the other person had already asked. */
export const sendFriendRequest = endpoint({
  method: "POST",
  path: "/friend-requests",
  body: newFriendRequestSchema,
  reply: friendRequestSchema,
  status: 201,
});

export const acceptFriendRequest = endpoint({
  method: "POST",
  path: "/friend-requests/:id/accept",
  params: idParams,
  reply: friendRequestSchema,
});

export const declineFriendRequest = endpoint({
  method: "POST",
  path: "/friend-requests/:id/decline",
  params: idParams,
  reply: friendRequestSchema,
});

export const listBlocks = endpoint({
  method: "GET",
  path: "/blocks",
  query: pageQuery,
  reply: pageOf(personSchema),
});

/** Hides the two from each other and ends their friendship. Threads close, and stay to be read. */
export const blockUser = endpoint({ method: "PUT", path: "/blocks/:userId", params: userIdParams });

export const unblockUser = endpoint({
  method: "DELETE",
  path: "/blocks/:userId",
  params: userIdParams,
});
