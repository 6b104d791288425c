import type { FeedFilter } from "@gunbegun/domain/api/feed";
import { dayAt } from "@gunbegun/domain/days";
import type { Track } from "@gunbegun/domain/tracks";
import { and, eq, lt, type SQL, sql } from "drizzle-orm";

import { chooseTrack } from "../../access/permissions";
import { shownTo } from "../../access/posts";
import { friendIds } from "../../access/relations";
import { asked, batchedSelect } from "../../db/batch";
import { spelledOut } from "../../db/nested";
import { perDatabase } from "../../db/per-database";
import { posts, users } from "../../db/schema";
import { type Cursor, PAGE_AND_ONE, toPage } from "../../http/paging";
import { Serialized } from "../../http/route";
import type { Call } from "../../scope";

import { cacheKeyFor, readCacheKey, renderPosts } from "./post-cache";
import { authors } from "./post-view";

// The database decides afresh which posts are on the viewer's page, but returns only their cache
// keys. The cache turns a key into JSON, so it cannot show a post that was hidden, deleted or blocked.

type FeedQuery = { track?: Track; filter?: FeedFilter; cursor?: Cursor };

const FIRST_PAGE = String(Number.MAX_SAFE_INTEGER);
const [START, COMMA] = [Buffer.from('{"items":['), Buffer.from(",")];
const pageLimit = sql.raw(String(PAGE_AND_ONE));

const viewer = { id: asked("id", "uuid"), role: asked("role") };

const onPage = and(
  eq(posts.track, asked("track")),
  lt(posts.seq, asked("cursor", "bigint")),
  shownTo(viewer),
);

const answersToday = and(onPage, eq(posts.answerDay, asked("day", "date")));

// Each friend's latest, so that quiet friends don't cost a walk through the whole track.
const byFriends = sql`${posts.track} = ${asked("track")} and ${posts.seq} = any(array(
  select latest.seq from ${friendIds(viewer.id)} as friend (id), lateral (
    select ${posts.seq} from ${posts} where ${posts.authorId} = friend.id and ${onPage}
    order by ${posts.seq} desc limit ${pageLimit}
  ) as latest
  order by latest.seq desc limit ${pageLimit}
))`;

const pageKeys = (condition: SQL | undefined) => sql`array(
  select ${cacheKeyFor(viewer.id)}
  from (
    select ${posts.id}, ${posts.seq}, ${posts.authorId}, ${posts.likeCount}, ${posts}.xmin from ${posts}
    where ${condition} order by ${posts.seq} desc limit ${pageLimit}
  ) as ${posts}
  join ${users} as ${authors} on ${authors.id} = ${posts.authorId}
  order by ${posts.seq} desc
)`;

const lookupsOf = perDatabase((db) => {
  const lookup = (name: string, condition: SQL | undefined) =>
    batchedSelect(db, name, {
      keys: sql<string>`array_to_string(${spelledOut(pageKeys(condition))}, ',')`,
    });
  return {
    all: lookup("feed", onPage),
    today: lookup("feed_today", answersToday),
    friends: lookup("feed_friends", byFriends),
  };
});

export async function readFeed(call: Call, { filter, cursor = FIRST_PAGE, ...query }: FeedQuery) {
  const { id, role } = call.viewer;
  const track = chooseTrack(call, query.track);
  const day = filter && dayAt(call.now);
  const { keys } = await lookupsOf(call.db)[filter ?? "all"]({ id, role, track, cursor, day });
  const page = toPage(keys ? keys.split(",").map(readCacheKey) : [], (key) => key);
  const rendered = await renderPosts(call, track, page.items);
  const list = rendered.flatMap((post, index) => (index > 0 ? [COMMA, post] : [post]));
  const end = Buffer.from(`],"nextCursor":${JSON.stringify(page.nextCursor)}}`);
  return new Serialized(Buffer.concat([START, ...list, end]));
}
