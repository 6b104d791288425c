import { useState } from "react";
import { View } from "react-native";

import { haptics } from "@/services/haptics";

import { Arrive } from "./arrive";
import { Icon } from "./icon";
import { Touchable } from "./touchable";

type Props = { label: string; checked: boolean; onChange: (checked: boolean) => void };

const CIRCLE = "h-6 w-6 items-center justify-center rounded-full";

export function Checkbox({ label, checked, onChange }: Props) {
  // A tick that is already there when a list opens does not move.
  const [wasPressed, setPressed] = useState(false);
  const tick = (
    <View className={`${CIRCLE} bg-ink`}>
      <Icon name="checkmark" size={16} color="inverse" />
    </View>
  );
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => {
        haptics.select();
        setPressed(true);
        onChange(!checked);
      }}
      className="h-11 w-11 items-center justify-center"
    >
      {!checked && <View className={`${CIRCLE} border-2 border-outline`} />}
      {checked && (wasPressed ? <Arrive from={{ scale: 0.3 }}>{tick}</Arrive> : tick)}
    </Touchable>
  );
}
