import { nothingPresses } from "@gunbegun/domain/countdown";

import { useExam } from "@/hooks/home/use-exam";
import { useStored } from "@/hooks/use-stored";
import { useToday } from "@/stores/clock-store";
import { settingsShelf } from "@/stores/settings/settings-store";

/** There is none from the exam's eve to a week after it. */
export function useWeeklyAim(): number | undefined {
  const isResting = nothingPresses(useExam(), useToday());
  const aim = useStored(settingsShelf)?.weeklyAim;
  return isResting ? undefined : aim;
}
