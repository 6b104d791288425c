import { randomUUID } from "node:crypto";

import { deleteMe, getMe, onboard } from "@gunbegun/domain/api/account/profile";
import { refreshTokens, requestCode, verifyCode } from "@gunbegun/domain/api/account/sign-in";
import { checkIn, sendCheer, takeSeat } from "@gunbegun/domain/api/circle";
import { createComment, createPost, getPost, likePost } from "@gunbegun/domain/api/feed";
import { dismissReport } from "@gunbegun/domain/api/moderation";
import { blockUser } from "@gunbegun/domain/api/people";
import { DAY } from "@gunbegun/domain/days";
import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { on, onUser } from "../../../test/client";
import { TABLES, tablesMentioning } from "../../../test/databases";
import { miscounts } from "../../../test/recount";
import { connect } from "../../../test/socket";
import { onEachDatabase } from "../../../test/world";
import { sha256 } from "../../hash";
import { sweep } from "../../sweep";
import { STEP } from "../../writes/steps";

/** In the leaver's name and in all that they write. */
const MARK = "Gidecek";

/** The others hold totals, the scores of teachers, and what only a deletion leaves. */
const STUDENT_TABLES = TABLES.filter(
  (table) =>
    ![
      "circle_totals",
      "teacher_scores",
      "server_keys",
      "suspended_mailboxes",
      "deleted_ids",
      "deletion_receipts",
    ].includes(table),
);

/** A student with a row in each of those tables, and a friend whose counts they have touched. */
async function livedIn(world) {
  const leaver = await world.join({ displayName: MARK });
  const [friend, foe] = await world.crowd(2);
  const [teacher, moderator] = [await world.teacher(), await world.moderator()];
  const own = await leaver.call(createPost, { body: { text: MARK }, key: "k" });
  const theirs = await world.post(friend);
  await world.befriend(friend, leaver);
  await Promise.all([leaver.call(likePost, on(theirs)), friend.call(likePost, on(own))]);
  const comment = await world.comment(leaver, theirs, MARK);
  await world.comment(friend, own);
  await leaver.call(takeSeat, { body: { minutes: 25 } });
  await friend.call(sendCheer, { body: { toId: leaver.id, kind: "kolay-gelsin" }, key: "k" });
  await foe.call(blockUser, onUser(leaver));

  const { id: requestId } = await world.openThread(leaver, teacher);
  await (await connect(world, leaver)).send({ requestId, text: MARK });
  const { message } = await (await connect(world, teacher)).send({ requestId, text: "Selam" });
  await world.report(leaver, "message", message, true);
  await moderator.call(dismissReport, on(await world.report(friend, "comment", comment)));
  await leaver.call(requestCode, { body: { email: leaver.email } });

  const sessionId = leaver.tokens.accessToken.split(".")[1];
  const traces = () =>
    tablesMentioning(world.db, leaver.id, leaver.email, sha256(leaver.email), MARK, sessionId);
  return { leaver, friend, theirs, traces };
}

/** Makes the database refuse every delete from one table while the work runs. */
async function whileFailing({ db }, table, work) {
  await db.execute(
    sql`create or replace function fail() returns trigger language plpgsql as 'begin raise exception ''interrupted''; end'`,
  );
  await db.execute(
    sql`create trigger fail before delete on ${sql.identifier(table)} for each row execute function fail()`,
  );
  try {
    return await work();
  } finally {
    await db.execute(sql`drop trigger fail on ${sql.identifier(table)}`);
  }
}

async function expectGone(world, { leaver, friend, theirs, traces }) {
  // The session stays as a bare id and an expiry, which is how its tokens are told of the deletion.
  expect(await traces()).toEqual(["sessions"]);
  expect(await tablesMentioning(world.db, leaver.id)).toEqual([]);
  expect(await friend.call(getPost, on(theirs))).toMatchObject({ likeCount: 0, commentCount: 0 });
  expect(await friend.points()).toBe(5 + 3);
  expect(await miscounts(world.db)).toEqual([]);
  expect(await leaver.outcome(deleteMe)).toBe("account_deleted");
}

const STEP_TABLES = ["posts", "comments", "likes", "friendships", "contact_requests", "accounts"];

