import fc from "fast-check";
import { expect, test } from "vitest";

import { hasTooManyLines, MAX_LINES, tidyLayout } from "./layout";

test.each([
  ["line breaks", "\n"],
  ["Windows line ends", "\r\n"],
  ["paragraph separators", "\u2029"],
  ["lines of spaces", " \n"],
  ["lines of invisible letters", "\n\u2800\u200B\u3164\n"],
])("a run of %s becomes one empty line", (_kind, padding) => {
  expect(tidyLayout(`a${padding.repeat(498)}b`)).toBe("a\n\nb");
});

test("a long gap becomes a space, and a pile of marks is cut", () => {
  expect(tidyLayout(`a${"\u2800 \t".repeat(100)}b`)).toBe("a b");
  expect(tidyLayout(`x${"\u0363".repeat(400)}`)).toHaveLength(4);
});

test("paragraphs, indents and emoji stay as they were typed", () => {
  const text = "Bugün:\n  1️⃣ Türev\n  2️⃣ Paragraf 👩🏽‍🎓\n\nYarın deneme";
  expect(tidyLayout(text)).toBe(text);
});

test("the server finds nothing more to tidy after the phone", () => {
  const piece = fc.constantFrom(
    "a",
    " ",
    "    ",
    "\n",
    "\r",
    "\u2028",
    "\u2800",
    "\u200B",
    "\u0363",
  );
  fc.assert(
    fc.property(fc.string({ unit: piece, maxLength: 40, size: "max" }), (text) => {
      expect(tidyLayout(tidyLayout(text))).toBe(tidyLayout(text));
    }),
    { seed: 1 },
  );
});

test("a list may fill the lines, and no more", () => {
  const list = (lines) => Array.from({ length: lines }, () => "a").join("\n");
  expect(hasTooManyLines(list(MAX_LINES))).toBe(false);
  expect(hasTooManyLines(list(MAX_LINES + 1))).toBe(true);
});
