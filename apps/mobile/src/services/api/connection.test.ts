import { getMe } from "@gunbegun/domain/api/account/profile";
import { getHealth } from "@gunbegun/domain/api/open";

import { live, phone, server, setAppState, setNetwork, signInAs, wait } from "@test/app";

const query = live("@tanstack/react-query");
const isOnline = () => query.onlineManager.isOnline();

async function watch() {
  await signInAs();
  live("@/services/api/connection").watchConnection();
  await wait();
}

// NetInfo's own probe is the only code that would use it.
afterEach(() => expect(fetch).not.toHaveBeenCalled());

test("airplane mode is noticed at once, on and off", async () => {
  await watch();
  await setNetwork(false);
  expect(isOnline()).toBe(false);
  await setNetwork(true);
  expect(isOnline()).toBe(true);
});

test("a start without a network is offline", async () => {
  await setNetwork(false);
  await watch();
  expect(isOnline()).toBe(false);
});

test("a stopped server is noticed at the first call, and a started one within seconds", async () => {
  await watch();
  server.fail("down");
  live("@/services/api/client")
    .call(getMe, {})
    .catch(() => undefined);
  await wait(2000);
  expect(isOnline()).toBe(false);
  server.recover();
  await wait(4000);
  expect(isOnline()).toBe(true);
});

test("with no call, a stopped server is noticed in about half a minute", async () => {
  await watch();
  server.fail("unavailable");
  await wait(32_000);
  expect(isOnline()).toBe(false);
});

test("one call that goes unanswered is not being offline", async () => {
  await watch();
  const changes = jest.fn();
  query.onlineManager.subscribe(changes);
  server.fail("down", { only: getMe });
  live("@/services/api/client")
    .call(getMe, {})
    .catch(() => undefined);
  await wait(5000);
  expect(changes).not.toHaveBeenCalled();
});

test("an answer from before the network went is not taken for being online", async () => {
  await watch();
  server.delayMs = 2000;
  await wait(31_000);
  await setNetwork(false);
  await wait(1500);
  expect(isOnline()).toBe(false);
});

test("a phone that wrongly reports no network still finds the server", async () => {
  phone.hasNetwork = false;
  await watch();
  await wait(4000);
  expect(isOnline()).toBe(true);
});

test("nothing is asked in the background, and the server is asked on return", async () => {
  await watch();
  await setAppState("background");
  server.fail("down");
  await wait(600_000);
  expect(server.callsTo(getHealth)).toEqual([]);
  await setAppState("active");
  await wait(2000);
  expect(isOnline()).toBe(false);
});
