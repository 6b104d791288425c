import type { FeedFilter } from "@gunbegun/domain/api/feed";
import { dayAt } from "@gunbegun/domain/days";
import type { Track } from "@gunbegun/domain/tracks";
import { type SQL, sql } from "drizzle-orm";

import { asked, toIdentity, tokenLookup } from "../../access/identity";
import { chooseTrack, type TokenCall, viewerOf } from "../../access/permissions";
import { friendIds, notBlocked } from "../../access/relations";
import type { StoredToken } from "../../access/tokens";
import { perDatabase } from "../../db/per-database";
import { posts, users } from "../../db/schema";
import { type Cursor, PAGE_AND_ONE, toPage } from "../../http/paging";
import { Serialized } from "../../http/route";

import { readStamp, renderPosts, stampFor } from "./post-cache";
import { authors } from "./post-view";

// The busiest call takes one trip to the database, which it shares with those that came in with
// it. The trip checks the token and decides afresh which posts the viewer may see, but returns only
// their stamps. The cache turns a stamp into JSON and decides nothing, so it cannot show a post
// that has been hidden, deleted or blocked.

type FeedQuery = { track?: Track; filter?: FeedFilter; cursor?: Cursor };
type PageRequest = StoredToken & { track?: Track; cursor: string; day?: string };

const FIRST_PAGE = String(Number.MAX_SAFE_INTEGER);
const [START, COMMA] = [Buffer.from('{"items":['), Buffer.from(",")];
const pageLimit = sql.raw(String(PAGE_AND_ONE));

/** `users` is the viewer's row, from the query around it. */
const onPage = sql`${posts.track} = coalesce(${asked("track")}, ${users.track})
  and ${posts.seq} < ${asked("cursor", "bigint")}
  and (${posts.visibility} = 'visible' or ${users.role} = 'moderator')`;

const answersToday = sql`${onPage} and ${posts.answerDay} = ${asked("day", "date")}`;

// Each friend's latest, so that quiet friends don't cost a walk through the whole track.
const byFriends = sql`${posts.id} = any(array(
  select latest.id from ${friendIds(users.id)} as friend (id), lateral (
    select ${posts.id} from ${posts} where ${posts.authorId} = friend.id and ${onPage}
    order by ${posts.seq} desc limit ${pageLimit}
  ) as latest
))`;

const pageStamps = (condition: SQL) => sql<string>`array_to_string(array(
  select ${stampFor(users.id)}
  from (
    select ${posts.id}, ${posts.seq}, ${posts.authorId}, ${posts.likeCount}, ${posts}.xmin from ${posts}
    where ${condition} and ${notBlocked(users.id, posts.authorId)}
    order by ${posts.seq} desc limit ${pageLimit}
  ) as ${posts}
  join ${users} as ${authors} on ${authors.id} = ${posts.authorId}
  order by ${posts.seq} desc
), ',')`;

const lookupsOf = perDatabase((db) => ({
  all: tokenLookup<PageRequest>(db, "feed", pageStamps(onPage)),
  today: tokenLookup<PageRequest>(db, "feed_today", pageStamps(answersToday)),
  friends: tokenLookup<PageRequest>(db, "feed_friends", pageStamps(byFriends)),
}));

export async function readFeed(
  scope: TokenCall,
  { track, filter, cursor = FIRST_PAGE }: FeedQuery,
) {
  const { db, now, token } = scope;
  const day = filter && dayAt(now);
  const row = await lookupsOf(db)[filter ?? "all"]({ ...token, track, cursor, day });
  const call = { ...scope, viewer: viewerOf(toIdentity(row, now)) };
  const shownTrack = chooseTrack(call, track);
  const stamps = row.extra ? row.extra.split(",").map(readStamp) : [];
  const { items, nextCursor } = toPage(stamps, (stamp) => stamp);
  const rendered = await renderPosts(db, shownTrack, items);
  const list = rendered.flatMap((post, index) => (index > 0 ? [COMMA, post] : [post]));
  const end = Buffer.from(`],"nextCursor":${JSON.stringify(nextCursor)}}`);
  return new Serialized(Buffer.concat([START, ...list, end]));
}
