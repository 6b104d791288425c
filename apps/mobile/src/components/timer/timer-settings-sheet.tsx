import { parseInRange } from "@gunbegun/domain/range";
import { TIMER_RANGES, type TimerSettings } from "@gunbegun/domain/timer/settings";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Stepper } from "@/components/ui/stepper";
import { Text } from "@/components/ui/text";
import { changeSettings } from "@/stores/settings/settings-store";

const NAMES = ["focusMin", "shortMin", "longMin", "roundsBeforeLong"] as const;

type Name = keyof TimerSettings;
type Props = { settings: TimerSettings; isRunning: boolean; onClose: () => void };

/** Closing the sheet in any way keeps what is valid; only Save insists that all of it is. */
export function TimerSettingsSheet({ settings, isRunning, onClose }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<Partial<Record<Name, string>>>({});
  const textOf = (name: Name) => typed[name] ?? String(settings[name]);
  const valueOf = (name: Name) => parseInRange(textOf(name), TIMER_RANGES[name]);

  function save() {
    void changeSettings(
      Object.fromEntries(NAMES.map((name) => [name, valueOf(name) ?? settings[name]])),
    );
    onClose();
  }

  return (
    <Sheet
      title={t("timer.settings.title")}
      onClose={save}
      footer={
        <Button
          label={t("common.save")}
          disabled={NAMES.some((name) => valueOf(name) === null)}
          onPress={save}
        />
      }
    >
      {NAMES.map((name) => (
        <Stepper
          key={name}
          label={t(`timer.settings.${name}`)}
          range={TIMER_RANGES[name]}
          value={textOf(name)}
          onChange={(text) => setTyped({ ...typed, [name]: text })}
        />
      ))}
      {isRunning && (
        <Text variant="detail" color="quiet">
          {t("timer.settings.nextRound")}
        </Text>
      )}
    </Sheet>
  );
}
