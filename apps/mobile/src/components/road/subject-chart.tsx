import type { SubjectPair } from "@gunbegun/domain/road/study-log";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { subjectTone } from "@/constants/subjects";
import { useColors, useTone } from "@/hooks/use-theme";
import { formatMinutes } from "@/locales/format";

import { describeMinutes } from "./describe-minutes";

function Bar({ share, height, color }: { share: number; height: number; color: string }) {
  if (share === 0) return null;
  return (
    <Svg width="100%" height={height}>
      <Rect width={`${Math.max(2, 100 * share)}%`} height={height} rx={height / 2} fill={color} />
    </Svg>
  );
}

function SubjectBars({ subject, minutes, before, scale }: SubjectPair & { scale: number }) {
  const { t } = useTranslation();
  const { outline } = useColors();
  const { fill } = useTone(subjectTone(subject));
  const name = subject ?? t("road.week.noSubject");
  return (
    <View
      accessible
      role="img"
      aria-label={describeMinutes(name, minutes, before)}
      className="gap-1"
    >
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label" className="shrink">
          {name}
        </Text>
        {minutes > 0 && <Text variant="label">{formatMinutes(minutes)}</Text>}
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

export function SubjectChart({ subjects }: { subjects: readonly SubjectPair[] }) {
  const scale = Math.max(...subjects.flatMap(({ minutes, before }) => [minutes, before]));
  return (
    <Card className="gap-4">
      {subjects.map((pair) => (
        <SubjectBars key={pair.subject ?? ""} {...pair} scale={scale} />
      ))}
    </Card>
  );
}
