import { SECOND } from "@gunbegun/domain/days";
import type { Pending, Reminder } from "@gunbegun/domain/reminders/history";
import { REMINDER_KINDS, type ReminderKind } from "@gunbegun/domain/reminders/reminders";
import { Platform } from "react-native";

import { t } from "@/locales";
import type { NotificationAccess } from "@/types/notifications";

import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getAllScheduledNotificationsAsync,
  getExactAlarmPermissionsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
} from "./notifications-library";

const PERMISSION_PATIENCE = 15 * SECOND;

/** Android 13 shows no permission dialog before a channel exists. Making one again changes nothing. */
export async function makeChannels(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Promise.all(
    REMINDER_KINDS.map((kind) =>
      setNotificationChannelAsync(kind, {
        name: t(`reminders.channels.${kind}`),
        importance: kind === "round" ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
      }),
    ),
  );
}

export async function notificationAccess(): Promise<NotificationAccess> {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (granted) return "granted";
  return canAskAgain ? "askable" : "refused";
}

async function ask(): Promise<void> {
  await makeChannels();
  if ((await notificationAccess()) !== "askable") return;
  await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true }, android: {} });
}

/** Always resolves, and soon. An answer that comes later is seen when the app is active again. */
export const askNotificationPermission = (): Promise<void> =>
  new Promise((resolve) => {
    const timeout = setTimeout(resolve, PERMISSION_PATIENCE);
    const done = () => {
      clearTimeout(timeout);
      resolve();
    };
    ask().then(done, done);
  });

/** From Android 12 on, an alert may come minutes late unless the student allows exact alarms. */
export async function lacksExactAlarms(): Promise<boolean> {
  const { granted, canAskAgain } = await getExactAlarmPermissionsAsync();
  return !granted && canAskAgain;
}

/** Opens the system's page, and resolves on the way back. */
export async function askExactAlarms(): Promise<void> {
  await requestExactAlarmPermissionsAsync();
}

/** iOS gives a date trigger back as a number of seconds, so the time travels in the data. */
export const pendingNotifications = async (): Promise<Pending[]> =>
  (await getAllScheduledNotificationsAsync()).map(({ identifier, content }) => ({
    id: identifier,
    at: Number(content.data?.at),
    body: content.body ?? "",
  }));

/** Replaces a pending notification with the same id. */
export async function scheduleNotification({ id, kind, at, title, body }: Reminder): Promise<void> {
  await scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      data: { kind, at },
      // Students study with Focus on. Android leaves this to the student, in the channel's settings.
      interruptionLevel: kind === "round" ? "timeSensitive" : "active",
    },
    trigger: {
      type: SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: kind,
      // Some makers put off even exact alarms to save the battery, but never an alarm clock's.
      delivery: kind === "round" ? "alarmClock" : "bestEffort",
    },
  });
}

export const cancelNotification = (id: string): Promise<void> =>
  cancelScheduledNotificationAsync(id);

/** Takes those already shown out of the tray. */
export const dismissNotifications = (): Promise<void> => dismissAllNotificationsAsync();

/** Lets notifications show over the open app too, since a round can end on any screen. */
export function showWhileOpen(): void {
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

/** Reports each tap once, beginning with the one that started the app. Returns the way to stop. */
export function watchTaps(onTap: (kind: ReminderKind) => void): () => void {
  function report({ notification }: NotificationResponse) {
    clearLastNotificationResponse();
    const kind = REMINDER_KINDS.find((one) => one === notification.request.content.data?.kind);
    if (kind) onTap(kind);
  }
  const subscription = addNotificationResponseReceivedListener(report);
  const first = getLastNotificationResponse();
  if (first) report(first);
  return () => subscription.remove();
}
