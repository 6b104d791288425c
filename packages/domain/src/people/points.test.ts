import { expect, test } from "vitest";

import { badgeFor, nextRank, withinCap } from "./points";

test.for([
  [0, "rookie"],
  [99, "rookie"],
  [100, "learner"],
  [299, "learner"],
  [300, "hardworking"],
  [700, "expert"],
  [1500, "master"],
  [2999, "master"],
  [3000, "legend"],
])("%i points make a %s", ([points, badge]) => {
  expect(badgeFor(points)).toBe(badge);
});

test("the way to the next rank is measured from the present one", () => {
  expect(nextRank(0)).toEqual({ badge: "learner", pointsLeft: 100, progress: 0 });
  expect(nextRank(150)).toEqual({ badge: "hardworking", pointsLeft: 150, progress: 0.25 });
  expect(nextRank(3000)).toBeNull();
});

test("the cap gives what it has room for", () => {
  expect([withinCap(2, 0), withinCap(2, 49), withinCap(1, 50)]).toEqual([2, 1, 0]);
});
