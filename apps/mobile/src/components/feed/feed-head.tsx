import { FEED_FILTERS, type FeedFilter } from "@gunbegun/domain/api/feed";
import type { Track } from "@gunbegun/domain/tracks";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { WorryRow } from "@/components/activity/worry-row";
import { ModerationCard } from "@/components/moderation/moderation-row";
import { TeacherStrip } from "@/components/teachers/teacher-strip";
import { Card } from "@/components/ui/card";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import { useUser } from "@/hooks/account/use-user";

import { QuestionCard } from "./question-card";
import { RefreshButton } from "./refresh-button";
import { TrackSwitch } from "./track-switch";

type Props = {
  track: Track;
  filter: FeedFilter | undefined;
  onFilter: (filter: FeedFilter | undefined) => void;
  onRefresh: () => Promise<unknown>;
  /** The posts are the phone's saved copy. */
  isSaved: boolean;
};

export function FeedHead({ track, filter, onFilter, onRefresh, isSaved }: Props) {
  const { t } = useTranslation();
  const { status } = useUser();
  const options = [undefined, ...FEED_FILTERS].map((value) => ({
    value,
    label: t(`feed.filters.${value ?? "all"}`),
  }));
  return (
    <View className="gap-3 pb-3">
      <TrackSwitch />
      <WorryRow />
      <ModerationCard />
      {status === "suspended" && (
        <Card tone="orange">
          <Text>{t("errors.suspended")}</Text>
        </Card>
      )}
      <QuestionCard track={track} />
      <TeacherStrip track={track} />
      <View className="-mr-2.5 flex-row items-center gap-1">
        <View className="flex-1">
          <Segmented
            label={t("feed.filter")}
            options={options}
            value={filter}
            onChange={onFilter}
          />
        </View>
        <RefreshButton label={t("feed.refresh")} onRefresh={onRefresh} />
      </View>
      {isSaved && (
        <Text variant="detail" color="quiet">
          {t("feed.saved")}
        </Text>
      )}
    </View>
  );
}