onEachDatabase(() => {
  test("no row of any table refers to a deleted user", async ({ world }) => {
    const scene = await livedIn(world);
    expect(await scene.traces()).toEqual(STUDENT_TABLES);
    await scene.leaver.call(deleteMe);
    await expectGone(world, scene);
  });

  test.for(STEP_TABLES)(
    "interrupted at %s, it has begun for good and a retry finishes it",
    async (table, { world }) => {
      const scene = await livedIn(world);
      expect(await whileFailing(world, table, () => scene.leaver.outcome(deleteMe))).toBe(
        "internal",
      );
      const profile = {
        body: { displayName: "Geri", role: "student", track: "YKS", examDate: null },
      };
      expect([
        await scene.leaver.outcome(getMe),
        await scene.leaver.outcome(onboard, profile),
      ]).toEqual(["account_deleted", "account_deleted"]);
      await scene.leaver.call(deleteMe);
      await expectGone(world, scene);
    },
  );

  test("the server finishes an interrupted deletion itself, also from two processes", async ({
    world,
  }) => {
    const scene = await livedIn(world);
    await whileFailing(world, "comments", () => scene.leaver.try(deleteMe));
    const otherProcess = { ...world.app.scope(), db: Object.create(world.db) };
    await Promise.all([sweep(world.app.scope()), sweep(otherProcess)]);
    await expectGone(world, scene);
  });

  test("the same address starts afresh, even in the middle of a deletion", async ({ world }) => {
    const { leaver } = await livedIn(world);
    await whileFailing(world, "likes", () => leaver.try(deleteMe));
    expect(await (await world.signIn(leaver.email)).outcome(getMe)).toBe("onboarding_required");
    expect(await tablesMentioning(world.db, leaver.id, MARK)).toEqual([]);
  });

  test("both tokens learn of the deletion long after the access token ran out", async ({
    world,
  }) => {
    const user = await world.signIn();
    await user.call(deleteMe);
    world.now += 30 * DAY;
    await sweep(world.app.scope());
    expect((await user.send(getMe)).outcome).toBe("account_deleted");
    expect((await user.send(refreshTokens, { body: user.tokens })).outcome).toBe("account_deleted");
  });

  test("a sign-in hears which held ids were deleted, and an unknown one is not among them", async ({
    world,
  }) => {
    const [leaver, other] = await world.crowd(2);
    await leaver.call(deleteMe);
    world.now += 400 * DAY;
    await sweep(world.app.scope());

    const { email } = leaver;
    const phone = world.visitor();
    await phone.call(requestCode, { body: { email } });
    const body = {
      email,
      code: world.codes.get(email),
      heldIds: [randomUUID(), leaver.id, other.id],
    };
    expect(await phone.call(verifyCode, { body })).toMatchObject({
      user: null,
      deletedIds: [leaver.id],
    });
  });

  test("a database that has lost an account never calls it deleted", async ({ world }) => {
    const user = await world.join();
    await world.db.execute(sql`truncate accounts cascade`);
    expect((await user.send(getMe)).outcome).toBe("unauthorized");
    expect((await user.send(refreshTokens, { body: user.tokens })).outcome).toBe("session_ended");
  });

  test("writes that race a deletion leave nothing behind", async ({ world }) => {
    const [leaver, ...others] = await world.crowd(6);
    const own = await world.post(leaver);
    const theirs = await Promise.all(others.map((other) => world.post(other)));
    const respond = (user, post) => [
      user.try(likePost, on(post)),
      user.try(createComment, { ...on(post), body: { text: "Selam" } }),
    ];
    const replies = await Promise.all([
      ...respond(leaver, theirs[0]),
      leaver.try(deleteMe),
      leaver.try(checkIn),
      ...others.flatMap((other, index) => [
        ...respond(other, own),
        ...respond(leaver, theirs[index]),
      ]),
    ]);
    expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await tablesMentioning(world.db, leaver.id)).toEqual([]);
    expect(await miscounts(world.db)).toEqual([]);
  });

  test("more of everything than one step takes goes whole, with counts and points put right", async ({
    world,
  }) => {
    const [leaver, ...others] = await world.crowd(4);
    for (let index = 0; index <= STEP.counted; index++) {
      const other = others[index % others.length];
      const [own, theirs] = [await world.post(leaver), await world.post(other)];
      for (const [user, post] of [
        [leaver, theirs],
        [other, own],
      ]) {
        await user.call(likePost, on(post));
        await world.comment(user, post);
      }
    }
    await Promise.all([leaver.try(deleteMe), leaver.try(deleteMe)]);
    expect(await tablesMentioning(world.db, leaver.id)).toEqual([]);
    expect(await miscounts(world.db)).toEqual([]);
  });

  test("the sweep clears what has run out and nothing else", async ({ world }) => {
    const { traces } = await livedIn(world);
    const cleared = async (days) => {
      world.now += days * DAY;
      await sweep(world.app.scope());
      const left = await traces();
      return STUDENT_TABLES.filter((table) => !left.includes(table)).sort();
    };
    const shortLived = ["access_tokens", "check_ins", "rate_limits", "seats", "sign_in_codes"];
    expect(await cleared(0)).toEqual([]);
    expect(await cleared(1)).toEqual(shortLived);
    expect(await cleared(180)).toEqual(
      [...shortLived, "idempotency_keys", "refresh_tokens", "sessions"].sort(),
    );
  });
});
