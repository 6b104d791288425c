import { parseInRange } from "@gunbegun/domain/range";
import { TIMER_RANGES, type TimerSettings } from "@gunbegun/domain/timer/settings";
import type { Timer } from "@gunbegun/domain/timer/timer";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Stepper } from "@/components/ui/stepper";
import { Text } from "@/components/ui/text";
import { changeSettings } from "@/stores/settings/settings-store";
import { sendToTimer } from "@/stores/timer-store";

const NAMES = ["focusMin", "shortMin", "longMin", "roundsBeforeLong"] as const;

type Name = keyof TimerSettings;
type Props = { settings: TimerSettings; timer: Timer; onClose: () => void };

/** Closing the sheet in any way keeps what is valid; only Save insists that all of it is. */
export function TimerSettingsSheet({ settings, timer, onClose }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<Partial<Record<Name, string>>>({});
  const textOf = (name: Name) => typed[name] ?? String(settings[name]);
  const valueOf = (name: Name) => parseInRange(textOf(name), TIMER_RANGES[name]);

  const { run, ownMinutes: minutes } = timer;
  const note = run
    ? t("timer.settings.nextRound")
    : minutes !== null && t("timer.settings.ownLength", { minutes });

  function save() {
    void changeSettings(
      Object.fromEntries(NAMES.map((name) => [name, valueOf(name) ?? settings[name]])),
    );
    if (typed.focusMin !== undefined && valueOf("focusMin") !== null)
      void sendToTimer({ type: "use-settings" });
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
      {note && (
        <Text variant="detail" color="quiet">
          {note}
        </Text>
      )}
    </Sheet>
  );
}
