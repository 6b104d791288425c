import { listMessages } from "@gunbegun/domain/api/chat";
import { getToday } from "@gunbegun/domain/api/circle";
import { createPost } from "@gunbegun/domain/api/feed";
import { addDays, DAY, MINUTE } from "@gunbegun/domain/days";
import { afterAll, afterEach, beforeAll, describe, expect, test } from "vitest";

import { newThread } from "../../../../e2e/support/contact";
import { DEMO_CODE, startDemo, type Demo } from "../../../../e2e/support/demo";
import { istanbul } from "../../../../e2e/support/phone";
import { quoteOn, STUDY_DAY } from "../../../../e2e/support/quotes";
import { OPEN_SCREENS, SIGNED_IN_SCREENS, TABS } from "../../src/navigation/screens";
import { Phone } from "../native/phone";

import { Bundle } from "./bundle";
import { flawsOfLook } from "./look";
import { RunningApp, type Setting } from "./running-app";
import type { Platform } from "./turbo-modules";

const BUNDLES = Object.entries(JSON.parse(process.env.PHONE_BUNDLES!)) as [Platform, string][];
const MORNING = istanbul(`${STUDY_DAY} 09:00`).getTime();
const TASK_SUCCEEDED = 1;

let demo: Demo;
beforeAll(async () => void (demo = await startDemo()));
afterAll(() => demo.close());

