import { expect, test } from "vitest";

import { latestFirst, placeOf } from "./thread";

const message = (seq: number) => ({
  seq,
  id: `m${seq}`,
  clientId: `c${seq}`,
  requestId: "r",
  senderId: "s",
  text: "Merhaba",
  createdAt: "2027-01-06T06:00:00.000Z",
});

test.for([
  [1, 0, "next"],
  [2, 3, "known"],
  [3, 3, "known"],
  [4, 3, "next"],
  [5, 3, "after-gap"],
] as const)("message %i, with %i held, is %s", ([seq, latest, place]) => {
  expect(placeOf(message(seq), latest)).toBe(place);
});

test("pages that overlap give each message once, the latest first", () => {
  const pages = [9, 10, 11, 7, 8, 9].map(message);
  expect(latestFirst(pages).map(({ seq }) => seq)).toEqual([11, 10, 9, 8, 7]);
});
