import type { ContextMessage } from "@gunbegun/domain/api/moderation";
import { REPORT_CONTEXT_MESSAGES, type ReportTarget } from "@gunbegun/domain/community";
import { and, desc, eq, lt, not } from "drizzle-orm";

import { reportable } from "../../access/posts";
import { comments, contactRequests, messages, posts, users } from "../../db/schema";
import { found } from "../../http/api-error";
import type { Call, Scope } from "../../scope";
import { isParty } from "../chat/thread";
import { knownUser } from "../people/people";

export type Evidence = { authorId: string; text: string };

const BREAK = "\n\n";

// A block stops none of these, or an abuser could block their victim to escape a report.

const ofPost = (call: Call, id: string) =>
  call.db
    .select({ authorId: posts.authorId, text: posts.text })
    .from(posts)
    .where(and(eq(posts.id, id), reportable(call)))
    .then(found);

const ofComment = (call: Call, id: string) =>
  call.db
    .select({ authorId: comments.authorId, text: comments.text })
    .from(comments)
    .innerJoin(posts, eq(posts.id, comments.postId))
    .where(and(eq(comments.id, id), not(comments.hidden), reportable(call)))
    .then(found);

const ofMessage = (call: Call, id: string) =>
  call.db
    .select({ authorId: messages.senderId, text: messages.text })
    .from(messages)
    .innerJoin(contactRequests, eq(contactRequests.id, messages.requestId))
    .where(and(eq(messages.id, id), isParty(call.viewer.id)))
    .then(found);

/** The name, the bio, and the latest note that the user sent to the reporter. */
async function ofUser(call: Call, id: string): Promise<Evidence> {
  const { db, viewer } = call;
  const { displayName, bio } = await db.select().from(users).where(knownUser(call, id)).then(found);
  const [request] = await db
    .select()
    .from(contactRequests)
    .where(and(eq(contactRequests.studentId, id), eq(contactRequests.teacherId, viewer.id)))
    .orderBy(desc(contactRequests.createdAt))
    .limit(1);
  return { authorId: id, text: [displayName, bio, request?.note].filter(Boolean).join(BREAK) };
}

/** The names, bios and notes that the evidence against a user holds. */
export const partsOfEvidence = (text: string): string[] => text.split(BREAK);

/** Reports of one user can hold different names and notes. Later ones add what is new. */
export function joinEvidence([first = "", ...later]: string[]): string {
  const known = partsOfEvidence(first);
  const added = later.flatMap(partsOfEvidence).filter((part) => !known.includes(part));
  return [first, ...new Set(added)].join(BREAK);
}

/** Each finds only what the reporter could have seen. */
export const EVIDENCE: Record<ReportTarget, (call: Call, id: string) => Promise<Evidence>> = {
  post: ofPost,
  comment: ofComment,
  message: ofMessage,
  user: ofUser,
};

/** Read live, so that they go with either party's account. Only `keepEvidence` copies them. */
export async function messagesBefore({ db }: Scope, messageId: string): Promise<ContextMessage[]> {
  const [reported] = await db.select().from(messages).where(eq(messages.id, messageId));
  if (!reported) return [];
  const earlier = await db
    .select()
    .from(messages)
    .where(and(eq(messages.requestId, reported.requestId), lt(messages.seq, reported.seq)))
    .orderBy(desc(messages.seq))
    .limit(REPORT_CONTEXT_MESSAGES);
  return earlier.toReversed().map(({ senderId, text, createdAt }) => ({
    fromAuthor: senderId === reported.senderId,
    text,
    createdAt: createdAt.toISOString(),
  }));
}
