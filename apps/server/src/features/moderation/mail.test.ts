import { updateMe } from "@gunbegun/domain/api/account/profile";
import { getUnread } from "@gunbegun/domain/api/activity";
import { HOUR, MINUTE, SECOND } from "@gunbegun/domain/days";
import { expect, test } from "vitest";

import { onEachDatabase, SELF_HARM } from "../../../test/world";

import { mailModerators } from "./mail";

/** The mails that two processes send once that much time has passed. */
async function mailsAfter(world, time) {
  world.now += time;
  await Promise.all([mailModerators(world.app.scope()), mailModerators(world.app.scope())]);
  world.now += SECOND;
  return world.mails.splice(0);
}

onEachDatabase(() => {
  test("only moderators get the count of what waits", async ({ world }) => {
    const [author, ...readers] = await world.crowd(3);
    await world.join({ role: "teacher" });
    await world.post(author, { text: SELF_HARM });
    for (const reader of readers) await world.report(reader, "user", author);
    const { moderation } = await (await world.moderator()).call(getUnread);
    expect(moderation).toEqual({ reports: 2, needsSupport: 1, teachers: 1 });
    expect(await author.call(getUnread)).not.toHaveProperty("moderation");
  });

  test("reports are gathered into a mail an hour, and distress is mailed at once", async ({
    world,
  }) => {
    const [author, ...readers] = await world.crowd(3);
    const { email: to } = await world.moderator();
    expect(await mailsAfter(world, 0)).toEqual([]);
    await world.report(readers[0], "post", await world.post(author));
    expect(await mailsAfter(world, 0)).toMatchObject([
      { to, text: expect.stringContaining("şikâyetler: 1") },
    ]);

    await world.report(readers[0], "user", author);
    await world.join({ role: "teacher" });
    expect(await mailsAfter(world, 30 * MINUTE)).toEqual([]);
    expect(await mailsAfter(world, 30 * MINUTE)).toHaveLength(1);

    const post = await world.post(author, { text: SELF_HARM });
    const [urgent] = await mailsAfter(world, 0);
    expect(urgent.subject).toContain("desteğe ihtiyacı");
    expect(JSON.stringify(urgent)).not.toMatch(/yaşamak|Ayşe/);
    await world.worry(readers[1], "post", post);
    expect(await mailsAfter(world, 2 * HOUR)).toEqual([]);
    await world.worry(readers[1], "user", readers[0]);
    expect(await mailsAfter(world, 0)).toMatchObject([{ subject: urgent.subject }]);
  });

  test("a report that a repeat makes urgent is mailed at once", async ({ world }) => {
    const [student, teacher] = [await world.join(), await world.teacher()];
    await world.report(student, "user", teacher);
    expect(await mailsAfter(world, 0)).toHaveLength(1);
    await teacher.call(updateMe, { body: { bio: SELF_HARM } });
    await world.report(student, "user", teacher);
    expect(await mailsAfter(world, 0)).toMatchObject([
      { subject: expect.stringContaining("desteğe ihtiyacı") },
    ]);
  });

  test("a mail that fails is sent later, to each moderator but the one it is about", async ({
    world,
  }) => {
    const [first, reported] = [await world.moderator(), await world.newModerator()];
    await world.worry(await world.join(), "user", reported);
    world.mailIsDown = true;
    await expect(mailModerators(world.app.scope())).rejects.toThrow("down");
    world.mailIsDown = false;
    expect(await mailsAfter(world, 2 * MINUTE)).toMatchObject([{ to: first.email }]);
  });
});
