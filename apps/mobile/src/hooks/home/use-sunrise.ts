import { livedDays } from "@gunbegun/domain/days";
import { dayToGreet } from "@gunbegun/domain/home/sunrise";
import { useIsFocused, useNavigation, useRoute } from "@react-navigation/native";
import { useEffect } from "react";

import { useStored } from "@/hooks/use-stored";
import { useStudy } from "@/hooks/use-study";
import { whenNoSheetIsOpen } from "@/services/open-sheets";
import { useClock } from "@/stores/clock-store";
import { markGreeted, visitsShelf } from "@/stores/home/visits-store";
import { sendToTimer, timerShelf } from "@/stores/timer-store";

/** Opens "Gün doğdu" when it is due. Only Home and the timer call it, so it breaks into nothing. */
export function useSunrise(): void {
  const navigation = useNavigation();
  const { today, hour } = useClock();
  const study = useStudy(livedDays(today, hour));
  const timer = useStored(timerShelf);
  const visits = useStored(visitsShelf);
  const isInView = useIsFocused();
  const isOnTimer = useRoute().name === "Pomodoro";
  const day =
    study &&
    timer &&
    visits &&
    dayToGreet({ today, hour, study, timer, greetedOn: visits.greetedOn });

  useEffect(() => {
    if (!day || !isInView) return;
    return whenNoSheetIsOpen(() => {
      void markGreeted(day);
      // The bar above the tabs would only say again that the round has ended.
      if (!isOnTimer) void sendToTimer({ type: "dismiss" });
      navigation.navigate("Sunrise", { day });
    });
  }, [day, isInView, isOnTimer, navigation]);
}
