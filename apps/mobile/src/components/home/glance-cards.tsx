import type { Countdown } from "@gunbegun/domain/home/countdown";
import type { Progress } from "@gunbegun/domain/plan/task";
import type { Total } from "@gunbegun/domain/road/totals";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Card } from "@/components/ui/card";
import { IconChip } from "@/components/ui/icon-chip";
import { Later } from "@/components/ui/later";
import { ProgressRing } from "@/components/ui/progress-ring";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/constants/theme";
import { useExamDate, useUser } from "@/hooks/account/use-user";
import { useRoadTotal } from "@/hooks/road/use-totals";
import { t } from "@/locales";
import { formatExamDate } from "@/locales/format";
import { useToday } from "@/stores/clock-store";

type GlanceProps = {
  tone: Tone;
  mark: ReactNode;
  label: string;
  value: string;
  detail?: string;
  onPress?: () => void;
};

function Glance({ tone, mark, label, value, detail, onPress }: GlanceProps) {
  // Side by side at the usual text size, one under the other at a large one.
  const width = useWindowDimensions().fontScale > 1.3 ? "basis-full" : "basis-[8.5rem]";
  return (
    <Card bare tone={tone} onPress={onPress} className={`shrink grow gap-1 p-3.5 pb-2 ${width}`}>
      <View className="mb-1 flex-row items-center gap-2">
        {mark}
        <Text variant="detail" color="quiet" className="flex-1">
          {label}
        </Text>
      </View>
      <Text variant="section">{value}</Text>
      {/* Two lines are kept free, so that the quote below stays put when the records arrive. */}
      <Text variant="detail" color="quiet" className="min-h-9">
        {detail}
      </Text>
    </Card>
  );
}

function describeRoad({ suns: days, minutes }: Total): string {
  if (days === 0) return t("home.countdown.noRoadYet");
  if (minutes === 0) return t("home.countdown.roadInDays", { days });
  if (minutes < 120) return t("home.countdown.roadInMinutes", { days, minutes });
  return t("home.countdown.roadInHours", { days, hours: Math.floor(minutes / 60) });
}

export function CountdownGlance({ countdown: { days, season } }: { countdown: Countdown }) {
  const { t } = useTranslation();
  const { track } = useUser();
  const exam = useExamDate();
  const today = useToday();
  const total = useRoadTotal();
  const isAhead = season !== "exam" && season !== "passed";
  return (
    <Glance
      tone="blue"
      mark={<IconChip icon="hourglass" tone="blue" />}
      label={`${track} · ${formatExamDate(exam, today)}`}
      value={isAhead ? t("home.countdown.left", { days }) : t(`home.countdown.${season}`)}
      detail={total && describeRoad(total)}
    />
  );
}

/** `undefined` while the plan is being read, and `null` for a day without tasks. */
export function ProgressGlance({ progress }: { progress: Progress | null | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const none = { value: t("home.progress.none"), detail: t("home.progress.noneDetail") };
  const some = progress && {
    value: t("home.progress.percent", progress),
    detail: t("home.progress.detail", progress),
  };
  return (
    <Glance
      tone="green"
      mark={
        <View className="h-8 w-8">
          <Later>
            <ProgressRing
              share={(progress?.percent ?? 0) / 100}
              size={32}
              thickness={4}
              tone="green"
            />
          </Later>
        </View>
      }
      label={t("home.progress.title")}
      onPress={() => navigation.navigate("Tabs", { screen: "Plan" })}
      {...(progress === undefined ? { value: "" } : (some ?? none))}
    />
  );
}
