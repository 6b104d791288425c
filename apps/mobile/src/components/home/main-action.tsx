import type { Day } from "@gunbegun/domain/days";
import type { HomeView } from "@gunbegun/domain/home/home";
import { isTicking } from "@gunbegun/domain/timer/timer";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { LeadingStep } from "@/components/quote/todays-step";
import { Button } from "@/components/ui/button";
import { useStart } from "@/hooks/home/use-start";
import { useStored } from "@/hooks/use-stored";
import { timerShelf } from "@/stores/timer-store";

import { CloseButton } from "./closing";
import { Prompt } from "./prompt";
import { NextTask } from "./up-next";

type Props = { home: HomeView; onClose: (day: Day) => void };

/** The one thing that Home suggests, always in the same place: under the quote. */
export function MainAction({ home, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startGently } = useStart();
  const timer = useStored(timerShelf);
  switch (home.main) {
    case "round":
      return (
        <>
          <Prompt
            title={t(timer && isTicking(timer) ? "home.round.running" : "home.round.paused")}
          />
          <Button label={t("home.round.open")} onPress={() => navigation.navigate("Pomodoro")} />
        </>
      );
    case "return":
      return (
        <>
          <Prompt title={t("home.return.title")} body={t("home.return.body")} />
          <Button
            icon="play"
            label={t("home.return.start")}
            onPress={() => startGently(home.gentleStart)}
          />
        </>
      );
    case "step":
      return <LeadingStep />;
    case "task":
      return home.next && <NextTask task={home.next} />;
    case "close":
      return (
        <>
          <Prompt title={t("home.close.offer")} body={t("home.close.offerBody")} />
          {home.dayToClose && <CloseButton day={home.dayToClose} onPress={onClose} />}
        </>
      );
    case "rest":
      return (
        <Prompt title={t(`home.rest.${home.rest}.title`)} body={t(`home.rest.${home.rest}.body`)} />
      );
  }
}
