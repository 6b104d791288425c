import {
  checkIn,
  getToday,
  leaveSeat,
  sendCheer,
  takeSeat,
  takeStep,
  undoCheckIn,
  undoStep,
  type Today,
} from "@gunbegun/domain/api/circle";
import { listFriends } from "@gunbegun/domain/api/people";
import { MINUTE, SECOND, type Day } from "@gunbegun/domain/days";
import type { Track } from "@gunbegun/domain/tracks";
import { useIsFocused } from "@react-navigation/native";
import { queryOptions, useMutation, useMutationState, useQuery } from "@tanstack/react-query";

import { isPassing } from "@/services/api/api-error";
import { call } from "@/services/api/client";
import { currentUser } from "@/stores/account/session-store";
import { useClock, useToday } from "@/stores/clock-store";

import { keyOf, queryClient } from "./client";
import { mutationOf } from "./mutation";
import { useIsConnected } from "./realtime";

/** The socket tells of friends. Asking is for the count of strangers, and for a socket that is down. */
const ASK_EVERY = { connected: MINUTE, disconnected: 8 * SECOND };

// With the day in the key, yesterday's circle is never shown after midnight.
const circleQuery = (track: Track | undefined, day: Day) =>
  queryOptions({
    queryKey: [...keyOf(getToday, { query: { track } }), day],
    queryFn: () => call(getToday, { query: { track } }),
  });

const ownCircle = () => circleQuery(currentUser()?.track, useClock.getState().today);

/** `undefined` while it is on its way or cannot be had, and without a `track`. */
export const useCircle = (track: Track | undefined): Today | undefined =>
  useQuery({
    ...circleQuery(track, useToday()),
    enabled: track !== undefined,
    refetchInterval: useIsConnected() ? ASK_EVERY.connected : ASK_EVERY.disconnected,
    subscribed: useIsFocused(),
  }).data;

export const readOwnCircle = (): Promise<Today | undefined> =>
  queryClient.fetchQuery(ownCircle()).catch(() => undefined);

async function apply(circle: Today): Promise<void> {
  const { queryKey } = ownCircle();
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, circle);
}

const changingToday = { apply, staleOnFailure: [getToday] };

export const checkInMutation = mutationOf(checkIn, changingToday);
export const undoCheckInMutation = mutationOf(undoCheckIn, changingToday);
export const stepMutation = mutationOf(takeStep, changingToday);
export const undoStepMutation = mutationOf(undoStep, changingToday);
export const cheerMutation = mutationOf(sendCheer, { shown: [getToday, listFriends] });

/** One call at a time, so that standing up cannot overtake sitting down. */
const SEAT = { mutationKey: ["seat"], scope: { id: "seat" }, onSuccess: apply };

/** What the user last asked for, until the server has answered. It sets off no call of its own. */
export function useIsSeated(track: Track): boolean {
  const { data: confirmed = false } = useQuery({
    ...circleQuery(track, useToday()),
    enabled: false,
    select: ({ table }) => table.seated,
  });
  const wanted = useMutationState({
    filters: { mutationKey: SEAT.mutationKey, status: "pending" },
    select: ({ state }) => state.variables !== undefined,
  });
  return wanted.at(-1) ?? confirmed;
}

/** `onFailure` is not called if only the reply was lost. */
export const useTakeSeat = (onFailure: (error: unknown) => void) =>
  useMutation({
    ...SEAT,
    mutationFn: (minutes: number) => call(takeSeat, { body: { minutes } }),
    onError: async (error) => {
      if (!(await readOwnCircle())?.table.seated) onFailure(error);
    },
  }).mutate;

/** Waits for a connection and says nothing of a failure, since a seat ends by itself. */
export const useLeaveSeat = () =>
  useMutation({
    ...SEAT,
    networkMode: "online",
    retry: (failures, error) => failures < 3 && isPassing(error),
    mutationFn: () => call(leaveSeat, {}),
    onMutate: () =>
      queryClient.setQueryData(
        ownCircle().queryKey,
        (circle) =>
          circle && {
            ...circle,
            table: {
              ...circle.table,
              seated: false,
              count: circle.table.count - Number(circle.table.seated),
            },
          },
      ),
  }).mutate;
