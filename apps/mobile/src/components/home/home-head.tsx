import { partOfDay } from "@gunbegun/domain/days";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { formatDayAndWeekday } from "@/locales/format";
import { useClock, useToday } from "@/stores/clock-store";

export function useGreeting(): string {
  const { t } = useTranslation();
  return t(`home.greeting.${useClock(({ hour }) => partOfDay(hour))}`);
}

/** Today's date, with room for a button at the end of its line. */
export function DateLine({ children }: { children?: ReactNode }) {
  return (
    <View className="-mb-2 min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-2">
      <Text variant="detail" color="quiet">
        {formatDayAndWeekday(useToday())}
      </Text>
      {children}
    </View>
  );
}
