import type { Day } from "@gunbegun/domain/days";
import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Composer } from "@/components/feed/composer";
import { OffNotice } from "@/components/feed/off-notice";
import { RuleList } from "@/components/feed/rule-list";
import { Button } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { Body, StackScreen } from "@/components/ui/screen";
import { useFeedTrack } from "@/hooks/feed/use-feed-track";
import { useRules } from "@/hooks/feed/use-rules";
import { useStudySummary } from "@/hooks/feed/use-study-summary";
import { useDraft } from "@/hooks/use-draft";
import { POST_DRAFT } from "@/stores/feed-store";

/** `answer` answers today's question; `summary` starts from that day's counts. */
type Params = { answer?: boolean; summary?: Day };

export function ComposeScreen({ route: { params } }: StaticScreenProps<Params | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { track } = useFeedTrack();
  const { areRead, accept } = useRules();
  const { isReady } = useDraft(POST_DRAFT);
  useStudySummary(params?.summary);

  if (track && areRead === false) {
    return (
      <StackScreen title={t("feed.rules.title")}>
        <Body>
          <RuleList />
        </Body>
        <View className="px-4 pb-4 pt-2">
          <Button label={t("feed.rules.accept")} onPress={accept} />
        </View>
      </StackScreen>
    );
  }
  const rules = (
    <IconButton
      icon="information-circle-outline"
      label={t("feed.rules.title")}
      onPress={() => navigation.navigate("Rules")}
    />
  );
  return (
    <StackScreen title={t("feed.compose.title")} actions={rules}>
      {!track && <OffNotice />}
      {track && areRead && isReady && (
        <Composer track={track} startsAsAnswer={params?.answer ?? false} />
      )}
    </StackScreen>
  );
}
