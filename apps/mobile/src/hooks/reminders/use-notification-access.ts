import { openSettings } from "expo-linking";
import { useState } from "react";

import { keepReminders } from "@/background/reminders";
import { useForeground } from "@/hooks/use-foreground";
import { t } from "@/locales";
import {
  askExactAlarms,
  askNotificationPermission,
  lacksExactAlarms,
  notificationAccess,
} from "@/services/notifications";
import { showToast } from "@/services/toast";
import type { NotificationAccess } from "@/types/notifications";

type State = { access?: NotificationAccess; mayBeLate: boolean };

async function readState(): Promise<State> {
  const access = await notificationAccess();
  return { access, mayBeLate: access === "granted" && (await lacksExactAlarms()) };
}

/** What the system allows, read again on each return from its pages. `access` comes a moment late. */
export function useNotificationAccess() {
  const [state, setState] = useState<State>({ mayBeLate: false });
  const refresh = () => readState().then(setState, () => undefined);
  useForeground(refresh);

  async function request(ask: () => Promise<void>) {
    await ask().catch(() => showToast(t("reminders.systemPageFailed")));
    await Promise.all([refresh(), keepReminders({ renew: true })]);
  }

  return {
    ...state,
    allow: () => request(state.access === "askable" ? askNotificationPermission : openSettings),
    openSystemPage: () => request(openSettings),
    allowExact: () => request(askExactAlarms),
  };
}
