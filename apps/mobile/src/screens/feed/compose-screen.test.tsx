import { createPost } from "@gunbegun/domain/api/feed";
import { HOUR, SECOND } from "@gunbegun/domain/days";
import { quoteFor } from "@gunbegun/domain/quote/quote";
import { screen } from "@testing-library/react-native";

import { summarySentence } from "@/hooks/feed/use-study-summary";
import { fill, openApp, press, server, setNetwork, wait } from "@test/app";

async function write(text: string, opening = {}) {
  await openApp({ path: "compose", ...opening });
  await press("Anladım");
  await fill("Paylaşımın", text);
}

test.each([
  ["2027-01-06", 3, 75, 0, "Bugün 3 tur, 75 dakika çalıştım."],
  ["2027-01-05", 1, 25, 2, "Dün 1 tur, 25 dakika çalıştım. 2 görev bitirdim."],
  ["2027-01-06", 0, 90, 1, "Bugün 90 dakika çalıştım. 1 görev bitirdim."],
  ["2027-01-06", 0, 0, 4, "Bugün 4 görev bitirdim."],
  ["2027-01-06", 0, 0, 0, ""],
])("sums up %s: %i rounds, %i minutes, %i tasks", (day, rounds, minutes, tasksDone, sentence) => {
  const summary = { day, rounds, minutes, tasksDone, questions: 0, exams: 0 };
  expect(summarySentence(summary, "2027-01-06")).toBe(sentence);
});

test("the summary counts questions and mock exams", () => {
  const summary = {
    day: "2027-01-06",
    rounds: 0,
    minutes: 0,
    tasksDone: 0,
    questions: 95,
    exams: 1,
  };
  expect(summarySentence(summary, "2027-01-06")).toBe("Bugün 95 soru çözdüm. 1 denemeye girdim.");
});

test("the retry toast sends the same post again, and then clears its draft", async () => {
  await write("Limit bitti");
  server.fail("lost-reply", { only: createPost });
  await press("Paylaş");
  await wait(3 * SECOND);
  server.recover();
  await press("Yeniden dene");
  expect(await screen.findByText("Paylaşıldı.")).toBeOnTheScreen();
  expect(server.feed.posts).toHaveLength(1);

  await press("Topluluk", "tab");
  await press("Yeni paylaşım");
  expect(await screen.findByLabelText("Paylaşımın")).toHaveDisplayValue("");
});

test("an answer typed through midnight stays with the question that was read", async () => {
  await write("Erken kalktım", { path: "compose?answer=true", at: "2027-01-06 23:30" });
  await wait(HOUR);
  await press("Paylaş");
  const { id } = quoteFor(server.accounts.config.quotes, "2027-01-06");
  expect(server.feed.posts).toMatchObject([{ quoteId: id }]);
});

test("self-harm wording opens Support also when the text itself is refused", async () => {
  await write("Ölmek istiyorum, beni arayın 0532 123 45 67");
  await press("Paylaş");
  expect(await screen.findByText("Zor bir zamandan geçiyor olabilirsin")).toBeOnTheScreen();
  expect(server.callsTo(createPost)).toEqual([]);
});

test("offline, where nothing can be sent, such wording brings the way to Support", async () => {
  await write("Yoruldum");
  await setNetwork(false);
  expect(screen.queryByRole("button", { name: "Desteğe ihtiyacın var mı?" })).toBeNull();
  await fill("Paylaşımın", "Yaşamak istemiyorum");
  await press("Desteğe ihtiyacın var mı?");
  expect(await screen.findByText("Şimdi yardım al")).toBeOnTheScreen();
});
