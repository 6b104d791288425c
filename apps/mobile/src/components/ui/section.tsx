import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

type Props = { title: string; aside?: ReactNode; children?: ReactNode };

export function Section({ title, aside, children }: Props) {
  return (
    <View className="mt-3 gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" aria-level={2} variant="section" className="shrink">
          {title}
        </Text>
        {aside}
      </View>
      {children}
    </View>
  );
}
