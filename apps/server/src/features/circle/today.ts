import type { Today } from "@gunbegun/domain/api/circle";
import { ANSWERS_ON_HOME, PAGE_SIZE } from "@gunbegun/domain/community";
import { dayAt } from "@gunbegun/domain/days";
import { quoteFor } from "@gunbegun/domain/quote/quote";
import type { Track } from "@gunbegun/domain/tracks";
import { and, desc, eq, type SQL, sql } from "drizzle-orm";

import { chooseTrack } from "../../access/permissions";
import { isVisible, shownTo } from "../../access/posts";
import { activeTeacher, notBlocked } from "../../access/relations";
import { selectTotals } from "../../counts/circle-totals";
import { perDatabase } from "../../db/per-database";
import { checkIns, cheers, posts } from "../../db/schema";
import { announceToFriends } from "../../notify/announce";
import type { Call } from "../../scope";
import { write } from "../../writes/transaction";
import { authors, selectPosts, toPost } from "../feed/post-view";
import { selectFriends, toFriend } from "../people/friends";

import { leaveCircle, setCheckIn } from "./check-ins";
import { selectCheers, toCheer } from "./cheers";
import { leaveSeat, readTable, takeSeat } from "./table";

/** The whole school asks these at eight, so they are built and planned once. */
const queriesOf = perDatabase((db) => {
  const reader = { db, viewer: { id: sql.placeholder("viewerId") } };
  const viewerId = reader.viewer.id;
  const [day, track] = [sql.placeholder("day"), sql.placeholder("track")];
  const answering = and(
    eq(posts.answerDay, day),
    eq(posts.track, track),
    isVisible,
    shownTo({ id: viewerId, role: sql.placeholder("role") }),
  );
  const latest = (condition: SQL | undefined, count: number) =>
    selectPosts(reader, and(answering, condition)).orderBy(desc(posts.seq)).limit(count);
  const received = and(
    eq(cheers.toId, viewerId),
    eq(cheers.day, day),
    notBlocked(viewerId, cheers.fromId),
  );
  return {
    totals: selectTotals(reader, day, track).prepare("today_totals"),
    friends: selectFriends(reader, day, eq(checkIns.track, track)).prepare("today_friends"),
    teachersAnswer: latest(activeTeacher(authors), 1).prepare("today_teachers_answer"),
    answers: latest(undefined, ANSWERS_ON_HOME).prepare("today_answers"),
    cheers: selectCheers(reader, received).prepare("today_cheers"),
  };
});

export async function readToday(call: Call, wanted?: Track): Promise<Today> {
  const queries = queriesOf(call.db);
  const day = dayAt(call.now);
  const values = {
    viewerId: call.viewer.id,
    role: call.viewer.role,
    day,
    track: chooseTrack(call, wanted),
  };
  const [[circle], friends, teachers, anyones, cheers, table] = await Promise.all([
    queries.totals.execute(values),
    queries.friends.execute(values),
    queries.teachersAnswer.execute(values),
    queries.answers.execute(values),
    queries.cheers.execute(values),
    readTable(call, values.track),
  ]);
  const others = anyones.filter(({ seq }) => seq !== teachers[0]?.seq);
  return {
    day,
    quoteId: quoteFor(call.content.quotes, day).id,
    checkInCount: circle?.totals.checkIns ?? 0,
    checkedIn: Boolean(circle?.own),
    friends: friends.slice(0, PAGE_SIZE).map(toFriend),
    friendCount: friends.length,
    stepCount: circle?.totals.steps ?? 0,
    stepFriendCount: friends.filter(({ tookStep }) => tookStep).length,
    tookStep: circle?.tookStep ?? false,
    table,
    answers: [...teachers, ...others].slice(0, ANSWERS_ON_HOME).map(toPost),
    answerCount: circle ? circle.totals.answers - circle.blocked : 0,
    cheers: cheers.map(toCheer),
  };
}

async function changeToday(call: Call, change: (call: Call) => Promise<unknown>): Promise<Today> {
  await write(call, change);
  const [today] = await Promise.all([readToday(call), announceToFriends(call, call.viewer.id)]);
  return today;
}

export const checkIn = (call: Call) => changeToday(call, setCheckIn);
export const undoCheckIn = (call: Call) =>
  changeToday(call, (call) => leaveCircle(call, call.viewer.id));

export const takeStep = (call: Call) => changeToday(call, (call) => setCheckIn(call, true));
export const undoStep = (call: Call) => changeToday(call, (call) => setCheckIn(call, false));

export const sit = (call: Call, minutes: number) =>
  changeToday(call, (call) => takeSeat(call, minutes));
export const standUp = (call: Call) => changeToday(call, leaveSeat);
