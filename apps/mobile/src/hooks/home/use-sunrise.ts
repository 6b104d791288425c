import { livedDays } from "@gunbegun/domain/days";
import { dayToGreet } from "@gunbegun/domain/home/sunrise";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useStored } from "@/hooks/use-stored";
import { useStudy } from "@/hooks/use-study";
import { useClock } from "@/stores/clock-store";
import { markGreeted, visitsShelf } from "@/stores/home/visits-store";
import { timerShelf } from "@/stores/timer-store";

/** Opens "Gün doğdu" when it is due. Only Home and the timer call it, so it breaks into nothing. */
export function useSunrise(isBusy = false): void {
  const navigation = useNavigation();
  const { today, hour } = useClock();
  const study = useStudy(livedDays(today, hour));
  const timer = useStored(timerShelf);
  const visits = useStored(visitsShelf);
  const isInView = useIsFocused();
  const day =
    study &&
    timer &&
    visits &&
    dayToGreet({ today, hour, study, timer, greetedOn: visits.greetedOn });

  useEffect(() => {
    if (!day || !isInView || isBusy) return;
    void markGreeted(day);
    navigation.navigate("Sunrise", { day });
  }, [day, isInView, isBusy, navigation]);
}
