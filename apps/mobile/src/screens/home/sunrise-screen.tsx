import type { Day } from "@gunbegun/domain/days";
import { sunriseOn } from "@gunbegun/domain/home/sunrise";
import { sunOf } from "@gunbegun/domain/road/sun";
import type { StaticScreenProps } from "@react-navigation/native";
import { useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SunriseActions } from "@/components/home/sunrise-actions";
import { SunriseCards } from "@/components/home/sunrise-cards";
import { SunriseSky } from "@/components/home/sunrise-sky";
import { FormScroll } from "@/components/ui/form-scroll";
import { useStudy } from "@/hooks/use-study";
import { haptics } from "@/services/haptics";
import { useToday } from "@/stores/clock-store";

/** "Gün doğdu": joins the day's first work to the people who did the same, and to what comes next. */
export function SunriseScreen({ route }: StaticScreenProps<{ day: Day | undefined }>) {
  const today = useToday();
  const day = route.params.day ?? today;
  const study = useStudy([day]);
  const sunrise = study && sunriseOn(study, day);
  const { bottom } = useSafeAreaInsets();
  useEffect(() => void haptics.success(), []);
  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: bottom }}>
      <FormScroll
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <SunriseSky sun={study && sunOf(study, day)} sunrise={sunrise} />
        {sunrise && <SunriseCards sunrise={sunrise} />}
      </FormScroll>
      <SunriseActions />
    </View>
  );
}
