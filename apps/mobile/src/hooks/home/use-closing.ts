import type { Day } from "@gunbegun/domain/days";
import { afterClosing } from "@gunbegun/domain/home/home";
import { isClosed } from "@gunbegun/domain/road/closing";
import { summariseDay } from "@gunbegun/domain/road/study-log";
import { useState } from "react";

import { useCommunityIsOn } from "@/hooks/account/use-user";
import { useStored } from "@/hooks/use-stored";
import { useStudy } from "@/hooks/use-study";
import { haptics } from "@/services/haptics";
import { useToday } from "@/stores/clock-store";
import { diaryShelf } from "@/stores/diary-store";
import { markDayClosed } from "@/stores/home/visits-store";

/** The sheet keeps the day that it was opened for, also when midnight passes while it is open. */
export function useClosing() {
  const today = useToday();
  const [openDay, setOpenDay] = useState<Day | null>(null);
  const [closed, setClosed] = useState<{ day: Day; on: Day } | null>(null);
  const day = closed?.day ?? today;
  const study = useStudy([day]);
  const mood = useStored(diaryShelf, day)?.mood ?? null;
  const isCommunityOn = useCommunityIsOn();

  async function finish() {
    if (!openDay || !(await markDayClosed(openDay))) return;
    haptics.success();
    setClosed({ day: openDay, on: today });
    setOpenDay(null);
  }

  const offer =
    closed?.on === today && study && isClosed(study, day)
      ? afterClosing(summariseDay(study, day), mood, isCommunityOn)
      : null;
  return {
    openDay,
    setOpenDay,
    finish,
    offer,
    closedDay: day,
    dismissOffer: () => setClosed(null),
  };
}
