import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";

type Props = { children: ReactNode; action: ReactNode };

/** A person in a list, with one action that drops below them when the text is large. */
export function PersonRow({ children, action }: Props) {
  return (
    <Card bare className="flex-row flex-wrap items-center gap-2 px-4 py-3">
      <View className="shrink grow basis-[11rem]">{children}</View>
      {action}
    </Card>
  );
}
