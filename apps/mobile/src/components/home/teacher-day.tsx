import { View } from "react-native";

import { HomeCircle } from "@/components/circle/home-circle";
import { ArchiveLink } from "@/components/quote/archive-link";
import { TodaysQuote } from "@/components/quote/todays-quote";
import { TeacherShortcuts } from "@/components/teachers/teacher-shortcuts";

import { CountdownGlance } from "./glance-cards";

/** A teacher's Home leads with what waits for them. The sun here is scenery. */
export function TeacherDay() {
  return (
    <>
      <TeacherShortcuts />
      <TodaysQuote sun={2} />
      <View className="flex-row">
        <CountdownGlance />
      </View>
      <HomeCircle />
      <ArchiveLink />
    </>
  );
}
