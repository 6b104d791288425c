import { randomUUID } from "node:crypto";
import { EventEmitter } from "node:events";

import { type User } from "@gunbegun/domain/api/account/profile";
import { getUnread } from "@gunbegun/domain/api/activity";
import {
  getContactRequest,
  listContactRequests,
  listMessages,
  markThreadRead,
  type ContactRequest,
  type ContactState,
  type Message,
  type NewMessage,
} from "@gunbegun/domain/api/chat";
import { listTeachers } from "@gunbegun/domain/api/teachers";
import { MESSAGE_PAGE_SIZE } from "@gunbegun/domain/community";

import type { Accounts } from "./accounts";
import { created, pageAt, personOf, refuse, route } from "./route";

type Thread = Pick<ContactRequest, "id" | "createdAt" | "note" | "state"> & {
  student: User;
  teacher: User;
  messages: Message[];
  /** The last `seq` that each party has read. */
  read: Record<string, number>;
};

/** Keeps the threads that a test adds, and their messages. */
export class Chat {
  /** Newest first. */
  readonly threads: Thread[] = [];
  /** Emits a user's id with the name and payload of each event for that user. */
  readonly announcements = new EventEmitter();

  constructor(private readonly accounts: Accounts) {}

  add(student: User, teacher: User, state: ContactState = "accepted", note = "Bir sorum var.") {
    const thread: Thread = { ...created(), student, teacher, note, state, messages: [], read: {} };
    this.threads.unshift(thread);
    return this.announce(thread, student);
  }

  open = (id: string, reader: User): ContactRequest => this.show(this.find(id, reader), reader);

  send(
    sender: User,
    { requestId, text, clientId = randomUUID() }: NewMessage,
    { announce = true } = {},
  ): Message {
    const { messages, state, student, teacher } = this.find(requestId, sender);
    const earlier = messages.find((one) => one.clientId === clientId && one.senderId === sender.id);
    if (earlier) return earlier.text === text ? earlier : refuse("key_reused");
    if (state !== "accepted") refuse("thread_closed");
    const message = {
      ...created(),
      requestId,
      text,
      clientId,
      senderId: sender.id,
      seq: messages.length + 1,
    };
    messages.push(message);
    for (const { id } of announce ? [student, teacher] : [])
      this.announcements.emit(id, "message:new", message);
    return message;
  }

  private threadsOf = (user: User) =>
    this.threads.filter(({ student, teacher }) => [student.id, teacher.id].includes(user.id));

  private find = (id: string, user: User) =>
    this.threadsOf(user).find((thread) => thread.id === id) ?? refuse("not_found");

  private show = (
    { student, teacher, messages, read, ...thread }: Thread,
    reader: User,
  ): ContactRequest => ({
    ...thread,
    studentId: student.id,
    teacherId: teacher.id,
    student: personOf(student),
    teacher: personOf(teacher),
    lastMessage: messages.at(-1) ?? null,
    unreadCount: messages.slice(read[reader.id]).filter(({ senderId }) => senderId !== reader.id)
      .length,
  });

  private announce(thread: Thread, actor: User): ContactRequest {
    for (const party of [thread.student, thread.teacher]) {
      this.announcements.emit(party.id, "request:update", this.show(thread, party));
    }
    return this.show(thread, actor);
  }

  readonly routes = [
    route(listTeachers, () => pageAt([])),
    route(listContactRequests, ({ query }, { user }) =>
      pageAt(
        this.threadsOf(user).map((thread) => this.show(thread, user)),
        query.cursor,
      ),
    ),
    route(getContactRequest, ({ params }, { user }) => this.open(params.id, user)),
    route(listMessages, ({ params, query }, { user }) => {
      const page = pageAt(
        this.find(params.id, user).messages.toReversed(),
        query.cursor,
        MESSAGE_PAGE_SIZE,
      );
      return { ...page, items: page.items.reverse() };
    }),
    route(markThreadRead, ({ params, body }, { user }) => {
      const { read } = this.find(params.id, user);
      read[user.id] = Math.max(read[user.id] ?? 0, body.seq);
    }),
    route(getUnread, (_, { user }) => {
      const threads = this.threadsOf(user).map((thread) => this.show(thread, user));
      return {
        activity: 0,
        friendRequests: 0,
        messages: threads.reduce((sum, { unreadCount }) => sum + unreadCount, 0),
        contactRequests: threads.filter(
          ({ state, teacherId }) => state === "pending" && teacherId === user.id,
        ).length,
      };
    }),
  ];
}
