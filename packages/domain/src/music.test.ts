import { expect, test } from "vitest";

import { availabilityOf, clampVolume, nextTrack, type Availability } from "./music";

const files = { saved: ["rain"], progress: { waves: 0 }, failed: ["keys"] };

test.for([
  ["rain", true, "saved"],
  ["rain", false, "saved"],
  ["waves", true, "downloading"],
  ["keys", true, "unavailable"],
  ["keys", false, "offline"],
  ["dawn", true, "downloadable"],
  ["dawn", false, "offline"],
] as const)("%s, online %s, is %s", ([fileKey, online, expected]) => {
  expect(availabilityOf(fileKey, files, online)).toBe(expected);
});

const track = (id: string, availability: Availability) => ({
  id,
  title: id,
  durationSec: 60,
  fileKey: id,
  availability,
});

test("the next track skips those that cannot be had, and goes round the end", () => {
  const [first, last] = [track("a", "saved"), track("d", "downloadable")];
  const tracks = [first, track("b", "unavailable"), track("c", "offline"), last];
  expect(nextTrack(tracks, first)).toBe(last);
  expect(nextTrack(tracks, last)).toBe(first);
  expect(nextTrack(tracks.slice(0, 3), first)).toBeUndefined();
});

test("the volume stays a whole percentage", () => {
  expect([-5, 34.6, 105].map(clampVolume)).toEqual([0, 35, 100]);
});
