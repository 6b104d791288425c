import { expect, test } from "vitest";

import { cleanFriendCode, tracksOf } from "./community";

const both = { track: "LGS", teacherTracks: ["YKS", "LGS"] };

test("only a moderator or an approved teacher has two tracks", () => {
  expect(tracksOf({ ...both, role: "student", teacherStatus: "none" })).toEqual(["LGS"]);
  expect(tracksOf({ ...both, role: "teacher", teacherStatus: "pending" })).toEqual(["LGS"]);
  expect(tracksOf({ ...both, role: "teacher", teacherStatus: "approved" })).toEqual(["YKS", "LGS"]);
  expect(
    tracksOf({ role: "moderator", teacherStatus: "none", track: "LGS", teacherTracks: [] }),
  ).toEqual(["YKS", "LGS"]);
});

test("a friend code is read as people type it", () => {
  expect(cleanFriendCode(" ab3ş-7k 9ü\n")).toBe("AB3S7K9U");
});
