import { useRef, useState } from "react";
import { View, type ViewStyle } from "react-native";

import { haptics } from "@/services/haptics";

import { Arrive } from "./arrive";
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

const FILL: ViewStyle = { position: "absolute", inset: 0 };

export function Segmented<Value>({ label, options, value, onChange, locked }: Props<Value>) {
  const lefts = useRef(new Map<Value, number>());
  // The pill belongs to the chosen option, and glides in from the one that was chosen before.
  const [distance, setDistance] = useState(0);
  const pill = <View className="absolute inset-0 rounded-xl bg-ink" />;
  function choose(next: Value) {
    if (next === value) return;
    haptics.select();
    setDistance((lefts.current.get(value) ?? 0) - (lefts.current.get(next) ?? 0));
    onChange(next);
  }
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
            onLayout={({ nativeEvent }) => lefts.current.set(option.value, nativeEvent.layout.x)}
            onPress={() => choose(option.value)}
            className="min-h-11 grow items-center justify-center rounded-xl px-3"
          >
            {isChosen &&
              (distance === 0 ? (
                pill
              ) : (
                <Arrive from={{ x: distance }} style={FILL}>
                  {pill}
                </Arrive>
              ))}
            <Text variant="label" color={isChosen ? "inverse" : "quiet"}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
