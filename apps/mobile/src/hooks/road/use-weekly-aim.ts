import { examOf, nothingPresses } from "@gunbegun/domain/home/countdown";

import { useUser } from "@/hooks/account/use-user";
import { useConfig } from "@/hooks/use-config";
import { useStored } from "@/hooks/use-stored";
import { useToday } from "@/stores/clock-store";
import { settingsShelf } from "@/stores/settings/settings-store";

/** There is none from the exam's eve to a week after it. */
export function useWeeklyAim(): number | undefined {
  const isResting = nothingPresses(examOf(useUser(), useConfig()), useToday());
  const aim = useStored(settingsShelf)?.weeklyAim;
  return isResting ? undefined : aim;
}
