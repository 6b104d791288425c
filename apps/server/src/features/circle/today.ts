import type { Today } from "@gunbegun/domain/api/circle";
import { ANSWERS_ON_HOME, PAGE_SIZE } from "@gunbegun/domain/community";
import { dayAt } from "@gunbegun/domain/days";
import { quoteFor } from "@gunbegun/domain/quote";
import type { Track } from "@gunbegun/domain/tracks";
import { and, desc, eq, type SQL } from "drizzle-orm";

import { checkIns, posts } from "../../db/schema";
import type { Call } from "../../scope";
import { write } from "../../writes/transaction";
import { chooseTrack } from "../auth/permissions";
import { authors, isVisible, selectPosts, toPost } from "../feed/post-view";
import { selectFriends, toFriend } from "../friends/friends";
import { notBlocked } from "../people/relations";

import { addCheckIn, removeCheckIn } from "./check-ins";
import { todaysCheers } from "./cheers";
import { readTotals } from "./totals";

export async function readToday(call: Call, wanted?: Track): Promise<Today> {
  const { now, viewer, content } = call;
  const track = chooseTrack(call, wanted);
  const day = dayAt(now);
  const onTrack = and(eq(checkIns.day, day), eq(checkIns.track, track));
  const answering = and(
    eq(posts.answerDay, day),
    eq(posts.track, track),
    isVisible,
    notBlocked(viewer.id, posts.authorId),
  );
  const [totals, friends, answers, cheers] = await Promise.all([
    readTotals(call, { day, track }),
    selectFriends(call, onTrack).limit(PAGE_SIZE),
    pickAnswers(call, answering),
    todaysCheers(call),
  ]);
  return {
    day,
    quoteId: quoteFor(content.quotes, day).id,
    ...totals,
    friends: friends.map(toFriend),
    answers,
    cheers,
  };
}

/** The latest answer by an approved teacher, then the latest by anyone. */
async function pickAnswers(call: Call, answering: SQL | undefined) {
  const latest = (condition: SQL | undefined, count: number) =>
    selectPosts(call, condition).orderBy(desc(posts.seq)).limit(count);
  const [teachers, anyones] = await Promise.all([
    latest(and(answering, eq(authors.teacherStatus, "approved")), 1),
    latest(answering, ANSWERS_ON_HOME),
  ]);
  const others = anyones.filter(({ seq }) => seq !== teachers[0]?.seq);
  return [...teachers, ...others].slice(0, ANSWERS_ON_HOME).map(toPost);
}

export async function checkIn(call: Call): Promise<Today> {
  await write(call, (call) => addCheckIn(call, chooseTrack(call)));
  return readToday(call);
}

export async function undoCheckIn(call: Call): Promise<Today> {
  await write(call, (call) => removeCheckIn(call, call.viewer.id));
  return readToday(call);
}
