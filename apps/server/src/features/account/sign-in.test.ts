import { getMe } from "@gunbegun/domain/api/account/profile";
import {
  logout,
  refreshTokens,
  requestCode,
  verifyCode,
} from "@gunbegun/domain/api/account/sign-in";
import { DAY, HOUR, MINUTE } from "@gunbegun/domain/days";
import { describe, expect, test } from "vitest";

import { tally, times } from "../../../test/client";
import { tablesMentioning } from "../../../test/databases";
import { onEachDatabase } from "../../../test/world";
import { rateLimits, refreshTokens as storedTokens } from "../../db/schema";
import { sha256 } from "../../hash";

const email = "ali@example.com";

const ask = (world, ip?, address = email) =>
  world.visitor().outcome(requestCode, { body: { email: address }, ip });
const verify = (world, code = world.codes.get(email), ip?) =>
  world.visitor().outcome(verifyCode, { body: { email, code }, ip });
const refresh = (world, { refreshToken }) =>
  world.visitor().send(refreshTokens, { body: { refreshToken } });

onEachDatabase(() => {
  describe("codes", () => {
    test("an address and a code work as people type and paste them", async ({ world }) => {
      await ask(world, undefined, "  ALI@Example.com ");
      const code = world.codes.get(email).replace(/(...)/, " $1 ");
      const reply = await world
        .visitor()
        .call(verifyCode, { body: { email: "ALİ@EXAMPLE.COM", code } });
      expect(reply.user).toBeNull();
      expect(await ask(world, undefined, "ali@example")).toBe("invalid_email");
    });

    test("a returning user gets their profile, and asking does not show that they exist", async ({
      world,
    }) => {
      const { id, email: known } = await world.join();
      const replyTo = (email) => world.visitor().send(requestCode, { body: { email } });
      expect(await replyTo(known)).toEqual(await replyTo(email));
      const body = { email: known, code: world.codes.get(known) };
      expect((await world.visitor().call(verifyCode, { body })).user.id).toBe(id);
    });

    test("a code works once, even when it is sent twice at the same instant", async ({ world }) => {
      await ask(world);
      expect(await tally(times(4, () => verify(world)))).toEqual({ ok: 1, code_expired: 3 });
    });

    test("a code lasts ten minutes", async ({ world }) => {
      await ask(world);
      world.now += 10 * MINUTE;
      expect(await verify(world)).toBe("code_expired");
    });

    test("five wrong tries lock the address there, and no new code is promised", async ({
      world,
    }) => {
      await ask(world);
      expect(await tally(times(12, () => verify(world, "000000")))).toEqual({
        code_wrong: 5,
        code_locked: 7,
      });
      const sent = world.codes.get(email);
      expect(await ask(world)).toBe("code_locked");
      expect(world.codes.get(email)).toBe(sent);
      expect(await verify(world)).toBe("code_locked");
      world.now += HOUR;
      await ask(world);
      expect(await verify(world)).toBe("ok");
    });

    test("a stranger who uses up codes and tries leaves the owner elsewhere free", async ({
      world,
    }) => {
      const stranger = "10.0.0.9";
      expect(await tally(times(12, () => ask(world, stranger)))).toEqual({
        ok: 5,
        code_address_limit: 7,
      });
      await tally(times(30, () => verify(world, "000000", stranger)));
      expect(await ask(world)).toBe("ok");
      expect(await verify(world)).toBe("ok");
    });

    test("all networks together get twenty guesses an hour", async ({ world }) => {
      await ask(world);
      const guesses = times(24, (index) => verify(world, "000000", `10.0.0.${index}`));
      expect(await tally(guesses)).toEqual({ code_wrong: 20, code_locked: 4 });
      expect(await ask(world, "10.0.1.1")).toBe("code_locked");
    });

    test("only the demo accepts 000000", async ({ world }) => {
      await ask(world);
      expect(await verify(world, "000000")).toBe("code_wrong");
      await world.start({}, { demo: true });
      expect(await verify(world, "000000")).toBe("ok");
    });

    test("an address gets ten codes an hour, from whichever network", async ({ world }) => {
      expect(await tally(times(14, (index) => ask(world, `10.0.0.${index}`)))).toEqual({
        ok: 10,
        code_address_limit: 4,
      });
    });

    test("a whole school on one network can sign in, up to the network's limit", async ({
      world,
    }) => {
      const outcomes = await tally(
        times(1003, (index) => ask(world, "10.0.0.1", `s${index}@example.com`)),
      );
      expect(outcomes).toEqual({ ok: 1000, code_network_limit: 3 });
      expect(await ask(world, "10.0.0.2")).toBe("ok");
    });

    test("a network gets 3,000 sign-in attempts an hour, refused ones included", async ({
      world,
    }) => {
      const attempt = (ip, code = "123456") =>
        world.visitor().outcome(verifyCode, { body: { email, code }, ip });
      await attempt("10.0.0.1");
      await world.db.update(rateLimits).set({ count: 2995 });
      expect(await tally(times(8, () => attempt("10.0.0.1")))).toEqual({
        code_expired: 5,
        verify_network_limit: 3,
      });
      await ask(world);
      expect(await attempt("10.0.0.1", world.codes.get(email))).toBe("verify_network_limit");
      expect(await attempt("10.0.0.2", world.codes.get(email))).toBe("ok");
      world.now += HOUR;
      expect(await attempt("10.0.0.1")).toBe("code_expired");
    });

    test("failed mail is told, uses up no limit and leaves the earlier code good", async ({
      world,
    }) => {
      await ask(world);
      world.mailIsDown = true;
      for (let attempt = 0; attempt < 12; attempt++) expect(await ask(world)).toBe("mail_failed");
      expect(await verify(world)).toBe("ok");
    });

    test("no code, token or waiting address is stored as it is", async ({ world }) => {
      const { tokens } = await world.join();
      await ask(world, "10.1.2.3");
      const secrets = [
        `,${world.codes.get(email)},`,
        email,
        "10.1.2.3",
        tokens.accessToken.slice(-20),
        tokens.refreshToken.slice(-20),
      ];
      expect(await tablesMentioning(world.db, ...secrets)).toEqual([]);
    });
  });

  describe("tokens", () => {
    test("an access token lasts 15 minutes, and one refresh serves three waiting calls", async ({
      world,
    }) => {
      const user = await world.join();
      const threeCalls = () => tally(times(3, async () => (await user.send(getMe)).outcome));
      world.now += 15 * MINUTE;
      expect(await threeCalls()).toEqual({ unauthorized: 3 });
      user.keep((await refresh(world, user.tokens)).body);
      expect(await threeCalls()).toEqual({ ok: 3 });
    });

    test("a lost refresh reply costs nothing", async ({ world }) => {
      const user = await world.join();
      await Promise.all(times(3, () => refresh(world, user.tokens)));
      const retried = await refresh(world, user.tokens);
      user.keep((await refresh(world, retried.body)).body);
      expect(await user.outcome(getMe)).toBe("ok");
    });

    test("reuse after a successor was used ends the family, and no other sign-in", async ({
      world,
    }) => {
      const user = await world.join();
      const otherPhone = await world.signIn(user.email);
      const stolen = user.tokens;
      user.keep((await refresh(world, (await refresh(world, stolen)).body)).body);
      expect((await refresh(world, stolen)).outcome).toBe("session_ended");
      expect(await user.outcome(getMe)).toBe("unauthorized");
      expect((await refresh(world, user.tokens)).outcome).toBe("session_ended");
      expect(await otherPhone.outcome(getMe)).toBe("ok");
    });

    test("two holders of one token cannot both go on", async ({ world }) => {
      const { tokens } = await world.join();
      const children = await Promise.all(times(2, () => refresh(world, tokens)));
      const outcomes = await tally(
        children.map(async ({ body }) => (await refresh(world, body)).outcome),
      );
      expect(outcomes).toEqual({ ok: 1, session_ended: 1 });
    });

    test("a sign-in gets 120 refreshes an hour, and outlives that limit", async ({ world }) => {
      const user = await world.join();
      const otherPhone = await world.signIn(user.email);
      const outcomes = times(123, async () => (await refresh(world, user.tokens)).outcome);
      expect(await tally(outcomes)).toEqual({ ok: 120, refresh_limit: 3 });
      expect((await refresh(world, otherPhone.tokens)).outcome).toBe("ok");
      world.now += HOUR;
      expect((await refresh(world, user.tokens)).outcome).toBe("ok");
    });

    test("neither kind of token stands in for the other", async ({ world }) => {
      const user = await world.join();
      const { accessToken, refreshToken } = user.tokens;
      expect((await refresh(world, { refreshToken: accessToken })).outcome).toBe("session_ended");
      expect(await world.visitor().keep({ accessToken: refreshToken }).outcome(getMe)).toBe(
        "unauthorized",
      );
      expect(await user.outcome(getMe)).toBe("ok");
    });

    test("logging out ends both tokens at once", async ({ world }) => {
      const user = await world.join();
      await user.call(logout, { body: user.tokens });
      expect(await user.outcome(getMe)).toBe("unauthorized");
      expect((await refresh(world, user.tokens)).outcome).toBe("session_ended");
    });

    test("a made-up secret ends no session, by logout or by refresh", async ({ world }) => {
      const user = await world.join();
      const [kind, id, secret, seal] = user.tokens.refreshToken.split(".");
      const other = "A".repeat(43);
      for (const rest of [[other], [secret], [other, seal], [secret, other]]) {
        const body = { refreshToken: [kind, id, ...rest].join(".") };
        await world.visitor().call(logout, { body });
        expect((await refresh(world, body)).outcome).toBe("session_ended");
      }
      expect(await user.outcome(getMe)).toBe("ok");
    });

    test("a token of the first release, which has no seal, refreshes and logs out", async ({
      world,
    }) => {
      const user = await world.join();
      const body = { refreshToken: user.tokens.refreshToken.slice(0, -44) };
      await world.db.update(storedTokens).set({ hash: sha256(body.refreshToken) });
      expect((await refresh(world, body)).outcome).toBe("ok");
      await user.call(logout, { body });
      expect(await user.outcome(getMe)).toBe("unauthorized");
    });

    test("a session ends after 180 days without use", async ({ world }) => {
      const user = await world.join();
      world.now += 179 * DAY;
      expect(await user.outcome(getMe)).toBe("ok");
      world.now += 180 * DAY;
      expect((await refresh(world, user.tokens)).outcome).toBe("session_ended");
    });
  });
});
