import { expect, test } from "vitest";

import { cleanLine, cleanText, fold, textLength, textProblem } from "./text";

test.each([
  ["plain", "çalış", 5],
  ["decomposed", "c\u0327alıs\u0327", 5],
  ["padded", "  çalış \n", 5],
  ["with Windows line ends", "bir\r\niki", 7],
  ["a joined emoji", "👩‍🎓", 3],
  ["only invisible characters", "\u200B\u3164 \u2800\uFE0F", 0],
])("the length of text that is %s", (_, text, length) => {
  expect(textLength(text)).toBe(length);
});

test("text is empty, fine or too long", () => {
  expect([" ", "abc", "abcd"].map((text) => textProblem(text, 3))).toEqual([
    "empty",
    null,
    "too_long",
  ]);
});

test("what a database would refuse is cleaned away", () => {
  expect(cleanText("a\u0000b\uD83D")).toBe("ab\uFFFD");
});

test("a pasted line break in a title is one space", () => {
  expect(cleanLine("Paragraf\r\n  20 soru")).toBe("Paragraf 20 soru");
});

test("Turkish letters fold whatever their case", () => {
  expect(["SİL", "SIL", "sıl", "si\u0307l"].map(fold)).toEqual(["sil", "sil", "sil", "sil"]);
  expect(fold("ÇĞÖŞÜ")).toBe("cgosu");
});
