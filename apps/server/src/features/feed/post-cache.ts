import type { Track } from "@gunbegun/domain/tracks";
import { and, eq, sql } from "drizzle-orm";
import { LRUCache } from "lru-cache";

import { personColumns } from "../../access/person";
import { shownTo } from "../../access/posts";
import type { UserKey } from "../../access/relations";
import { asked, batchedSelect } from "../../db/batch";
import { rowsOf } from "../../db/nested";
import { perDatabase } from "../../db/per-database";
import { posts } from "../../db/schema";
import type { Call } from "../../scope";

import { authors, likedBy, toPost } from "./post-view";

type CacheKey = { seq: number; text: string };

const CACHED_POSTS = 10_000;
const LIKED = " liked";

/**
 * Changes whenever the JSON that the viewer gets for the post would. PostgreSQL gives a row a new
 * `xmin` with every update, so no write has to tell the cache.
 */
export const cacheKeyFor = (viewer: UserKey) =>
  sql<string>`concat_ws(' ', ${posts.seq}, ${posts}.xmin, ${authors}.xmin)
    || case when ${posts.likeCount} > 0 and ${likedBy(viewer)} then ${sql.raw(`'${LIKED}'`)} else '' end`;

export const readCacheKey = (text: string): CacheKey => ({ seq: parseInt(text, 10), text });

const lookupOf = perDatabase((db) => {
  const viewer = { id: asked("id", "uuid"), role: asked("role") };
  const wanted = db
    .select({ post: posts, author: personColumns(authors), key: cacheKeyFor(viewer.id) })
    .from(posts)
    .innerJoin(authors, eq(authors.id, posts.authorId))
    .where(
      and(
        eq(posts.track, asked("track")),
        sql`${posts.seq} = any(string_to_array(${asked("seqs")}, ',')::bigint[])`,
        shownTo(viewer),
      ),
    );
  return batchedSelect(db, "feed_posts", { rows: rowsOf(wanted) });
});

const cacheOf = perDatabase(() => new LRUCache<string, Buffer>({ max: CACHED_POSTS }));

async function loadPosts({ db, viewer }: Call, track: Track, seqs: number[]) {
  const loaded = new Map<number, Buffer>();
  if (seqs.length === 0) return loaded;
  const { rows } = await lookupOf(db)({
    id: viewer.id,
    role: viewer.role,
    track,
    seqs: seqs.join(),
  });
  for (const row of rows) {
    const json = Buffer.from(JSON.stringify(toPost({ ...row, liked: row.key.endsWith(LIKED) })));
    cacheOf(db).set(row.key, json);
    loaded.set(row.post.seq, json);
  }
  return loaded;
}

/** The JSON of each post, without those that went out of sight after their keys were read. */
export async function renderPosts(call: Call, track: Track, keys: CacheKey[]): Promise<Buffer[]> {
  const cache = cacheOf(call.db);
  const cached = keys.map(({ text }) => cache.get(text));
  const missing = keys.filter((_, index) => !cached[index]).map(({ seq }) => seq);
  const loaded = await loadPosts(call, track, missing);
  return keys
    .map(({ seq }, index) => cached[index] ?? loaded.get(seq))
    .filter((json) => json !== undefined);
}
