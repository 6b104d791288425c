import { needsOnlyTick } from "@gunbegun/domain/quote/step";
import { dueBreak, type TimerEvent } from "@gunbegun/domain/timer/timer";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { useUpNext } from "@/hooks/home/use-up-next";
import { useStored } from "@/hooks/use-stored";
import { settingsShelf } from "@/stores/settings/settings-store";
import { sendToTimer, timerShelf } from "@/stores/timer-store";

/** The break and the next task, one tap each. */
export function SunriseActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const timer = useStored(timerShelf);
  const settings = useStored(settingsShelf);
  const minutes = timer && settings && dueBreak(timer, settings);
  const next = useUpNext();
  const task = next && !needsOnlyTick(next) ? next : undefined;

  function toTimer(event: TimerEvent) {
    void sendToTimer(event);
    // Back to the timer if that is where the student came from, and otherwise in place of this screen.
    navigation.dispatch(StackActions.popTo("Pomodoro"));
  }

  return (
    <View className="gap-2 px-4 pb-4 pt-3">
      {minutes ? (
        <Button
          label={t("home.sunrise.break", { minutes })}
          onPress={() => toTimer({ type: "break" })}
        />
      ) : null}
      {task && (
        <Button
          variant={minutes ? "outline" : "primary"}
          icon="play"
          label={t("home.sunrise.next", { title: task.title })}
          onPress={() => toTimer({ type: "prepare", task })}
        />
      )}
      {!minutes && !task && <Button label={t("common.ok")} onPress={() => navigation.goBack()} />}
    </View>
  );
}
