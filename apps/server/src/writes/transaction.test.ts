import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { onEachDatabase } from "../../test/world";
import { accounts } from "../db/schema";

import { transact } from "./transaction";

const failWith = (condition) => sql.raw(`do $$ begin raise ${condition}; end $$`);

onEachDatabase(() => {
  test("a deadlock is tried again from a clean start, three times at most", async ({ world }) => {
    const deadlocking = (failures) =>
      transact(world.app.scope(), async ({ db }) => {
        await db.insert(accounts).values({ email: "ali@example.com" });
        if (failures-- > 0) await db.execute(failWith("deadlock_detected"));
      });
    await expect(deadlocking(3)).rejects.toMatchObject({ cause: { code: "40P01" } });
    await deadlocking(2);
    expect(await world.db.$count(accounts)).toBe(1);
  });

  test("writing to something that has just been deleted is a 404", async ({ world }) => {
    const late = transact(world.app.scope(), ({ db }) =>
      db.execute(failWith("foreign_key_violation")),
    );
    await expect(late).rejects.toMatchObject({ status: 404 });
  });
});
