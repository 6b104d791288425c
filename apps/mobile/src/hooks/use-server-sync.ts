import { focusManager } from "@tanstack/react-query";
import { useEffect } from "react";

import { useProfileSync } from "@/queries/account";
import { useConfigSync } from "@/queries/config";
import { watchConnection } from "@/services/api/connection";

import { useForeground } from "./use-foreground";

/** Follows the connection, and reads again what is on screen when the app comes back. */
export function useServerSync(isSignedIn: boolean): void {
  useEffect(watchConnection, []);
  useForeground(() => focusManager.onFocus());
  useConfigSync();
  useProfileSync(isSignedIn);
}
