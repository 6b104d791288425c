import fs from "node:fs";

import { getHealth } from "@gunbegun/domain/api/open";
import { SECOND } from "@gunbegun/domain/days";
import { expect, onTestFinished, test, vi } from "vitest";

import { onEachDatabase } from "../../../test/world";
import { openEmbedded } from "../../db/embedded";
import { temporaryFolder } from "../../testing/temporary-folder";
import { allowSlowTests } from "../../testing/test-site";

allowSlowTests();

onEachDatabase(() => {
  test("a frozen database gets an answer, and so does its return", async ({ world }) => {
    vi.spyOn(world.db, "transaction").mockReturnValueOnce(new Promise(() => {}));
    expect(await world.visitor().outcome(getHealth)).toBe("unavailable");
    world.now += SECOND;
    expect(await world.visitor().outcome(getHealth)).toBe("ok");
  });

  test("a full disk is not healthy until it has room again", async ({ world }) => {
    const { db, close } = await openEmbedded(temporaryFolder());
    onTestFinished(close);
    await world.start({ db });
    const ask = () => {
      world.now += SECOND;
      return world.visitor().outcome(getHealth);
    };
    expect(await ask()).toBe("ok");

    const write = vi.spyOn(fs, "writeSync").mockImplementation(() => {
      throw Object.assign(new Error("No space left on device"), { code: "ENOSPC" });
    });
    expect(await ask().finally(() => write.mockRestore())).toBe("unavailable");
    expect(await ask()).toBe("ok");
  });
});
