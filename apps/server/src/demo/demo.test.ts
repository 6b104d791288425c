import { verifyCode } from "@gunbegun/domain/api/account/sign-in";
import { listContactRequests } from "@gunbegun/domain/api/chat";
import { getToday } from "@gunbegun/domain/api/circle";
import { createPost, getFeed, newPostSchema } from "@gunbegun/domain/api/feed";
import { listPendingTeachers, listReports } from "@gunbegun/domain/api/moderation";
import { listTeachers } from "@gunbegun/domain/api/teachers";
import { HOUR, startOfDay } from "@gunbegun/domain/days";
import { expect, test } from "vitest";

import { miscounts } from "../../test/recount";
import { NOON, onEachDatabase } from "../../test/world";

import answers from "./answers.json" with { type: "json" };
import { seatSamples } from "./sample-table";
import { seedDemo } from "./seed-demo";

async function signIn(world, name) {
  const client = world.visitor();
  const reply = await client.call(verifyCode, {
    body: { email: `${name}@example.com`, code: "000000" },
  });
  return Object.assign(client.keep(reply), { user: reply.user });
}

onEachDatabase(() => {
  test.for([
    ["at noon", NOON],
    ["at midnight", startOfDay("2027-08-01")],
  ])("the demo is lively when it starts %s", async ([, now], { world }) => {
    world.now = now;
    await world.start({}, { demo: true });
    await seedDemo(world.app.scope());
    const [student, teacher, moderator, lgs] = await Promise.all(
      ["ogrenci", "ogretmen", "moderator", "ada"].map((name) => signIn(world, name)),
    );

    for (const { user } of [student, teacher, moderator]) {
      expect(user).toMatchObject({
        track: "YKS",
        examDateIsOfficial: true,
        isSample: true,
        newBadge: null,
      });
    }
    expect(await student.call(getToday)).toMatchObject({
      checkedIn: false,
      friends: [{}, {}, {}],
      stepCount: 4,
      table: { count: 5, friends: [{}, {}] },
      answers: [{ text: answers[world.todaysQuoteId()] }],
      cheers: [{}],
    });
    expect((await lgs.call(getToday)).answerCount).toBe(1);
    const { items } = await student.call(getFeed);
    const written = items.map(({ createdAt }) => Date.parse(createdAt));
    expect([now, ...written]).toEqual([now, ...written].toSorted((one, other) => other - one));
    expect(items.map(({ author }) => author.isSample)).not.toContain(false);
    expect((await student.call(listTeachers)).items).toHaveLength(6);
    expect((await teacher.call(listContactRequests)).items).toMatchObject([
      { state: "pending" },
      { state: "accepted" },
    ]);
    expect((await moderator.call(listReports)).items).toHaveLength(1);
    expect((await moderator.call(listPendingTeachers)).items).toHaveLength(1);
    expect(await teacher.outcome(createPost, { body: { text: "Günaydın" } })).toBe("ok");
    expect(await miscounts(world.db)).toEqual([]);

    world.now += 5 * HOUR;
    await seatSamples(world.app.scope());
    expect((await (await signIn(world, "ogrenci")).call(getToday)).table.friends).toHaveLength(2);
  });

  test("every shipped question has a sample answer that may be posted", ({ world }) => {
    const isRefused = ({ id }) => !newPostSchema.safeParse({ text: answers[id] }).success;
    expect(world.content.quotes.filter(isRefused)).toEqual([]);
  });

  test("the demo starts with a track switched off", async ({ world }) => {
    await world.start({}, { demo: true, community: { YKS: true, LGS: false } });
    await seedDemo(world.app.scope());
    expect(await (await signIn(world, "ada")).outcome(getFeed)).toBe("community_off");
  });
});
