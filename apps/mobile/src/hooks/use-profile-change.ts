import { getMe, updateMe, type ProfileChange, type User } from "@gunbegun/domain/api/me";
import { useTranslation } from "react-i18next";

import { keyOf, queryClient } from "@/services/api/queries";
import { showToast } from "@/services/toast";
import { rememberUser } from "@/stores/session-store";

import { useOnline, useServerAction } from "./use-server";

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
  const change = (body: ProfileChange) =>
    isOnline ? run({ body }) : showToast(t("common.profileNeedsConnection"));
  return { change, isPending };
}
