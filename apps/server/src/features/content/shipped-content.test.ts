import { readFileSync } from "node:fs";
import { join } from "node:path";

import { NOTE_IDS } from "@gunbegun/domain/content";
import { addDays, dayNumber, daysFrom } from "@gunbegun/domain/days";
import { inEffect, quoteFor, THEMES } from "@gunbegun/domain/quote/quote";
import { judgeAbuse } from "@gunbegun/domain/safety/abuse";
import { sharesContactDetails } from "@gunbegun/domain/safety/contact-details";
import { mentionsSelfHarm } from "@gunbegun/domain/safety/self-harm";
import { fold } from "@gunbegun/domain/text";
import { SUBJECTS, TRACKS } from "@gunbegun/domain/tracks";
import { describe, expect, test } from "vitest";

import { SHIPPED_CONTENT_DIR } from "../../paths";

import { loadContent } from "./load-content";

const content = await loadContent(SHIPPED_CONTENT_DIR);
const { quotes, notes, library, music, supportContacts } = content;
const texts = quotes.flatMap(({ text, step, question }) => [text, step.text, question]);
const noteTexts = Object.values(notes).flatMap(({ days, eveList }) => [
  ...Object.values(days).flatMap(({ title, body }) => [title, body]),
  ...eveList.map(({ text }) => text),
]);

const changeDays = [...new Set(quotes.flatMap(({ from, until }) => from ?? until ?? []))];

describe.each(changeDays)("the quotes in effect on %s", (day) => {
  const rotation = quotes.filter((quote) => inEffect(quote, day));

  test("fill a leap year", () => {
    expect(rotation.length).toBeGreaterThanOrEqual(366);
  });

  test("have no theme twice running, also where the list starts over", () => {
    const repeats = rotation.filter(({ theme }, index) => theme === rotation.at(index - 1).theme);
    expect(repeats.map(({ id }) => id)).toEqual([]);
    expect(new Set(rotation.map(({ theme }) => theme))).toEqual(new Set(THEMES));
  });

  test("have about four study steps in five", () => {
    const share = rotation.filter(({ step }) => step.kind === "study").length / rotation.length;
    expect(share).toBeCloseTo(0.8, 1);
  });
});

describe("the rotation of 0.1.0, with its ids 1 to 368,", () => {
  const firstId = (day) => (dayNumber(day) % 368) + 1;

  test("stays as it was until 6 February 2027", () => {
    const days = daysFrom(addDays("2027-02-07", -400), 400);
    expect(days.map((day) => quoteFor(quotes, day).id)).toEqual(days.map(firstId));
  });

  test("does not jump afterwards: a day has its old quote, or that quote's successor", () => {
    const days = daysFrom("2027-02-07", 800);
    const expected = days.map((day) =>
      quotes
        .slice(quotes.findIndex(({ id }) => id === firstId(day)))
        .find(({ until = day }) => day <= until),
    );
    expect(days.map((day) => quoteFor(quotes, day))).toEqual(expected);
  });
});

const NUMBERS = { iki: 2, üç: 3, dört: 4, beş: 5, altı: 6, yedi: 7, sekiz: 8, on: 10, yirmi: 20 };

test("a study step that names a number of questions carries it", () => {
  const number = `(?:${Object.keys(NUMBERS).join("|")})`;
  const named = new RegExp(`(?:^| )((?:${number} )+)(?!dakika)(?:\\p{L}+ )?soru`, "u");
  // In these the number is no target: questions to make up, or the last two of a test.
  const noTarget = [186, 355, 367];
  const steps = quotes.flatMap(({ id, step }) => {
    const words = named.exec(step.text.toLocaleLowerCase("tr"))?.[1].trim().split(" ");
    if (!words || step.kind === "care" || noTarget.includes(id)) return [];
    return { id, step, count: words.reduce((sum, word) => sum + NUMBERS[word], 0) };
  });
  expect(steps.length).toBeGreaterThan(80);
  expect(steps.filter(({ step, count }) => step.questions !== count)).toEqual([]);
});

test("each track has every note that its exam days can ask for", () => {
  const missing = (track) => NOTE_IDS.filter((id) => !notes[track].days[id]);
  expect(missing("YKS")).toEqual([]);
  expect(missing("LGS")).toEqual(["between", "second-morning"]);
});

test("YKS and LGS have their own words", () => {
  const bodies = TRACKS.flatMap((track) =>
    Object.values(notes[track].days).map(({ body }) => body),
  );
  expect(new Set(bodies).size).toBe(bodies.length);
});

test("no quote, step or question is repeated", () => {
  const folded = texts.map(fold);
  expect(texts.filter((_, index) => folded.indexOf(folded[index]) !== index)).toEqual([]);
});

test("a student who repeats the app's own words sets off no safety check", () => {
  const isCaught = (text) =>
    mentionsSelfHarm(text) || sharesContactDetails(text) || judgeAbuse(text) !== "pass";
  const all = [...texts, ...noteTexts];
  expect([...all, ...all.map(fold)].filter(isCaught)).toEqual([]);
});

test.each(TRACKS)("every %s subject has a channel", (track) => {
  const subjects = library.filter((entry) => entry.track === track).map(({ subject }) => subject);
  expect(new Set(subjects)).toEqual(new Set(SUBJECTS[track]));
});

test("the help numbers are 112 and then 183", () => {
  expect(supportContacts.map(({ number }) => number)).toEqual(["112", "183"]);
});

test("the track that the app bundles comes first", () => {
  expect(music[0].fileKey).toBe("rain.m4a");
  expect(music.length).toBeGreaterThanOrEqual(4);
});

test.each([
  ["quotes", "quotes.json"],
  ["library", "library.json"],
  ["music", "music.json"],
  ["supportContacts", "support-contacts.json"],
  ["guidance", "guidance.json"],
  ["papers", "papers.json"],
  ["notes", "notes.json"],
])("the app, which bundles %s untidied, has the same text as the server", (field, file) => {
  const text = new TextDecoder().decode(readFileSync(join(SHIPPED_CONTENT_DIR, file)));
  expect(JSON.parse(text)).toEqual(content[field]);
});
