import { DAILY_POINT_CAP, POINTS } from "@gunbegun/domain/people/points";
import { sql } from "drizzle-orm";

import type { Database } from "../src/db/database";

const checks = {
  likeCount: sql`select from posts where like_count <> (select count(*) from likes where post_id = posts.id)`,
  commentCount: sql`select from posts
    where comment_count <> (select count(*) from comments where post_id = posts.id and not hidden)`,
  checkInCount: sql`select from circle_totals totals
    where check_ins <> (select count(*) from check_ins where (day, track) = (totals.day, totals.track))`,
  stepCount: sql`select from circle_totals totals where steps <>
    (select count(*) from check_ins where (day, track) = (totals.day, totals.track) and took_step)`,
  pointsSum: sql`select from users where points <>
    (select coalesce(sum(amount), 0) from point_entries where user_id = users.id and not withheld)`,
  dailyCap: sql`select from point_entries where capped_on is not null
    group by user_id, capped_on having sum(amount) > ${DAILY_POINT_CAP}`,
};

/** From the rows alone, without the point entries. It holds while nobody has reached the daily cap. */
const pointsFromRows = sql`select from users where points <>
  ${POINTS.post} * (select count(*) from posts where author_id = users.id and visibility <> 'hidden')
  + ${POINTS.comment} * (select count(*) from comments where author_id = users.id and not hidden)
  + ${POINTS.like} * (select count(*) from likes join posts on posts.id = post_id
      where author_id = users.id and user_id <> users.id and visibility <> 'hidden')
  + ${POINTS.friendship} * (select count(*) from point_entries
      where user_id = users.id and kind = 'friendship')`;

/** The names of the counts and totals that differ from a recount. */
export async function miscounts(db: Database, { capReached = false } = {}): Promise<string[]> {
  const wrong = [];
  for (const [name, query] of Object.entries(capReached ? checks : { ...checks, pointsFromRows })) {
    if ((await db.execute(query)).rows.length > 0) wrong.push(name);
  }
  return wrong;
}
