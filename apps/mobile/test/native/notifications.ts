import { randomUUID } from "node:crypto";
import type { EventEmitter } from "node:events";

import type { NotificationRequestInput } from "expo-notifications";

import { subscribe } from "./events";

type Answer = "granted" | "denied" | "undetermined";
type Scheduled = NotificationRequestInput & { identifier: string };

const permissionOf = (status: Answer) => ({
  status,
  granted: status === "granted",
  canAskAgain: status !== "denied",
  expires: "never",
});

/** The system's notification centre. */
export class FakeNotifications {
  permission: Answer = "granted";
  /** What the student says when asked. */
  answer: Answer = "granted";
  exactAlarms: Answer = "granted";
  readonly channels = new Map<string, unknown>();
  readonly scheduled = new Map<string, Scheduled>();
  private lastResponse: unknown = null;

  constructor(private readonly events: EventEmitter) {}

  /** Call inside `act`, or before the app opens. */
  tap(request: Scheduled): void {
    const actionIdentifier = "expo.modules.notifications.actions.DEFAULT";
    this.lastResponse = { actionIdentifier, notification: { date: Date.now(), request } };
    this.events.emit("notification", this.lastResponse);
  }

  /** Calls that expo-notifications and its native modules have under the same names. */
  open = () => ({
    setNotificationChannelAsync: async (id: string, channel: unknown) =>
      void this.channels.set(id, channel),
    getPermissionsAsync: async () => permissionOf(this.permission),
    requestPermissionsAsync: async () => {
      if (this.permission === "undetermined") this.permission = this.answer;
      return permissionOf(this.permission);
    },
    getExactAlarmPermissionsAsync: async () => permissionOf(this.exactAlarms),
    requestExactAlarmPermissionsAsync: async () => permissionOf((this.exactAlarms = this.answer)),
    getAllScheduledNotificationsAsync: async () => [...this.scheduled.values()],
    scheduleNotificationAsync: async ({
      identifier = randomUUID(),
      ...request
    }: NotificationRequestInput) => {
      this.scheduled.set(identifier, { ...request, identifier });
      return identifier;
    },
    cancelScheduledNotificationAsync: async (id: string) => void this.scheduled.delete(id),
    cancelAllScheduledNotificationsAsync: async () => this.scheduled.clear(),
    getLastNotificationResponse: () => this.lastResponse,
    clearLastNotificationResponse: () => void (this.lastResponse = null),
    addNotificationResponseReceivedListener: (listener: () => void) =>
      subscribe(this.events, "notification", listener),
  });
}
