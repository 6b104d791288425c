import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MusicBar } from "@/components/music/music-bar";
import { StudyTile } from "@/components/timer/study-tile";
import { Body, TabScreen } from "@/components/ui/screen";
import { usePlayback } from "@/stores/music/music-store";

export function StudyScreen() {
  const { t } = useTranslation();
  const hasMusic = usePlayback(({ loaded }) => loaded !== null);
  return (
    <TabScreen title={t("common.tabs.Study")}>
      <Body className="pt-2">
        <View className="flex-row flex-wrap gap-3">
          <StudyTile screen="Pomodoro" />
          <StudyTile screen="Music" />
        </View>
        <View className="flex-row flex-wrap gap-3">
          <StudyTile screen="Library" />
          <StudyTile screen="Diary" />
        </View>
        {hasMusic && <MusicBar />}
      </Body>
    </TabScreen>
  );
}
