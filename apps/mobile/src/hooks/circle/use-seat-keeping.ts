import { canHaveSeat, givesUpSeat } from "@gunbegun/domain/circle/table";
import { useEffect } from "react";

import { useOpenTracks, useUser } from "@/hooks/account/use-user";
import { useStored } from "@/hooks/use-stored";
import { readOwnCircle, useIsSeated, useLeaveSeat } from "@/queries/circle";
import { useToday } from "@/stores/clock-store";
import { timerShelf } from "@/stores/timer-store";

/** Gives the seat up when its round pauses or ends, on whichever screen that happens. */
export function useSeatKeeping(): void {
  const { track } = useUser();
  const isOpen = useOpenTracks().includes(track);
  const timer = useStored(timerShelf);
  const isSeated = useIsSeated(track);
  const today = useToday();
  const leave = useLeaveSeat();

  // Only the server knows whether a round from before this start, or before midnight, has a seat.
  useEffect(() => {
    void timerShelf.load().then((held) => {
      if (isOpen && held && canHaveSeat(held)) void readOwnCircle();
    });
  }, [isOpen, today]);

  useEffect(() => {
    if (isSeated && timer && givesUpSeat(timer, Date.now())) leave();
  }, [isSeated, timer, leave]);
}
