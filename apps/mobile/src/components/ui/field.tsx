import { textLength } from "@gunbegun/domain/text";
import { useTranslation } from "react-i18next";
import { TextInput, View, type TextInputProps } from "react-native";

import { useColors } from "@/hooks/use-theme";

import { ErrorText } from "./error-text";
import { Text } from "./text";

type Props = TextInputProps & {
  label: string;
  /** Keeps the label for screen readers alone, where a heading already says what to type. */
  hideLabel?: boolean;
  error?: string | null;
  /** Leaves the words of `error` to a place that stays in view, where this may have scrolled away. */
  hideError?: boolean;
  /** Shows a counter near this length and an error past it. Text is never cut off. */
  limit?: number;
};

const COUNTER_FROM = 0.8;

/** `text-body` without its line height, which puts a single line off centre on iOS. */
export const ONE_LINE = "text-[1rem] web:leading-[1.375rem]";

export function Field({
  label,
  hideLabel,
  error,
  hideError,
  limit = Infinity,
  className = "",
  ...props
}: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const length = textLength(props.value ?? "");
  const problem = length > limit ? t("common.tooLong", { limit, over: length - limit }) : error;
  return (
    <View className="gap-1.5">
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.quiet}
        textAlignVertical={props.multiline ? "top" : "center"}
        className={`min-h-13 rounded-xl border bg-card px-4 py-3 ${props.multiline ? "text-body" : ONE_LINE} text-ink web:placeholder-shown:text-ink ${problem ? "border-danger" : "border-outline"} ${className}`}
        {...props}
      />
      {length >= limit * COUNTER_FROM && (
        <Text variant="detail" color={length > limit ? "danger" : "quiet"} className="text-right">
          {length} / {limit}
        </Text>
      )}
      <ErrorText message={hideError && error ? null : problem} />
    </View>
  );
}
