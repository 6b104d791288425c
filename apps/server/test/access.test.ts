import { subscribe, unsubscribe } from "node:diagnostics_channel";

import { deleteMe, onboard, updateMe } from "@gunbegun/domain/api/account/profile";
import { listContactRequests } from "@gunbegun/domain/api/chat";
import { getFeed } from "@gunbegun/domain/api/feed";
import { blockUser } from "@gunbegun/domain/api/people";
import { expect, test } from "vitest";

import { onUser } from "./client";
import { CALLERS, everyRoute, nameOf } from "./every-route";
import { OWNERS_WORDS, setScene } from "./scene";
import { connect } from "./socket";
import { onEachDatabase } from "./world";

/** What makes a new user each of the table's callers. */
const BECOME = {
  stranger: () => {},
  "other track": (user) => user.call(updateMe, { body: { track: "LGS" } }),
  blocked: (user, world, { owner, teacher }) =>
    Promise.all([owner, teacher].map((one) => one.call(blockUser, onUser(user)))),
  suspended: (user, world) => world.suspend(user),
  "community off": (user, world) => world.start({}, { community: { YKS: false, LGS: true } }),
};

async function tryAll(client, rows) {
  const replies = [];
  for (const [endpoint, input] of rows)
    replies.push({ name: nameOf(endpoint), ...(await client.try(endpoint, input)) });
  return replies;
}

const outcomesOf = (replies) =>
  Object.fromEntries(replies.map(({ name, outcome }) => [name, outcome]));
const expecting = (rows, outcomeOf) =>
  Object.fromEntries(rows.map((row) => [nameOf(row[0]), outcomeOf(row)]));

onEachDatabase(() => {
  test("every route of the app is in the table, and in the OpenAPI document", async ({ world }) => {
    const registered = [];
    const watch = ({ fastify }) =>
      fastify.addHook("onRoute", ({ method, url }) => void registered.push(`${method} ${url}`));
    subscribe("fastify.initialization", watch);
    await world.start();
    unsubscribe("fastify.initialization", watch);
    const tabled = everyRoute(await setScene(world))
      .map(([endpoint]) => nameOf(endpoint))
      .sort();
    expect(registered.filter((name) => !/^HEAD |openapi/.test(name)).sort()).toEqual(tabled);

    const { paths } = (await world.app.inject("/openapi.json")).json();
    const described = Object.entries(paths).flatMap(([path, methods]) =>
      Object.keys(methods).map(
        (method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ":$1")}`,
      ),
    );
    expect(described.sort()).toEqual(tabled);
  });

  test.for(CALLERS)("every route, called by: %s", async (caller, { world }) => {
    const scene = await setScene(world);
    const user = await world.join();
    await BECOME[caller](user, world, scene);
    const rows = everyRoute(scene);
    const replies = await tryAll(user, rows);
    expect(outcomesOf(replies)).toEqual(
      expecting(rows, ([, , outcomes]) => outcomes[CALLERS.indexOf(caller)]),
    );

    const seen = JSON.stringify(replies);
    expect(seen).not.toContain(scene.owner.email);
    expect(seen.includes(OWNERS_WORDS)).toBe(caller === "stranger" || caller === "suspended");
  });

  test("without a token, after deletion and before onboarding, only the open routes answer", async ({
    world,
  }) => {
    const closed = everyRoute(await setScene(world)).filter(([endpoint]) => !endpoint.open);
    const deleted = await world.join();
    await deleted.call(deleteMe);
    const needProfile = closed.filter(
      ([endpoint]) => endpoint !== onboard && endpoint !== deleteMe,
    );
    for (const [client, rows, outcome] of [
      [world.visitor(), closed, "unauthorized"],
      [deleted, closed, "account_deleted"],
      [await world.signIn(), needProfile, "onboarding_required"],
    ]) {
      expect(outcomesOf(await tryAll(client, rows))).toEqual(expecting(rows, () => outcome));
    }
  });

  test("a suspended moderator moderates nothing", async ({ world }) => {
    const rows = everyRoute(await setScene(world)).filter(([{ path }]) =>
      path.startsWith("/moderation"),
    );
    await world.db.execute("update users set status = 'suspended' where role = 'moderator'");
    expect(outcomesOf(await tryAll(await world.moderator(), rows))).toEqual(
      expecting(rows, () => "suspended"),
    );
  });

  test("switching one track off closes its feed and threads, also for a teacher of both", async ({
    world,
  }) => {
    const [student, teacher] = [await world.join({ track: "LGS" }), await world.teacher()];
    await teacher.call(updateMe, { body: { tracks: ["YKS", "LGS"] } });
    const { id: requestId } = await world.openThread(student, teacher);
    await world.start({}, { community: { YKS: true, LGS: false } });

    expect(await teacher.outcome(getFeed)).toBe("ok");
    expect(await teacher.outcome(getFeed, { query: { track: "LGS" } })).toBe("community_off");
    expect((await teacher.call(listContactRequests)).items).toEqual([]);
    expect((await (await connect(world, teacher)).send({ requestId, text: "Selam" })).code).toBe(
      "not_found",
    );
    await expect(connect(world, student)).rejects.toThrow("community_off");
  });
});
