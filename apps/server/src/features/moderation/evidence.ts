import type { ReportTarget } from "@gunbegun/domain/community";
import { and, desc, eq, ne } from "drizzle-orm";

import { readable } from "../../access/posts";
import { contactRequests, messages, posts, users } from "../../db/schema";
import { found } from "../../http/api-error";
import type { Call } from "../../scope";
import { viewerIsParty } from "../chat/thread";
import { readComment } from "../feed/comments";
import { knownUser } from "../people/people";

export type Evidence = { authorId: string; text: string };

const BREAK = "\n\n";

/** A post under review counts too: it may still be on the reporter's screen. */
const ofPost = (call: Call, id: string) =>
  call.db
    .select({ authorId: posts.authorId, text: posts.text })
    .from(posts)
    .where(and(eq(posts.id, id), readable(call, ne(posts.visibility, "hidden"))))
    .then(found);

// A block stops neither of the next two, or an abuser could block their victim to escape a report.

const ofMessage = (call: Call, id: string) =>
  call.db
    .select({ authorId: messages.senderId, text: messages.text })
    .from(messages)
    .innerJoin(contactRequests, eq(contactRequests.id, messages.requestId))
    .where(and(eq(messages.id, id), viewerIsParty(call)))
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

/** Reports of one user can hold different names and notes. Later ones add what is new. */
export function joinEvidence([first = "", ...later]: string[]): string {
  const known = first.split(BREAK);
  const added = later.flatMap((text) => text.split(BREAK)).filter((part) => !known.includes(part));
  return [first, ...new Set(added)].join(BREAK);
}

/** Each finds only what the reporter could have seen. */
export const EVIDENCE: Record<ReportTarget, (call: Call, id: string) => Promise<Evidence>> = {
  post: ofPost,
  comment: readComment,
  message: ofMessage,
  user: ofUser,
};
