import { joinThreadSchema, newMessageSchema } from "@gunbegun/domain/api/chat";
import { pathOf } from "@gunbegun/domain/api/endpoint";
import { errorBodySchema } from "@gunbegun/domain/api/errors";
import { updateTeacherSettings } from "@gunbegun/domain/api/teachers";
import fc from "fast-check";
import { expect, test } from "vitest";
import * as z from "zod/mini";

import { times } from "./client";
import { everyRoute, nameOf } from "./every-route";
import { setScene } from "./scene";
import { connect } from "./socket";
import { onEachDatabase } from "./world";

/** Values that have broken servers before. A schema may accept some, and then they have to work. */
const AWKWARD = [
  ...[undefined, null, true, [], {}, [null], -1, 1.5, 2 ** 31, 1e308],
  ...["", " ", "\u0000", "a\u0000b", "'; --", "9".repeat(15), "9".repeat(40), "x".repeat(2000)],
  ...["0000-01-01", "2027-02-30", "ffffffff-ffff-ffff-ffff-ffffffffffff", "__proto__"],
];
const JUNK = [
  ...AWKWARD,
  ...fc.sample(fc.jsonValue({ stringUnit: "grapheme" }), { seed: 2027, numRuns: 6 }),
];
const LONE_SURROGATE = "a\uD800";

function fieldsOf(schema) {
  const json = z.toJSONSchema(schema, { io: "input" });
  return (json.anyOf ?? [json]).flatMap(({ properties }) => Object.keys(properties));
}

/** The valid input with one field spoilt, for every field of the schema and every junk value. */
const spoil = (schema, valid, junk) =>
  fieldsOf(schema).flatMap((field) => junk.map((value) => ({ ...valid, [field]: value })));

const AS_TEXT = JUNK.map((value) =>
  typeof value === "string" ? value : (JSON.stringify(value) ?? ""),
).filter(Boolean);

function* spoiltCalls(endpoint, valid) {
  for (const part of ["params", "query", "body"].filter((part) => endpoint[part])) {
    const junk = part === "body" ? [...JUNK, LONE_SURROGATE] : AS_TEXT;
    for (const value of spoil(endpoint[part], valid[part], junk)) {
      yield {
        input: { ...valid, [part]: value },
        allowed: endpoint[part].safeParse(value).success,
      };
    }
  }
}

function expectRefusal({ statusCode, payload }, about) {
  expect(Math.floor(statusCode / 100), `${about}: ${payload}`).toBe(4);
  return errorBodySchema.parse(JSON.parse(payload)).code;
}

const headersOf = ({ tokens }, type = "application/json") => ({
  authorization: `Bearer ${tokens.accessToken}`,
  "content-type": type,
});

onEachDatabase(() => {
  test("a spoilt field of any route gets a 4xx with a code, and never a 500", async ({ world }) => {
    const scene = await setScene(world);
    const moderator = await world.moderator();
    for (const [endpoint, valid] of everyRoute(scene)) {
      const caller = endpoint.path.startsWith("/moderation") ? moderator : scene.owner;
      for (const { input, allowed } of spoiltCalls(endpoint, valid)) {
        const { status } = await caller.try(endpoint, input);
        const about = `${nameOf(endpoint)} ${JSON.stringify(input).slice(0, 200)}`;
        expect(status, about).toBeLessThan(500);
        if (!allowed) expect(status, about).toBeGreaterThanOrEqual(400);
      }
    }
  });

  test("a body that is no JSON object, or is too large, is refused by every route that takes one", async ({
    world,
  }) => {
    const scene = await setScene(world);
    const rows = everyRoute(scene).filter(([endpoint]) => endpoint.body);
    for (const [endpoint, { params }] of rows) {
      const caller = endpoint === updateTeacherSettings ? scene.teacher : await world.moderator();
      const send = async (payload, type?) =>
        expectRefusal(
          await world.app.inject({
            method: endpoint.method,
            url: pathOf(endpoint, params),
            payload,
            headers: headersOf(caller, type),
          }),
          nameOf(endpoint),
        );
      for (const payload of [
        "",
        "{",
        "null",
        "[]",
        '"text"',
        '{"__proto__":{"a":1}}',
        "[".repeat(8000),
      ]) {
        expect(await send(payload)).toBe("invalid_request");
      }
      expect(await send("text=a", "application/x-www-form-urlencoded")).toBe("invalid_request");
      expect(await send(JSON.stringify({ text: "x".repeat(20_000) }))).toBe("body_too_large");
    }
  });

  test("odd addresses get a code too", async ({ world }) => {
    const headers = headersOf(await world.join());
    for (const url of [
      "/nothing",
      "/posts/%zz",
      "/feed?track=YKS&track=LGS",
      "/feed?cursor=-1",
      `/users/${"a".repeat(500)}`,
    ]) {
      expectRefusal(await world.app.inject({ url, headers }), url);
    }
  });

  test("a call without a body may name any content type", async ({ world }) => {
    const user = await world.join();
    for (const type of ["application/json", "application/x-www-form-urlencoded"]) {
      const reply = await world.app.inject({
        method: "PUT",
        url: "/today/check-in",
        headers: headersOf(user, type),
      });
      expect(reply.statusCode).toBe(200);
    }
  });

  test("a spoilt socket event is refused with a code, and the connection lives on", async ({
    world,
  }) => {
    const { owner, thread } = await setScene(world);
    const line = await connect(world, owner);
    const valid = { requestId: thread.id, text: "Selam" };
    line.socket.emit("message:send").emit("unknown").emit("thread:join", "no acknowledgement");
    for (const [send, schema] of [
      [line.join, joinThreadSchema],
      [line.send, newMessageSchema],
    ]) {
      for (const input of [...JUNK, ...spoil(schema, valid, [...JUNK, LONE_SURROGATE])]) {
        const { ok, code } = await send(input);
        expect(code, JSON.stringify(input)).not.toBe("internal");
        if (!schema.safeParse(input).success) expect(ok).toBe(false);
      }
    }
    expect((await line.send(valid)).ok).toBe(true);
  });

  test("a junk token, an oversized frame and a flood each end their connection", async ({
    world,
  }) => {
    for (const accessToken of AWKWARD) {
      await expect(connect(world, { tokens: { accessToken } })).rejects.toThrow("unauthorized");
    }
    const user = await world.join();
    const [large, flood] = [await connect(world, user), await connect(world, user)];
    large.socket.emit("message:send", { text: "x".repeat(20_000) });
    times(1000, () => flood.socket.emit("thread:join"));
    expect(await large.closed).toMatch(/^transport/);
    expect(await flood.closed).toBe("io server disconnect");
  });
});
