import { deleteMe, getMe } from "@gunbegun/domain/api/account/profile";

import { live, phone, restartModules, server, signInAs, wait } from "@test/app";

const mockMusic = { tracks: new Set(), remove: async () => mockMusic.tracks.clear() };
jest.mock("@/services/files", () => ({
  openTrackFiles: async () => [...mockMusic.tracks],
  removeAllTracks: () => mockMusic.remove(),
}));

const SECRET = "Kimseye söylemediğim bir şey";

const deletion = live("@/session/deletion");
const session = live("@/session/session");
const sessions = live("@/stores/account/session-store");

const status = () => sessions.sessionShelf.peek().status;
const never = () => new Promise(() => undefined);
const refuse = () => Promise.reject(new Error("The system refused"));

async function studentWithRecords() {
  const user = await signInAs({ displayName: "Örnek Giden" });
  await live("@/stores/diary-store").writeDiary("2027-01-05", { mood: "low", text: SECRET });
  await live("@/stores/draft-store").saveDraft("post", SECRET);
  await live("@/stores/settings/settings-store").changeSettings({ eveningTime: "21:00" });
  await live("@/stores/timer-store").sendToTimer({ type: "start" });
  await live("@/background/reminders").keepReminders();
  await wait();
  phone.storage.data.set(`gunbegun/${user.id}/tasks/2026-12#unreadable-1`, SECRET);
  phone.storage.data.set("gunbegun/phone/session/#unreadable-1", user.email);
  mockMusic.tracks.add("piano.m4a");
  return user;
}

/** All that the phone holds of the user, found by looking at everything. */
function traces({ id, email, displayName }) {
  const marks = [id, email, displayName, SECRET];
  const records = [...phone.storage.data].filter((entry) =>
    marks.some((mark) => entry.join().includes(mark)),
  );
  return [
    ...records.map(([key]) => key),
    ...phone.keychain.keys(),
    ...phone.notifications.scheduled.keys(),
    ...mockMusic.tracks,
  ];
}

/** What the two screens do. It waits for no step, since one may never return. */
async function confirm() {
  void deletion
    .beginDeletion("asked")
    .then(deletion.continueDeletion)
    .catch(() => undefined);
  await wait(5000);
}

async function restart() {
  await restartModules();
  await session.openSession();
  void deletion.continueDeletion().catch(() => undefined);
  await wait(5000);
}

async function signInWith(email, deletedIds = []) {
  const user = server.accounts.users.find((one) => one.email === email) ?? null;
  await session.signIn({ ...server.accounts.grant(email), user, deletedIds }, { body: { email } });
  await wait();
  await restart();
}

function expectGone(user) {
  expect(traces(user)).toEqual([]);
  expect(server.accounts.users).not.toContain(user);
  expect(status()).toBe("signed-out");
}

test("the phone's records go first, then the server's, and the tokens last", async () => {
  const user = await studentWithRecords();
  expect(traces(user).length).toBeGreaterThan(60);
  let atTheCall;
  server.answer(deleteMe, () => void (atTheCall = traces(user)));
  await confirm();
  expect(atTheCall).toEqual(["gunbegun/phone/absent-accounts/", "gunbegun.tokens"]);
  expect(traces(user)).toEqual([]);
});

test("a phone that dies at each write in turn has either not begun, or finishes", async () => {
  const outcomes = [];
  for (let writes = 0, hasDied = true; hasDied && writes < 40; writes++) {
    const user = await studentWithRecords();
    const before = new Map(phone.storage.data);
    const start = phone.storage.writeCount;
    phone.storage.writesUntilDeath = writes;
    await confirm();
    hasDied = phone.storage.writeCount - start === writes;
    await restart();

    outcomes.push(status());
    if (status() === "signed-in") {
      expect(phone.storage.data).toEqual(before);
      await confirm();
    }
    expectGone(user);
  }
  // The very first write carries the marker.
  expect(outcomes.lastIndexOf("signed-in")).toBe(0);
  expect(outcomes.length).toBeGreaterThan(15);
  expect(outcomes.length).toBeLessThan(40);
});

const breaking = (name, method) => (fault) =>
  jest.spyOn(jest.requireMock(name), method).mockImplementation(fault);
const STEPS = {
  "cancelling notifications": breaking(
    "@/services/notifications-library",
    "cancelScheduledNotificationAsync",
  ),
  "emptying the tray": breaking("@/services/notifications-library", "dismissAllNotificationsAsync"),
  "erasing music": (fault) => jest.spyOn(mockMusic, "remove").mockImplementation(fault),
  "clearing the tokens": breaking("expo-secure-store", "deleteItemAsync"),
};

