import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Tone } from "@/constants/theme";
import { useTone } from "@/hooks/use-theme";
import { haptics } from "@/services/haptics";

import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

type Props = {
  label: string;
  onPress: () => void;
  /** Leave it out for a chip that acts instead of being chosen. */
  chosen?: boolean;
  /** Shown as a dot. */
  tone?: Tone;
  /** Stands for something that a tap takes away. */
  removes?: boolean;
};

export function Chip({ label, onPress, chosen, tone, removes }: Props) {
  const { t } = useTranslation();
  const { fill } = useTone(tone ?? "grey");
  return (
    <Touchable
      role={chosen === undefined ? "button" : "checkbox"}
      aria-label={removes ? t("common.remove", { label }) : undefined}
      aria-checked={chosen}
      onPress={() => {
        haptics.select();
        onPress();
      }}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-2 rounded-3xl border px-3.5 py-1 ${chosen ? "border-ink bg-ink" : "border-line bg-card"}`}
    >
      {tone && <View className="h-2 w-2 rounded-full" style={{ backgroundColor: fill }} />}
      <Text variant="label" color={chosen ? "inverse" : "ink"} className="shrink">
        {label}
      </Text>
      {removes && <Icon name="close" size={16} color="quiet" />}
    </Touchable>
  );
}
