import { expect, test, vi } from "vitest";

import { startHousekeeping } from "./housekeeping";

test("a chore that fails is logged and runs again", async () => {
  const run = vi.fn().mockRejectedValueOnce(new Error("down")).mockResolvedValue(undefined);
  const log = { error: vi.fn() };
  const stop = startHousekeeping([{ name: "sweep", every: 1, run }], log);

  await vi.waitUntil(() => run.mock.calls.length >= 3);
  await stop();
  expect(log.error).toHaveBeenCalledOnce();
});

test("a chore runs at the start, and stopping waits for it but not for its next turn", async () => {
  const events: string[] = [];
  async function run() {
    await new Promise(setImmediate);
    events.push("ran");
  }
  await startHousekeeping([{ name: "sweep", every: 3_600_000, run }], { error: vi.fn() })();
  events.push("stopped");
  expect(events).toEqual(["ran", "stopped"]);
});
