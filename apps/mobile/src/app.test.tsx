import { createPost } from "@gunbegun/domain/api/feed";
import { MINUTE } from "@gunbegun/domain/days";
import { screen } from "@testing-library/react-native";

import {
  fill,
  openApp,
  phone,
  press,
  restartApp,
  server,
  setNetwork,
  signInAs,
  wait,
} from "@test/app";
import { plan, readStudy, taskOn } from "@test/study";

const sees = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const button = (name) => screen.getByRole("button", { name });

async function signIn(email) {
  await fill("E-posta", email);
  await press("Kod gönder");
  await fill("Giriş kodu", "000 000");
}

describe("coming in", () => {
  test("a new student is told what is wrong, refuses notifications, and stays signed in", async () => {
    Object.assign(phone.notifications, { permission: "undetermined", answer: "denied" });
    await openApp({ user: null });
    await fill("E-posta", "yeni.öğrenci");
    await press("Kod gönder");
    sees(/e-posta adresine benzemiyor/);
    await fill("E-posta", " YENI@Example.org ");
    await press("Kod gönder");
    await fill("Giriş kodu", "123456");
    sees(/Kod doğru değil/);
    expect(screen.getByLabelText("Giriş kodu")).toHaveDisplayValue("123456");
    await fill("Giriş kodu", "000000");

    await restartApp();
    await press("Başlayalım");
    sees(/Bir ad yaz/);
    await fill("Adın", "Örnek Işıl");
    await press("LGS", "radio");
    await press("Başlayalım");
    sees("158 gün kaldı");
    expect(server.accounts.users).toMatchObject([{ email: "yeni@example.org", track: "LGS" }]);

    server.fail("down");
    await restartApp({ at: "2027-01-07 09:00" });
    sees("157 gün kaldı");
    expect([phone.notifications.permission, phone.notifications.scheduled.size]).toEqual([
      "denied",
      0,
    ]);
  });

  test("a session that has ended leads to Welcome, and the plan is there for its owner alone", async () => {
    const user = await signInAs();
    await plan.planTask(taskOn("2027-01-06", "Türev"));
    await wait();
    server.accounts.endSessions(user.email);
    await restartApp();
    sees(/Oturumun sona erdi/);

    const sibling = server.accounts.add();
    await signIn(sibling.email);
    await press("Plan", "tab");
    expect(screen.queryByText("Türev")).toBeNull();
    await press("Profil", "tab");
    await press("Ayarlar");
    await press(/Çıkış yap/);
    await press("Çıkış yap");
    await signIn(user.email);
    await press("Plan", "tab");
    sees("Türev");
  });

  test("a new installation drops the tokens that the keychain kept", async () => {
    await signInAs();
    phone.storage.data.clear();
    await restartApp();
    expect([button("Kod gönder"), phone.keychain.size]).toEqual([expect.anything(), 0]);
  });
});

describe("the day", () => {
  test("two taps lead from Home to a round, which outlives a kill and counts once", async () => {
    await openApp();
    await press("Hadi başla");
    await press("Başlat");
    const { run } = (await readStudy()).timer;
    const minutes = run.lengthMs / MINUTE;
    await wait(3000);
    expect(screen.getByRole("timer")).toHaveTextContent(new RegExp(`^0?${minutes - 1}:57$`));

    await restartApp({ at: "2027-01-06 09:40", path: "pomodoro" });
    sees("Gün doğdu");
    await press("Kapat");
    sees(`Bugün 1 tur, ${minutes} dakika çalıştın.`);
    await restartApp({ path: "pomodoro" });
    expect(await readStudy()).toMatchObject({
      rounds: [{ id: run.id }],
      tasks: [{ pomodoroDone: 1 }],
    });
  });

  test("ticking one of two tasks shows 50%, also after a restart", async () => {
    await openApp();
    await press("Plan", "tab");
    for (const title of ["Paragraf", "Türev"]) {
      await press("Görev ekle");
      await fill("Görev", title);
      await press("Ekle");
    }
    await press("Türev", "checkbox");
    sees("%50");
    await restartApp();
    sees("%50");
  });
});

