import { expect, test } from "vitest";

import { tracksOf, isCommunityOn, openTracksOf } from "./community";

const both = { track: "LGS", teacherTracks: ["YKS", "LGS"] };

test("only a moderator or an approved teacher has two tracks", () => {
  expect(tracksOf({ ...both, role: "student", teacherStatus: "none" })).toEqual(["LGS"]);
  expect(tracksOf({ ...both, role: "teacher", teacherStatus: "pending" })).toEqual(["LGS"]);
  expect(tracksOf({ ...both, role: "teacher", teacherStatus: "approved" })).toEqual(["YKS", "LGS"]);
  expect(
    tracksOf({ role: "moderator", teacherStatus: "none", track: "LGS", teacherTracks: [] }),
  ).toEqual(["YKS", "LGS"]);
});

test("the community is on for someone while one of their tracks has it on", () => {
  const switches = { YKS: true, LGS: false };
  expect(openTracksOf(["YKS", "LGS"], switches)).toEqual(["YKS"]);
  expect(isCommunityOn(["YKS", "LGS"], switches)).toBe(true);
  expect(isCommunityOn(["LGS"], switches)).toBe(false);
});
