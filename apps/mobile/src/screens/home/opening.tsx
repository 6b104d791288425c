import { useEffect, useEffectEvent } from "react";
import { View } from "react-native";

import { DateLine, useGreeting } from "@/components/home/home-head";
import { TodaysQuote } from "@/components/quote/todays-quote";
import { TabHeader } from "@/components/ui/screen";
import { useUser } from "@/hooks/account/use-user";
import { readAheadForHome } from "@/hooks/home/use-home";
import { useDayNote } from "@/hooks/quote/use-day-note";
import { afterPaint } from "@/services/first-paint";
import { hideSplash } from "@/services/splash";

/**
 * The top of Home, for the student to read while the navigator and the screens load, which takes
 * longer than all that came before. It stays under Home until that is drawn, so nothing blinks.
 */
export function Opening({ onShown }: { onShown: () => void }) {
  const greeting = useGreeting();
  const hasNote = useDayNote() !== null;
  const isStudent = useUser().role !== "teacher";
  // A note or a teacher's shortcuts would push the quote down as it is being read.
  const quoteLeads = isStudent && !hasNote;
  const report = useEffectEvent(() => {
    if (isStudent) readAheadForHome();
    onShown();
  });
  useEffect(() => {
    hideSplash();
    afterPaint(() => report());
  }, []);
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <TabHeader title={greeting} />
      <View className="gap-3 px-4">
        <DateLine />
        {quoteLeads && <TodaysQuote sun={undefined} />}
      </View>
    </View>
  );
}
