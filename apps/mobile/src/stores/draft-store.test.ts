import { live, phone } from "@test/app";
import { restartStores } from "@test/study";

const drafts = live("@/stores/draft-store");

async function type(text) {
  await drafts.saveDraft("post", text);
  return drafts.draftShelf.peek("post");
}

beforeEach(() => restartStores());

test("a draft of the first release opens whole", async () => {
  const data = { text: "Bugün türev", key: "c46e3258-1d52-4d14-a685-7be9bc1d0ef6" };
  phone.storage.data.set(drafts.draftShelf.keyOf("post"), JSON.stringify({ v: 1, data }));
  expect(await drafts.draftShelf.load("post")).toEqual(data);
});

test("a draft keeps its key through corrections, until it is emptied", async () => {
  const { key } = await type("Merhba");
  expect((await type("Merhaba")).key).toBe(key);
  await type("");
  expect((await type("Merhaba")).key).not.toBe(key);
});

test.each([
  ["Merhaba ", undefined],
  ["Merhaba Bir şey daha", "Bir şey daha"],
  ["Selam", "Selam"],
])("once “Merhaba” is sent, “%s” leaves %j", async (typed, left) => {
  const sent = await type("Merhaba");
  await type(typed);
  await drafts.clearSentDraft("post", sent);
  const draft = drafts.draftShelf.peek("post");
  expect(draft?.text).toBe(left);
  expect(draft?.key).not.toBe(sent.key);
});
