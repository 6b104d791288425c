import { act, screen } from "@testing-library/react-native";

import {
  istanbul,
  live,
  openApp,
  phone,
  press,
  restartApp,
  setAppState,
  signInAs,
  wait,
} from "@test/app";
import { plan, taskOn } from "@test/study";

const MINUTE = 60_000;

const timer = live("@/stores/timer-store");
const visits = live("@/stores/home/visits-store");

const scheduled = (kind) =>
  [...phone.notifications.scheduled.values()].filter(({ trigger }) => trigger.channelId === kind);
const times = (kind) =>
  scheduled(kind)
    .map(({ trigger }) => trigger.date)
    .sort();

async function send(type) {
  await act(() => timer.sendToTimer({ type }));
  await wait();
}

describe("the round's alert", () => {
  test("is set on start and resume, and gone while paused", async () => {
    await openApp();
    await send("start");
    expect(times("round")).toEqual([Date.now() + 25 * MINUTE]);

    jest.setSystemTime(Date.now() + 10 * MINUTE);
    await send("pause");
    expect(times("round")).toEqual([]);

    jest.setSystemTime(Date.now() + 3 * 60 * MINUTE);
    await send("start");
    expect(times("round")).toEqual([Date.now() + 15 * MINUTE]);
  });

  test.each(["skip", "reset"])("is cancelled by %s", async (type) => {
    await openApp();
    await send("start");
    await send(type);
    expect(times("round")).toEqual([]);
  });

  test("is not taken back when the timer ends the round before the system rings", async () => {
    await openApp();
    await send("start");
    const [end] = times("round");
    jest.setSystemTime(end);
    await wait(1000);
    expect(timer.timerShelf.peek().phase).toBe("short");
    expect(times("round")).toEqual([end]);

    await send("start");
    expect(scheduled("round")).toMatchObject([{ content: { title: "Mola bitti" } }]);
  });

  test("opens Pomodoro when it is tapped, from a cold start too, and only once", async () => {
    await openApp();
    await send("start");
    const [alert] = scheduled("round");
    await act(async () => phone.notifications.tap(alert));
    expect(await screen.findByRole("heading", { name: "Pomodoro" })).toBeVisible();

    await restartApp();
    expect(screen.queryByRole("heading", { name: "Pomodoro" })).toBeNull();

    phone.events.removeAllListeners("notification");
    phone.notifications.tap(alert);
    await restartApp();
    expect(await screen.findByRole("heading", { name: "Pomodoro" })).toBeVisible();
  });
});

test("a tap on the morning's quote leads from any screen to Home", async () => {
  await openApp({ path: "settings" });
  await act(async () => phone.notifications.tap(scheduled("quote")[0]));
  await wait(1000);
  expect(screen.getByRole("tab", { name: "Ana Sayfa" })).toBeSelected();
  expect(screen.queryByRole("heading", { name: "Ayarlar" })).toBeNull();
});

test("the times follow Settings, and a closed day has no evening reminder", async () => {
  await openApp({ path: "settings" });
  const { wallClock } = live("@/services/wall-clock");
  await press(/^Günün sözünün saati/);
  await press("Saat: azalt");
  await press("Kaydet");
  expect(times("quote")).toContain(wallClock("2027-01-08", "07:00"));
  expect(times("quote")).not.toContain(wallClock("2027-01-08", "08:00"));

  await press(/^Akşam hatırlat/, "switch");
  expect(phone.notifications.scheduled.has("evening/2027-01-06")).toBe(true);
  await act(() => visits.markDayClosed("2027-01-06"));
  await wait();
  expect(phone.notifications.scheduled.has("evening/2027-01-06")).toBe(false);
  expect(phone.notifications.scheduled.has("evening/2027-01-07")).toBe(true);

  await press(/^Akşam hatırlat/, "switch");
  expect(times("evening")).toEqual([]);
});

test("work on the plan troubles the system only when it opens a closed day again", async () => {
  const today = "2027-01-06";
  await openApp();
  await act(() =>
    live("@/stores/settings/settings-store").changeSettings({ eveningTime: "21:00" }),
  );
  await wait();
  const listings = jest.spyOn(phone.notifications.scheduled, "values");
  const task = taskOn(today, "Paragraf");
  await act(() => plan.planTask(task));
  await act(() => plan.tickTask(task));
  await act(() => live("@/stores/study-store").loadStudy(["2026-03-01"]));
  await wait();
  expect(listings).not.toHaveBeenCalled();

  await act(() => visits.markDayClosed(today));
  await wait();
  expect(listings).toHaveBeenCalled();
  expect(phone.notifications.scheduled.has(`evening/${today}`)).toBe(false);
  await act(() => plan.planTask(taskOn(today, "Problem")));
  await wait();
  expect(phone.notifications.scheduled.has(`evening/${today}`)).toBe(true);
});

test("signing out leaves no notification", async () => {
  await openApp({ path: "settings" });
  await press(/^Akşam hatırlat/, "switch");
  await send("start");
  expect(phone.notifications.scheduled.size).toBeGreaterThan(56);
  await press(/^Çıkış yap/);
  await press("Çıkış yap");
  expect(await screen.findByLabelText("E-posta")).toBeVisible();
  expect(phone.notifications.scheduled.size).toBe(0);
});

test("a refusal schedules nothing, Settings lead to the system's page, and a yes there is followed", async () => {
  phone.notifications.permission = "denied";
  await openApp({ path: "settings" });
  expect(phone.notifications.scheduled.size).toBe(0);
  await press("Telefonun ayarlarını aç");
  expect(jest.requireMock("expo-linking").openSettings).toHaveBeenCalledTimes(1);

  await setAppState("background");
  phone.notifications.permission = "granted";
  await setAppState("active");
  expect(times("quote").length).toBeGreaterThanOrEqual(29);
  expect(screen.queryByText("Bildirimler kapalı")).toBeNull();
});

test("signing in on a new phone asks for the permission", async () => {
  phone.notifications.permission = "undetermined";
  await signInAs();
  expect(times("quote").at(-1)).toBeGreaterThan(istanbul("2027-02-03 09:00"));
});

test("settings that cannot be read leave the scheduled reminders alone", async () => {
  await signInAs();
  await live("@/stores/settings/settings-store").changeSettings({ quoteTime: "06:30" });
  await live("@/background/reminders").keepReminders();
  const before = times("quote");
  for (let read = 0; read < 50; read++) phone.storage.throwOnce("read", "/settings/");
  await restartApp();
  expect(times("quote")).toEqual(before);
});

test("exact alarms are offered once on Pomodoro, and stay in Settings", async () => {
  phone.notifications.exactAlarms = "undetermined";
  await openApp({ path: "pomodoro" });
  await press("Gerek yok");
  await restartApp({ path: "pomodoro" });
  expect(screen.getByRole("heading", { name: "Pomodoro" })).toBeVisible();
  expect(screen.queryByText(/tam vaktinde haber/)).toBeNull();

  await restartApp({ path: "settings" });
  await press(/^Tam vaktinde bildir/);
  expect(phone.notifications.exactAlarms).toBe("granted");
  expect(screen.queryByText("Tam vaktinde bildir")).toBeNull();
});

test("the entry point defines the background task, and the open app registers it", async () => {
  await openApp();
  const [name] = jest.requireMock("expo-background-task").registerTaskAsync.mock.lastCall;
  expect([...phone.tasks.keys()]).toEqual([name]);
});
