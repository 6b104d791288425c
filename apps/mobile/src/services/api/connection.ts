import { getHealth } from "@gunbegun/domain/api/open";
import { SECOND } from "@gunbegun/domain/days";
import { onlineManager } from "@tanstack/react-query";
import { isAxiosError } from "axios";
import { AppState } from "react-native";

import { watchLink } from "./link";
import { http, isUnanswered, send } from "./transport";

const RECHECK = { online: 30 * SECOND, offline: 3 * SECOND };

/**
 * "Online" means that our own server answers. It is asked when the network changes, when a call
 * goes unanswered, and from time to time while the app is in view.
 */
function watchServer(setOnline: (isOnline: boolean) => void): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  let probe: Promise<boolean> | undefined;

  function conclude(isOnline: boolean) {
    probe = undefined;
    setOnline(isOnline);
    clearTimeout(timeout);
    timeout = setTimeout(check, isOnline ? RECHECK.online : RECHECK.offline);
  }

  async function check() {
    if (probe || AppState.currentState === "background") return;
    const own = (probe = send(getHealth, {}, {}).then(Boolean, () => false));
    const isOnline = await own;
    // A change of network has made this answer old news.
    if (probe === own) conclude(isOnline);
  }

  conclude(true);
  const unwatchLink = watchLink((hasLink) => {
    if (!hasLink) return conclude(false);
    if (onlineManager.isOnline()) return;
    probe = undefined;
    void check();
  });
  const appState = AppState.addEventListener("change", (state) => state === "active" && check());
  const interceptor = http.interceptors.response.use(null, (error: unknown) => {
    const isNews = onlineManager.isOnline() && isAxiosError(error) && isUnanswered(error);
    if (isNews) void check();
    throw error;
  });

  return () => {
    probe = undefined;
    clearTimeout(timeout);
    unwatchLink();
    appState.remove();
    http.interceptors.response.eject(interceptor);
  };
}

export function watchConnection(): void {
  onlineManager.setEventListener(watchServer);
}
