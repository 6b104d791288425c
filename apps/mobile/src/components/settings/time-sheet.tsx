import { clockTime, HOUR_RANGE, MINUTE_RANGE } from "@gunbegun/domain/clock-time";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Stepper } from "@/components/ui/stepper";
import { Text } from "@/components/ui/text";

type Props = { title: string; time: string; onSave: (time: string) => void; onClose: () => void };

/** Two steppers, which a thumb, a keyboard and a screen reader can all work. */
export function TimeSheet({ title, time, onSave, onClose }: Props) {
  const { t } = useTranslation();
  const [hour, setHour] = useState(String(Number(time.slice(0, 2))));
  const [minute, setMinute] = useState(String(Number(time.slice(3))));
  const chosen = clockTime(hour, minute);
  const save = (
    <Button label={t("common.save")} disabled={!chosen} onPress={() => chosen && onSave(chosen)} />
  );
  return (
    <Sheet title={title} onClose={onClose} footer={save}>
      <Text aria-live="polite" variant="title" className="text-center">
        {chosen ?? "--:--"}
      </Text>
      <Stepper label={t("settings.time.hour")} range={HOUR_RANGE} value={hour} onChange={setHour} />
      <Stepper
        label={t("settings.time.minute")}
        range={MINUTE_RANGE}
        value={minute}
        onChange={setMinute}
      />
    </Sheet>
  );
}
