import { getMe } from "@gunbegun/domain/api/account/profile";
import { listModerationActions, listReports } from "@gunbegun/domain/api/moderation";
import { expect, test } from "vitest";

import { TABLES } from "../../test/databases";
import { onEachDatabase, SELF_HARM } from "../../test/world";

import { demote, unsuspend } from "./people";
import { exportPerson } from "./personal-data";
import { describeRecords } from "./status";

onEachDatabase(() => {
  test("a moderator's role is taken back at once, and no other role", async ({ world }) => {
    const teacher = await world.teacher();
    const moderator = await world.moderator();
    expect(await demote(world, moderator.email)).toContain("Moderators left: 0");
    expect(await moderator.outcome(listReports)).toBe("forbidden");
    await expect(demote(world, teacher.email)).rejects.toThrow("is not a moderator");
    await expect(demote(world, "nobody@example.com")).rejects.toThrow("No account has");
  });

  test("a lifted suspension is told and recorded", async ({ world }) => {
    const student = await world.join();
    await world.suspend(student);
    await unsuspend(world, student.email);
    expect(await student.call(getMe)).toMatchObject({ status: "active" });
    expect(await student.news()).toContain("unsuspended");
    const { items } = await (await world.moderator()).call(listModerationActions);
    expect(items).toMatchObject([
      { kind: "unsuspend", moderator: null },
      { kind: "suspend", canUndo: false },
    ]);
    await expect(unsuspend(world, student.email)).rejects.toThrow("is not suspended");
  });

  test("the status counts what waits", async ({ world }) => {
    const [one, other] = await world.crowd(2);
    const moderator = await world.moderator();
    await world.join({ role: "teacher" });
    await world.post(one, { text: SELF_HARM });
    await world.report(one, "user", other);
    expect((await describeRecords(world)).split("\n")).toEqual([
      "Users: 4 (suspended: 0)",
      `Moderators: ${moderator.email}`,
      "Waiting in the queue: 2 (may need support: 1)",
      "Waiting teachers: 1",
    ]);
  });

  test("an export has the person's words, and nobody else's", async ({ world }) => {
    const student = await world.join();
    const teacher = await world.teacher();
    const post = await world.post(teacher, { text: "Türev notlarım." });
    await world.comment(student, post, "Anlamadım hocam.");
    await world.ask(student, teacher, "Özel bir sorum var.");
    await world.report(student, "post", post);

    const hers = await exportPerson(world, student.email);
    expect(JSON.parse(hers)).toMatchObject({
      accounts: [{ email: student.email }],
      comments: [{ text: "Anlamadım hocam." }],
      contact_requests: [{ note: "Özel bir sorum var." }],
      reports: [{ targetId: post.id }],
    });
    expect(hers).not.toMatch(new RegExp(`Türev|${teacher.email}`));

    const his = await exportPerson(world, teacher.email);
    expect(JSON.parse(his)).toMatchObject({ posts: [{ text: post.text }], reports: [] });
    expect(his).not.toMatch(new RegExp(`Anlamadım|Özel|${student.email}`));
  });

  test("an export passes over only the tables of tokens, hashes and totals", async ({ world }) => {
    const exported = JSON.parse(await exportPerson(world, (await world.signIn()).email));
    expect(TABLES.filter((table) => !(table in exported)).sort()).toEqual([
      "access_tokens",
      "circle_totals",
      "deleted_ids",
      "deletion_receipts",
      "idempotency_keys",
      "rate_limits",
      "refresh_tokens",
      "server_keys",
      "sign_in_codes",
      "suspended_mailboxes",
    ]);
  });
});
