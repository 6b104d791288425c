import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

export function ChipGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={label} className="gap-1.5">
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">{children}</View>
    </View>
  );
}