describe("posting", () => {
  const TEXT = "Bugün üç tur çalıştım.";

  beforeEach(async () => {
    await openApp({ path: "community" });
    await press("Yeni paylaşım");
    await press("Anladım");
    await fill("Paylaşımın", TEXT);
  });

  test("with a failing server keeps the draft through a restart, and posts once", async () => {
    server.fail("lost-reply", { only: createPost });
    await press("Paylaş");
    await wait(2000);
    sees(/Sunucuya ulaşamadık/);
    expect(button("Yeniden dene")).toBeOnTheScreen();

    server.recover();
    await restartApp({ path: "compose" });
    expect(screen.getByLabelText("Paylaşımın")).toHaveDisplayValue(TEXT);
    await press("Paylaş");
    sees("Paylaşıldı.");
    expect(server.feed.posts).toMatchObject([{ text: TEXT }]);
  });

  test("with a slow server cannot be sent twice, and then shows in the feed", async () => {
    server.delayMs = 3000;
    await press("Paylaş");
    expect(button("Paylaş")).toBeDisabled();
    await press("Paylaş");
    await wait(3000);
    await wait(4000);
    expect(screen.queryByLabelText("Paylaşımın")).toBeNull();
    sees(TEXT);
    expect(server.callsTo(createPost)).toHaveLength(1);
  });

  test("in airplane mode waits until the connection is back", async () => {
    await setNetwork(false);
    expect(button("Paylaş")).toBeDisabled();
    await setNetwork(true);
    await press("Paylaş");
    sees(TEXT);
  });
});

describe("when things go wrong", () => {
  test("a screen that throws gives way to an offer to restart", async () => {
    await openApp();
    jest.spyOn(console, "error").mockImplementation(() => undefined);
    jest
      .spyOn(jest.requireActual("@/screens/timer/study-screen"), "StudyScreen")
      .mockImplementation(() => {
        throw new Error("A broken screen");
      });
    await press("Çalış", "tab");
    sees("Bir şey ters gitti");
    await press("Yeniden başlat");
    expect(phone.reload).toHaveBeenCalledTimes(1);
  });

  test("on storage that takes two seconds the app opens, and loses nothing", async () => {
    await signInAs();
    await plan.planTask(taskOn("2027-01-06", "Türev"));
    await wait();
    phone.storage.delayMs = 2000;
    await restartApp({ path: "plan" });
    expect(screen.queryByLabelText("E-posta")).toBeNull();
    for (let pass = 0; pass < 6; pass++) await wait(2000);
    sees("Türev");
  });

  test.each([
    ["a student's", {}, "164 gün kaldı"],
    ["the first", null, "Kod gönder"],
  ])("%s session that cannot be read is told, and opens on a retry", async (_, user, text) => {
    if (user) await signInAs(user);
    phone.storage.delayMs = 1;
    phone.storage.throwOnce("read", "session");
    await restartApp();
    sees(/şu an okunamadı/);
    await press("Yeniden dene");
    await wait(100);
    sees(text);
  });

  test("on full storage a tick shows, the student is told, and a retry stores it", async () => {
    await signInAs();
    await plan.planTask(taskOn("2027-01-06", "Türev"));
    await wait();
    await restartApp({ path: "plan" });
    phone.storage.isFull = true;
    await press("Türev", "checkbox");
    sees(/telefona yazılamadı/);
    phone.storage.isFull = false;
    await press("Yeniden dene");
    expect(screen.queryByText(/telefona yazılamadı/)).toBeNull();
    await restartApp({ path: "plan" });
    expect(screen.getByRole("checkbox", { name: "Türev" })).toBeChecked();
  });
});
