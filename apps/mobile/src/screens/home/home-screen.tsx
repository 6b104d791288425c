import { ActivityBell } from "@/components/activity/activity-bell";
import { DateLine, useGreeting } from "@/components/home/home-head";
import { StudentDay } from "@/components/home/student-day";
import { TeacherDay } from "@/components/home/teacher-day";
import { SupportButton } from "@/components/support/support-button";
import { Later } from "@/components/ui/later";
import { Body, TabScreen } from "@/components/ui/screen";
import { useUser } from "@/hooks/account/use-user";

export function HomeScreen() {
  const Day = useUser().role === "teacher" ? TeacherDay : StudentDay;
  return (
    <TabScreen
      title={useGreeting()}
      actions={
        <Later>
          <ActivityBell />
        </Later>
      }
    >
      <Body>
        <DateLine>
          <SupportButton />
        </DateLine>
        <Day />
      </Body>
    </TabScreen>
  );
}