describe.each(Object.entries(STEPS))("%s", (_, interrupt) => {
  test.each([
    ["fails", refuse],
    ["never returns", never],
  ])("%s: the deletion stays pending, and a restart finishes it", async (_, fault) => {
    const user = await studentWithRecords();
    const step = interrupt(fault);
    await confirm();
    expect(step).toHaveBeenCalled();
    expect(status()).toBe("deleting");
    step.mockRestore();
    await restart();
    expectGone(user);
  });
});

test.each(["down", "lost-reply", "internal", "forbidden", "not_found"])(
  "the server's %s keeps the marker, and the background task finishes later",
  async (fault) => {
    const user = await studentWithRecords();
    server.fail(fault, { only: deleteMe });
    await confirm();
    await restart();
    expect(status()).toBe("deleting");

    server.recover();
    server.accounts.expireAccessTokens();
    await restartModules();
    jest
      .requireActual("@/background/upkeep")
      .defineUpkeep(jest.requireActual("@/session/deletion").continueDeletion);
    void session.openSession();
    await phone.tasks.get("upkeep")();
    expectGone(user);
  },
);

test("nothing is deleted until the marker is on the disk", async () => {
  const user = await studentWithRecords();
  const before = traces(user);
  phone.storage.isFull = true;
  await confirm();
  expect([traces(user), server.callsTo(deleteMe)]).toEqual([before, []]);

  phone.storage.isFull = false;
  await deletion.continueDeletion();
  expectGone(user);
});

describe("when the session has ended", () => {
  async function stalled() {
    const user = await studentWithRecords();
    server.accounts.endSessions(user.email);
    await confirm();
    await restart();
    expect(status()).toBe("deleting");
    expect(server.accounts.users).toContain(user);
    return user;
  }

  test("someone else signs in and is not deleted, and the owner's sign-in finishes", async () => {
    const user = await stalled();
    const sibling = server.accounts.add();
    await signInWith(sibling.email);
    expect(sessions.currentUser().id).toBe(sibling.id);

    await session.signOut();
    await restart();
    expect(status()).toBe("deleting");
    await signInWith(user.email);
    expectGone(user);
    expect(server.accounts.users).toEqual([sibling]);
  });

  test("a phone that dies with someone else's tokens just saved deletes nobody", async () => {
    const user = await stalled();
    const sibling = server.accounts.add();
    phone.storage.writesUntilDeath = 0;
    await signInWith(sibling.email);
    expect([status(), phone.keychain.size]).toEqual(["deleting", 1]);
    expect(server.accounts.users).toEqual([user, sibling]);
  });

  test("a new account made with the same address since is not deleted", async () => {
    const user = await stalled();
    server.accounts.users.length = 0;
    const successor = server.accounts.add({ email: user.email });
    await signInWith(user.email);
    expect(server.accounts.users).toEqual([successor]);
    expect(sessions.currentUser().id).toBe(successor.id);
    expect([...phone.storage.data].join()).not.toContain(user.id);
  });
});

describe("an account deleted elsewhere", () => {
  const deleteElsewhere = (user) => {
    server.accounts.users.splice(server.accounts.users.indexOf(user), 1);
    server.accounts.endSessions(user.email, "account_deleted");
  };

  test("is erased at the next call, and another account's records stay", async () => {
    const sibling = await signInAs();
    await live("@/stores/diary-store").writeDiary("2027-01-05", { text: "Kardeşin günlüğü" });
    await session.signOut();
    const user = await studentWithRecords();
    deleteElsewhere(user);
    await expect(live("@/services/api/client").call(getMe, {})).rejects.toThrow("account_deleted");
    await wait();
    await restart();
    expectGone(user);
    expect(phone.storage.data.get(`gunbegun/${sibling.id}/diary/2027-01-05`)).toContain("Kardeşin");
  });

  test("after a sign-out here is erased when the next sign-in hears of it", async () => {
    const user = await studentWithRecords();
    await session.signOut();
    deleteElsewhere(user);
    await signInWith(user.email, [user.id]);
    expect(status()).toBe("onboarding");
    expect([...phone.storage.data].join()).not.toContain(user.id);
  });

  test("does not take with it the account that has signed in while its answer was under way", async () => {
    const user = await studentWithRecords();
    deleteElsewhere(user);
    server.delayMs = 3000;
    const late = live("@/services/api/client")
      .call(getMe, {})
      .catch(() => undefined);
    await wait();
    await session.signOut();
    const sibling = server.accounts.add();
    await session.signIn(
      { ...server.accounts.grant(sibling.email), user: sibling },
      { body: sibling },
    );
    await wait(5000);
    await late;
    expect(sessions.currentUser()?.id).toBe(sibling.id);
  });
});
