import { verifyCode } from "@gunbegun/domain/api/account/sign-in";
import { act, screen } from "@testing-library/react-native";

import {
  fill,
  live,
  phone,
  press,
  restartApp,
  restartModules,
  server,
  signInAs,
  wait,
} from "@test/app";
import { plan, taskOn } from "@test/study";

const session = live("@/session/session");
const recovery = live("@/session/recovery");
const status = () => live("@/stores/account/session-store").sessionShelf.peek().status;

const recordsOf = ({ id }) =>
  Object.fromEntries(
    [...phone.storage.data].flatMap(([key, text]) =>
      key.includes(id) ? [[key.replace(id, ""), text]] : [],
    ),
  );

async function studentWithRecords() {
  const user = await signInAs();
  await plan.planTask(taskOn("2027-01-06", "Türev"));
  await live("@/stores/diary-store").writeDiary("2027-01-05", { text: "Dün" });
  await wait();
  phone.storage.data.set(`gunbegun/${user.id}/tasks/2026-12#unreadable-1`, "{");
  return user;
}

/** The server has lost the account, and the address has signed in to a new one. */
async function offered() {
  const earlier = await studentWithRecords();
  await session.signOut();
  await wait();
  const user = server.accounts.add({ email: earlier.email });
  await session.signIn({ ...server.accounts.grant(user.email), user }, { body: user });
  await wait();
  return { earlier, user, records: recordsOf(earlier) };
}

async function signIn(email) {
  await fill("E-posta", email);
  await press("Kod gönder");
  await fill("Giriş kodu", "000000");
}

test("a phone that dies at each write of the move in turn ends with every record", async () => {
  let writes = 0;
  for (let hasDied = true; hasDied; writes++) {
    const { earlier, user, records } = await offered();
    const start = phone.storage.writeCount;
    phone.storage.writesUntilDeath = writes;
    void recovery.takeBackRecords();
    await wait();
    hasDied = phone.storage.writeCount - start === writes;

    await restartModules();
    await session.openSession();
    await recovery.takeBackRecords();
    await wait();
    expect([status(), recordsOf(user)]).toEqual(["signed-in", records]);
    expect([...phone.storage.data].join()).not.toContain(earlier.id);
    await session.signOut();
  }
  expect(writes).toBeGreaterThan(12);
});

test("a move that fails is told, offers no other way, and goes on at the next start", async () => {
  const { user, records } = await offered();
  await restartApp();
  phone.storage.throwOnce("write", `${user.id}/diary`);
  await press("Kayıtlarımı geri getir");
  expect(screen.getByText(/kaldığı yerden sürer/)).toBeOnTheScreen();
  expect(screen.queryByText("Sıfırdan başla")).toBeNull();

  await restartApp();
  expect(screen.getByText("Kayıtların geri geldi.")).toBeOnTheScreen();
  expect(recordsOf(user)).toMatchObject(records);
});

test("leaving the offer keeps the records, and only a confirmed choice erases them", async () => {
  const { earlier, user, records } = await offered();
  server.accounts.users = [user];
  await restartApp();
  await press("Başka bir adresle gir");
  await signIn(user.email);
  expect(server.callsTo(verifyCode)[0].input.body.heldIds).toEqual([earlier.id]);
  await press("Sıfırdan başla");
  expect(recordsOf(earlier)).toEqual(records);

  await press("Sil ve sıfırdan başla");
  expect([status(), recordsOf(earlier)]).toEqual(["signed-in", {}]);
});

test("a secure store that always throws leads to Welcome, and a sign-in opens the records", async () => {
  const user = await studentWithRecords();
  const refuse = () => {
    throw new Error("Could not decrypt the value");
  };
  jest.spyOn(phone.keychain, "get").mockImplementation(refuse);
  jest.spyOn(phone.keychain, "delete").mockImplementation(refuse);
  await restartApp();
  expect(screen.getByText(/Oturumun sona erdi/)).toBeOnTheScreen();

  await signIn(user.email);
  await press("Plan", "tab");
  expect(screen.getByText("Türev")).toBeOnTheScreen();
  await act(session.signOut);
  expect(status()).toBe("signed-out");
});
