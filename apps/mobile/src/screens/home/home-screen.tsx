import { countdownTo } from "@gunbegun/domain/home/countdown";
import { partOfDay } from "@gunbegun/domain/home/home";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ActivityBell } from "@/components/activity/activity-bell";
import { StudentDay } from "@/components/home/student-day";
import { TeacherDay } from "@/components/home/teacher-day";
import { SupportButton } from "@/components/support/support-button";
import { IconButton } from "@/components/ui/icon-button";
import { Later } from "@/components/ui/later";
import { Pill } from "@/components/ui/pill";
import { Body, TabScreen } from "@/components/ui/screen";
import { useUser } from "@/hooks/account/use-user";
import { useExam } from "@/hooks/home/use-exam";
import { useScheme } from "@/hooks/use-theme";
import { formatDayAndWeekday } from "@/locales/format";
import { useClock, useToday } from "@/stores/clock-store";
import { chooseTheme } from "@/stores/settings/theme-store";

const OTHER_SCHEME = {
  light: { scheme: "dark", icon: "moon-outline" },
  dark: { scheme: "light", icon: "sunny-outline" },
} as const;

function HeaderActions() {
  const { t } = useTranslation();
  const scheme = useScheme();
  const other = OTHER_SCHEME[scheme];
  return (
    <>
      <IconButton
        icon={other.icon}
        label={t(`home.theme.${scheme}`)}
        onPress={() => chooseTheme(other.scheme)}
      />
      <Later>
        <ActivityBell />
      </Later>
    </>
  );
}

export function HomeScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const part = useClock(({ hour }) => partOfDay(hour));
  const countdown = countdownTo(useExam(), today);
  const Day = useUser().role === "teacher" ? TeacherDay : StudentDay;
  return (
    <TabScreen title={t(`home.greeting.${part}`)} actions={<HeaderActions />}>
      <Body>
        <View className="-mb-1.5 flex-row flex-wrap items-center justify-between gap-x-2">
          <Pill label={formatDayAndWeekday(today)} />
          <SupportButton />
        </View>
        <Day countdown={countdown} />
      </Body>
    </TabScreen>
  );
}
