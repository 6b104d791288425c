import { setTimeout as sleep } from "node:timers/promises";

import { DELETION_PATH } from "@gunbegun/domain/account/deletion";
import { updateMe } from "@gunbegun/domain/api/account/profile";
import { requestCode } from "@gunbegun/domain/api/account/sign-in";
import {
  acceptContactRequest,
  type NewMessage,
  sendContactRequest,
} from "@gunbegun/domain/api/chat";
import { sendCheer, takeStep } from "@gunbegun/domain/api/circle";
import { createComment, createPost, likePost } from "@gunbegun/domain/api/feed";
import { approveTeacher, createReport, suspendReported } from "@gunbegun/domain/api/moderation";
import { acceptFriendRequest, blockUser, sendFriendRequest } from "@gunbegun/domain/api/people";

import type { Site } from "./site";
import { type Member, signUp, type Visitor } from "./visitor";

/** Text with all that a careless copy would break. */
export const AWKWARD_TEXT = `Örnek: İĞÜŞÇÖ ığüşçö 📚 "tırnak" 'kesme' \\ters\nikinci satır`;

export async function appointModerator(site: Site, url: string): Promise<Member> {
  const moderator = await signUp(url, site.mailbox);
  const { status, output } = await site.run(["moderator", moderator.email]);
  if (status !== 0) throw new Error(output);
  return moderator;
}

/** A new student and a new approved teacher, with an open thread between them. */
export async function openThread(site: Site, moderator: Member) {
  const student = await signUp(moderator.url, site.mailbox);
  const teacher = await signUp(moderator.url, site.mailbox, { role: "teacher" });
  await moderator.send(approveTeacher, { params: { id: teacher.id }, body: { note: "Örnek" } });
  await teacher.send(updateMe, { body: { acceptsContact: true, subjects: ["Fizik", "Türkçe"] } });
  const { id } = await student.call(sendContactRequest, {
    body: { teacherId: teacher.id, note: "Bir sorum var." },
  });
  await teacher.send(acceptContactRequest, { params: { id } });
  return { student, teacher, requestId: id };
}

export async function sendMessage(sender: Visitor, message: NewMessage) {
  const socket = sender.connect();
  try {
    return await socket.emitWithAck("message:send", message);
  } finally {
    socket.close();
  }
}

async function suspendAndLeave(site: Site, moderator: Member): Promise<void> {
  const leaver = await signUp(moderator.url, site.mailbox);
  const { id } = await moderator.call(createReport, {
    body: { targetType: "user", targetId: leaver.id, reason: "spam" },
  });
  await moderator.send(suspendReported, { params: { id } });
  const { email } = leaver;
  await leaver.send(requestCode, { body: { email } });
  const body = new URLSearchParams({ email, code: site.mailbox.codeFor(email), confirm: "SİL" });
  await fetch(moderator.url + DELETION_PATH, { method: "POST", body });
}

/** A day in a small community, through the public API, that leaves rows in every table. */
export async function liveOneDay(site: Site, url: string) {
  const moderator = await appointModerator(site, url);
  const { student, teacher, requestId } = await openThread(site, moderator);
  const friend = await signUp(url, site.mailbox);

  const request = await student.call(sendFriendRequest, { body: { toId: friend.id } });
  await friend.send(acceptFriendRequest, { params: { id: request.id } });
  const { quoteId } = await student.call(takeStep);
  await friend.send(sendCheer, { body: { toId: student.id, kind: "yapabilirsin" } });

  const post = await student.call(createPost, { body: { text: AWKWARD_TEXT, quoteId } });
  const params = { id: post.id };
  await friend.send(likePost, { params });
  const comment = await teacher.call(createComment, { params, body: { text: "Güzel soru." } });
  await friend.send(createReport, {
    body: { targetType: "comment", targetId: comment.id, reason: "other" },
  });
  await friend.send(blockUser, { params: { userId: teacher.id } });
  await sendMessage(student, { requestId, text: AWKWARD_TEXT });
  await suspendAndLeave(site, moderator);
  await student.send(requestCode, { body: { email: student.email } });
  // The moderator's mail is the last thing that the server writes by itself.
  const isToModerator = ({ subject }: { subject?: string }) => subject?.includes("moderasyon");
  while (!site.mailbox.mails.some(isToModerator)) await sleep(100);
  return { student, post };
}
