import { expect, test } from "vitest";

import { diaryDay, hasLowStretch, isDraft, moodWindow } from "./diary";

const TODAY = "2027-01-02";

test.for([
  ["2026-12-31", "2026-12-31"],
  [TODAY, TODAY],
  ["2027-01-03", TODAY],
  [undefined, TODAY],
] as const)("asking for %s opens %s", ([asked, day]) => {
  expect(diaryDay(asked, TODAY)).toBe(day);
});

test("an entry is a draft without a mood, or past 5,000 characters", () => {
  const entry = {
    id: "e",
    date: TODAY,
    mood: "ok",
    text: "🌧".repeat(5000),
    updatedAt: "",
  } as const;
  expect(isDraft(entry)).toBe(false);
  expect(isDraft({ ...entry, text: "" })).toBe(false);
  expect(isDraft({ ...entry, mood: null })).toBe(true);
  expect(isDraft({ ...entry, text: `${entry.text}.` })).toBe(true);
});

test("the moods of the last five days are looked at", () => {
  expect(moodWindow(TODAY)).toEqual([
    "2026-12-29",
    "2026-12-30",
    "2026-12-31",
    "2027-01-01",
    TODAY,
  ]);
});

test("three low or bad moods are noticed, and two are not", () => {
  expect(hasLowStretch(["low", "great", "bad", "low"], null, TODAY)).toBe(true);
  expect(hasLowStretch(["low", "ok", "ok", "bad", "good"], null, TODAY)).toBe(false);
});

test("a dismissed card stays away for a week", () => {
  expect(hasLowStretch(["bad", "bad", "bad"], "2026-12-27", TODAY)).toBe(false);
  expect(hasLowStretch(["bad", "bad", "bad"], "2026-12-26", TODAY)).toBe(true);
});
