import { getMe } from "@gunbegun/domain/api/account/profile";
import { getConfig } from "@gunbegun/domain/api/open";
import { HOUR } from "@gunbegun/domain/days";
import { focusManager, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { queryOf } from "@/queries/client";
import { useServerQuery } from "@/queries/use-server";
import { watchConnection } from "@/services/api/connection";
import { rememberUser } from "@/stores/account/session-store";
import { rememberConfig } from "@/stores/config-store";

import { useForeground } from "./use-foreground";

/** Keeps the phone's copies of `/config` and the profile fresh. Screens read only the copies. */
export function useServerSync(isSignedIn: boolean): void {
  useEffect(watchConnection, []);
  useForeground(() => focusManager.onFocus());

  const config = useQuery({ ...queryOf(getConfig, {}), staleTime: HOUR }).data;
  useEffect(() => {
    if (config) void rememberConfig(config);
  }, [config]);

  const user = useServerQuery(getMe, {}, isSignedIn).data;
  useEffect(() => {
    if (user) void rememberUser(user);
  }, [user]);
}