describe.each(BUNDLES)("the %s bundle", (platform, dir) => {
  const bundle = new Bundle(dir, platform);
  let phone: Phone;
  let app: RunningApp;

  /** Kills the app if it runs, and loads its bundle again on what the phone holds. */
  function load(setting: Partial<Setting> = {}) {
    expect(app?.errors ?? []).toEqual([]);
    app?.kill();
    app = new RunningApp(bundle, { phone, server: demo.url, now: MORNING, ...setting });
    return app.load();
  }

  async function signIn(email?: string) {
    phone = new Phone();
    await load()
      .show()
      .fill("E-posta", email ?? (await demo.newAccount()).email);
    await app.press("Kod gönder");
    await app.fill("Giriş kodu", DEMO_CODE);
    await app.see("Ana Sayfa");
    await app.until("the reminders", () => reminders("quote").length > 25);
    await app.settle();
  }

  const reminders = (kind: string) =>
    [...phone.notifications.scheduled.values()].filter(
      ({ content }) => content.data?.kind === kind,
    );

  afterEach(() => {
    const errors = app.errors;
    app.runtime.errors.length = 0;
    app.kill();
    expect(errors).toEqual([]);
  });

  test("takes a student from the morning's quote through the day", async () => {
    const { text, step } = quoteOn(STUDY_DAY);
    const student = await demo.newAccount();
    await signIn(student.email);
    await app.see(text);
    await app.see(/\d+ gün kaldı/);
    const tomorrow = addDays(STUDY_DAY, 1);
    expect(phone.notifications.scheduled.get(`quote/${tomorrow}`)).toMatchObject({
      content: { body: quoteOn(tomorrow).text },
      trigger: { type: "date", timestamp: new Date(`${tomorrow}T08:00`).getTime() },
    });

    await app.press("Hadi başla");
    await app.press("Başlat");
    await app.see("Duraklat");
    const [alert] = reminders("round");
    expect(alert.content.interruptionLevel).toBe("timeSensitive");

    // The phone sleeps through the round.
    app.runtime.sleep(step.minutes * MINUTE);
    await app.see("Gün doğdu");
    await app.press("Ben de attım");
    expect(await student.api.call(getToday)).toMatchObject({ tookStep: true });
    await app.press(/dakika mola$/);
    await app.see("Duraklat");

    // The system ends the app during the break, and a tap on its alert opens the timer again.
    app.kill();
    phone.notifications.tap(reminders("round").at(-1)!);
    await load({ now: app.runtime.now + 6 * MINUTE })
      .show()
      .see("Başlat");

    await app.openLink("plan");
    await app.press("Görev ekle");
    await app.fill("Görev", "40 paragraf sorusu");
    await app.press("Ekle");
    await app.closeSheet();
    await app.see(/paragraf sorusu/);

    await app.press("Çalış");
    await app.press(/^Denemeler/);
    await app.press("Deneme ekle");
    await app.fill("Türkçe doğru", "31");
    await app.fill("Türkçe yanlış", "6");
    await app.press("Kaydet");
    await app.see("29,5 net");

    await app.openLink("profile");
    await app.see("Yolun");

    phone.notifications.tap(reminders("quote")[0]);
    await app.see(text);
  });

  test.each(["light", "dark"] as const)("opens every screen, styled in %s", async (scheme) => {
    const { student, teacher, requestId } = await newThread(demo);
    const post = await student.api.call(createPost, { body: { text: "Bugün üç tur çalıştım." } });
    const ids = { Post: post.id, Person: teacher.id, Teacher: teacher.id, Thread: requestId };
    await signIn(student.email);
    phone.scheme = scheme;
    await load().show().see("Ana Sayfa");
    const home = app.texts;

    const flaws = {};
    for (const [name, { path }] of Object.entries({
      ...TABS,
      ...OPEN_SCREENS,
      ...SIGNED_IN_SCREENS,
    })) {
      await app.openLink("");
      await app.openLink(path.replace(":day", STUDY_DAY).replace(/:\w+/, ids[name] ?? "unknown"));
      const found = [...flawsOfLook(app, scheme), ...app.errors];
      if (name !== "Home" && app.texts[0] === home[0]) found.push("did not open");
      if (found.length > 0) flaws[name] = found;
      await app.closeSheet();
      if (!(name in TABS)) await app.press(/^(Geri|Kapat)$/);
    }
    expect(flaws).toEqual({});
  });

  test("sends a message over its socket, plays music, and keeps a breathing screen lit", async () => {
    const { student, teacher, requestId: id } = await newThread(demo);
    await signIn(student.email);
    await app.openLink(`inbox/${id}`);
    await app.fill("Mesajın", "Merceklerde takıldım.");
    await app.press("Gönder");
    await expect
      .poll(
        async () => {
          await app.settle();
          return JSON.stringify(await teacher.api.call(listMessages, { params: { id } }));
        },
        { timeout: 30_000 },
      )
      .toContain("Merceklerde takıldım.");

    await app.openLink("music");
    await app.press(/^Yağmur: çal/);
    expect(phone.players).toMatchObject([{ playing: true, lockScreen: { title: "Yağmur" } }]);

    await app.openLink("breathing");
    expect(phone.wakeLocks.size).toBe(1);
    await app.press("Geri");
    expect(phone.wakeLocks.size).toBe(0);
  });

  test("holds the splash until the quote is there, and draws Home over it, offline too", async () => {
    await signIn();
    phone.hasNetwork = false;
    const quotes = () =>
      app.views.all.filter(({ props }) => props.text === quoteOn(STUDY_DAY).text);
    load().show();
    expect(app.requests.splash).toBe("held");
    await app.until("the splash to go", () => app.requests.splash === "hidden", 1);
    expect(quotes()).toHaveLength(1);
    await app.see("Hadi başla");
    await app.settle();
    expect(quotes()).toHaveLength(1);
  });

  /** Three weeks on, the system starts the app with no screen, for its background task. */
  async function runHeadless(setting?: Partial<Setting>) {
    await signIn();
    phone.appState = "background";
    load({ now: MORNING + 21 * DAY, ...setting });
    for (const name of phone.registeredTasks) app.requests.runTask(name);
    await app.until("the task's end", () => app.requests.taskResults.length > 0);
  }

  test("tops up the reminders from a start with no screen", async () => {
    await runHeadless();
    expect(app.requests.taskResults).toEqual([TASK_SUCCEEDED]);
    expect(app.views.all).toEqual([]);
    expect(phone.notifications.scheduled.has(`quote/${addDays(STUDY_DAY, 45)}`)).toBe(true);
  });

  describe("is caught", () => {
    test("without its stylesheet", async () => {
      await signIn();
      await load({ without: /--tw-translate-x/ })
        .show()
        .see("Ana Sayfa");
      expect(flawsOfLook(app, "light")).toContain("classes without effect");
    });

    test("without a library's side effect", async () => {
      // This module of expo-task-manager begins to listen for the system's calls as it loads.
      await expect(runHeadless({ without: /TaskManager: Execution of/ })).rejects.toThrow(
        "task's end",
      );
      app.runtime.errors.length = 0;
    });
  });
});
