import type { HomeView } from "@gunbegun/domain/home/home";
import { isTicking } from "@gunbegun/domain/timer/timer";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { useStart } from "@/hooks/home/use-start";
import { useStored } from "@/hooks/use-stored";
import { timerShelf } from "@/stores/timer-store";

import { PromptCard } from "./prompt-card";

/** The main actions that have no card of their own at other times. */
export function MainCard({ home }: { home: HomeView }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startGently } = useStart();
  const timer = useStored(timerShelf);
  switch (home.main) {
    case "round":
      return (
        <PromptCard
          icon="timer-outline"
          tone="amber"
          title={t(timer && isTicking(timer) ? "home.round.running" : "home.round.paused")}
        >
          <Button label={t("home.round.open")} onPress={() => navigation.navigate("Pomodoro")} />
        </PromptCard>
      );
    case "return":
      return (
        <PromptCard
          icon="sunny-outline"
          tone="amber"
          title={t("home.return.title")}
          body={t("home.return.body")}
        >
          <Button
            icon="play"
            label={t("home.return.start")}
            onPress={() => startGently(home.gentleStart)}
          />
        </PromptCard>
      );
    case "rest":
      return (
        <PromptCard
          icon="cafe-outline"
          tone="violet"
          title={t("home.rest.title")}
          body={t(home.isClosed ? "home.rest.closed" : "home.rest.open")}
        />
      );
    default:
      return null;
  }
}
