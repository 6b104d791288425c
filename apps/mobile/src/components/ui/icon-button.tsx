import { View } from "react-native";

import type { ColorRole, Tone } from "@/constants/theme";

import { Icon, type IconName } from "./icon";
import { Touchable, type TouchableProps } from "./touchable";

type Props = Omit<TouchableProps, "children"> & {
  icon: IconName;
  label: string;
  color?: ColorRole;
  tone?: Tone;
  /** Something waits behind it. Say so in the label too. */
  marked?: boolean;
};

export function IconButton({ icon, label, color, tone, marked, className = "", ...props }: Props) {
  return (
    <Touchable
      aria-label={label}
      className={`h-11 w-11 items-center justify-center ${className}`}
      {...props}
    >
      <Icon name={icon} color={color} tone={tone} />
      {marked && <View className="absolute right-2 top-2 h-2.5 w-2.5 rounded-full bg-accent" />}
    </Touchable>
  );
}
