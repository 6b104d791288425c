import { lowestTyped, parseInRange, stepInRange, type Range } from "@gunbegun/domain/range";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { haptics } from "@/services/haptics";

import { ErrorText } from "./error-text";
import { ONE_LINE } from "./field";
import { IconButton } from "./icon-button";
import { Text } from "./text";

type Props = {
  label: string;
  range: Range;
  /** As typed, so that a slip stays on screen. `parseInRange` makes a number of it. */
  value: string;
  onChange: (value: string) => void;
};

export function Stepper({ label, range, value, onChange }: Props) {
  const { t } = useTranslation();
  const number = parseInRange(value, range);
  const step = (direction: 1 | -1) => {
    haptics.select();
    onChange(String(number === null ? range.min : stepInRange(number, direction, range)));
  };
  const problem = t("common.outOfRange", { min: lowestTyped(range), max: range.max });
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text aria-hidden className="shrink grow basis-[6rem]">
          {label}
        </Text>
        <View className="flex-row items-center rounded-xl border border-outline bg-card">
          <IconButton
            rapid
            icon="remove"
            label={t("common.decrease", { label })}
            disabled={number !== null && number <= range.min}
            onPress={() => step(-1)}
          />
          <TextInput
            aria-label={label}
            inputMode="numeric"
            selectTextOnFocus
            value={value}
            onChangeText={onChange}
            className={`min-h-11 w-14 p-0 text-center font-semibold text-ink ${ONE_LINE}`}
          />
          <IconButton
            rapid
            icon="add"
            label={t("common.increase", { label })}
            disabled={number === range.max}
            onPress={() => step(1)}
          />
        </View>
      </View>
      <ErrorText message={number === null ? problem : null} />
    </View>
  );
}
