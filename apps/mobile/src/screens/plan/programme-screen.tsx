import { addDays, mondayOf, type Day } from "@gunbegun/domain/days";
import { fromNowOn } from "@gunbegun/domain/plan/routine";
import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { PlanSheet, type OpenSheet } from "@/components/plan/plan-sheet";
import { RestCard, RestSheet } from "@/components/plan/rests";
import { WeekTasks } from "@/components/plan/week-tasks";
import { weekTitle } from "@/components/road/week-title";
import { Button } from "@/components/ui/button";
import { Pager } from "@/components/ui/pager";
import { StackScreen } from "@/components/ui/screen";
import { useRests } from "@/hooks/plan/use-routines";
import { useToday } from "@/stores/clock-store";

/** A week's tasks in one list, with what changes many of them at once. */
export function ProgrammeScreen({ route }: StaticScreenProps<{ day?: Day } | undefined>) {
  const { t } = useTranslation();
  const today = useToday();
  const [day, setDay] = useState(route.params?.day ?? today);
  const [sheet, setSheet] = useState<OpenSheet | "rest" | null>(null);
  const { rests, hasRoutines } = useRests();
  const close = () => setSheet(null);
  const head = (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          small
          variant="outline"
          icon="clipboard-outline"
          label={t("plan.programme.paste")}
          onPress={() => setSheet({ kind: "programme", day: fromNowOn(mondayOf(day), today) })}
        />
        {hasRoutines && (
          <Button
            small
            variant="outline"
            icon="cafe-outline"
            label={t("plan.rest.title")}
            onPress={() => setSheet("rest")}
          />
        )}
      </View>
      {rests.map((rest) => (
        <RestCard key={rest.from + rest.until} rest={rest} />
      ))}
      {/* The list stands outside the pager, since its rows have a swipe of their own. */}
      <Pager
        title={weekTitle(day, today)}
        previousLabel={t("road.week.previous")}
        nextLabel={t("road.week.next")}
        onTurn={(direction) => setDay(addDays(day, 7 * direction))}
      />
    </>
  );
  return (
    <StackScreen title={t("plan.week.title")}>
      <GestureHandlerRootView>
        <WeekTasks day={day} head={head} onOpen={setSheet} />
      </GestureHandlerRootView>
      {sheet === "rest" ? (
        <RestSheet onClose={close} />
      ) : (
        sheet && <PlanSheet open={sheet} onClose={close} />
      )}
    </StackScreen>
  );
}
