import type { Day } from "@gunbegun/domain/days";
import type { RoadDay, Stretch } from "@gunbegun/domain/road/road";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useToday } from "@/stores/clock-store";

import { describeRoadDay } from "./describe";
import { SunMark } from "./sun-mark";

type Props = Pick<Stretch, "weeks"> & {
  /** Until then the weeks only keep their room. */
  isRead: boolean;
  isNumbered?: boolean;
};

type CellProps = RoadDay & Pick<Props, "isNumbered"> & { today: Day; onOpen: (day: Day) => void };

const columns = (count: number) => `${(100 * count) / 7}%` as const;

const { cell } = StyleSheet.create({
  cell: { width: columns(1), alignItems: "center", justifyContent: "center" },
});

/** A day that has come opens its page. A screenful holds over sixty, so each is a few views. */
function Cell({ isNumbered, today, onOpen, ...roadDay }: CellProps) {
  const { day, sun, isExam, hasMilestone } = roadDay;
  const mark = (
    <>
      {isExam && sun === 0 ? (
        <View className="h-8 justify-center">
          <Icon name="school" size={20} tone="blue" />
        </View>
      ) : (
        <SunMark sun={sun} isOpen={day >= today} />
      )}
      {isNumbered && (
        <Text variant="fixed" color={day === today ? "ink" : "quiet"}>
          {Number(day.slice(8))}
        </Text>
      )}
      {hasMilestone && (
        <View className="absolute right-0.5 top-0.5">
          <Icon name="flag" size={12} tone="amber" />
        </View>
      )}
    </>
  );
  if (day > today) {
    return (
      <View aria-hidden style={cell} cssInterop={false}>
        {mark}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={describeRoadDay(roadDay, day === today)}
      onPress={() => onOpen(day)}
      style={cell}
      className={day === today ? "rounded-2xl border border-ink" : ""}
    >
      {mark}
    </Touchable>
  );
}

/** The part of a week that has been walked lies on a band, which a day of rest does not break. */
function Band({ from, days }: { from: number; days: number }) {
  return (
    <View
      className="absolute inset-y-0 rounded-2xl bg-accent opacity-10"
      style={{ left: columns(from), width: columns(days) }}
    />
  );
}

export function RoadWeeks({ weeks, isRead, isNumbered }: Props) {
  const navigation = useNavigation();
  const today = useToday();
  const open = (day: Day) => navigation.navigate("RoadDay", { day });
  return (
    <View className="gap-1">
      {weeks.map((week, row) => {
        const from = week.findIndex(Boolean);
        const walked = week.filter((each) => each && each.day <= today).length;
        return (
          <View key={row} className={`flex-row ${isNumbered ? "h-[54px]" : "h-11"}`}>
            {walked > 0 && <Band from={from} days={walked} />}
            {from > 0 && <View style={{ width: columns(from) }} />}
            {isRead &&
              week.map(
                (day, column) =>
                  day && (
                    <Cell
                      key={column}
                      {...day}
                      isNumbered={isNumbered}
                      today={today}
                      onOpen={open}
                    />
                  ),
              )}
          </View>
        );
      })}
    </View>
  );
}
