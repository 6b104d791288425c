import { SECOND } from "@gunbegun/domain/days";
import { act, screen } from "@testing-library/react-native";

import { fill, openApp, press, restartApp, server, setAppState, wait } from "@test/app";

const composer = () => screen.getByLabelText("Mesajın");

/** Every text in these tests ends in a full stop and starts with "Soru" or "Yanıt". */
const shown = () =>
  screen
    .queryAllByText(/^(Soru|Yanıt) .*\.$/)
    .map(({ children }) => children.join(""))
    .reverse();

const cutSocket = () => act(async () => server.fail("down", { only: "socket" }));

async function say(text: string) {
  await fill("Mesajın", text);
  await press("Gönder");
}

async function openThread() {
  const student = server.accounts.add();
  const teacher = server.accounts.add({ role: "teacher", displayName: "Örnek Selin Hoca" });
  const { id: requestId } = server.chat.add(student, teacher);
  const path = `inbox/${requestId}`;
  await openApp({ user: student, path });
  await wait(2 * SECOND);
  async function answer(text: string, options = {}) {
    const message = server.chat.send(teacher, { requestId, text }, options);
    await wait(10);
    return message;
  }
  const saved = () => server.chat.threads[0].messages.map(({ text }) => text);
  return { student, requestId, path, answer, saved };
}

test("messages appear once and in order when announcements are lost or repeated", async () => {
  const { student, requestId, answer } = await openThread();
  await say("Soru bir.");
  const lost = await answer("Yanıt bir.", { announce: false });
  await answer("Yanıt iki.");
  server.chat.announcements.emit(student.id, "message:new", lost);
  await wait(10);
  expect(shown()).toEqual(["Soru bir.", "Yanıt bir.", "Yanıt iki."]);
  expect(composer()).toHaveDisplayValue("");
  expect(server.chat.open(requestId, student).unreadCount).toBe(0);
});

test("earlier messages that are asked for during a refresh still come", async () => {
  const { path, answer } = await openThread();
  for (let place = 1; place <= 51; place++) await answer(`Yanıt ${place}.`, { announce: false });
  await restartApp({ path });
  await screen.findByText("Yanıt 51.");
  server.delayMs = 3 * SECOND;
  // The socket connects, and the thread is read again.
  await wait(1.5 * SECOND);
  await press("Önceki mesajlar");
  await wait(10 * SECOND);
  expect(screen.getByText("Gönderdiğin not")).toBeOnTheScreen();
});

test("unsent text outlives a lost connection and a restart, and is then sent once", async () => {
  const { path, answer, saved } = await openThread();
  await cutSocket();
  await say("Soru bir.");
  await wait(11 * SECOND);
  expect(screen.getByText(/Sunucuya ulaşamadık/)).toBeOnTheScreen();
  expect(shown()).toEqual([]);
  await answer("Yanıt bir.");

  server.recover();
  await restartApp({ path });
  expect(await screen.findByLabelText("Mesajın")).toHaveDisplayValue("Soru bir.");
  await press("Gönder");
  await wait(10);
  expect(shown()).toEqual(["Yanıt bir.", "Soru bir."]);
  expect(saved()).toEqual(shown());
});

test("a message whose acknowledgement is lost leaves the composer, and no failure is shown", async () => {
  const { saved } = await openThread();
  server.fail("lost-reply", { only: "socket", times: 1 });
  await say("Soru bir.");
  await wait(11 * SECOND);
  expect(composer()).toHaveDisplayValue("");
  expect(screen.queryByText(/Sunucuya ulaşamadık/)).toBeNull();
  expect(shown()).toEqual(["Soru bir."]);
  expect(saved()).toEqual(shown());
});

test("after an expired token the socket comes back, with what it missed", async () => {
  const { answer } = await openThread();
  server.accounts.expireAccessTokens();
  await act(async () => server.chat.announcements.emit("drop"));
  await answer("Yanıt bir.");
  await wait(3 * SECOND);
  await say("Soru bir.");
  expect(shown()).toEqual(["Yanıt bir.", "Soru bir."]);
});

test("a message sent just as the token expires still goes out", async () => {
  const { saved } = await openThread();
  server.accounts.expireAccessTokens();
  await say("Soru bir.");
  await wait(3 * SECOND);
  expect(saved()).toEqual(["Soru bir."]);
  expect(composer()).toHaveDisplayValue("");
});

test("in the background the socket is closed, and nothing counts as read", async () => {
  const { student, requestId, answer } = await openThread();
  await setAppState("background");
  await answer("Yanıt bir.");
  expect(server.chat.announcements.listenerCount(student.id)).toBe(0);
  expect(server.chat.open(requestId, student).unreadCount).toBe(1);
  await setAppState("active");
  await wait(2 * SECOND);
  expect(shown()).toEqual(["Yanıt bir."]);
});

test("a worrying message opens Support even when it cannot be sent", async () => {
  await openThread();
  await cutSocket();
  await say("Artık yaşamak istemiyorum.");
  expect(await screen.findByText("112")).toBeOnTheScreen();
});

test("text for a thread that was closed meanwhile stays readable", async () => {
  await openThread();
  server.chat.threads[0].state = "closed";
  await say("Soru bir.");
  expect(await screen.findByText("Gönderilmeyen mesajın: Soru bir.")).toBeOnTheScreen();
});
