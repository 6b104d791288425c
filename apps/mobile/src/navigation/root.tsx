import { useState } from "react";
import { Platform } from "react-native";

import { UserContext } from "@/hooks/account/use-user";
import { useHasPainted } from "@/hooks/use-has-painted";
import { useStored } from "@/hooks/use-stored";
import { Opening } from "@/screens/home/opening";
import { sessionShelf, userOf } from "@/stores/account/session-store";
import { configShelf } from "@/stores/config-store";

import { Navigation } from "./navigation";

const IS_WEB = Platform.OS === "web";
/** A browser reloads on any address, where a phone starts on Home. */
const STARTS_ON_HOME = !IS_WEB || /^\/app\/?$/.test(location.pathname);

/** Waits for the cached config, so that a changed list never flashes the wrong quote. */
export function Root() {
  const session = useStored(sessionShelf);
  const hasConfig = useStored(configShelf) !== undefined;
  const hasPainted = useHasPainted();
  const [hasOpened, setOpened] = useState(false);
  if (!session || session.status === "first-launch" || !hasConfig) return null;

  const user = userOf(session);
  // A browser draws Home as the navigator mounts. A phone's native screens come a frame later.
  const isHomeDrawn = IS_WEB ? hasOpened || hasPainted : hasPainted;
  const isOpening = STARTS_ON_HOME && user !== null && !isHomeDrawn;
  return (
    <UserContext value={user}>
      {isOpening && <Opening onShown={() => setOpened(true)} />}
      {(hasOpened || !isOpening) && <Navigation status={session.status} user={user} />}
    </UserContext>
  );
}
