import type { Day } from "@gunbegun/domain/days";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { useToday } from "@/stores/clock-store";

import { PromptCard } from "./prompt";

type Props = { day: Day; onPress: (day: Day) => void };

export function CloseButton({ day, onPress, quiet }: Props & { quiet?: boolean }) {
  const { t } = useTranslation();
  return (
    <Button
      small={quiet}
      variant={quiet ? "outline" : "primary"}
      icon="moon-outline"
      label={t(day === useToday() ? "home.close.today" : "home.close.yesterday")}
      onPress={() => onPress(day)}
    />
  );
}

/** Offered once a day has been closed. */
export function ShareOffer({ day, onDismiss }: { day: Day; onDismiss: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isToday = day === useToday();

  function share() {
    onDismiss();
    navigation.navigate("Compose", { summary: day });
  }

  return (
    <PromptCard
      icon="people-outline"
      tone="violet"
      title={t(isToday ? "home.close.closedToday" : "home.close.closedYesterday")}
      body={t("home.close.shareOffer")}
    >
      <Button small variant="outline" label={t("home.close.share")} onPress={share} />
      <Button small variant="ghost" label={t("home.quiet.dismiss")} onPress={onDismiss} />
    </PromptCard>
  );
}
