import type { FeedFilter } from "@gunbegun/domain/api/feed";
import { dayAt } from "@gunbegun/domain/days";
import type { Track } from "@gunbegun/domain/tracks";
import { and, eq, inArray, type SQL, sql } from "drizzle-orm";
import { LRUCache } from "lru-cache";

import type { Database } from "../../db/database";
import { perDatabase } from "../../db/per-database";
import { posts, users } from "../../db/schema";
import { type Cursor, PAGE_AND_ONE, toPage } from "../../http/paging";
import { Serialized } from "../../http/route";
import type { Call } from "../../scope";
import { selectIdentity, toIdentity } from "../auth/identity";
import { chooseTrack, type TokenCall, viewerOf } from "../auth/permissions";
import { friendIds, notBlocked } from "../people/relations";

import { authors, readable, selectPosts, stampFor, toPost } from "./post-view";

// The busiest call takes one trip to the database. It checks the token and decides afresh which
// posts the viewer may see, but returns only their stamps. The cache turns a stamp into JSON and
// decides nothing, so it cannot show a post that has been hidden, deleted or blocked.

type FeedQuery = { track?: Track; filter?: FeedFilter; cursor?: Cursor };
type Entry = { id: string; seq: number; stamp: string };

const CACHED_POSTS = 10_000;
const pageLimit = sql.raw(String(PAGE_AND_ONE));

/** `users` is the viewer's row, from the query around it. */
const onPage = sql`${posts.track} = coalesce(${sql.placeholder("track")}, ${users.track})
  and ${posts.seq} < ${sql.placeholder("cursor")}
  and (${posts.visibility} = 'visible' or ${users.role} = 'moderator')`;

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
    select ${posts.id}, ${posts.seq}, ${posts.authorId}, ${posts}.xmin from ${posts}
    where ${condition} and ${notBlocked(users.id, posts.authorId)}
    order by ${posts.seq} desc limit ${pageLimit}
  ) as ${posts}
  join ${users} as ${authors} on ${authors.id} = ${posts.authorId}
  order by ${posts.seq} desc
), ',')`;

const prepare = (db: Database, name: string, condition: SQL) =>
  selectIdentity(db, pageStamps(condition)).prepare(name);

const queriesOf = perDatabase((db) => ({
  all: prepare(db, "feed", onPage),
  today: prepare(
    db,
    "feed_today",
    sql`${onPage} and ${eq(posts.answerDay, sql.placeholder("day"))}`,
  ),
  friends: prepare(db, "feed_friends", byFriends),
}));

const cacheOf = perDatabase(() => new LRUCache<string, string>({ max: CACHED_POSTS }));

function toEntry(stamp: string): Entry {
  const [id = "", seq] = stamp.split(" ", 2);
  return { id, seq: Number(seq), stamp };
}

export async function readFeed(scope: TokenCall, { track, filter, cursor }: FeedQuery) {
  const [row] = await queriesOf(scope.db)[filter ?? "all"].execute({
    ...scope.token,
    track: track ?? null,
    cursor: cursor ?? Number.MAX_SAFE_INTEGER,
    day: dayAt(scope.now),
  });
  const call = { ...scope, viewer: viewerOf(toIdentity(row, scope.now)) };
  chooseTrack(call, track);
  const stamps = row?.extra ? row.extra.split(",") : [];
  const { items, nextCursor } = toPage(stamps.map(toEntry), (entry) => entry);
  const rendered = await render(call, items);
  return new Serialized(
    `{"items":[${rendered.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`,
  );
}

async function render(call: Call, entries: Entry[]): Promise<string[]> {
  const cache = cacheOf(call.db);
  const page = new Map(entries.map(({ id, stamp }) => [id, cache.get(stamp)]));
  const missing = entries.map(({ id }) => id).filter((id) => !page.get(id));
  if (missing.length > 0) {
    for (const row of await selectPosts(call, and(inArray(posts.id, missing), readable(call)))) {
      const json = JSON.stringify(toPost(row));
      cache.set(row.stamp, json);
      page.set(row.post.id, json);
    }
  }
  // A post that was deleted or hidden between the two queries is still missing.
  return [...page.values()].filter((json) => json !== undefined);
}
