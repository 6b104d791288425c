import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { fold } from "../text";

import { judgeAbuse } from "./abuse";
import { cases } from "./cases";
import { mentionsSelfHarm } from "./self-harm";

describe.each(["refuse", "queue", "pass"])("%s", (verdict) => {
  test.each(cases(`abuse-${verdict}`))("%s", (text) => {
    expect(judgeAbuse(text)).toBe(verdict);
  });
});

test.each([
  ["in Turkish capitals", (text) => text.toLocaleUpperCase("tr")],
  ["with stretched vowels", (text) => text.replace(/[aeıioöuü]/g, "$&$&$&")],
  ["with invisible characters", (text) => [...text].join("\u200B")],
  ["at the end of a long message", (text) => `${"Bugün deneme çözdüm. ".repeat(45)}${text}`],
])("abuse is refused %s too", (_spelling, respell) => {
  expect(cases("abuse-refuse").filter((text) => judgeAbuse(respell(text)) !== "refuse")).toEqual(
    [],
  );
});

test("harmless text is not refused for lacking Turkish letters", () => {
  expect(cases("abuse-pass").filter((text) => judgeAbuse(fold(text)) === "refuse")).toEqual([]);
});

test("talk of one's own self-harm is never refused, whatever its language", () => {
  const own = fc.constantFrom("ölmek istiyorum", "kendimi kesiyorum", "ben yaşamak istemiyorum");
  fc.assert(
    fc.property(fc.constantFrom(...cases("abuse-refuse")), own, (abuse, words) => {
      expect(judgeAbuse(`${abuse}. ${words}`)).toBe("queue");
    }),
    { seed: 1, numRuns: 200 },
  );
  expect(cases("self-harm-match").filter((text) => judgeAbuse(text) === "refuse")).toEqual([]);
});

test("whoever threatens or urges another is not taken to need support", () => {
  expect(cases("abuse-refuse").filter(mentionsSelfHarm)).toEqual([]);
});
