import { View } from "react-native";

import type { Tone } from "@/constants/theme";
import { useTone } from "@/hooks/use-theme";

import { Icon, type IconName } from "./icon";

type Props = { icon: IconName; tone: Tone; size?: number };

export function IconChip({ icon, tone, size = 32 }: Props) {
  const { tint } = useTone(tone);
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: tint }}
    >
      <Icon name={icon} tone={tone} size={Math.round(size * 0.54)} />
    </View>
  );
}
