import { BadgeCelebration } from "@/components/people/badge-celebration";
import { useRealtime } from "@/hooks/chat/use-realtime";
import { useSeatKeeping } from "@/hooks/circle/use-seat-keeping";
import { useRoutinesFollowExam } from "@/hooks/plan/use-routines";
import { useReminders } from "@/hooks/reminders/use-reminders";
import { useTimerKeeping } from "@/hooks/use-time-keeping";

/** What keeps running beside every screen while someone is signed in. */
export function WhileSignedIn() {
  useTimerKeeping();
  useRoutinesFollowExam();
  useReminders();
  useRealtime();
  useSeatKeeping();
  return <BadgeCelebration />;
}
