import { View } from "react-native";

import type { Tone } from "@/constants/theme";
import { useTone } from "@/hooks/use-theme";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

type Props = { label: string; tone?: Tone; icon?: IconName };

/** A small tinted label. Put it in a row, where it is as wide as its text. */
export function Pill({ label, tone = "grey", icon }: Props) {
  const { tint, ink } = useTone(tone);
  return (
    <View
      className="max-w-full shrink flex-row items-center gap-1 rounded-xl px-2.5 py-1"
      style={{ backgroundColor: tint }}
    >
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="caption" color="none" className="shrink" style={{ color: ink }}>
        {label}
      </Text>
    </View>
  );
}
