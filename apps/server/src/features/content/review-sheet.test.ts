import { SELF_HARM_WORDING } from "@gunbegun/domain/safety/self-harm-wording";
import escape from "escape-html";
import { expect, test } from "vitest";

import { SHIPPED_CONTENT_DIR } from "../../paths";

import { loadContent } from "./load-content";
import { reviewSheet } from "./review-sheet";

const content = { ...(await loadContent(SHIPPED_CONTENT_DIR)), review: null };
const UNREVIEWED = "henüz hiçbir psikolojik danışman";

test("holds every text that a student reads, and the self-harm wording", () => {
  const sheet = reviewSheet(content);
  const texts = [
    ...content.quotes.flatMap(({ text, step, question }) => [text, step.text, question]),
    ...content.guidance.flatMap(({ title, summary, tips }) => [title, summary, ...tips]),
    ...Object.values(content.notes).flatMap(({ days, eveList }) => [
      ...Object.values(days).flatMap(({ title, body }) => [title, body]),
      ...eveList.map(({ text }) => text),
    ]),
    ...content.supportContacts.flatMap(Object.values),
    ...content.library.flatMap((entry) => [
      entry.channelName,
      entry.url,
      entry.description,
      ...entry.topics,
    ]),
    ...content.music.map(({ title }) => title),
    ...SELF_HARM_WORDING.flatMap(({ wordings }) => wordings.map(({ example }) => example)),
  ];
  expect(texts.filter((text) => !sheet.includes(escape(text)))).toEqual([]);
});

test("says that a model wrote the text, and that it is unreviewed until a review is named", () => {
  expect(reviewSheet(content)).toContain("yapay zekâ modeli yazdı");
  expect(reviewSheet(content)).toContain(UNREVIEWED);

  const review = { name: "Örnek Kişi", title: "Psikolojik danışman", date: "2027-01-04" };
  const reviewed = reviewSheet({ ...content, review });
  expect(reviewed).toContain("Örnek Kişi, Psikolojik danışman, 2027-01-04");
  expect(reviewed).not.toContain(UNREVIEWED);
});

test("keeps an editor's text as text", () => {
  const markup = "<script>x</script>";
  const sheet = reviewSheet({
    ...content,
    quotes: [{ ...content.quotes[0], text: markup, author: markup }],
    review: { name: markup, title: markup, date: "2027-01-04" },
  });
  expect(sheet).not.toContain("<script>");
  expect(sheet).toContain("&lt;script&gt;x");
});
