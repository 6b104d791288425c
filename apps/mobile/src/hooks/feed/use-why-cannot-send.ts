import { useTranslation } from "react-i18next";

import { useUser } from "@/hooks/account/use-user";
import { useFreshProfile } from "@/queries/account";
import { useOnline } from "@/queries/use-server";

/** Why nothing can be sent to other people right now, or `null` when it can. */
export function useWhyCannotSend(): string | null {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const isSuspended = useUser().status === "suspended";
  useFreshProfile(isSuspended);
  if (isSuspended) return t("errors.suspended");
  return isOnline ? null : t("feed.keptOffline");
}
