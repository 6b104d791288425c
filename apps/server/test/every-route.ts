import * as me from "@gunbegun/domain/api/account/profile";
import * as auth from "@gunbegun/domain/api/account/sign-in";
import * as activity from "@gunbegun/domain/api/activity";
import * as chat from "@gunbegun/domain/api/chat";
import * as circle from "@gunbegun/domain/api/circle";
import type { Endpoint } from "@gunbegun/domain/api/endpoint";
import type { ErrorCode } from "@gunbegun/domain/api/errors";
import * as feed from "@gunbegun/domain/api/feed";
import * as moderation from "@gunbegun/domain/api/moderation";
import * as open from "@gunbegun/domain/api/open";
import * as people from "@gunbegun/domain/api/people";
import * as teachers from "@gunbegun/domain/api/teachers";

import { type Input, on, onUser } from "./client";
import type { Scene } from "./scene";

type Outcome = "ok" | ErrorCode;

/** The columns of the table. `blocked` is blocked by the owner and by the owner's teacher. */
export const CALLERS = [
  "stranger",
  "other track",
  "blocked",
  "suspended",
  "community off",
] as const;

type Outcomes = [Outcome, Outcome, Outcome, Outcome, Outcome];
type Row = [Endpoint, Input, Outcomes];

const OFF = "community_off";
const GONE = "not_found";
const all = (outcome: Outcome): Outcomes => [outcome, outcome, outcome, outcome, outcome];

const OWN: Outcomes = all("ok");
const OWN_COMMUNITY: Outcomes = ["ok", "ok", "ok", "ok", OFF];
const OWN_WRITE: Outcomes = ["ok", "ok", "ok", "suspended", OFF];
const TRACK_READ: Outcomes = ["ok", GONE, "ok", "ok", OFF];
const OWNERS_READ: Outcomes = ["ok", GONE, GONE, "ok", OFF];
const OWNERS_WRITE: Outcomes = ["ok", GONE, GONE, "suspended", OFF];
const OWNERS_DELETE: Outcomes = ["forbidden", GONE, GONE, "forbidden", GONE];
const PRIVATE: Outcomes = [GONE, GONE, GONE, GONE, OFF];
const PRIVATE_WRITE: Outcomes = [GONE, GONE, GONE, "suspended", OFF];
const STAFF: Outcomes = all("forbidden");

const yks = { query: { track: "YKS" } };
const email = "someone@example.com";
const note = { note: "Bir not." };

