import type { Task } from "@gunbegun/domain/plan/task";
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
import { useTimer } from "@/hooks/timer/use-timer";
import { useTodaysQuote } from "@/hooks/use-config";
import { useStored } from "@/hooks/use-stored";
import { settingsShelf } from "@/stores/settings/settings-store";
import { sendToTimer } from "@/stores/timer-store";

type Props = { timer: Timer; task: Task | undefined; settings: TimerSettings };

function Pomodoro({ timer, task, settings }: Props) {
  const { t } = useTranslation();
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
  const state = useTimer();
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
      {state && settings ? <Pomodoro {...state} settings={settings} /> : <Spinner />}
      {isSetting && state && settings && (
        <TimerSettingsSheet
          settings={settings}
          timer={state.timer}
          onClose={() => setSetting(false)}
        />
      )}
    </StackScreen>
  );
}
