import { live } from "@test/app";
import { restartStores } from "@test/study";

const drafts = live("@/stores/draft-store");

async function type(text) {
  await drafts.saveDraft("post", text);
  return drafts.draftShelf.peek("post");
}

beforeEach(() => restartStores());

test("the same text keeps its key, and other text gets another", async () => {
  const { key } = await type("Merhaba");
  expect((await type("Merhaba")).key).toBe(key);
  expect((await type("Merhaba!")).key).not.toBe(key);
});

test("a sent draft is cleared, unless the student has typed on", async () => {
  const sent = await type("Merhaba");
  const longer = await type("Merhaba, bir şey daha");
  await drafts.clearSentDraft("post", sent);
  expect(drafts.draftShelf.peek("post")).toEqual(longer);
  await drafts.clearSentDraft("post", longer);
  expect(drafts.draftShelf.peek("post")).toBeNull();
});
