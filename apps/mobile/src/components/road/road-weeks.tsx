import type { RoadDay, Stretch } from "@gunbegun/domain/road/road";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useTone } from "@/hooks/use-theme";
import { formatFullDate } from "@/locales/format";
import { useToday } from "@/stores/clock-store";

import { describeSun } from "./describe";
import { SunMark } from "./sun-mark";

type Look = {
  /** The suns are not drawn before they are known. */
  isRead: boolean;
  isNumbered?: boolean;
};

function Mark({ day, sun, isExam, hasMilestone, isRead, isNumbered }: RoadDay & Look) {
  const today = useToday();
  return (
    <>
      <View className="h-8 w-8 items-center justify-center">
        {isExam && sun === 0 ? (
          <Icon name="school" size={20} tone="blue" />
        ) : (
          isRead && <SunMark sun={sun} isOpen={day >= today} />
        )}
      </View>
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
}

const CELL = "min-h-11 flex-1 items-center justify-center rounded-2xl border py-0.5";

/** A day that has come opens its page. */
function Cell(props: RoadDay & Look) {
  const { day, sun, isExam, hasMilestone } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  if (day > today) {
    return (
      <View aria-hidden className={`${CELL} border-transparent`}>
        <Mark {...props} />
      </View>
    );
  }
  const label = [
    formatFullDate(day),
    isExam && t("road.examDay"),
    (sun > 0 || !isExam) && describeSun(sun, day === today),
    hasMilestone && t("road.milestone.here"),
  ];
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("RoadDay", { day })}
      className={`${CELL} ${day === today ? "border-ink" : "border-transparent"}`}
    >
      <Mark {...props} />
    </Touchable>
  );
}

/** The part of a week that has been walked lies on a band, which a day of rest does not break. */
function Band({ week }: { week: Stretch["weeks"][number] }) {
  const today = useToday();
  const { fill } = useTone("amber");
  const walked = week.filter((each) => each && each.day <= today).length;
  if (walked === 0) return null;
  return (
    <View
      className="absolute inset-y-0 rounded-2xl opacity-10"
      style={{
        left: `${(100 * week.findIndex(Boolean)) / 7}%`,
        width: `${(100 * walked) / 7}%`,
        backgroundColor: fill,
      }}
    />
  );
}

export function RoadWeeks({ weeks, ...look }: Pick<Stretch, "weeks"> & Look) {
  return (
    <View className="gap-1">
      {weeks.map((week, row) => (
        <View key={row} className="flex-row">
          <Band week={week} />
          {week.map((day, column) =>
            day ? (
              <Cell key={column} {...day} {...look} />
            ) : (
              <View key={column} className={`${CELL} border-transparent`} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}
