import type * as native from "./notifications";

// A web page cannot ring at a set time without a push service, so reminders come on the phone alone.

const nothing = async () => undefined;

export const notificationAccess: typeof native.notificationAccess = async () => "unsupported";
export const askNotificationPermission: typeof native.askNotificationPermission = nothing;
export const lacksExactAlarms: typeof native.lacksExactAlarms = async () => false;
export const askExactAlarms: typeof native.askExactAlarms = nothing;
export const makeChannels: typeof native.makeChannels = nothing;
export const pendingNotifications: typeof native.pendingNotifications = async () => [];
export const scheduleNotification: typeof native.scheduleNotification = nothing;
export const cancelNotification: typeof native.cancelNotification = nothing;
export const dismissNotifications: typeof native.dismissNotifications = nothing;
export const showWhileOpen: typeof native.showWhileOpen = () => undefined;
export const watchTaps: typeof native.watchTaps = () => () => undefined;
