import type { TimerSettings } from "@gunbegun/domain/timer/settings";
import { isFocusing, PHASES, type Timer } from "@gunbegun/domain/timer/timer";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MusicBar } from "@/components/music/music-bar";
import { ExactAlarmOffer } from "@/components/settings/exact-alarm-offer";
import { FinishedCard } from "@/components/timer/finished-card";
import { TaskLink } from "@/components/timer/task-link";
import { TimerControls } from "@/components/timer/timer-controls";
import { TimerDial } from "@/components/timer/timer-dial";
import { TimerSettingsSheet } from "@/components/timer/timer-settings-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { Spinner } from "@/components/ui/notice";
import { Body, StackScreen } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { Text } from "@/components/ui/text";
import { useLinkedTask } from "@/hooks/timer/use-timer";
import { useTodaysQuote } from "@/hooks/use-config";
import { useStored } from "@/hooks/use-stored";
import { settingsShelf } from "@/stores/settings/settings-store";
import { sendToTimer, timerShelf } from "@/stores/timer-store";

function Pomodoro({ timer, settings }: { timer: Timer; settings: TimerSettings }) {
  const { t } = useTranslation();
  const task = useLinkedTask(timer);
  const quote = useTodaysQuote();
  return (
    <Body>
      <Segmented
        label={t("timer.phase")}
        options={PHASES.map((value) => ({ value, label: t(`timer.phases.${value}`) }))}
        value={timer.phase}
        locked={isFocusing(timer)}
        onChange={(phase) => sendToTimer({ type: "choose", phase })}
      />
      {timer.justCompleted && <FinishedCard day={timer.justCompleted} task={task} />}
      <TimerDial timer={timer} settings={settings} />
      <TaskLink task={task} />
      <TimerControls timer={timer} />
      <Text color="quiet" className="px-2 py-3 text-center">
        {quote.text}
      </Text>
      <MusicBar />
      <ExactAlarmOffer />
    </Body>
  );
}

export function PomodoroScreen() {
  const { t } = useTranslation();
  const timer = useStored(timerShelf);
  const settings = useStored(settingsShelf);
  const [isSetting, setSetting] = useState(false);
  return (
    <StackScreen
      title={t("timer.title")}
      actions={
        <IconButton
          icon="options-outline"
          label={t("timer.settings.title")}
          onPress={() => setSetting(true)}
        />
      }
    >
      {timer && settings ? <Pomodoro timer={timer} settings={settings} /> : <Spinner />}
      {isSetting && settings && (
        <TimerSettingsSheet
          settings={settings}
          isRunning={Boolean(timer?.run)}
          onClose={() => setSetting(false)}
        />
      )}
    </StackScreen>
  );
}
