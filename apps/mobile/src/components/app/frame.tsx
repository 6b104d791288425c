import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { View } from "react-native";

import { TapShield } from "@/components/ui/tap-shield";
import { ThemeScope } from "@/components/ui/theme-scope";
import { useChosenScheme } from "@/hooks/settings/use-chosen-scheme";

import { ErrorBoundary } from "./error-boundary";
import { StorageBanner } from "./storage-banner";

/** What every screen stands in: the theme, a phone-width column and the storage banner. */
export function Frame({ children }: { children: ReactNode }) {
  const scheme = useChosenScheme();
  return (
    <ThemeScope scheme={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <View role="main" className="flex-1 bg-page">
        <View className="w-full max-w-phone flex-1 self-center">
          <ErrorBoundary>
            <View className="flex-1">{children}</View>
            <StorageBanner />
          </ErrorBoundary>
        </View>
        <TapShield />
      </View>
    </ThemeScope>
  );
}
