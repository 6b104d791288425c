import { addDays, mondayOf, type Day } from "@gunbegun/domain/days";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Body, StackScreen } from "@/components/ui/screen";
import { Pager } from "@/components/ui/swipe-area";
import { WeekPicture } from "@/components/week/week-picture";
import { WeekQuotes } from "@/components/week/week-quotes";
import { weekTitle } from "@/components/week/week-title";
import { WeeklyAim } from "@/components/week/weekly-aim";
import { useToday } from "@/stores/clock-store";

export function WeekScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const [monday, setMonday] = useState<Day>(mondayOf(today));
  return (
    <StackScreen title={t("week.title")}>
      <Body>
        <Pager
          title={weekTitle(monday, today)}
          previousLabel={t("week.previous")}
          nextLabel={t("week.next")}
          isLast={monday >= mondayOf(today)}
          onTurn={(direction) => setMonday(addDays(monday, 7 * direction))}
        >
          <View className="gap-3 pt-2">
            <WeekPicture monday={monday} />
            <WeekQuotes monday={monday} />
          </View>
        </Pager>
        <WeeklyAim />
      </Body>
    </StackScreen>
  );
}
