import { View } from "react-native";

import { haptics } from "@/services/haptics";

import { Icon } from "./icon";
import { Touchable } from "./touchable";

type Props = { label: string; checked: boolean; onChange: (checked: boolean) => void };

export function Checkbox({ label, checked, onChange }: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => {
        (checked ? haptics.select : haptics.success)();
        onChange(!checked);
      }}
      className="h-11 w-11 items-center justify-center"
    >
      <View
        className={`h-6 w-6 items-center justify-center rounded-full border-2 ${checked ? "border-ink bg-ink" : "border-outline bg-transparent"}`}
      >
        {checked && <Icon name="checkmark" size={16} color="inverse" />}
      </View>
    </Touchable>
  );
}
