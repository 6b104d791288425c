import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { IconChip } from "@/components/ui/icon-chip";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useMusic } from "@/hooks/music/use-music";

import { trackControl, trackStatus } from "./track-control";

/** Plays, pauses and switches the music without leaving the screen. Its name opens the full list. */
export function MusicBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { current, playNext } = useMusic();
  if (!current) return null;
  return (
    <Card bare tone="cyan" className="flex-row items-center pr-1.5">
      <Touchable
        aria-label={`${t("music.title")}: ${current.title}`}
        onPress={() => navigation.navigate("Music")}
        className="min-h-14 flex-1 flex-row items-center gap-3 py-2 pl-4"
      >
        <IconChip icon="musical-notes" tone="cyan" />
        <View className="flex-1">
          <Text variant="strong">{current.title}</Text>
          {current.availability === "downloading" && (
            <Text variant="detail" color="quiet">
              {trackStatus(current)}
            </Text>
          )}
        </View>
      </Touchable>
      <IconButton {...trackControl(current)} />
      <IconButton
        icon="play-skip-forward"
        label={t("music.next")}
        disabled={!playNext}
        onPress={playNext}
      />
    </Card>
  );
}
