import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { fold } from "../text";

import { cases } from "./cases";
import { mentionsSelfHarm } from "./self-harm";
import { SELF_HARM_WORDING } from "./self-harm-wording";

const examples = SELF_HARM_WORDING.flatMap((kind) => kind.wordings.map(({ example }) => example));

test.each([...cases("self-harm-match"), ...examples])("matches: %s", (text) => {
  expect(mentionsSelfHarm(text)).toBe(true);
});

test.each(cases("self-harm-no-match"))("lets pass: %s", (text) => {
  expect(mentionsSelfHarm(text)).toBe(false);
});

describe.each([
  ["in Turkish capitals", (text) => text.toLocaleUpperCase("tr")],
  ["in English capitals", (text) => text.toUpperCase()],
  ["with decomposed letters", (text) => text.normalize("NFD")],
  ["with stretched vowels", (text) => text.replace(/[aeıioöuü]/g, "$&$&$&")],
  ["with invisible characters", (text) => [...text].join("\u200B")],
  ["at the end of a long message", (text) => `${"Bugün deneme çözdüm. ".repeat(45)}${text}`],
])("every example still matches", (spelling, respell) => {
  test(spelling, () => {
    expect(examples.filter((text) => !mentionsSelfHarm(respell(text)))).toEqual([]);
  });
});

test("without diacritics, only the examples that then read as “olmak” are let pass", () => {
  expect(examples.filter((text) => !mentionsSelfHarm(fold(text)))).toEqual(["inşallah ölürüm"]);
});

test.each([
  "ölmek istiyorum",
  "keşke ölsem",
  "yaşamak istemiyorum",
  "kendimi öldüreceğim",
  "canıma kıyacağım",
  "hayatıma son vereceğim",
  "kendime zarar veriyorum",
  "kendimi kesiyorum",
  "hapları içtim",
  "veda mektubu",
  "herkes bensiz daha iyi",
  "i want to die",
])("matches with no spaces: %s", (text) => {
  expect(mentionsSelfHarm(text.replaceAll(" ", ""))).toBe(true);
});

test("no text around a match hides it", () => {
  const anyText = fc.string({ unit: "binary", maxLength: 100 });
  fc.assert(
    fc.property(anyText, anyText, (before, after) =>
      mentionsSelfHarm(`${before} ölmek istiyorum ${after}`),
    ),
    { seed: 1 },
  );
});
