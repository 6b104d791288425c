import { BadgeCelebration } from "@/components/profile/badge-celebration";
import { useTimerKeeping } from "@/hooks/use-time-keeping";

/** What keeps running beside every screen while someone is signed in. */
export function Companions() {
  useTimerKeeping();
  return <BadgeCelebration />;
}
