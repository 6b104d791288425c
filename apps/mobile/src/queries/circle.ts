import { checkIn, getToday, sendCheer, undoCheckIn, type Today } from "@gunbegun/domain/api/circle";
import { listFriends } from "@gunbegun/domain/api/people";
import type { Day } from "@gunbegun/domain/days";
import type { Track } from "@gunbegun/domain/tracks";
import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import { call } from "@/services/api/client";
import { currentUser } from "@/stores/account/session-store";
import { useClock, useToday } from "@/stores/clock-store";

import { keyOf, queryClient } from "./client";
import { mutationOf } from "./mutation";

// With the day in the key, yesterday's circle is never shown after midnight.
const circleKey = (track: Track | undefined, day: Day) => [
  ...keyOf(getToday, { query: { track } }),
  day,
];

/** `undefined` while it is on its way, or cannot be had. */
export const useCircle = (track: Track): Today | undefined =>
  useQuery({
    queryKey: circleKey(track, useToday()),
    queryFn: () => call(getToday, { query: { track } }),
    subscribed: useIsFocused(),
  }).data;

async function apply(circle: Today): Promise<void> {
  const queryKey = circleKey(currentUser()?.track, useClock.getState().today);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, circle);
}

export const checkInMutation = mutationOf(checkIn, { apply });
export const undoCheckInMutation = mutationOf(undoCheckIn, { apply });
export const cheerMutation = mutationOf(sendCheer, { shown: [getToday, listFriends] });
