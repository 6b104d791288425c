import { Platform } from "react-native";

import { live, phone, restartModules } from "@test/app";

import { wallClock } from "./wall-clock";

const notifications = live("@/services/notifications");
const library = () => jest.requireMock("@/services/notifications-library");

const ROUND = { id: "round/1", kind: "round", at: 1_800_000_000_000, title: "Tur", body: "Bitti" };

beforeEach(() => restartModules());

test("the library's own parser reads a reminder as one dated alarm on its channel", async () => {
  const { parseTrigger } = jest.requireActual("expo-notifications/build/scheduleNotificationAsync");
  await notifications.scheduleNotification(ROUND);
  expect(parseTrigger(phone.notifications.scheduled.get(ROUND.id).trigger)).toEqual({
    type: "date",
    timestamp: ROUND.at,
    channelId: "round",
    delivery: "alarmClock",
  });
});

test.each([
  ["round", "timeSensitive"],
  ["quote", "active"],
])("under Focus, a %s's reminder is %s", async (kind, interruptionLevel) => {
  await notifications.scheduleNotification({ ...ROUND, kind });
  expect(phone.notifications.scheduled.get(ROUND.id).content).toMatchObject({ interruptionLevel });
});

test("a pending reminder's time is read without its trigger, which iOS turns into seconds", async () => {
  await notifications.scheduleNotification(ROUND);
  const request = phone.notifications.scheduled.get(ROUND.id);
  request.trigger = { type: "timeInterval", seconds: 1500, repeats: false };
  expect(await notifications.pendingNotifications()).toEqual([
    { id: ROUND.id, at: ROUND.at, body: ROUND.body },
  ]);
});

describe("asking for the permission", () => {
  beforeEach(() => (phone.notifications.permission = "undetermined"));

  test("comes after Android's channels", async () => {
    let channels;
    library().requestPermissionsAsync = async () =>
      (channels = [...phone.notifications.channels.keys()]);
    await notifications.askNotificationPermission();
    expect(channels).toEqual(Platform.OS === "android" ? ["quote", "evening", "round"] : []);
  });

  test.each([
    ["throws", () => Promise.reject(new Error("No activity"))],
    ["never answers", () => new Promise(() => undefined)],
  ])("resolves when the system %s", async (_, answer) => {
    library().requestPermissionsAsync = jest.fn(answer);
    const asked = notifications.askNotificationPermission();
    await jest.advanceTimersByTimeAsync(15_000);
    await expect(asked).resolves.toBeUndefined();
    expect(library().requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });
});

test("the wall clock is the phone's own, in winter and in summer", () => {
  expect(wallClock("2027-01-06", "08:05")).toBe(new Date(2027, 0, 6, 8, 5).getTime());
  expect(wallClock("2027-07-06", "00:00")).toBe(new Date(2027, 6, 6, 0, 0).getTime());
});
