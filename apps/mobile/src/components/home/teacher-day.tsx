import type { Countdown } from "@gunbegun/domain/home/countdown";
import { View } from "react-native";

import { HomeCircle } from "@/components/circle/home-circle";
import { ArchiveLink } from "@/components/quote/archive-link";
import { QuoteCard } from "@/components/quote/quote-card";
import { TeacherShortcuts } from "@/components/teachers/teacher-shortcuts";
import { useTodaysQuote } from "@/hooks/use-config";

import { CountdownGlance } from "./glance-cards";
import { SeasonCard } from "./season-card";

/** A teacher's Home leads with what waits for them. */
export function TeacherDay({ countdown }: { countdown: Countdown }) {
  return (
    <>
      <TeacherShortcuts />
      <HomeCircle />
      <QuoteCard featured quote={useTodaysQuote()} />
      <View className="flex-row">
        <CountdownGlance countdown={countdown} />
      </View>
      {countdown.season === "passed" && <SeasonCard season="passed" />}
      <ArchiveLink />
    </>
  );
}
