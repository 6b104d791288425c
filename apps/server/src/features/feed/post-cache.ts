import type { Track } from "@gunbegun/domain/tracks";
import { and, eq, sql } from "drizzle-orm";
import { LRUCache } from "lru-cache";

import { personColumns } from "../../access/person";
import type { UserKey } from "../../access/relations";
import { batched } from "../../db/batch";
import type { Database } from "../../db/database";
import { perDatabase } from "../../db/per-database";
import { posts } from "../../db/schema";

import { authors, likedBy, toPost } from "./post-view";

type Stamp = { seq: number; text: string };

const CACHED_POSTS = 10_000;
const LIKED = " liked";

/** PostgreSQL gives a row a new `xmin` with every update, so no write has to tell the cache. */
const version = sql<string>`concat_ws(' ', ${posts.seq}, ${posts}.xmin, ${authors}.xmin)`;

/** Changes whenever the JSON that the viewer gets for the post would. */
export const stampFor = (viewer: UserKey) =>
  sql<string>`${version} || case when ${posts.likeCount} > 0 and ${likedBy(viewer)} then ${sql.raw(`'${LIKED}'`)} else '' end`;

export const readStamp = (text: string): Stamp => ({ seq: parseInt(text, 10), text });

function postLookup(db: Database, track: Track) {
  const query = db
    .select({ post: posts, author: personColumns(authors), version })
    .from(posts)
    .innerJoin(authors, eq(authors.id, posts.authorId))
    // Behind a subquery, or PostgreSQL would plan anew for each list.
    .where(
      and(
        eq(posts.track, track),
        sql`${posts.seq} = any(array(select unnest(${sql.placeholder("seqs")}::bigint[])))`,
      ),
    )
    .prepare("feed_posts");
  return batched(async (lists: readonly number[][]) => {
    const rows = await query.execute({ seqs: [...new Set(lists.flat())] });
    const bySeq = new Map(rows.map((row) => [row.post.seq, row]));
    return lists.map(() => bySeq);
  });
}

const lookupsOf = perDatabase((db) => ({ YKS: postLookup(db, "YKS"), LGS: postLookup(db, "LGS") }));

const cacheOf = perDatabase(() => new LRUCache<string, Buffer>({ max: CACHED_POSTS }));

/** The JSON of each post, without those that were deleted or hidden after they were stamped. */
export async function renderPosts(db: Database, track: Track, stamps: Stamp[]): Promise<Buffer[]> {
  const cache = cacheOf(db);
  const cached = stamps.map(({ text }) => cache.get(text));
  const missing = stamps.filter((_, index) => !cached[index]).map(({ seq }) => seq);
  const rows = missing.length > 0 ? await lookupsOf(db)[track](missing) : undefined;

  function render({ seq, text }: Stamp): Buffer | undefined {
    const row = rows?.get(seq);
    const liked = text.endsWith(LIKED);
    const unchanged = row?.version + (liked ? LIKED : "") === text;
    if (!row || (!unchanged && row.post.visibility !== "visible")) return undefined;
    const json = Buffer.from(JSON.stringify(toPost({ ...row, liked })));
    if (unchanged) cache.set(text, json);
    return json;
  }
  return stamps
    .map((stamp, index) => cached[index] ?? render(stamp))
    .filter((json) => json !== undefined);
}
