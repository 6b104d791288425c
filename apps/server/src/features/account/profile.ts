import { randomInt } from "node:crypto";
import { isDeepStrictEqual } from "node:util";

import { examDateFor, guessNextYear } from "@gunbegun/domain/account/exam-date";
import type { Onboarding, ProfileChange, User } from "@gunbegun/domain/api/account/profile";
import { tracksOf } from "@gunbegun/domain/community";
import type { Day } from "@gunbegun/domain/days";
import { FRIEND_CODE_ALPHABET, FRIEND_CODE_LENGTH } from "@gunbegun/domain/people/friend-code";
import { badgeFor, RANKS } from "@gunbegun/domain/people/points";
import type { Track } from "@gunbegun/domain/tracks";
import { eq, sql } from "drizzle-orm";
import type { PgUpdateSetSource } from "drizzle-orm/pg-core";

import { notSuspended } from "../../access/permissions";
import { prepared } from "../../db/prepared";
import { accounts, users } from "../../db/schema";
import { ApiError } from "../../http/api-error";
import { announceToFriends } from "../../notify/announce";
import { queueIfNeeded } from "../../notify/moderators";
import type { Call, Scope } from "../../scope";
import { lockAccount, transact, write } from "../../writes/transaction";
import { leaveCircle } from "../circle/check-ins";
import { joinKeptEvidence } from "../moderation/after-deletion";
import { inheritSuspension } from "../moderation/suspension";
import { refuseRemovedName } from "../moderation/visibility";

type UserRow = typeof users.$inferSelect;

const randomFriendCode = () =>
  Array.from({ length: FRIEND_CODE_LENGTH }, () =>
    FRIEND_CODE_ALPHABET.charAt(randomInt(FRIEND_CODE_ALPHABET.length)),
  ).join("");

function examColumns({ content }: Scope, track: Track, chosen: Day | null) {
  const official = content.examDates[track];
  return {
    ownExamDate: chosen === official.date ? null : chosen,
    examDateIsGuess: chosen === guessNextYear(official),
  };
}

function toUser({ content }: Scope, row: UserRow, email: string): User {
  const badge = badgeFor(row.points);
  const official = content.examDates[row.track];
  const isOvertaken = row.examDateIsGuess && !examDateFor(row.ownExamDate, official).estimated;
  const ownDate = isOvertaken ? null : row.ownExamDate;
  return {
    id: row.id,
    email,
    displayName: row.displayName,
    role: row.role,
    track: row.track,
    tracks: tracksOf(row),
    examDate: ownDate ?? official.date,
    examDateIsOfficial: ownDate === null,
    teacherStatus: row.teacherStatus,
    acceptsContact: row.acceptsContact,
    subjects: row.subjects,
    bio: row.bio,
    points: row.points,
    badge,
    newBadge: RANKS[badge] > RANKS[row.seenBadge] ? badge : null,
    status: row.status,
    friendCode: row.friendCode,
    isSample: row.isSample,
    createdAt: row.createdAt.toISOString(),
  };
}

const selectProfile = prepared("profile", (db) =>
  db
    .select()
    .from(users)
    .innerJoin(accounts, eq(accounts.id, users.id))
    .where(eq(users.id, sql.placeholder("accountId"))),
);

export async function findProfile(scope: Scope, accountId: string): Promise<User | null> {
  const [row] = await selectProfile(scope.db, { accountId });
  return row ? toUser(scope, row.users, row.accounts.email) : null;
}

export async function readProfile(scope: Scope, accountId: string): Promise<User> {
  const profile = await findProfile(scope, accountId);
  if (!profile) throw new ApiError("account_deleted");
  return profile;
}

/** A repeat, such as the retry of a lost reply, changes the profile but never the role. */
export const createProfile = (scope: Scope, id: string, { role, ...answers }: Onboarding) =>
  transact(scope, async (scope) => {
    await lockAccount(scope, id);
    const existing = await findProfile(scope, id);
    if (existing) return applyChange({ ...scope, viewer: existing }, answers);
    await scope.db.insert(users).values({
      id,
      role,
      displayName: answers.displayName,
      track: answers.track,
      ...examColumns(scope, answers.track, answers.examDate),
      teacherStatus: role === "teacher" ? "pending" : "none",
      friendCode: randomFriendCode(),
      createdAt: new Date(scope.now),
    });
    await inheritSuspension(scope, id);
    await joinKeptEvidence(scope, id);
    const viewer = await readProfile(scope, id);
    await queueOwnWords({ ...scope, viewer }, answers);
    return viewer;
  });

export async function changeProfile(call: Call, change: ProfileChange): Promise<User> {
  const user = await write(call, (call) => applyChange(call, change));
  if (user.track !== call.viewer.track) await announceToFriends(call, user.id);
  return user;
}

async function applyChange(call: Call, wanted: ProfileChange): Promise<User> {
  const current = await readProfile(call, call.viewer.id);
  const change = withoutEchoes(wanted, current);
  checkAllowed(call, change);
  if (change.displayName) await refuseRemovedName(call, change.displayName);
  await queueOwnWords(call, change);
  const { tracks, examDate, subjects, ...plain } = change;
  const preferred = change.track ?? current.track;
  // A teacher who gives up their own track moves to the one that they kept.
  const track = tracks && !tracks.includes(preferred) ? (tracks[0] ?? preferred) : preferred;
  if (track !== current.track) await leaveCircle(call, current.id);
  return save(call, {
    ...plain,
    track,
    // With a single track there is nothing to remember: it is `track`, and moves with it.
    teacherTracks: tracks && (new Set(tracks).size > 1 ? tracks : []),
    subjects: subjects && [...new Set(subjects)],
    ...(examDate !== undefined && examColumns(call, track, examDate)),
  });
}

async function queueOwnWords(call: Call, { displayName, bio }: ProfileChange): Promise<void> {
  for (const text of [displayName, bio]) {
    if (text) await queueIfNeeded(call, { targetType: "user", targetId: call.viewer.id, text });
  }
}

/** A form may send back every field that it shows. Only those that differ are a change. */
function withoutEchoes(wanted: ProfileChange, current: Record<string, unknown>): ProfileChange {
  return Object.fromEntries(
    Object.entries(wanted).filter(([field, value]) => !isDeepStrictEqual(value, current[field])),
  );
}

function checkAllowed(call: Call, change: ProfileChange): void {
  const { acceptsContact, subjects, bio, tracks, displayName } = change;
  const ofTeacher = [acceptsContact, subjects, bio, tracks].some((value) => value !== undefined);
  if (ofTeacher && call.viewer.role !== "teacher") throw new ApiError("forbidden");
  if (ofTeacher || displayName !== undefined) notSuspended(call);
}

async function save(call: Call, values: PgUpdateSetSource<typeof users>): Promise<User> {
  await call.db.update(users).set(values).where(eq(users.id, call.viewer.id));
  return readProfile(call, call.viewer.id);
}

export const renewFriendCode = (call: Call) => save(call, { friendCode: randomFriendCode() });

export const markBadgeSeen = (call: Call) => save(call, { seenBadge: users.topBadge });
