import { getHealth } from "@gunbegun/domain/api/open";
import { addEventListener, configure } from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";

import { API_URL } from "./address";

/** "Online" means that our own server answers. NetInfo's default probe would ask a third party. */
export function watchConnection(): void {
  configure({
    reachabilityUrl: `${API_URL}${getHealth.path}`,
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    addEventListener(({ isConnected, isInternetReachable }) =>
      setOnline(isConnected !== false && isInternetReachable !== false),
    ),
  );
}
