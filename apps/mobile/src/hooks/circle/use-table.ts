import type { Table } from "@gunbegun/domain/api/circle";
import { companyAt, seatMinutes, type Company } from "@gunbegun/domain/circle/table";
import { SECOND } from "@gunbegun/domain/days";
import type { TimerEvent } from "@gunbegun/domain/timer/timer";
import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";

import { useOpenTracks, useUser } from "@/hooks/account/use-user";
import { useTakeSeat } from "@/queries/circle";
import { useOnline } from "@/queries/use-server";
import { haptics } from "@/services/haptics";
import { every, never } from "@/services/ticks";
import { showToast } from "@/services/toast";
import { sendToTimer, timerShelf } from "@/stores/timer-store";

const STEP = 3 * SECOND;

const everyStep = every(STEP);

/** Follows the clock only while there is a friend's seat to count down. */
export function useCompany(table: Table): Company {
  const hasFriends = table.friends.length > 0;
  const now = useSyncExternalStore(hasFriends ? everyStep : never, () =>
    hasFriends ? Math.floor(Date.now() / STEP) * STEP : 0,
  );
  return companyAt(table, now);
}

/** The round starts first and never waits: a seat that cannot be had costs it nothing. */
export function useSitting() {
  const { t } = useTranslation();
  const { track, role, status } = useUser();
  const isOpen = useOpenTracks().includes(track);
  const isOnline = useOnline();
  const takeSeat = useTakeSeat(() => showToast(t("circle.table.failed")));

  async function sitAfter(event: TimerEvent) {
    haptics.select();
    await sendToTimer(event);
    const timer = timerShelf.peek();
    const minutes = timer && seatMinutes(timer, Date.now());
    if (minutes) takeSeat(minutes);
  }

  return {
    canSit: isOpen && isOnline && role !== "teacher" && status === "active",
    /** Starts or resumes the round, or takes a seat for the one that runs. */
    sit: () => sitAfter({ type: "start" }),
    /** Starts a round, which ends with a friend's if that has long enough left. */
    join: (endsAt?: number) => sitAfter({ type: "focus", endsAt }),
  };
}
