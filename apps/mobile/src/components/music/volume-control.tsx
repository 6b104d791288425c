import { clampVolume, VOLUME } from "@gunbegun/domain/music";
import Slider from "@react-native-community/slider";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useColors } from "@/hooks/use-theme";

type Props = { volume: number; onChange: (volume: number) => void };

export function VolumeControl({ volume, onChange }: Props) {
  const { t } = useTranslation();
  const { ink, outline } = useColors();
  const label = t("music.volume");
  const change = (value: number) => onChange(clampVolume(value));
  return (
    <View className="px-1.5 pb-1 pt-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-2.5">
        <Text variant="strong">{label}</Text>
        <Text variant="detail" color="quiet" aria-live="polite">
          {t("music.volumeValue", { volume })}
        </Text>
      </View>
      <View className="flex-row items-center">
        <IconButton
          icon="volume-low-outline"
          label={t("common.decrease", { label })}
          disabled={volume === VOLUME.min}
          onPress={() => change(volume - VOLUME.step)}
        />
        <Slider
          aria-label={label}
          accessibilityLabel={label}
          aria-valuenow={volume}
          value={volume}
          minimumValue={VOLUME.min}
          maximumValue={VOLUME.max}
          step={VOLUME.step / 2}
          onValueChange={change}
          onSlidingComplete={change}
          tapToSeek
          minimumTrackTintColor={ink}
          maximumTrackTintColor={outline}
          thumbTintColor={ink}
          style={{ flex: 1, height: 44 }}
        />
        <IconButton
          icon="volume-high-outline"
          label={t("common.increase", { label })}
          disabled={volume === VOLUME.max}
          onPress={() => change(volume + VOLUME.step)}
        />
      </View>
    </View>
  );
}
