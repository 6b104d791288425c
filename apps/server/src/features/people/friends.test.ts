import { getMe, renewFriendCode, updateMe } from "@gunbegun/domain/api/account/profile";
import { getUnread, listActivity } from "@gunbegun/domain/api/activity";
import { listContactRequests } from "@gunbegun/domain/api/chat";
import { getToday, sendCheer } from "@gunbegun/domain/api/circle";
import { likePost, listComments } from "@gunbegun/domain/api/feed";
import * as api from "@gunbegun/domain/api/people";
import { listTeachers } from "@gunbegun/domain/api/teachers";
import { DAY } from "@gunbegun/domain/days";
import { describe, expect, test } from "vitest";

import { on, onUser, tally, times } from "../../../test/client";
import { onEachDatabase } from "../../../test/world";

const to = ({ id }) => ({ body: { toId: id } });
const relation = async (viewer, other) => (await viewer.call(api.getPerson, on(other))).relation;

onEachDatabase(() => {
  describe("friends", () => {
    test("a request is seen from both sides, and only its recipient accepts it", async ({
      world,
    }) => {
      const [from, recipient] = await world.crowd(2);
      const request = await from.call(api.sendFriendRequest, to(recipient));
      expect(await from.call(api.sendFriendRequest, to(recipient))).toEqual(request);
      expect([await relation(from, recipient), await relation(recipient, from)]).toEqual([
        "sent",
        "received",
      ]);
      expect((await recipient.call(api.listFriendRequests)).items).toMatchObject([
        { person: { id: from.id } },
      ]);
      expect((await recipient.call(getUnread)).friendRequests).toBe(1);
      expect(await from.outcome(api.acceptFriendRequest, on(request))).toBe("not_found");

      await Promise.all(times(3, () => recipient.call(api.acceptFriendRequest, on(request))));
      expect((await from.call(api.listFriends)).items).toMatchObject([{ id: recipient.id }]);
      expect([await from.points(), await recipient.points()]).toEqual([3, 3]);
      expect(await from.outcome(api.sendFriendRequest, to(recipient))).toBe("already_friends");
    });

    test("people who ask each other at one instant become friends", async ({ world }) => {
      const users = await world.crowd(5);
      await Promise.all(
        users.flatMap((one) =>
          users
            .filter((other) => other !== one)
            .map((other) => one.call(api.sendFriendRequest, to(other))),
        ),
      );
      for (const user of users) {
        expect((await user.call(api.listFriends)).items).toHaveLength(4);
        expect(await user.points()).toBe(12);
      }
    });

    test("a pair earns its points once, however often it parts", async ({ world }) => {
      const [one, other] = await world.crowd(2);
      await world.befriend(one, other);
      await other.call(api.removeFriend, onUser(one));
      expect(await relation(one, other)).toBe("none");
      await world.befriend(other, one);
      expect([await one.points(), await other.points()]).toEqual([3, 3]);
    });

    test("after a decline the asker waits a week, with no way round", async ({ world }) => {
      const [from, recipient] = await world.crowd(2);
      const request = await from.call(api.sendFriendRequest, to(recipient));
      await recipient.call(api.declineFriendRequest, on(request));
      expect(await recipient.outcome(api.acceptFriendRequest, on(request))).toBe("already_settled");
      for (const trick of [api.removeFriend, api.blockUser, api.unblockUser])
        await from.call(trick, onUser(recipient));
      expect(await from.outcome(api.sendFriendRequest, to(recipient))).toBe("recently_declined");
      world.now += 7 * DAY;
      expect(await from.outcome(api.sendFriendRequest, to(recipient))).toBe("ok");
    });

    test("a friend code works as typed, on its own track, until it is renewed", async ({
      world,
    }) => {
      const [owner, classmate, late] = await world.crowd(3);
      const { friendCode } = await owner.call(getMe);
      const typed = { body: { code: ` ${friendCode.toLowerCase().replace(/(....)/, "$1-")} ` } };
      expect((await classmate.call(api.sendFriendRequest, typed)).toId).toBe(owner.id);
      expect(await owner.outcome(api.sendFriendRequest, typed)).toBe("own_friend_code");
      expect(await (await world.join({ track: "LGS" })).outcome(api.sendFriendRequest, typed)).toBe(
        "friend_code_unknown",
      );
      await owner.call(renewFriendCode);
      expect(await late.outcome(api.sendFriendRequest, typed)).toBe("friend_code_unknown");
    });

    test("guessing codes counts towards the limit", async ({ world }) => {
      const user = await world.join();
      const guesses = times(20, (index) =>
        user.outcome(api.sendFriendRequest, { body: { code: `${index}` }, key: `k${index}` }),
      );
      expect(await tally(guesses)).toEqual({ friend_code_unknown: 15, friend_request_limit: 5 });
    });
  });

  describe("blocks", () => {
    test("a block hides the two from each other everywhere but in their closed thread", async ({
      world,
    }) => {
      const [student, teacher, host] = [
        await world.join(),
        await world.teacher(),
        await world.join(),
      ];
      const shared = await world.post(host);
      await world.befriend(student, teacher);
      await world.openThread(student, teacher);
      const pairs = [
        [student, teacher],
        [teacher, student],
      ];
      for (const [one, other] of pairs) {
        await other.call(likePost, on(await world.post(one, { quoteId: world.todaysQuoteId() })));
        await world.comment(one, shared);
        await one.call(sendCheer, { body: { toId: other.id, kind: "kolay-gelsin" } });
      }
      await student.call(api.blockUser, onUser(teacher));

      for (const [one, other] of pairs) {
        const views = [getToday, listActivity, listTeachers, api.listFriends];
        const seen = await Promise.all([
          ...views.map((view) => one.call(view)),
          one.call(listComments, on(shared)),
        ]);
        expect(JSON.stringify(seen)).not.toContain(other.id);
        expect(await world.feedIds(one)).toHaveLength(2);
        expect(await one.outcome(api.sendFriendRequest, to(other))).toBe("not_found");
      }
      expect((await student.call(api.listBlocks)).items).toMatchObject([{ id: teacher.id }]);
      expect((await teacher.call(api.listBlocks)).items).toEqual([]);

      await teacher.call(api.unblockUser, onUser(student));
      expect(await teacher.outcome(api.getPerson, on(student))).toBe("not_found");
      await student.call(api.unblockUser, onUser(teacher));
      expect(await relation(student, teacher)).toBe("none");
      expect((await student.call(listContactRequests)).items).toMatchObject([{ state: "closed" }]);
    });

    test("a block that meets a friend request leaves no request behind", async ({ world }) => {
      const [blocker, ...askers] = await world.crowd(9);
      await Promise.all(
        askers.flatMap((asker) => [
          asker.try(api.sendFriendRequest, to(blocker)),
          blocker.call(api.blockUser, onUser(asker)),
        ]),
      );
      expect((await blocker.call(api.listFriendRequests)).items).toEqual([]);
    });

    test("moving to the other track does not put someone who has posted beyond a block", async ({
      world,
    }) => {
      const [mover, reader] = await world.crowd(2);
      await world.post(mover);
      await mover.call(updateMe, { body: { track: "LGS" } });
      await reader.call(api.blockUser, onUser(mover));
      expect(await world.feedIds(reader)).toEqual([]);
    });
  });
});
