import { partOfDay } from "@gunbegun/domain/days";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ActivityBell } from "@/components/activity/activity-bell";
import { StudentDay } from "@/components/home/student-day";
import { TeacherDay } from "@/components/home/teacher-day";
import { SupportButton } from "@/components/support/support-button";
import { Later } from "@/components/ui/later";
import { Body, TabScreen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useUser } from "@/hooks/account/use-user";
import { formatDayAndWeekday } from "@/locales/format";
import { useClock, useToday } from "@/stores/clock-store";

export function HomeScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const part = useClock(({ hour }) => partOfDay(hour));
  const Day = useUser().role === "teacher" ? TeacherDay : StudentDay;
  return (
    <TabScreen
      title={t(`home.greeting.${part}`)}
      actions={
        <Later>
          <ActivityBell />
        </Later>
      }
    >
      <Body>
        <View className="-mb-2 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="detail" color="quiet">
            {formatDayAndWeekday(today)}
          </Text>
          <SupportButton />
        </View>
        <Day />
      </Body>
    </TabScreen>
  );
}
