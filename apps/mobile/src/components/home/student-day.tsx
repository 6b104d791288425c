import type { Countdown } from "@gunbegun/domain/home/countdown";
import { View } from "react-native";

import { HomeCircle } from "@/components/circle/home-circle";
import { LeftoversCard } from "@/components/plan/leftovers-card";
import { ArchiveLink } from "@/components/quote/archive-link";
import { QuoteCard } from "@/components/quote/quote-card";
import { QuoteStep } from "@/components/quote/quote-step";
import { Rhythm } from "@/components/road/rhythm";
import { Later } from "@/components/ui/later";
import { useHome } from "@/hooks/home/use-home";
import { useTodaysQuote } from "@/hooks/use-config";
import { useToday } from "@/stores/clock-store";
import { dismissQuietCard } from "@/stores/home/visits-store";

import { Closing } from "./closing";
import { CountdownGlance, ProgressGlance } from "./glance-cards";
import { MainCard } from "./main-card";
import { QuietCard } from "./quiet-card";
import { SeasonCard } from "./season-card";
import { UpNext } from "./up-next";

/** The quote and the countdown are drawn at once; the rest follows the phone's records. */
export function StudentDay({ countdown }: { countdown: Countdown }) {
  const { season } = countdown;
  const today = useToday();
  const quote = useTodaysQuote();
  const home = useHome();
  const isExamDay = season === "exam";
  const seasonLeads = isExamDay || season === "passed";
  const quoteLeads = home?.quoteLeads ?? true;
  const quoteCard = (
    <QuoteCard featured quote={quote}>
      {!isExamDay && (
        <QuoteStep quote={quote} emphasis={(home?.main ?? "step") === "step" ? "main" : "quiet"} />
      )}
    </QuoteCard>
  );
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <CountdownGlance countdown={countdown} />
        {!isExamDay && <ProgressGlance progress={home?.progress} />}
      </View>
      {seasonLeads && <SeasonCard season={season} />}
      {quoteLeads && quoteCard}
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
          {!quoteLeads && quoteCard}
          {home.leftovers.length > 0 && <LeftoversCard tasks={home.leftovers} />}
        </>
      )}
      {!seasonLeads && <SeasonCard season={season} />}
      <Later>
        {!isExamDay && <Rhythm />}
        <HomeCircle />
        <ArchiveLink />
      </Later>
    </>
  );
}
