import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

type Props = { date: string; children: ReactNode };

/** One dated entry of a list that hangs on a dot-and-line rail. Leave no gap between entries. */
export function RailItem({ date, children }: Props) {
  return (
    <View className="flex-row gap-3">
      <View className="items-center pt-1.5">
        <View className="h-2 w-2 rounded-full bg-accent" />
        <View className="mt-1.5 w-px flex-1 bg-line" />
      </View>
      <View className="flex-1 gap-2 pb-4">
        <Text variant="label" color="quiet">
          {date}
        </Text>
        {children}
      </View>
    </View>
  );
}
