import { View } from "react-native";

import { haptics } from "@/services/haptics";

import { Text } from "./text";
import { Touchable } from "./touchable";

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Keeps the choice as it is. */
  locked?: boolean;
};

export function Segmented<Value>({ label, options, value, onChange, locked }: Props<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-2xl border border-line bg-card p-0.5"
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            disabled={locked && !isChosen}
            onPress={() => {
              if (isChosen) return;
              haptics.select();
              onChange(option.value);
            }}
            className={`min-h-11 grow items-center justify-center rounded-xl px-3 ${isChosen ? "bg-ink" : "bg-transparent"}`}
          >
            <Text variant="label" color={isChosen ? "inverse" : "quiet"}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
