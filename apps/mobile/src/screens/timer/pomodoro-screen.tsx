import type { Task } from "@gunbegun/domain/plan/task";
import type { TimerSettings } from "@gunbegun/domain/timer/settings";
import { isFocusing, waitsForAnswer, type Timer } from "@gunbegun/domain/timer/timer";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { StartTogether } from "@/components/circle/start-together";
import { TableCard } from "@/components/circle/table-card";
import { MusicBar } from "@/components/music/music-bar";
import { ExactAlarmOffer } from "@/components/settings/exact-alarm-offer";
import { BreakSwitch } from "@/components/timer/break-switch";
import { FinishedCard } from "@/components/timer/finished-card";
import { ForgottenCard } from "@/components/timer/forgotten-card";
import { ModeSwitch } from "@/components/timer/mode-switch";
import { SittingChoice } from "@/components/timer/sitting-choice";
import { TaskLink } from "@/components/timer/task-link";
import { TimerControls } from "@/components/timer/timer-controls";
import { TimerDial } from "@/components/timer/timer-dial";
import { TimerSettingsSheet } from "@/components/timer/timer-settings-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { Spinner } from "@/components/ui/notice";
import { Body, StackScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useSunrise } from "@/hooks/home/use-sunrise";
import { useExamEnding } from "@/hooks/timer/use-exam-ending";
import { useNewsSeen } from "@/hooks/timer/use-news-seen";
import { useTimer } from "@/hooks/timer/use-timer";
import { useTodaysQuote } from "@/hooks/use-config";
import { useStored } from "@/hooks/use-stored";
import { settingsShelf } from "@/stores/settings/settings-store";

type Props = { timer: Timer; task: Task | undefined; settings: TimerSettings };

function Pomodoro({ timer, task, settings }: Props) {
  const { mode, phase, forgotten, justCompleted } = timer;
  const quote = useTodaysQuote();
  useExamEnding(timer);
  return (
    <Body>
      <ModeSwitch timer={timer} />
      {forgotten && <ForgottenCard run={forgotten} />}
      {justCompleted && (
        <FinishedCard day={justCompleted} task={task} isRound={mode.kind === "rounds"} />
      )}
      {!waitsForAnswer(timer) && (
        <>
          <TimerDial timer={timer} settings={settings} />
          {mode.kind === "exam" ? (
            <SittingChoice chosen={mode.sitting} isRunning={isFocusing(timer)} />
          ) : (
            <TaskLink task={task} />
          )}
          <TimerControls timer={timer} />
          <StartTogether timer={timer} />
          {mode.kind === "rounds" && <TableCard onTimer />}
        </>
      )}
      {phase !== "focus" && <BreakSwitch phase={phase} />}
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
  useSunrise();
  useNewsSeen();
  return (
    <StackScreen
      title={t("timer.title")}
      actions={
        state?.timer.mode.kind === "rounds" && (
          <IconButton
            icon="options-outline"
            label={t("timer.settings.title")}
            onPress={() => setSetting(true)}
          />
        )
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
