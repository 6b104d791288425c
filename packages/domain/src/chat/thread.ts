import type { ContactRequest, Message } from "../api/chat";
import type { Person } from "../api/fields";

/**
 * Where an announced message stands to the latest one held. Announcements can repeat, overtake
 * each other or be lost, so only the very next one may be added without asking the server.
 */
export function placeOf(message: Message, latestSeq: number): "known" | "next" | "after-gap" {
  if (message.seq <= latestSeq) return "known";
  return message.seq === latestSeq + 1 ? "next" : "after-gap";
}

/** Each message once, the latest first. */
export const latestFirst = (messages: readonly Message[]): Message[] =>
  [...new Map(messages.map((message) => [message.seq, message])).values()].sort(
    (one, other) => other.seq - one.seq,
  );

export const otherParty = (request: ContactRequest, userId: string): Person =>
  request.studentId === userId ? request.teacher : request.student;
