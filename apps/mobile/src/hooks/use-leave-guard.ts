import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState } from "react";

/** Holds back any way of leaving the screen while `isDirty`, until the user has answered. */
export function useLeaveGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setHeld(data.action));

  function leave() {
    setHeld(null);
    if (held) navigation.dispatch(held);
  }
  return { isAsking: held !== null, stay: () => setHeld(null), leave };
}
