import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MusicBar } from "@/components/music/music-bar";
import { StudyTile } from "@/components/timer/study-tile";
import { TodaysStudy } from "@/components/timer/todays-study";
import { Row, RowGroup } from "@/components/ui/row";
import { Body, TabScreen } from "@/components/ui/screen";
import { usePlayback } from "@/stores/music/music-store";

export function StudyScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
        <RowGroup tone="blue">
          <Row
            icon="trending-up"
            tone="blue"
            label={t("practiceExams.title")}
            detail={t("practiceExams.hub")}
            onPress={() => navigation.navigate("PracticeExams")}
          />
        </RowGroup>
        {hasMusic && <MusicBar />}
        <TodaysStudy />
      </Body>
    </TabScreen>
  );
}
