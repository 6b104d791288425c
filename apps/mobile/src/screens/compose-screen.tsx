import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Composer } from "@/components/community/composer";
import { OffNotice } from "@/components/community/off-notice";
import { RuleList } from "@/components/community/rule-list";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Body, StackScreen } from "@/components/ui/screen";
import { useFeedTrack } from "@/hooks/community/use-feed-track";
import { useRules } from "@/hooks/community/use-rules";
import { useStudySummary } from "@/hooks/community/use-study-summary";
import type { ScreenProps } from "@/types/navigation";

export function ComposeScreen({ route: { params } }: ScreenProps<"Compose">) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { track } = useFeedTrack();
  const { areRead, accept } = useRules();
  useStudySummary(params?.summary);

  if (track && areRead === false) {
    return (
      <StackScreen title={t("community.rules.title")}>
        <Body>
          <RuleList />
        </Body>
        <View className="px-4 pb-4 pt-2">
          <Button label={t("community.rules.accept")} onPress={accept} />
        </View>
      </StackScreen>
    );
  }
  const rules = (
    <IconButton
      icon="information-circle-outline"
      label={t("community.rules.title")}
      onPress={() => navigation.navigate("Rules")}
    />
  );
  return (
    <StackScreen title={t("community.compose.title")} actions={rules}>
      {!track && <OffNotice />}
      {track && areRead && <Composer track={track} startsAsAnswer={params?.answer ?? false} />}
    </StackScreen>
  );
}
