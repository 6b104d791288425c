import { daysLeft } from "@gunbegun/domain/countdown";
import { weekdayOf } from "@gunbegun/domain/days";
import type { WeekSummary } from "@gunbegun/domain/road/week";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useExam } from "@/hooks/home/use-exam";
import { weekdayName } from "@/locales/format";
import { useToday } from "@/stores/clock-store";

import { SunMark } from "./sun-mark";

/** A week's seven suns over the names of its days. */
export function WeekSuns({ week }: { week: WeekSummary }) {
  const today = useToday();
  const exam = useExam();
  return (
    <View aria-hidden className="flex-row justify-between">
      {week.days.map(({ day, sun }) => (
        <View key={day} className="items-center">
          {sun === 0 && daysLeft(exam, day) === 0 ? (
            <View className="h-9 w-9 items-center justify-center">
              <Icon name="school" size={20} tone="blue" />
            </View>
          ) : (
            <SunMark sun={sun} isOpen={day >= today} size={36} />
          )}
          <Text
            variant="fixed"
            color={day === today ? "ink" : "quiet"}
            style={day === today && { fontWeight: "700" }}
          >
            {weekdayName(weekdayOf(day), "abbreviated")}
          </Text>
        </View>
      ))}
    </View>
  );
}
