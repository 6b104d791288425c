import { useTranslation } from "react-i18next";

import { useOnline } from "@/hooks/server/use-server";
import { useUser } from "@/hooks/use-user";

/** Why nothing can be sent to other people right now, or `null` when it can. */
export function useWritingHold(): string | null {
  const { t } = useTranslation();
  const isOnline = useOnline();
  if (useUser().status === "suspended") return t("errors.suspended");
  return isOnline ? null : t("community.keptOffline");
}
