import type { TopicPair } from "@gunbegun/domain/road/week";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { subjectTone } from "@/constants/subjects";
import { useColors, useTone } from "@/hooks/use-theme";
import { formatMinutes } from "@/locales/format";

import { describeAmounts, describeBars, topicName } from "./describe";

function Bar({ share, height, color }: { share: number; height: number; color: string }) {
  if (share === 0) return null;
  const width = `${Math.max(2, 100 * share)}%` as const;
  return <View style={{ width, height, borderRadius: height / 2, backgroundColor: color }} />;
}

function TopicBars({ topic, scale }: { topic: TopicPair; scale: number }) {
  const { minutes, questions, before } = topic;
  const { t } = useTranslation();
  const { outline } = useColors();
  const { fill } = useTone(subjectTone(topic.kind === "subject" ? topic.name : null));
  const name = topicName(topic);
  return (
    <View
      accessible
      role="img"
      aria-label={describeBars(name, { minutes, questions }, before)}
      className="gap-1"
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label" className="shrink">
          {name}
        </Text>
        <Text variant="label" className="shrink">
          {describeAmounts({ minutes, questions })}
        </Text>
      </View>
      <Bar share={minutes / scale} height={10} color={fill} />
      <Bar share={before / scale} height={4} color={outline} />
      {before > 0 && (
        <Text variant="caption" color="quiet">
          {t("road.week.beforeWas", { value: formatMinutes(before) })}
        </Text>
      )}
    </View>
  );
}

export function SubjectChart({ topics }: { topics: readonly TopicPair[] }) {
  const scale = Math.max(1, ...topics.flatMap(({ minutes, before }) => [minutes, before]));
  return (
    <Card className="gap-4">
      {topics.map((topic) => (
        <TopicBars key={topic.key} topic={topic} scale={scale} />
      ))}
    </Card>
  );
}
