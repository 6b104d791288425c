import { parseInRange } from "@gunbegun/domain/range";
import { WEEKLY_AIM_RANGE } from "@gunbegun/domain/road/week";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Stepper } from "@/components/ui/stepper";
import { Text } from "@/components/ui/text";
import { useWeeklyAim } from "@/hooks/road/use-weekly-aim";
import { changeSettings } from "@/stores/settings/settings-store";

export function WeeklyAim() {
  const { t } = useTranslation();
  const aim = useWeeklyAim();
  const [slip, setSlip] = useState<string | null>(null);
  if (aim === undefined) return null;

  function change(typed: string) {
    const weeklyAim = parseInRange(typed, WEEKLY_AIM_RANGE);
    setSlip(weeklyAim === null ? typed : null);
    if (weeklyAim !== null) void changeSettings({ weeklyAim });
  }

  return (
    <Section title={t("road.week.aim")}>
      <Card className="gap-2">
        <Stepper
          label={t("road.week.aimDays")}
          range={WEEKLY_AIM_RANGE}
          value={slip ?? String(aim)}
          onChange={change}
        />
        <Text variant="detail" color="quiet">
          {t("road.week.aimHint")}
        </Text>
      </Card>
    </Section>
  );
}
