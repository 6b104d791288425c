import { getKnownConfig } from "@gunbegun/domain/api/open";
import { HOUR } from "@gunbegun/domain/days";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { rememberConfig } from "@/stores/config-store";

import { queryOf } from "./client";

/** Keeps the phone's copy of `/config` fresh. Screens read only the copy. */
export function useConfigSync(): void {
  const { data: config } = useQuery({ ...queryOf(getKnownConfig, {}), staleTime: HOUR });
  useEffect(() => {
    if (config) void rememberConfig(config);
  }, [config]);
}
