import type { Trend } from "@gunbegun/domain/practice-exams/nets";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Circle, Line, Svg } from "@/components/ui/svg";
import { Text } from "@/components/ui/text";
import { useTone } from "@/hooks/use-theme";
import { formatDay } from "@/locales/format";

import { formatNet } from "./format-net";

const HEIGHT = 112;
/** Room for a figure above the highest point, and for the lowest point itself. */
const [TOP, BOTTOM] = [28, 8];
/** The scale spans at least this many nets, so that half a net does not look like a fall. */
const LEAST_SPAN = 10;

export function TrendChart({ points }: Pick<Trend, "points">) {
  const { t } = useTranslation();
  const { fill } = useTone("amber");
  const nets = points.map(({ net }) => net);
  const [low, high] = [Math.min(...nets), Math.max(...nets)];
  const scale = (HEIGHT - TOP - BOTTOM) / Math.max(LEAST_SPAN, high - low);
  const placed = points.map((point, index) => ({
    ...point,
    x: `${(100 * (index + 0.5)) / points.length}%`,
    y: (TOP + HEIGHT - BOTTOM) / 2 - (point.net - (low + high) / 2) * scale,
  }));
  const spoken = points.map(({ day, net }) => `${formatDay(day)} ${formatNet(net)}`).join("; ");
  return (
    <View accessible role="img" aria-label={t("practiceExams.trend.spoken", { points: spoken })}>
      <Svg width="100%" height={HEIGHT}>
        {placed.map(({ id, x, y }, index) => {
          const from = placed[index - 1] ?? { x, y };
          return (
            <Line key={id} x1={from.x} y1={from.y} x2={x} y2={y} stroke={fill} strokeWidth={2} />
          );
        })}
        {placed.map(({ id, x, y }) => (
          <Circle key={id} cx={x} cy={y} r={4.5} fill={fill} />
        ))}
      </Svg>
      <View className="absolute inset-0 flex-row">
        {placed.map(({ id, y, net }) => (
          <Text
            key={id}
            variant="fixed"
            color="quiet"
            className="flex-1 text-center"
            style={{ marginTop: y - TOP + 2 }}
          >
            {formatNet(net)}
          </Text>
        ))}
      </View>
    </View>
  );
}
