import { act, renderHook } from "@testing-library/react-native";

import { live, wait } from "@test/app";
import { restartStores } from "@test/study";

const shelves = live("@/stores/shelf");
const drafts = live("@/stores/draft-store");
const hooks = live("@/hooks/use-stored");

test("a component that outlives a change of account reads the new one's records", async () => {
  await restartStores();
  await drafts.saveDraft("post", "Ece’nin taslağı");
  const { result } = await renderHook(() => [
    hooks.useStored(drafts.draftShelf, "post"),
    ...hooks.useStoredParts(drafts.draftShelf, ["post", "other"]),
  ]);
  await wait();
  const hers = result.current;
  expect(hers).toMatchObject([{ text: "Ece’nin taslağı" }, { text: "Ece’nin taslağı" }, null]);

  await act(async () => shelves.openAccount("can"));
  await wait();
  expect(result.current).toEqual([null, null, null]);
  await act(async () => shelves.openAccount("ece"));
  await wait();
  expect(result.current).toEqual(hers);
});
