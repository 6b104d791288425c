import { daysLeft } from "@gunbegun/domain/countdown";
import type { Progress } from "@gunbegun/domain/plan/task";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/constants/theme";
import { useExam } from "@/hooks/home/use-exam";
import { formatExamDate } from "@/locales/format";
import { useToday } from "@/stores/clock-store";

import { ChangeDateButton } from "./next-exam";

type GlanceProps = {
  tone: Tone;
  label: string;
  value: string;
  detail?: string;
  /** For a label that half of the row would break in two. */
  isLong?: boolean;
  onPress?: () => void;
  children?: ReactNode;
};

function Glance({ tone, label, value, detail, isLong, onPress, children }: GlanceProps) {
  // Side by side at the usual text size, one under the other at a large one.
  const isWide = useWindowDimensions().fontScale > 1.3 || children;
  const basis = isLong ? "basis-[11.75rem]" : "basis-[8rem]";
  return (
    <Card
      bare
      tone={tone}
      onPress={onPress}
      className={`shrink grow flex-row flex-wrap items-center gap-2 px-3.5 py-2.5 ${isWide ? "basis-full" : basis}`}
    >
      <View className="shrink grow">
        <Text variant="detail" color="quiet">
          {label}
        </Text>
        <View className="min-h-6 flex-row flex-wrap items-baseline gap-x-1.5">
          <Text variant="section">{value}</Text>
          {detail ? (
            <Text variant="detail" color="quiet">
              {detail}
            </Text>
          ) : null}
        </View>
      </View>
      {children}
    </Card>
  );
}

export function CountdownGlance() {
  const { t } = useTranslation();
  const today = useToday();
  const exam = useExam();
  const days = daysLeft(exam, today);
  // The second exam day goes by its own date.
  const date = days === 0 ? today : exam.date;
  const label = `${exam.track} · ${formatExamDate({ ...exam, date }, today)}`;
  if (days < 0) {
    return (
      <Glance tone="blue" label={label} value={t("home.countdown.passed")}>
        <ChangeDateButton label={t("home.countdown.changeDate")} />
      </Glance>
    );
  }
  const value = days === 0 ? t("home.countdown.exam") : t("home.countdown.left", { days });
  return <Glance tone="blue" label={label} value={value} isLong={exam.estimated} />;
}

/** `undefined` while the plan is being read, and `null` for a day without tasks. */
export function ProgressGlance({ progress }: { progress: Progress | null | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const day = useToday();
  const none = progress === null ? t("home.progress.none") : "";
  return (
    <Glance
      tone="green"
      label={t("home.progress.title")}
      value={progress ? t("home.progress.percent", progress) : none}
      detail={progress ? t("home.progress.detail", progress) : undefined}
      onPress={() => navigation.navigate("Tabs", { screen: "Plan", params: { day } })}
    />
  );
}
