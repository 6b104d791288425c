import type { Day } from "@gunbegun/domain/days";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { useClosing } from "@/hooks/home/use-closing";
import { useToday } from "@/stores/clock-store";

import { CloseDaySheet } from "./close-day-sheet";
import { emphasised, PromptCard } from "./prompt-card";
import { QuietCard } from "./quiet-card";

type Props = { day: Day | null; isMain: boolean; showsQuietCard: boolean };

/** Closing the day: the offer, the sheet, and what comes after it. */
export function Closing({ day, isMain, showsQuietCard }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { openDay, setOpenDay, finish, offer, closedDay, dismissOffer } = useClosing();

  function share() {
    dismissOffer();
    navigation.navigate("Compose", { summary: closedDay });
  }

  return (
    <>
      {day && (
        <PromptCard icon="moon-outline" tone="violet" body={t("home.close.offer")}>
          <Button
            {...emphasised(isMain)}
            label={t(day === today ? "home.close.today" : "home.close.yesterday")}
            onPress={() => setOpenDay(day)}
          />
        </PromptCard>
      )}
      {offer === "support" && !showsQuietCard && <QuietCard onDismiss={dismissOffer} />}
      {offer === "share" && (
        <PromptCard
          icon="people-outline"
          tone="violet"
          title={t("home.close.closed")}
          body={t("home.close.shareOffer")}
        >
          <View className="flex-row flex-wrap gap-2">
            <Button small variant="outline" label={t("home.close.share")} onPress={share} />
            <Button small variant="ghost" label={t("home.quiet.dismiss")} onPress={dismissOffer} />
          </View>
        </PromptCard>
      )}
      {openDay && <CloseDaySheet day={openDay} onDone={finish} onClose={() => setOpenDay(null)} />}
    </>
  );
}
