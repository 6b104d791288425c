import { BadgeCelebration } from "@/components/profile/badge-celebration";
import { useRealtime } from "@/hooks/use-realtime";
import { useReminders } from "@/hooks/use-reminders";
import { useTimerKeeping } from "@/hooks/use-time-keeping";

/** What keeps running beside every screen while someone is signed in. */
export function Companions() {
  useTimerKeeping();
  useReminders();
  useRealtime();
  return <BadgeCelebration />;
}
