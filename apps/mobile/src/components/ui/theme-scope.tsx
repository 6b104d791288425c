import { vars } from "nativewind";
import type { ReactNode } from "react";
import { View } from "react-native";

import { PALETTES, type Scheme } from "@/constants/theme";
import { SchemeContext } from "@/hooks/use-theme";

const VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

type Props = { scheme: Scheme; children: ReactNode };

/** The one place where colour roles get their values. A modal needs its own, being outside the page. */
export function ThemeScope({ scheme, children }: Props) {
  return (
    <SchemeContext value={scheme}>
      <View className="flex-1" style={VARIABLES[scheme]}>
        {children}
      </View>
    </SchemeContext>
  );
}
