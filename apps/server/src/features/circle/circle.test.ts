import { deleteMe, updateMe } from "@gunbegun/domain/api/account/profile";
import { getUnread, listActivity, markActivityRead } from "@gunbegun/domain/api/activity";
import { checkIn, getToday, sendCheer, takeSeat, undoCheckIn } from "@gunbegun/domain/api/circle";
import { deleteComment, deletePost, likePost, unlikePost } from "@gunbegun/domain/api/feed";
import { dismissReport, hideReported } from "@gunbegun/domain/api/moderation";
import { blockUser, listFriends, unblockUser } from "@gunbegun/domain/api/people";
import { HOUR } from "@gunbegun/domain/days";
import { describe, expect, test } from "vitest";

import { on, onUser, tally, times } from "../../../test/client";
import { onEachDatabase } from "../../../test/world";

const cheer = ({ id }) => ({ body: { toId: id, kind: "kolay-gelsin" } });

onEachDatabase(() => {
  describe("today", () => {
    test("an empty community invents nobody", async ({ world }) => {
      expect(await (await world.join()).call(getToday)).toEqual({
        day: "2027-03-10",
        quoteId: world.todaysQuoteId(),
        checkInCount: 0,
        checkedIn: false,
        friends: [],
        friendCount: 0,
        stepCount: 0,
        stepFriendCount: 0,
        tookStep: false,
        table: { count: 0, seated: false, friends: [] },
        answers: [],
        answerCount: 0,
        cheers: [],
      });
    });

    test("a check-in counts once on its track, names only friends, and ends at midnight", async ({
      world,
    }) => {
      const [user, friend, stranger] = await world.crowd(3);
      const lgs = await world.join({ track: "LGS" });
      await world.befriend(user, friend);
      await Promise.all([user, user, friend, stranger, lgs].map((one) => one.call(checkIn)));
      expect(await user.call(getToday)).toMatchObject({
        checkInCount: 3,
        checkedIn: true,
        friends: [{ id: friend.id, checkedIn: true }],
      });
      expect(await stranger.points()).toBe(0);
      expect(await stranger.call(undoCheckIn)).toMatchObject({ checkInCount: 2, checkedIn: false });
      world.now += 12 * HOUR;
      expect(await user.call(getToday)).toMatchObject({
        day: "2027-03-11",
        checkInCount: 0,
        checkedIn: false,
        friends: [],
      });
    });

    test("the count follows a crowd, a change of track and a deleted account", async ({
      world,
    }) => {
      const [reader, mover, leaver, ...others] = await world.crowd(12);
      const count = async (user) => (await user.call(getToday)).checkInCount;
      await Promise.all([mover, leaver, ...others].map((one) => one.call(checkIn)));
      await Promise.all([...others, ...others].map((one) => one.call(undoCheckIn)));
      expect(await count(reader)).toBe(2);
      await mover.call(updateMe, { body: { track: "LGS" } });
      await mover.call(checkIn);
      expect([await count(reader), await count(mover)]).toEqual([1, 1]);
      await leaver.call(deleteMe);
      expect(await count(reader)).toBe(0);
    });

    test("Home gets two answers, an approved teacher's first, and the count of all", async ({
      world,
    }) => {
      const [teacher, pending] = [await world.teacher(), await world.join({ role: "teacher" })];
      const [one, other] = await world.crowd(2);
      const answers = [];
      for (const author of [teacher, pending, one, other])
        answers.push(await world.post(author, { quoteId: world.todaysQuoteId() }));
      await world.post(one);
      expect(await one.call(getToday)).toMatchObject({
        answers: [answers[0], answers[3]],
        answerCount: 4,
      });
    });

    test("the count of answers leaves out what the reader cannot see", async ({ world }) => {
      const [reader, author, ...others] = await world.crowd(5);
      const moderator = await world.moderator();
      const answer = (user) => world.post(user, { quoteId: world.todaysQuoteId() });
      const [first, second] = [await answer(author), await answer(author), await answer(reader)];
      const counts = [];
      const after = async (change) => {
        const made = await change;
        counts.push((await reader.call(getToday)).answerCount);
        return made;
      };
      const [report] = await after(
        Promise.all(others.map((one) => world.report(one, "post", first))),
      );
      await after(moderator.call(dismissReport, on(report)));
      await after(moderator.call(hideReported, on(await world.report(reader, "post", second))));
      await after(author.call(blockUser, onUser(reader)));
      await after(author.call(unblockUser, onUser(reader)));
      await after(author.call(deletePost, on(second)));
      await after(author.call(deleteMe));
      expect(counts).toEqual([2, 3, 2, 1, 2, 2, 1]);
    });

    test("those who ask together each get what they would alone", async ({ world }) => {
      const [first, second] = [await world.teacher(), await world.teacher()];
      const [blocker, friend, stranger] = await world.crowd(3);
      const readers = [blocker, friend, stranger, first, await world.join({ track: "LGS" })];
      const answers = [];
      for (const author of [first, second, friend, stranger])
        answers.push(await world.post(author, { quoteId: world.todaysQuoteId() }));
      await world.befriend(blocker, friend);
      await friend.call(takeSeat, { body: { minutes: 25 } });
      await friend.call(sendCheer, cheer(blocker));
      await friend.call(likePost, on(answers[3]));
      for (const other of [second, stranger]) await blocker.call(blockUser, onUser(other));

      const read = (reader) => Promise.all([reader.call(getToday), reader.call(getUnread)]);
      const alone = [];
      for (const reader of readers) alone.push(await read(reader));
      expect(await Promise.all(readers.map(read))).toEqual(alone);
      expect(alone.slice(0, 2).map(([today]) => today.answers)).toMatchObject([
        [{ id: answers[0].id }, { id: answers[2].id }],
        [{ id: answers[1].id }, { id: answers[3].id, liked: true }],
      ]);
    });

    test("a friend gets one cheer a day", async ({ world }) => {
      const [user, friend] = await world.crowd(2);
      await world.befriend(user, friend);
      expect(await tally(times(4, () => user.outcome(sendCheer, cheer(friend))))).toEqual({
        ok: 1,
        already_cheered: 3,
      });
      expect((await friend.call(getToday)).cheers).toMatchObject([
        { from: { id: user.id }, kind: "kolay-gelsin" },
      ]);
      expect((await user.call(listFriends)).items).toMatchObject([
        { cheered: true, checkedIn: false },
      ]);
      world.now += 12 * HOUR;
      expect((await friend.call(getToday)).cheers).toEqual([]);
      expect(await user.outcome(sendCheer, cheer(friend))).toBe("ok");
    });
  });

  describe("activity", () => {
    test("tells what others did, and forgets what they took back", async ({ world }) => {
      const [user, other] = await world.crowd(2);
      const post = await world.post(user);
      await user.call(likePost, on(post));
      await world.befriend(user, other);
      await other.call(likePost, on(post));
      const comment = await world.comment(other, post);
      expect((await user.call(listActivity)).items).toMatchObject([
        { kind: "comment", actor: { id: other.id }, postId: post.id, text: comment.text },
        { kind: "like", text: post.text },
        { kind: "friend_accepted" },
      ]);
      await other.call(unlikePost, on(post));
      await other.call(deleteComment, on(comment));
      expect((await user.call(listActivity)).items).toMatchObject([{ kind: "friend_accepted" }]);
    });

    test("marking read leaves unread what came in after the list was shown", async ({ world }) => {
      const [user, other] = await world.crowd(2);
      const post = await world.post(user);
      await world.comment(other, post);
      const [shown] = (await user.call(listActivity)).items;
      await other.call(likePost, on(post));
      await other.call(markActivityRead, { body: { upToId: shown.id } });
      expect((await user.call(getUnread)).activity).toBe(2);
      await user.call(markActivityRead, { body: { upToId: shown.id } });
      expect((await user.call(getUnread)).activity).toBe(1);
      expect((await user.call(listActivity)).items).toMatchObject([
        { read: false },
        { read: true },
      ]);
    });
  });
});
