import { readFileSync } from "node:fs";
import { join } from "node:path";

import { THEMES } from "@gunbegun/domain/quote/quote";
import { sharesContactDetails } from "@gunbegun/domain/safety/contact-details";
import { mentionsSelfHarm } from "@gunbegun/domain/safety/self-harm";
import { fold } from "@gunbegun/domain/text";
import { SUBJECTS, TRACKS } from "@gunbegun/domain/tracks";
import { expect, test } from "vitest";

import { SHIPPED_CONTENT_DIR } from "../../paths";

import { loadContent } from "./load-content";

const content = await loadContent(SHIPPED_CONTENT_DIR);
const { quotes, library, music, supportContacts } = content;
const texts = quotes.flatMap(({ text, step, question }) => [text, step.text, question]);

test("there is a quote for every day of a leap year", () => {
  expect(quotes.length).toBeGreaterThanOrEqual(366);
});

test("no theme comes twice running, also where the list starts over", () => {
  const repeats = quotes.filter(({ theme }, index) => theme === quotes.at(index - 1).theme);
  expect(repeats.map(({ id }) => id)).toEqual([]);
  expect(new Set(quotes.map(({ theme }) => theme))).toEqual(new Set(THEMES));
});

test("about four steps in five are study steps", () => {
  const share = quotes.filter(({ step }) => step.kind === "study").length / quotes.length;
  expect(share).toBeCloseTo(0.8, 1);
});

test("no quote, step or question is repeated", () => {
  const folded = texts.map(fold);
  expect(texts.filter((_, index) => folded.indexOf(folded[index]) !== index)).toEqual([]);
});

test("a student who repeats the app's own words sets off neither safety check", () => {
  expect(texts.filter((text) => mentionsSelfHarm(text) || sharesContactDetails(text))).toEqual([]);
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
