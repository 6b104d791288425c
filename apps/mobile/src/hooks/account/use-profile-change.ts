import {
  getMe,
  updateMe,
  type ProfileChange,
  type User,
} from "@gunbegun/domain/api/account/profile";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { keyOf, queryClient } from "@/queries/client";
import { useOnline, useServerAction } from "@/queries/use-server";
import { showToast } from "@/services/toast";
import { rememberUser } from "@/stores/account/session-store";

/** Takes the profile from a reply, so that an older `GET /me` still under way cannot undo it. */
export async function adoptUser(user: User): Promise<void> {
  await queryClient.cancelQueries({ queryKey: keyOf(getMe) });
  queryClient.setQueryData(keyOf(getMe, {}), user);
  await rememberUser(user);
}

/** The profile lives on the server, so changing it needs a connection, and says so. */
export function useProfileChange(onDone?: () => void) {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { run, isPending } = useServerAction(updateMe, {
    onDone: (user) => adoptUser(user).then(onDone),
  });
  const [asked, setAsked] = useState<ProfileChange>();

  function change(body: ProfileChange) {
    if (!isOnline) return showToast(t("common.profileNeedsConnection"));
    setAsked(body);
    run({ body });
  }
  return {
    change,
    isPending,
    /** The change on its way, so that a control answers a tap at once on a slow connection. */
    pending: isPending ? asked : undefined,
  };
}
