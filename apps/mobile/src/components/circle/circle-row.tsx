import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";

type Props = {
  /** An avatar or an icon. */
  mark?: ReactNode;
  title: string;
  detail?: string;
  /** Makes all but the action a button. */
  onPress?: () => void;
  /** The one action, which drops below the words when the text is large. */
  children?: ReactNode;
};

export function CircleRow({ mark, title, detail, onPress, children }: Props) {
  const Box = onPress ? Touchable : View;
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
      <Box
        {...(onPress && { onPress })}
        className="min-h-11 shrink grow basis-[9rem] flex-row items-center gap-3"
      >
        {mark}
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          {detail ? (
            <Text variant="detail" color="quiet">
              {detail}
            </Text>
          ) : null}
        </View>
      </Box>
      {children}
    </View>
  );
}
