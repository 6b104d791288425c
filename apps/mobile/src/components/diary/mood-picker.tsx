import { MOODS, type Mood } from "@gunbegun/domain/diary";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { haptics } from "@/services/haptics";

import { MOOD_ICONS } from "./mood-icons";

type Props = {
  value: Mood | null;
  /** Pressing the chosen mood again takes it back, with `null`. */
  onChange: (mood: Mood | null) => void;
};

export function MoodPicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t("diary.mood")} className="flex-row justify-between">
      {MOODS.map((mood) => {
        const isChosen = mood === value;
        return (
          <Touchable
            key={mood}
            role="radio"
            aria-checked={isChosen}
            aria-label={t(`diary.moods.${mood}`)}
            onPress={() => {
              haptics.select();
              onChange(isChosen ? null : mood);
            }}
            className="items-center gap-1"
          >
            <View
              className={`h-13 w-13 items-center justify-center rounded-full border ${isChosen ? "border-accent bg-accent" : "border-line bg-card"}`}
            >
              <Icon name={MOOD_ICONS[mood]} size={24} color={isChosen ? "on-accent" : "ink"} />
            </View>
            <Text variant="fixed" color={isChosen ? "ink" : "quiet"}>
              {t(`diary.moods.${mood}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
