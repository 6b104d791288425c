import { expect, test, vi } from "vitest";

import { batched } from "./batch";

/** A query whose runs end only when the test says so. */
function heldQuery() {
  const runs = [];
  const execute = ({ batch, now }) =>
    new Promise((resolve, reject) => {
      const ids = JSON.parse(batch).map(({ id }) => id);
      runs.push({ ids, now, reject, end: () => resolve(ids.map((id) => `row ${id}`)) });
    });
  const started = (count) => vi.waitUntil(() => runs.length === count, { interval: 1 });
  return { runs, started, lookup: batched({ execute }) };
}

test("lookups that come together are one run, at the latest of their times", async () => {
  const { runs, started, lookup } = heldQuery();
  const rows = Promise.all([lookup({ id: 1, now: 11 }), lookup({ id: 2, now: 10 })]);
  await started(1);
  runs[0].end();
  expect(await rows).toEqual(["row 1", "row 2"]);
  expect(runs).toMatchObject([{ ids: [1, 2], now: 11 }]);
});

test("a run that hangs, or fails, takes no later lookup with it", async () => {
  const { runs, started, lookup } = heldQuery();
  void lookup({ id: 1 });
  await started(1);
  const failing = lookup({ id: 2 });
  await started(2);
  runs[1].reject(new Error("cut"));
  await expect(failing).rejects.toThrow("cut");
  const row = lookup({ id: 3 });
  await started(3);
  runs[2].end();
  expect(await row).toBe("row 3");
});
