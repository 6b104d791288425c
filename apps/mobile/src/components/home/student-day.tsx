import type { Countdown } from "@gunbegun/domain/countdown";
import { View } from "react-native";

import { HomeCircle } from "@/components/community/home-circle";
import { LeftoversCard } from "@/components/plan/leftovers-card";
import { ArchiveLink } from "@/components/quote/archive-link";
import { QuoteCard } from "@/components/quote/quote-card";
import { QuoteStep } from "@/components/quote/quote-step";
import { useTodaysQuote } from "@/hooks/use-config";
import { useHome } from "@/hooks/use-home";
import { useToday } from "@/stores/clock-store";
import { dismissQuietCard } from "@/stores/visits-store";

import { Closing } from "./closing";
import { CountdownGlance, ProgressGlance } from "./glance-cards";
import { MainCard } from "./main-card";
import { QuietCard } from "./quiet-card";
import { Rhythm } from "./rhythm";
import { SeasonCard } from "./season-card";
import { UpNext } from "./up-next";

/** What depends on the phone's records stands below the quote, so the quote never moves. */
export function StudentDay({ countdown }: { countdown: Countdown }) {
  const { season } = countdown;
  const today = useToday();
  const quote = useTodaysQuote();
  const home = useHome();
  const isExamDay = season === "exam";
  const seasonLeads = isExamDay || season === "passed";
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <CountdownGlance countdown={countdown} />
        {!isExamDay && <ProgressGlance progress={home?.progress} />}
      </View>
      {seasonLeads && <SeasonCard season={season} />}
      <QuoteCard featured quote={quote}>
        {!isExamDay && (
          <QuoteStep quote={quote} emphasis={!home || home.main === "step" ? "main" : "quiet"} />
        )}
      </QuoteCard>
      {home && (
        <>
          {!isExamDay && <MainCard home={home} />}
          {home.next && (
            <UpNext task={home.next} lateTasks={home.lateTasks} isMain={home.main === "task"} />
          )}
          <Closing
            day={home.dayToClose}
            isMain={home.main === "close"}
            showsQuietCard={home.showsQuietCard}
          />
          {home.showsQuietCard && <QuietCard onDismiss={() => dismissQuietCard(today)} />}
          {home.leftovers.length > 0 && <LeftoversCard tasks={home.leftovers} />}
        </>
      )}
      {!seasonLeads && <SeasonCard season={season} />}
      {!isExamDay && <Rhythm />}
      <HomeCircle />
      <ArchiveLink />
    </>
  );
}
