import { View } from "react-native";

import { WorryRow } from "@/components/activity/worry-row";
import { HomeCircle } from "@/components/circle/home-circle";
import { LeftoversCard } from "@/components/plan/leftovers-card";
import { StarterWeekCard } from "@/components/plan/starter-week-card";
import { ArchiveLink } from "@/components/quote/archive-link";
import { DoneStep } from "@/components/quote/done-step";
import { NoteCard } from "@/components/quote/note-card";
import { TodaysQuote } from "@/components/quote/todays-quote";
import { WaitingStep } from "@/components/quote/todays-step";
import { LookBackCard } from "@/components/road/look-back-card";
import { MilestoneCard } from "@/components/road/milestone-card";
import { Rhythm } from "@/components/road/rhythm";
import { NewPhoneCard } from "@/components/transfer/new-phone-card";
import { Later } from "@/components/ui/later";
import { useClosing } from "@/hooks/home/use-closing";
import { useIsResting } from "@/hooks/home/use-exam";
import { useHome } from "@/hooks/home/use-home";
import { useSunrise } from "@/hooks/home/use-sunrise";
import { useDayNote } from "@/hooks/quote/use-day-note";
import { useToday } from "@/stores/clock-store";
import { dismissQuietCard } from "@/stores/home/visits-store";

import { CloseDaySheet } from "./close-day-sheet";
import { CloseButton, ShareOffer } from "./closing";
import { CountdownGlance, ProgressGlance } from "./glance-cards";
import { MainAction } from "./main-action";
import { NextExamCard } from "./next-exam";
import { QuietCard } from "./quiet-card";
import { LateTasks } from "./up-next";

/** The quote and the countdown are drawn at once; the rest follows the phone's records. */
export function StudentDay() {
  const today = useToday();
  const note = useDayNote();
  const home = useHome();
  const { openDay, setOpenDay, finish, offer, closedDay, dismissOffer } = useClosing();
  useSunrise();
  const isResting = useIsResting();
  // Around the exam, a plan that has not been begun is not held up to the student.
  const showsPlan = !isResting || Boolean(home?.progress?.done);
  const glances = (
    <View className="flex-row flex-wrap gap-3">
      <CountdownGlance />
      {showsPlan && <ProgressGlance progress={home?.progress} />}
    </View>
  );
  return (
    <>
      {note && <NoteCard note={note} />}
      {note && glances}
      <TodaysQuote sun={home?.sun}>
        {home ? <MainAction home={home} onClose={setOpenDay} /> : <View className="h-32" />}
        {home?.step === "waiting" && <WaitingStep />}
      </TodaysQuote>
      {!note && glances}
      {home?.asksForNextExam && <NextExamCard />}
      {offer === "share" && <ShareOffer day={closedDay} onDismiss={dismissOffer} />}
      {home?.showsQuietCard ? (
        <QuietCard onDismiss={() => Promise.all([dismissQuietCard(today), dismissOffer()])} />
      ) : (
        offer === "support" && <QuietCard onDismiss={dismissOffer} />
      )}
      <Later>
        <WorryRow />
        {home && <HomeCircle />}
        {home?.step === "done" && <DoneStep />}
        <MilestoneCard />
        <LookBackCard />
      </Later>
      {home && (
        <>
          {home.lateTasks.length > 0 && <LateTasks tasks={home.lateTasks} />}
          {home.dayToClose && home.main !== "close" && (
            <CloseButton quiet day={home.dayToClose} onPress={setOpenDay} />
          )}
          {home.leftovers.length > 0 && <LeftoversCard tasks={home.leftovers} />}
        </>
      )}
      <Later>
        <Rhythm />
        {home && !isResting && <StarterWeekCard />}
        <NewPhoneCard />
        <ArchiveLink />
      </Later>
      {openDay && <CloseDaySheet day={openDay} onDone={finish} onClose={() => setOpenDay(null)} />}
    </>
  );
}
