import type { Today } from "@gunbegun/domain/api/circle";
import { PAGE_SIZE } from "@gunbegun/domain/community";
import { type Day, dayAt } from "@gunbegun/domain/days";
import { quoteFor } from "@gunbegun/domain/quote/quote";
import type { Track } from "@gunbegun/domain/tracks";
import { and, eq, sql } from "drizzle-orm";

import { chooseTrack } from "../../access/permissions";
import { notBlocked } from "../../access/relations";
import { selectTotals } from "../../counts/circle-totals";
import { asked, askedLast, batchedSelect } from "../../db/batch";
import type { Database } from "../../db/database";
import { rowsOf } from "../../db/nested";
import { perDatabase } from "../../db/per-database";
import { checkIns, cheers } from "../../db/schema";
import { announceToFriends } from "../../notify/announce";
import type { Call } from "../../scope";
import { write } from "../../writes/transaction";
import { selectFriends, toFriend } from "../people/friends";

import { selectAnswers, toAnswers } from "./answers";
import { leaveCircle, setCheckIn } from "./check-ins";
import { selectCheers, toCheer } from "./cheers";
import { leaveSeat, selectTable, takeSeat, toTable } from "./table";

/** The whole school asks this at eight, so it is one query for all on a track who ask together. */
function prepare(db: Database, track: Track) {
  const reader = { db, viewer: { id: asked("id", "uuid"), role: asked("role") } };
  const day = askedLast("day", "date");
  const received = and(
    eq(cheers.toId, reader.viewer.id),
    eq(cheers.day, day),
    notBlocked(reader.viewer.id, cheers.fromId),
  );
  const answers = selectAnswers(reader, day, track);
  const table = selectTable(
    reader,
    sql`to_timestamp(${askedLast("now", "bigint")} / 1000.0)`,
    track,
  );
  return batchedSelect(db, `today_${track}`, {
    day: sql<Day>`${day}`,
    circles: rowsOf(selectTotals(reader, day, track)),
    friends: rowsOf(selectFriends(reader, day, eq(checkIns.track, track))),
    teachersAnswers: rowsOf(answers.teachers),
    answers: rowsOf(answers.anyones),
    cheers: rowsOf(selectCheers(reader, received)),
    seatCount: table.count,
    knownSeats: rowsOf(table.known),
  });
}

const lookupsOf = perDatabase((db) => ({ YKS: prepare(db, "YKS"), LGS: prepare(db, "LGS") }));

export async function readToday(call: Call, wanted?: Track): Promise<Today> {
  const { db, now, viewer } = call;
  const lookup = lookupsOf(db)[chooseTrack(call, wanted)];
  const asking = { id: viewer.id, role: viewer.role, day: dayAt(now), now };
  const { day, circles, friends, ...found } = await lookup(asking);
  const [circle] = circles;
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
    table: toTable(viewer, found.seatCount, found.knownSeats),
    answers: toAnswers(found.teachersAnswers, found.answers),
    answerCount: circle ? circle.totals.answers - circle.blocked : 0,
    cheers: found.cheers.map(toCheer),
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
