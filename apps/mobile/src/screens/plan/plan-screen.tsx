import { mondayOf, monthOf, type Day } from "@gunbegun/domain/days";
import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { DayTasks } from "@/components/plan/day-tasks";
import { PlanMonth, PlanWeek } from "@/components/plan/plan-calendar";
import { PlanSheet, type OpenSheet } from "@/components/plan/plan-sheet";
import { SortList } from "@/components/plan/sort-list";
import { Button } from "@/components/ui/button";
import { Fab } from "@/components/ui/fab";
import { IconButton } from "@/components/ui/icon-button";
import { Body, TabScreen } from "@/components/ui/screen";
import { useChosenDay } from "@/hooks/plan/use-plan";
import { useToday } from "@/stores/clock-store";

/** On a shorter display, a whole month would leave room for only a task or two. */
const ROOM_FOR_A_MONTH = 700;

export function PlanScreen({ route }: StaticScreenProps<{ day?: Day } | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { day, page, choose, turnTo } = useChosenDay(route.params?.day);
  const { height, fontScale } = useWindowDimensions();
  const [showsMonth, setShowsMonth] = useState(height / fontScale >= ROOM_FOR_A_MONTH);
  const [isSorting, setSorting] = useState(false);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const Calendar = showsMonth ? PlanMonth : PlanWeek;
  const pageOf = showsMonth ? monthOf : mondayOf;
  const isAway = day !== today || pageOf(page) !== pageOf(today);

  const actions = isSorting ? (
    <Button small label={t("plan.sort.end")} onPress={() => setSorting(false)} className="mr-2.5" />
  ) : (
    <>
      {isAway && (
        <Button small variant="ghost" label={t("plan.backToToday")} onPress={() => choose(today)} />
      )}
      <IconButton
        icon="list-outline"
        label={t("plan.week.title")}
        onPress={() => navigation.navigate("Programme", { day })}
      />
      <IconButton
        icon={showsMonth ? "chevron-collapse-outline" : "calendar-outline"}
        label={t(showsMonth ? "plan.showWeek" : "plan.showMonth")}
        onPress={() => setShowsMonth(!showsMonth)}
      />
    </>
  );

  return (
    <TabScreen title={t("common.tabs.Plan")} actions={actions}>
      <GestureHandlerRootView>
        {isSorting ? (
          <SortList day={day} />
        ) : (
          <>
            <Body className="pb-24">
              <Calendar page={page} onTurn={turnTo} chosen={day} onChoose={choose} />
              <DayTasks day={day} onOpen={setSheet} onSort={() => setSorting(true)} />
            </Body>
            <Fab icon="add" label={t("plan.add")} onPress={() => setSheet({ kind: "add", day })} />
          </>
        )}
      </GestureHandlerRootView>
      {sheet && <PlanSheet open={sheet} onClose={() => setSheet(null)} />}
    </TabScreen>
  );
}
