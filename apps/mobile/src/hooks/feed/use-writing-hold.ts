import { useTranslation } from "react-i18next";

import { useUser } from "@/hooks/account/use-user";
import { useOnline } from "@/queries/use-server";

/** Why nothing can be sent to other people right now, or `null` when it can. */
export function useWritingHold(): string | null {
  const { t } = useTranslation();
  const isOnline = useOnline();
  if (useUser().status === "suspended") return t("errors.suspended");
  return isOnline ? null : t("feed.keptOffline");
}
