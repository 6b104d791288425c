import { dayAt } from "@gunbegun/domain/days";
import { parseInRange } from "@gunbegun/domain/range";
import type { EndedRun } from "@gunbegun/domain/timer/timer";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Stepper } from "@/components/ui/stepper";
import { Text } from "@/components/ui/text";
import { formatMinutes, formatNearDay } from "@/locales/format";
import { useToday } from "@/stores/clock-store";
import { sendToTimer } from "@/stores/timer-store";

/** An offer of the whole time would be accepted without a thought, so the stepper begins lower. */
const FIRST_GUESS = "60";

/** Asks how much of a stopwatch that ran for hours was study. */
export function ForgottenCard({ run }: { run: EndedRun }) {
  const { t } = useTranslation();
  const today = useToday();
  const [typed, setTyped] = useState(FIRST_GUESS);
  const range = { min: 15, max: run.minutes, step: 15, typedMin: 1 };
  const minutes = parseInRange(typed, range);
  const confirm = (value: number) => void sendToTimer({ type: "confirm", minutes: value });
  const length = formatMinutes(run.minutes);
  return (
    <Card tone="amber" washed className="gap-3">
      <View className="gap-1">
        <Text variant="strong" aria-live="polite">
          {t("timer.forgotten.title")}
        </Text>
        <Text color="quiet">
          {t("timer.forgotten.body", { day: formatNearDay(dayAt(run.startedAt), today), length })}
        </Text>
      </View>
      <Stepper
        label={t("timer.forgotten.minutes")}
        range={range}
        value={typed}
        onChange={setTyped}
      />
      <Button
        label={t("common.save")}
        disabled={minutes === null}
        onPress={() => minutes && confirm(minutes)}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          small
          variant="outline"
          label={t("timer.forgotten.all")}
          onPress={() => confirm(run.minutes)}
          className="grow"
        />
        <Button
          small
          variant="outline"
          label={t("timer.forgotten.none")}
          onPress={() => confirm(0)}
          className="grow"
        />
      </View>
    </Card>
  );
}
