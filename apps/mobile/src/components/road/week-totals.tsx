import type { WeekSummary } from "@gunbegun/domain/road/week";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { Tone } from "@/constants/theme";
import { formatMinutes } from "@/locales/format";

import { describeAmounts, describeDays } from "./describe";

type Props = {
  week: WeekSummary;
  before: WeekSummary;
  /** Only for the running week: an earlier one is never held against an aim. */
  aim?: number;
};

type TotalProps = { label: string; value: string; note: string | false; tone: Tone };

function Total({ label, value, note, tone }: TotalProps) {
  return (
    <Card tone={tone} className="grow basis-[8rem] gap-1">
      <Text variant="detail" color="quiet">
        {label}
      </Text>
      <Text variant="quote">{value}</Text>
      {note && (
        <Text variant="detail" color="quiet">
          {note}
        </Text>
      )}
    </Card>
  );
}

export function WeekTotals({ week, before, aim }: Props) {
  const { t } = useTranslation();
  const days = (value: number) => describeAmounts({ days: value });
  const questions = (value: number) => describeAmounts({ questions: value });
  const earlier = (amount: number, format: (amount: number) => string) =>
    amount > 0 && t("road.week.beforeWas", { value: format(amount) });
  const hasMetAim = aim !== undefined && week.daysStudied >= aim;
  return (
    <View className="flex-row flex-wrap gap-3">
      {week.daysStudied > 0 && (
        <Total
          tone="amber"
          label={t("road.week.rhythm")}
          value={describeDays(week.daysStudied, aim)}
          note={hasMetAim ? t("road.week.aimMet") : earlier(before.daysStudied, days)}
        />
      )}
      {week.questions > 0 && (
        <Total
          tone="green"
          label={t("road.week.solved")}
          value={questions(week.questions)}
          note={earlier(before.questions, questions)}
        />
      )}
      {week.minutes > 0 && (
        <Total
          tone="blue"
          label={t("road.week.time")}
          value={formatMinutes(week.minutes)}
          note={earlier(before.minutes, formatMinutes)}
        />
      )}
    </View>
  );
}
