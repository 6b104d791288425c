import { cpSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { describe, expect, test } from "vitest";

import { SHIPPED_CONTENT_DIR } from "../../paths";
import { temporaryFolder } from "../../testing/temporary-folder";

import { ContentError, loadContent } from "./load-content";

const step = { kind: "study", text: "Üç soru çöz", minutes: 10 };
const quote = (id, fields = {}) => ({
  id,
  text: "Bugün küçük başla.",
  theme: "starting",
  step,
  question: "Nasılsın?",
  ...fields,
});
const shipped = (file) => JSON.parse(readFileSync(join(SHIPPED_CONTENT_DIR, file), "utf8"));
const first = (file, fields) => [{ ...shipped(file)[0], ...fields }];

const lgsPaper = (fields) => {
  const papers = shipped("papers.json");
  return { ...papers, LGS: [{ ...papers.LGS[0], ...fields }] };
};
const lgsTest = (subject) =>
  lgsPaper({ tests: [{ id: "maths", name: "Matematik", questions: 20, subjects: [subject] }] });
const lgsNotes = (days) => ({ ...shipped("notes.json"), LGS: { days, eveList: [] } });

/** The shipped content with some files replaced: by bytes, or by a value written as JSON. */
function folderWith(files) {
  const dir = temporaryFolder();
  cpSync(SHIPPED_CONTENT_DIR, dir, { recursive: true });
  for (const [name, value] of Object.entries(files)) {
    writeFileSync(join(dir, name), Buffer.isBuffer(value) ? value : JSON.stringify(value));
  }
  return dir;
}

async function problems(dir) {
  const error = await loadContent(dir).catch((error) => error);
  expect(error).toBeInstanceOf(ContentError);
  return error.message.split("\n");
}

describe("a file as an editor saves it", () => {
  const clean = JSON.stringify([quote(1)], null, 2);

  test.each([
    ["Notepad's byte order mark and line ends", `\uFEFF${clean.replaceAll("\n", "\r\n")}\r\n`],
    ["decomposed letters", clean.normalize("NFD")],
    ["stray spaces", clean.replace("Bugün küçük", " Bugün \u00A0küçük")],
  ])("loads like a clean one with %s", async (_, text) => {
    const { quotes } = await loadContent(folderWith({ "quotes.json": Buffer.from(text) }));
    expect(quotes).toEqual([quote(1)]);
  });

  test.each([
    ["ANSI", Buffer.from(clean, "latin1")],
    ["UTF-16", Buffer.from(`\uFEFF${clean}`, "utf16le")],
  ])("is refused as %s, with the way out", async (_, bytes) => {
    expect(await problems(folderWith({ "quotes.json": bytes }))).toEqual([
      "quotes.json: is not UTF-8; save it again with the encoding set to UTF-8",
    ]);
  });

  test("has a forgotten comma named by its line", async () => {
    const bytes = Buffer.from(clean.replace('"starting",', '"starting"'));
    expect(await problems(folderWith({ "quotes.json": bytes }))).toEqual([
      expect.stringMatching(/^quotes.json: is not valid JSON: .* on line 6$/),
    ]);
  });
});

test.each([
  [{ text: "a".repeat(141) }, ", text: is longer than 140 characters"],
  [{ text: " \u200B" }, ", text: is empty"],
  [{ question: undefined }, ", question: is missing"],
  [{ autor: "Biri" }, ': unknown field "autor"; check its spelling'],
  [{ step: { ...step, open: "diary" } }, ', step: unknown field "open"'],
  [{ step: { ...step, minutes: 4 } }, ", step.minutes: must be from 5 to 25"],
  [{ step: { ...step, minutes: 26 } }, ", step.minutes: must be from 5 to 25"],
  [{ step: { ...step, opens: "diary" } }, ", step.opens: is only for care steps"],
  [{ step: { ...step, questions: 0 } }, ", step.questions: must be from 1 to 50"],
  [{ step: { ...step, subject: "Fizik" } }, ", step.subject: must be a subject of both tracks"],
  [{ theme: "odak" }, ', theme: Invalid option: expected one of "starting"'],
  [{ from: "01.02.2027" }, ', from: "01.02.2027" is not a day written as YYYY-MM-DD'],
  [{ until: "2027-02-30" }, ', until: "2027-02-30" is not a day'],
  [{ until: "yarın" }, ', until: "yarın" is not a day'],
  [{ from: "2027-03-02", until: "2027-03-01" }, ", until: is before from"],
])("names the entry and the cause of a quote with %j", async (fields, cause) => {
  expect(
    await problems(folderWith({ "quotes.json": [quote(1), quote(7, fields)] })),
  ).toContainEqual(expect.stringContaining(`quotes.json: entry 2 (id 7)${cause}`));
});

test.each([
  ["quotes.json", [quote(1), quote(1)], "entry 2 (id 1), id: is already used by entry 1"],
  ["quotes.json", [], "needs at least one entry"],
  ["quotes.json", [null], "entry 1: Invalid input: expected object"],
  ["quotes.json", {}, "expected array"],
  [
    "quotes.json",
    [quote(1, { until: "2027-03-01" }), quote(2, { from: "2027-03-03" })],
    "no quote is in effect on 2027-03-02",
  ],
  ["quotes.json", [quote(1, { from: "2027-03-01" })], "no quote is in effect on 2027-02-28"],
  [
    "library.json",
    first("library.json", { url: "http://example.org" }),
    "url: must be a web address",
  ],
  [
    "library.json",
    first("library.json", { url: "javascript:alert(1)" }),
    "url: must be a web address",
  ],
  [
    "library.json",
    first("library.json", { track: "LGS", subject: "Fizik" }),
    "is not a subject of LGS",
  ],
  ["library.json", first("library.json", { track: "KPSS" }), "track: Invalid option"],
  [
    "music.json",
    first("music.json", { fileKey: "../quotes.json" }),
    "fileKey: must be a file name",
  ],
  ["music.json", first("music.json", { fileKey: "snow.m4a" }), "music/snow.m4a is missing"],
  ["support-contacts.json", first("support-contacts.json", { number: "ALO 183" }), "digits only"],
  ["support-contacts.json", [], "needs at least one entry"],
  ["guidance.json", first("guidance.json", {}), "needs one card each"],
  ["exam-dates.json", { YKS: shipped("exam-dates.json").YKS }, "LGS: is missing"],
  [
    "papers.json",
    lgsPaper({ sessions: [{ day: 0, startsAt: "9.30", minutes: 75 }] }),
    'LGS.1.sessions.1.startsAt: "9.30" is not a time written as HH:mm',
  ],
  ["papers.json", lgsPaper({ wrongDivisor: 0 }), "wrongDivisor: must be from 1 to 10"],
  ["papers.json", lgsTest({ name: "Fizik", questions: 20 }), "is not a subject of LGS"],
  [
    "papers.json",
    lgsTest({ name: "Matematik", questions: 19 }),
    "add up to 19, and the test has 20",
  ],
  [
    "papers.json",
    lgsPaper({ fields: [{ id: "verbal", name: "Sözel", tests: ["turkce"] }] }),
    "fields: name a test id that the paper does not have",
  ],
  ["notes.json", lgsNotes({ eve: { title: "Yarın", body: " " } }), "LGS.days.eve.body: is empty"],
  ["notes.json", lgsNotes({ arife: { title: "Yarın", body: "Dinlen." } }), "arife"],
  ["review.json", { name: "", title: "Psikolojik danışman", date: "2027-01-04" }, "name: is empty"],
])("refuses a bad %s (%#)", async (file, value, cause) => {
  const [problem, ...others] = await problems(folderWith({ [file]: value }));
  expect(problem).toMatch(new RegExp(`^${file}: `));
  expect(problem).toContain(cause);
  expect(others).toEqual([]);
});

test("takes a list in which one quote hands over to the next", async () => {
  const quotes = [
    quote(1, { until: "2027-03-01" }),
    quote(2, { from: "2027-03-02", author: "Örnek Yazar" }),
  ];
  expect((await loadContent(folderWith({ "quotes.json": quotes }))).quotes).toEqual(quotes);
});

test("a folder from 0.1.0 keeps its dates, and gets the shipped papers and notes", async () => {
  const date = { date: "2027-06-26", estimated: false };
  const dir = folderWith({ "exam-dates.json": { YKS: date, LGS: date } });
  for (const file of ["papers.json", "notes.json"]) rmSync(join(dir, file));
  expect(await loadContent(dir)).toMatchObject({
    examDates: { YKS: date, LGS: date },
    papers: shipped("papers.json"),
    notes: shipped("notes.json"),
  });
});

test("reports the problems of every file at once", async () => {
  const dir = folderWith({ "quotes.json": [] });
  rmSync(join(dir, "review.json"));
  expect(await problems(dir)).toEqual([
    "quotes.json: needs at least one entry",
    expect.stringMatching(/^review.json: cannot be read .*no such file/),
  ]);
});
