import { addDays, type Day } from "@gunbegun/domain/days";
import {
  useNavigation,
  type NavigationProp,
  type StaticScreenProps,
} from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { DayPage } from "@/components/road/day-page";
import { Pager } from "@/components/ui/pager";
import { Body, StackScreen } from "@/components/ui/screen";
import { formatNearDay } from "@/locales/format";
import { useToday } from "@/stores/clock-store";

export function RoadDayScreen({ route }: StaticScreenProps<{ day: Day }>) {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<ReactNavigation.RootParamList, "RoadDay">>();
  const today = useToday();
  // A link may name no date, or a day that has not come.
  const asked: Day | undefined = route.params?.day;
  const day = asked && asked < today ? asked : today;
  return (
    <StackScreen title={t("road.day.title")}>
      <Body>
        <Pager
          title={formatNearDay(day, today)}
          previousLabel={t("road.day.previous")}
          nextLabel={t("road.day.next")}
          isLast={day === today}
          onTurn={(direction) => navigation.setParams({ day: addDays(day, direction) })}
        >
          <DayPage key={day} day={day} />
        </Pager>
      </Body>
    </StackScreen>
  );
}
