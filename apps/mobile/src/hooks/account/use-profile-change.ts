import type { ProfileChange } from "@gunbegun/domain/api/account/profile";
import { useTranslation } from "react-i18next";

import { profileMutation } from "@/queries/account";
import { useAction, useSubmit } from "@/queries/mutation";
import { useOnline } from "@/queries/use-server";
import { showToast } from "@/services/toast";

/** The profile lives on the server, so changing it needs a connection, and says so. */
function useConnectionCheck(): () => boolean {
  const { t } = useTranslation();
  const isOnline = useOnline();
  return () => {
    if (!isOnline) showToast(t("common.profileNeedsConnection"));
    return isOnline;
  };
}

export function useProfileChange(onDone: () => void) {
  const canSend = useConnectionCheck();
  const { run, pending } = useAction(profileMutation, { onDone: () => onDone() });
  return {
    change: (body: ProfileChange) => void (canSend() && run({ body })),
    /** The change on its way, so that a control answers a tap at once on a slow connection. */
    pending: pending?.body,
  };
}

/** The same for a form, whose `read` gives nothing while it holds a mistake. */
export function useProfileForm(read: () => ProfileChange | undefined, onDone: () => void) {
  const canSend = useConnectionCheck();
  function readInput() {
    const body = read();
    return body && canSend() ? { body } : undefined;
  }
  return useSubmit(profileMutation, readInput, { onDone: () => onDone() });
}
