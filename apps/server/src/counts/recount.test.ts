import { deleteMe } from "@gunbegun/domain/api/account/profile";
import {
  createComment,
  createPost,
  deleteComment,
  deletePost,
  likePost,
  unlikePost,
} from "@gunbegun/domain/api/feed";
import {
  createReport,
  dismissReport,
  hideReported,
  undoModerationAction,
} from "@gunbegun/domain/api/moderation";
import {
  blockUser,
  removeFriend,
  sendFriendRequest,
  unblockUser,
} from "@gunbegun/domain/api/people";
import { SECOND } from "@gunbegun/domain/days";
import fc from "fast-check";
import { expect, test } from "vitest";

import { on, onUser } from "../../test/client";
import { emptyEveryTable } from "../../test/databases";
import { miscounts } from "../../test/recount";
import { onEachDatabase, World } from "../../test/world";
import { comments, moderationActions, posts, reports } from "../db/schema";

const NOTHING = { id: "00000000-0000-4000-8000-000000000000" };
const body = { text: "Selam" };
const report = (targetType, { id }) => ({ body: { targetType, targetId: id, reason: "spam" } });

/** Each gets who acts, the moderator, and one thing of each kind to act on. */
const ACTIONS = {
  post: ({ user }) => user.try(createPost, { body }),
  like: ({ user, post }) => user.try(likePost, on(post)),
  unlike: ({ user, post }) => user.try(unlikePost, on(post)),
  comment: ({ user, post }) => user.try(createComment, { ...on(post), body }),
  deletePost: ({ authorOf, post }) => authorOf(post).try(deletePost, on(post)),
  deleteComment: ({ authorOf, comment }) => authorOf(comment).try(deleteComment, on(comment)),
  reportPost: ({ user, post }) => user.try(createReport, report("post", post)),
  reportComment: ({ user, comment }) => user.try(createReport, report("comment", comment)),
  hide: ({ moderator, reported }) => moderator.try(hideReported, on(reported)),
  dismiss: ({ moderator, reported }) => moderator.try(dismissReport, on(reported)),
  undo: ({ moderator, action }) => moderator.try(undoModerationAction, on(action)),
  befriend: ({ user, other }) => user.try(sendFriendRequest, { body: { toId: other.id } }),
  unfriend: ({ user, other }) => user.try(removeFriend, onUser(other)),
  block: ({ user, other }) => user.try(blockUser, onUser(other)),
  unblock: ({ user, other }) => user.try(unblockUser, onUser(other)),
  leave: ({ user }) => user.try(deleteMe),
};

const COMMON = [
  "post",
  "like",
  "like",
  "comment",
  "reportPost",
  "reportComment",
  "hide",
  "undo",
  "befriend",
];
const move = fc.tuple(
  fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom(...COMMON) },
    fc.constantFrom(...Object.keys(ACTIONS)),
  ),
  fc.nat(4),
  fc.nat(99),
);
/** The moves of one round are made at the same instant. */
const rounds = fc.array(fc.array(move, { minLength: 3, maxLength: 8 }), {
  minLength: 12,
  maxLength: 16,
});

async function play(world, moves, users, moderator) {
  const things = { post: posts, comment: comments, reported: reports, action: moderationActions };
  const rows = await Promise.all(
    Object.entries(things).map(async ([name, table]) => [
      name,
      await world.db.select().from(table).orderBy(table.seq),
    ]),
  );
  const authorOf = ({ authorId }) => users.find(({ id }) => id === authorId) ?? users[0];
  world.now += 30 * SECOND;
  return Promise.all(
    moves.map(([name, actor, pick]) => {
      const picked = Object.fromEntries(
        rows.map(([name, all]) => [name, all[pick % all.length] ?? NOTHING]),
      );
      return ACTIONS[name]({
        ...picked,
        user: users[actor],
        other: users[pick % 5],
        moderator,
        authorOf,
      });
    }),
  );
}

onEachDatabase(() => {
  test("after any run of actions, every count and total equals a recount", async ({
    world: { db, content },
  }) => {
    const property = fc.asyncProperty(rounds, async (rounds) => {
      await emptyEveryTable(db);
      const world = new World(db, content);
      await world.start();
      const [users, moderator] = [await world.crowd(5), await world.moderator()];
      for (const user of users.slice(3)) await world.post(user);
      for (const moves of rounds) {
        const replies = await play(world, moves, users, moderator);
        expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
        expect(await miscounts(db)).toEqual([]);
      }
      await world.stop();
    });
    await fc.assert(property, { seed: 2027, numRuns: 6, endOnFailure: true });
  });
});
