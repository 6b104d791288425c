import { addDays, mondayOf, type Day } from "@gunbegun/domain/days";
import {
  useNavigation,
  type NavigationProp,
  type StaticScreenProps,
} from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { WeekPicture } from "@/components/road/week-picture";
import { WeekQuotes } from "@/components/road/week-quotes";
import { weekTitle } from "@/components/road/week-title";
import { WeeklyAim } from "@/components/road/weekly-aim";
import { Pager } from "@/components/ui/pager";
import { Body, StackScreen } from "@/components/ui/screen";
import { useToday } from "@/stores/clock-store";

export function WeekScreen({ route }: StaticScreenProps<{ day?: Day } | undefined>) {
  const { t } = useTranslation();
  const today = useToday();
  const navigation = useNavigation<NavigationProp<ReactNavigation.RootParamList, "Week">>();
  const asked = route.params?.day ?? today;
  const monday = mondayOf(asked < today ? asked : today);
  return (
    <StackScreen title={t("road.week.title")}>
      <Body>
        <Pager
          title={weekTitle(monday, today)}
          previousLabel={t("road.week.previous")}
          nextLabel={t("road.week.next")}
          isLast={monday >= mondayOf(today)}
          onTurn={(direction) => navigation.setParams({ day: addDays(monday, 7 * direction) })}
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
