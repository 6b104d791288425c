import { BadgeCelebration } from "@/components/profile/badge-celebration";
import { useReminders } from "@/hooks/reminders/use-reminders";
import { useRealtime } from "@/hooks/teachers/use-realtime";
import { useTimerKeeping } from "@/hooks/use-time-keeping";

/** What keeps running beside every screen while someone is signed in. */
export function Companions() {
  useTimerKeeping();
  useReminders();
  useRealtime();
  return <BadgeCelebration />;
}
