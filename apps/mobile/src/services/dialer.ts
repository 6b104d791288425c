import { openURL } from "expo-linking";

import { t } from "@/locales";

import { showToast } from "./toast";

/** `canOpenURL` says no on Android 11 and later even where a dialer exists, so this just tries. */
export const dial = (number: string): Promise<unknown> =>
  openURL(`tel:${number.replace(/[^\d+]/g, "")}`).catch(() =>
    showToast(t("support.dialFailed", { number })),
  );
