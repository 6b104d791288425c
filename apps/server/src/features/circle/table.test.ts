import { deleteMe, updateMe } from "@gunbegun/domain/api/account/profile";
import {
  checkIn,
  getToday,
  leaveSeat,
  takeSeat,
  takeStep,
  undoCheckIn,
  undoStep,
} from "@gunbegun/domain/api/circle";
import { blockUser, removeFriend } from "@gunbegun/domain/api/people";
import { PAGE_SIZE } from "@gunbegun/domain/community";
import { HOUR, MINUTE } from "@gunbegun/domain/days";
import { describe, expect, test } from "vitest";

import { onUser } from "../../../test/client";
import { miscounts } from "../../../test/recount";
import { connect } from "../../../test/socket";
import { onEachDatabase } from "../../../test/world";
import { seats } from "../../db/schema";
import { sweep } from "../../sweep";

import { sit as sitDown } from "./today";

const sit = (user, minutes = 25) => user.call(takeSeat, { body: { minutes } });
const tableOf = async (user) => (await user.call(getToday)).table;

onEachDatabase(() => {
  describe("the step", () => {
    test("counts once, checks in, can be taken back, and ends at midnight", async ({ world }) => {
      const [user, friend, stranger] = await world.crowd(3);
      const lgs = await world.join({ track: "LGS" });
      await world.befriend(user, friend);
      expect(await user.call(undoStep)).toMatchObject({ checkedIn: false, stepCount: 0 });
      await Promise.all([user, user, friend, stranger, lgs].map((one) => one.call(takeStep)));
      await sit(user);
      expect(await user.call(checkIn)).toMatchObject({
        ...{ stepCount: 3, stepFriendCount: 1, tookStep: true },
        ...{ checkInCount: 3, checkedIn: true },
      });
      expect(await friend.call(undoStep)).toMatchObject({ stepCount: 2, checkedIn: true });
      expect(await stranger.call(undoCheckIn)).toMatchObject({ stepCount: 1, tookStep: false });
      expect(await miscounts(world.db)).toEqual([]);
      world.now += 12 * HOUR;
      expect(await user.call(checkIn)).toMatchObject({ stepCount: 0, tookStep: false });
    });

    test("friends are counted beyond the page that is named", async ({ world }) => {
      const [user, ...friends] = await world.crowd(PAGE_SIZE + 3);
      for (const friend of friends) {
        await world.befriend(friend, user);
        await friend.call(takeStep);
      }
      expect(await user.call(getToday)).toMatchObject({
        friends: { length: PAGE_SIZE },
        friendCount: PAGE_SIZE + 2,
        stepFriendCount: PAGE_SIZE + 2,
      });
    });
  });

  describe("the table", () => {
    test("everyone on the track sees how many, and only a student friend sees who", async ({
      world,
    }) => {
      const [user, friend, stranger] = await world.crowd(3);
      const [teacher, lgs] = [await world.teacher(), await world.join({ track: "LGS" })];
      await world.befriend(user, friend);
      await world.befriend(user, teacher);
      const listeners = await Promise.all(
        [friend, stranger, teacher].map((one) => connect(world, one)),
      );
      expect(await sit(user)).toMatchObject({
        checkedIn: true,
        table: { count: 1, seated: true, friends: [] },
      });

      const endsAt = new Date(world.now + 25 * MINUTE).toISOString();
      const unnamed = { count: 1, seated: false, friends: [] };
      expect(await Promise.all([friend, stranger, teacher, lgs].map(tableOf))).toEqual([
        { ...unnamed, friends: [{ id: user.id, displayName: "Ayşe", endsAt }] },
        unnamed,
        unnamed,
        { ...unnamed, count: 0 },
      ]);
      const heard = await Promise.all(listeners.map((one) => one.heard("circle:update")));
      expect(heard.map(({ length }) => length)).toEqual([1, 0, 0]);
    });

    test("a new seat replaces the last, outlasts midnight, and then leaves nothing", async ({
      world,
    }) => {
      world.now += 12 * HOUR - 10 * MINUTE;
      const user = await world.join();
      await Promise.all([sit(user, 180), sit(user, 180)]);
      await sit(user, 25);
      world.now += 25 * MINUTE - 1;
      expect(await tableOf(user)).toMatchObject({ count: 1, seated: true });
      world.now += 1;
      expect(await tableOf(user)).toEqual({ count: 0, seated: false, friends: [] });
      await sweep(world.app.scope());
      expect(await world.db.$count(seats)).toBe(0);
    });

    test.for([
      ["suspended", (world, user) => world.suspend(user)],
      ["not_found", (_, user) => user.call(updateMe, { body: { track: "LGS" } })],
    ])("a call that a change overtook gets %s, and no seat", async ([code, change], { world }) => {
      const user = await world.join();
      await change(world, user);
      const viewer = {
        id: user.id,
        role: "student",
        status: "active",
        track: "YKS",
        tracks: ["YKS"],
      };
      await expect(sitDown({ ...world.app.scope(), viewer }, 25)).rejects.toThrow(code);
      expect(await world.db.$count(seats)).toBe(0);
    });

    test("a seat lasts 1 to 180 whole minutes", async ({ world }) => {
      const user = await world.join();
      for (const minutes of [0, 181, 2.5, null, "yirmi"])
        expect(await user.outcome(takeSeat, { body: { minutes } })).toBe("invalid_request");
      expect(await user.call(getToday)).toMatchObject({ checkedIn: false, table: { count: 0 } });
    });

    test.for([
      ["standing up", 0, ({ sitter }) => sitter.call(leaveSeat)],
      ["taking back the check-in", 0, ({ sitter }) => sitter.call(undoCheckIn)],
      ["a change of track", 0, ({ sitter }) => sitter.call(updateMe, { body: { track: "LGS" } })],
      ["a suspension", 0, ({ sitter, world }) => world.suspend(sitter)],
      ["a deletion", 0, ({ sitter }) => sitter.call(deleteMe)],
      ["a block", 1, ({ sitter, friend }) => sitter.call(blockUser, onUser(friend))],
      ["parting", 1, ({ sitter, friend }) => sitter.call(removeFriend, onUser(friend))],
    ])(
      "after %s a friend is told, and sees the name no more",
      async ([, count, act], { world }) => {
        const [sitter, friend] = await world.crowd(2);
        await world.befriend(sitter, friend);
        await sitter.call(takeStep);
        await sit(sitter);
        const listener = await connect(world, friend);
        await act({ sitter, friend, world });
        expect(await listener.heard("circle:update")).toHaveLength(1);
        expect(await tableOf(friend)).toEqual({ count, seated: false, friends: [] });
        expect(await world.db.$count(seats)).toBe(count);
        expect(await miscounts(world.db)).toEqual([]);
      },
    );
  });
});
