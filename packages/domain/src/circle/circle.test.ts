import { expect, test } from "vitest";

import { HOUR, MINUTE, SECOND } from "../days";
import { DEFAULT_SETTINGS } from "../settings";
import { advance, IDLE_TIMER } from "../timer/timer";

import { liveliest } from "./liveliest";
import { companyAt, givesUpSeat, seatMinutes } from "./table";

const NOW = Date.parse("2027-01-06T09:00:00Z");

const after = (...events) =>
  events.reduce(
    (timer, event) => advance(timer, event, DEFAULT_SETTINGS, { id: "run", now: NOW }).timer,
    IDLE_TIMER,
  );

const seat = (id, left) => ({ id, displayName: id, endsAt: new Date(NOW + left).toISOString() });

test("the company leaves out the viewer, and friends whose seats have ended", () => {
  const friends = [seat("Ece", 18 * MINUTE), seat("Can", 10 * SECOND), seat("Ada", 0)];
  expect(companyAt({ count: 10, seated: true, friends }, NOW)).toMatchObject({
    others: 8,
    friends: [
      { id: "Ece", minutesLeft: 18 },
      { id: "Can", minutesLeft: 1 },
    ],
  });
});

test.each([
  ["a round", [{ type: "start" }], 25],
  ["a round that ends with a friend's", [{ type: "focus", endsAt: NOW + 17.2 * MINUTE }], 18],
  ["joining with under five minutes left", [{ type: "focus", endsAt: NOW + 4 * MINUTE }], 25],
  ["a pause", [{ type: "start" }, { type: "pause" }], null],
  ["a reset", [{ type: "start" }, { type: "reset" }], null],
  ["a break", [{ type: "start" }, { type: "skip" }, { type: "start" }], null],
  ["a stopwatch", [{ type: "mode", mode: { kind: "stopwatch" } }, { type: "start" }], null],
])("the seat for %s", (_, events, minutes) => {
  expect(seatMinutes(after(...events), NOW)).toBe(minutes);
  expect(givesUpSeat(after(...events), NOW)).toBe(minutes === null);
});

test("a phone that has been idle does not give up the seat that another phone took", () => {
  expect(givesUpSeat(IDLE_TIMER, NOW)).toBe(false);
  expect(givesUpSeat(after({ type: "start" }, { type: "reset" }), NOW + 3 * HOUR)).toBe(false);
});

test("of several friends, Home shows the shortest round that can still be joined", () => {
  const friends = [90, 24, 3].map((minutesLeft) => ({ minutesLeft }));
  expect(liveliest({ friends, cheers: [] }).friend).toEqual({ minutesLeft: 24 });
});

test.each([
  [{}, "check-in"],
  [{ others: 9 }, "check-in"],
  [{ checkedIn: true }, "check-in"],
  [{ others: 9, checkedIn: true }, "table"],
  [{ others: 9, checkedIn: true, cheers: [{}] }, "cheer"],
  [{ cheers: [{}], unreadMessages: 1 }, "messages"],
  [{ unreadMessages: 1, friends: [{}] }, "friend"],
  [{ friends: [{}], isSeated: true }, "seated"],
  [{ isResting: true, friends: [{}], cheers: [{}] }, "cheer"],
  [{ isResting: true, friends: [{}], others: 9 }, undefined],
])("with %j Home shows %s", (facts, kind) => {
  const quiet = { friends: [], cheers: [], others: 0, unreadMessages: 0 };
  expect(liveliest({ ...quiet, checkedIn: false, isSeated: false, ...facts })?.kind).toBe(kind);
});