/** A valid call of every route, aimed at the scene's owner, and what each caller gets. In order. */
export const everyRoute = (scene: Scene): Row[] => [
  [open.getHealth, {}, OWN],
  [open.getConfig, {}, OWN],
  [open.getMusic, { params: { fileKey: scene.fileKey } }, OWN],
  [auth.requestCode, { body: { email } }, OWN],
  [auth.verifyCode, { body: { email, code: "000000" } }, all("code_wrong")],
  [auth.refreshTokens, { body: { refreshToken: "none" } }, all("session_ended")],
  [auth.logout, { body: { refreshToken: "none" } }, OWN],

  [me.getMe, {}, OWN],
  [me.updateMe, { body: { displayName: "Yeni" } }, ["ok", "ok", "ok", "suspended", "ok"]],
  [me.renewFriendCode, {}, OWN],
  [me.markBadgeSeen, {}, OWN],
  [me.listMyPosts, {}, OWN],
  [activity.listActivity, {}, OWN_COMMUNITY],
  [activity.markActivityRead, { body: { upToId: scene.post.id } }, OWN_COMMUNITY],
  [activity.getUnread, {}, OWN_COMMUNITY],

  [feed.getFeed, yks, TRACK_READ],
  [
    feed.createPost,
    { body: { text: "Selam", track: "YKS" } },
    ["ok", GONE, "ok", "suspended", OFF],
  ],
  [feed.getPost, on(scene.post), OWNERS_READ],
  [feed.deletePost, on(scene.post), OWNERS_DELETE],
  [feed.listComments, on(scene.post), OWNERS_READ],
  [feed.createComment, { ...on(scene.post), body: { text: "Selam" } }, OWNERS_WRITE],
  [feed.deleteComment, on(scene.comment), OWNERS_DELETE],
  [feed.likePost, on(scene.post), OWNERS_WRITE],
  [feed.unlikePost, on(scene.post), OWNERS_READ],

  [circle.getToday, yks, TRACK_READ],
  [circle.checkIn, {}, OWN_WRITE],
  [circle.takeStep, {}, OWN_WRITE],
  [circle.undoStep, {}, OWN_COMMUNITY],
  [circle.takeSeat, { body: { minutes: 25 } }, OWN_WRITE],
  [circle.leaveSeat, {}, OWN_COMMUNITY],
  [circle.undoCheckIn, {}, OWN_COMMUNITY],
  [circle.sendCheer, { body: { toId: scene.owner.id, kind: "kolay-gelsin" } }, PRIVATE_WRITE],

  [people.getPerson, on(scene.owner), OWNERS_READ],
  [people.listFriends, {}, OWN_COMMUNITY],
  [people.sendFriendRequest, { body: { toId: scene.owner.id } }, OWNERS_WRITE],
  [people.listFriendRequests, {}, OWN_COMMUNITY],
  [people.acceptFriendRequest, on(scene.friendRequest), PRIVATE_WRITE],
  [people.declineFriendRequest, on(scene.friendRequest), PRIVATE],
  [people.removeFriend, onUser(scene.owner), OWN_COMMUNITY],

  [teachers.listTeachers, yks, TRACK_READ],
  [teachers.getTeacherSettings, {}, STAFF],
  [teachers.updateTeacherSettings, { body: { application: "Bir okul." } }, STAFF],
  [chat.sendContactRequest, { body: { teacherId: scene.teacher.id, ...note } }, OWNERS_WRITE],
  [chat.listContactRequests, {}, OWN_COMMUNITY],
  [chat.getContactRequest, on(scene.thread), PRIVATE],
  [chat.acceptContactRequest, on(scene.thread), PRIVATE_WRITE],
  [chat.declineContactRequest, on(scene.thread), PRIVATE],
  [chat.closeContactRequest, on(scene.thread), PRIVATE],
  [chat.listMessages, on(scene.thread), PRIVATE],
  [chat.markThreadRead, { ...on(scene.thread), body: { seq: 1 } }, PRIVATE],

  [
    moderation.createReport,
    { body: { targetType: "post", targetId: scene.post.id, reason: "spam" } },
    TRACK_READ,
  ],
  [moderation.listReports, {}, STAFF],
  [moderation.hideReported, on(scene.report), STAFF],
  [moderation.dismissReport, on(scene.report), STAFF],
  [moderation.acknowledgeReport, on(scene.report), STAFF],
  [moderation.dismissSharedMailbox, { ...on(scene.report), body: { suspend: false } }, STAFF],
  [moderation.suspendReported, on(scene.report), STAFF],
  [moderation.listModerationActions, {}, STAFF],
  [moderation.undoModerationAction, on(scene.action), STAFF],
  [moderation.listPendingTeachers, {}, STAFF],
  [moderation.approveTeacher, { ...on(scene.applicant), body: note }, STAFF],
  [moderation.withdrawApproval, { ...on(scene.teacher), body: note }, STAFF],
  [moderation.rejectTeacher, { ...on(scene.applicant), body: note }, STAFF],

  [people.listBlocks, {}, OWN_COMMUNITY],
  [people.blockUser, onUser(scene.owner), ["ok", GONE, "ok", "ok", OFF]],
  [people.unblockUser, onUser(scene.owner), OWN_COMMUNITY],
  [
    me.onboard,
    { body: { displayName: "Ayşe", role: "student", track: "YKS", examDate: null } },
    OWN,
  ],
  [me.deleteMe, {}, OWN],
];

export const nameOf = ({ method, path }: Endpoint) => `${method} ${path}`;
