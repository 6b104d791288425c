import { NavigationContainerRefContext } from "@react-navigation/native";
import { use, useSyncExternalStore } from "react";

import { useUser } from "@/hooks/account/use-user";
import { useIsQuiet } from "@/hooks/activity/use-quiet";
import { useStored } from "@/hooks/use-stored";
import { badgeSeenMutation } from "@/queries/account";
import { useAction } from "@/queries/mutation";
import { celebratedShelf } from "@/stores/feed-store";

/** Not over Support, the diary or anything that is being written. */
const CELEBRATED_ON = ["Home", "Community", "Profile"];

function useIsGoodMoment(): boolean {
  const root = use(NavigationContainerRefContext);
  const isQuiet = useIsQuiet();
  const screen = useSyncExternalStore(
    (onChange) => root?.addListener("state", onChange) ?? (() => undefined),
    () => (root?.isReady() && root.getCurrentRoute()?.name) || "",
  );
  return !isQuiet && CELEBRATED_ON.includes(screen);
}

/** The rank to celebrate now, if there is one. */
export function useNewBadge() {
  const { newBadge } = useUser();
  const celebrated = useStored(celebratedShelf);
  const isDue = useIsGoodMoment() && celebrated !== undefined && celebrated !== newBadge;
  // The phone remembers it too, so a failure is nothing to tell the student about.
  const { run } = useAction(badgeSeenMutation, { onFailure: () => true });
  function dismiss() {
    void celebratedShelf.update(() => newBadge);
    run({});
  }
  return { badge: isDue ? newBadge : null, dismiss };
}
