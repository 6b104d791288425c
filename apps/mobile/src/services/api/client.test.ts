import { getMe } from "@gunbegun/domain/api/account/profile";
import { refreshTokens, requestCode } from "@gunbegun/domain/api/account/sign-in";
import { getToday } from "@gunbegun/domain/api/circle";
import { createPost, deletePost, getFeed } from "@gunbegun/domain/api/feed";
import { AxiosError } from "axios";

import { live, phone, server, signInAs, wait } from "@test/app";
import { refuse } from "@test/server/route";

const client = live("@/services/api/client");
const session = live("@/session/session");
const sessions = live("@/stores/account/session-store");

const POST = { body: { text: "Merhaba" } };
const status = () => sessions.sessionShelf.peek().status;

/** The reply, or the code of the failure. */
const attempt = (...input) => client.call(...input).catch((error) => error.code);

async function settled(promise) {
  await wait(60_000);
  return promise;
}

const call = (...input) => settled(attempt(...input));

async function switchUser() {
  await session.signOut();
  const next = server.accounts.add();
  await session.signIn({ ...server.accounts.grant(next.email), user: next }, { body: next });
  return next;
}

let user;
beforeEach(async () => void (user = await signInAs()));

describe("an expired token", () => {
  beforeEach(() => server.accounts.expireAccessTokens());

  test("under three calls is refreshed once, and the new one is kept", async () => {
    server.delayMs = 200;
    const calls = [
      attempt(getMe, {}),
      attempt(getFeed, { query: {} }),
      attempt(getToday, { query: {} }),
    ];
    expect(await settled(Promise.all(calls))).toMatchObject([
      { id: user.id },
      { items: [] },
      { day: "2027-01-06" },
    ]);
    await call(getMe, {});
    expect(server.callsTo(refreshTokens)).toHaveLength(1);
  });

  test("is not refreshed again by a call whose refusal comes late", async () => {
    server.delayMs = 5000;
    const slow = attempt(getMe, {});
    await wait(1);
    server.delayMs = 0;
    await call(getMe, {});
    expect(await slow).toMatchObject({ id: user.id });
    expect(server.callsTo(refreshTokens)).toHaveLength(1);
  });

  test("survives a refresh whose reply is lost", async () => {
    server.fail("lost-reply", { only: refreshTokens, times: 1 });
    expect(await call(getMe, {})).toMatchObject({ id: user.id });
  });

  test.each([
    ["down", "offline"],
    ["internal", "internal"],
    ["unavailable", "unavailable"],
    ["refresh_limit", "refresh_limit"],
  ])("signs nobody out when the refresh is %s", async (fault, code) => {
    server.fail(fault, { only: refreshTokens });
    expect([await call(getMe, {}), status()]).toEqual([code, "signed-in"]);
    server.recover();
    expect(await call(getMe, {})).toMatchObject({ id: user.id });
  });

  test("signs out when the refresh is refused, and keeps the student's records", async () => {
    await live("@/stores/diary-store").writeDiary("2027-01-06", { text: "Sakin bir gün" });
    server.accounts.endSessions(user.email);
    expect([await call(getMe, {}), status(), phone.keychain.size]).toEqual([
      "session_ended",
      "signed-out",
      0,
    ]);
    expect([...phone.storage.data.values()].join()).toContain("Sakin bir gün");
  });

  test("is not replaced for someone who signed out while the refresh was under way", async () => {
    server.delayMs = 2000;
    const calling = attempt(getMe, {});
    await wait(3000);
    await session.signOut();
    expect([await settled(calling), phone.keychain.size]).toEqual(["unauthorized", 0]);
  });

  test.each([1000, 3000])(
    "never lets a slow post go out as the next person, who signs in after %d ms",
    async (ms) => {
      server.delayMs = 2000;
      const posting = attempt(createPost, POST);
      await wait(ms);
      const next = await switchUser();
      expect([await settled(posting), server.feed.posts]).toEqual(["unauthorized", []]);
      expect(await call(getMe, {})).toMatchObject({ id: next.id });
    },
  );
});

describe("a lost reply", () => {
  test("is retried with the same key, and creates one post", async () => {
    server.fail("lost-reply", { only: createPost, times: 2 });
    expect(await call(createPost, POST)).toMatchObject(POST.body);
    const keys = server.callsTo(createPost).map(({ key }) => key);
    expect(keys).toEqual(Array(3).fill(keys[0]));
    expect(keys[0]).toEqual(expect.any(String));
    expect(server.feed.posts).toHaveLength(1);
  });

  test("is not retried where that would send a second e-mail", async () => {
    server.fail("lost-reply");
    expect(await call(requestCode, { body: { email: "ece@example.org" } })).toBe("offline");
    expect(server.callsTo(requestCode)).toHaveLength(1);
  });

  test("to a deletion is no failure when the retry finds nothing left", async () => {
    const input = { params: { id: server.feed.add(user, POST.body).id } };
    server.answer(deletePost, () => void (server.feed.posts.pop() ?? refuse("not_found")));
    server.fail("lost-reply", { only: deletePost, times: 1 });
    expect(await call(deletePost, input)).toBeUndefined();
    expect(await call(deletePost, input)).toBe("not_found");
  });
});

test("a server that never answers is given up on, and signs nobody out", async () => {
  server.delayMs = 3_600_000;
  expect([await call(getMe, {}), status()]).toEqual(["offline", "signed-in"]);
});

test("a refusal is not repeated, and carries its wait", async () => {
  server.answer(createPost, () => refuse("post_too_soon", 30));
  await expect(client.call(createPost, POST)).rejects.toMatchObject({
    code: "post_too_soon",
    retryAfter: 30,
  });
  expect(server.callsTo(createPost)).toHaveLength(1);
});

test.each([
  [200, "<html>Wi-Fi girişi</html>", "internal"],
  [200, { id: 7 }, "internal"],
  [401, "<html>Proxy</html>", "unavailable"],
  [502, "", "unavailable"],
])(
  "a %d that is not ours (%j) fails the call and signs nobody out",
  async (code, data, failure) => {
    live("@/services/api/transport").http.defaults.adapter = async (config) => {
      const response = { status: code, data, config, headers: {} };
      if (code === 200) return response;
      throw new AxiosError("Bad reply", undefined, config, null, response);
    };
    expect([await call(getMe, {}), status()]).toEqual([failure, "signed-in"]);
  },
);

test("tokens that cannot be made sense of lead to a new sign-in", async () => {
  for (const key of phone.keychain.keys()) phone.keychain.set(key, '{"accessTo');
  expect([await call(getMe, {}), status()]).toEqual(["session_ended", "signed-out"]);
});

test("late news of a deleted account does not touch the next person's", async () => {
  server.accounts.endSessions(user.email, "account_deleted");
  server.delayMs = 2000;
  const calling = attempt(getMe, {});
  await wait(1000);
  await switchUser();
  expect([await settled(calling), status()]).toEqual(["account_deleted", "signed-in"]);
});

test("an account that turns out deleted after a refresh is left", async () => {
  server.fail("unauthorized", { only: getMe, times: 1 });
  server.fail("account_deleted", { only: getMe });
  expect([await call(getMe, {}), status()]).toEqual(["account_deleted", "deleting"]);
});
