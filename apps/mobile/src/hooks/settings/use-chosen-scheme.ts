import { useEffect } from "react";
import { Appearance, Platform, useColorScheme } from "react-native";

import type { Scheme } from "@/constants/theme";
import { useStored } from "@/hooks/use-stored";
import { themeShelf } from "@/stores/settings/theme-store";

/** The student's choice, or else the system's. The keyboard and system dialogs follow it too. */
export function useChosenScheme(): Scheme {
  const choice = useStored(themeShelf) ?? "system";
  const system = useColorScheme() ?? "light";
  useEffect(() => {
    if (Platform.OS !== "web") Appearance.setColorScheme(choice === "system" ? "auto" : choice);
  }, [choice]);
  return choice === "system" ? system : choice;
}
