import { SECOND } from "@gunbegun/domain/days";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { useCommunityIsOn } from "@/hooks/account/use-user";
import { connect, disconnect } from "@/queries/realtime";
import { useOnline } from "@/queries/use-server";

/** Long enough for Home to be drawn before Socket.IO's code is loaded. */
const HEAD_START = SECOND;

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** Keeps the chat's socket open while the app is in view, online, and the community is on. */
export function useRealtime(): void {
  const isAway = useSyncExternalStore(
    onAppStateChange,
    () => AppState.currentState === "background",
  );
  const isOnline = useOnline();
  const isWanted = useCommunityIsOn() && isOnline && !isAway;
  useEffect(() => {
    const timer = isWanted ? setTimeout(() => connect(), HEAD_START) : undefined;
    return () => {
      clearTimeout(timer);
      disconnect();
    };
  }, [isWanted]);
}
