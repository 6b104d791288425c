import { and, eq, min, notInArray, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import { placeInQueue, reports } from "../../db/schema";
import { after, type Cursor, PAGE_AND_ONE, toPage } from "../../http/paging";
import type { Scope } from "../../scope";

/** Enough for a page on which each target has three reports. */
const STRETCH = 3 * PAGE_AND_ONE;

const others = alias(reports, "others");

/**
 * A page of the targets of these open reports, each at the place of its foremost. It reads a stretch
 * at a time, so that neither a long queue nor thousands of reports on one target make it slow.
 */
export async function targetsInOrder({ db }: Scope, waiting: SQL | undefined, cursor: Cursor) {
  const foremost = db
    .select({ place: min(placeInQueue(others)) })
    .from(others)
    .where(and(eq(others.targetId, reports.targetId), sql`${others.state} = 'open'`));
  const seen = new Set<string>();
  const targets: { targetId: string; seq: number }[] = [];
  for (let isMore = true; isMore && targets.length < PAGE_AND_ONE;) {
    const rows = await db
      .select({
        targetId: reports.targetId,
        seq: placeInQueue(reports).mapWith(Number),
        foremost: sql`${foremost}`.mapWith(Number),
      })
      .from(reports)
      .where(
        and(waiting, after(placeInQueue(reports), cursor), notInArray(reports.targetId, [...seen])),
      )
      .orderBy(placeInQueue(reports))
      .limit(STRETCH);
    for (const { targetId } of rows) seen.add(targetId);
    targets.push(...rows.filter(({ seq, foremost }) => seq === foremost));
    isMore = rows.length === STRETCH;
  }
  return toPage(targets, ({ targetId }) => targetId);
}
