import { checkIn, getToday, sendCheer, undoCheckIn, type Today } from "@gunbegun/domain/api/circle";
import { getConfig } from "@gunbegun/domain/api/open";
import { listFriends } from "@gunbegun/domain/api/people";
import type { CheerKind } from "@gunbegun/domain/community";
import type { Day } from "@gunbegun/domain/days";
import type { Track } from "@gunbegun/domain/tracks";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { useUser } from "@/hooks/account/use-user";
import { keyOf, queryClient, refetch } from "@/queries/client";
import { useFreshOnFocus } from "@/queries/use-fresh-on-focus";
import { useServerAction } from "@/queries/use-server";
import { failureCode } from "@/services/api/api-error";
import { call } from "@/services/api/client";
import { haptics } from "@/services/haptics";
import { useToday } from "@/stores/clock-store";

// With the day in the key, yesterday's circle is never shown after midnight.
const circleKey = (track: Track, day: Day) => [...keyOf(getToday, { query: { track } }), day];

/** `undefined` while it is on its way, or cannot be had. */
export function useCircle(track: Track): Today | undefined {
  useFreshOnFocus(getToday);
  const { data, error } = useQuery({
    queryKey: circleKey(track, useToday()),
    queryFn: () => call(getToday, { query: { track } }),
  });
  // The operator has used the switch since the phone last read the config.
  useEffect(() => {
    if (failureCode(error) === "community_off") void refetch(getConfig);
  }, [error]);
  return data;
}

export function useCheckIn() {
  const queryKey = circleKey(useUser().track, useToday());
  async function onDone(circle: Today) {
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, circle);
    if (circle.checkedIn) haptics.success();
  }
  const join = useServerAction(checkIn, { onDone });
  const leave = useServerAction(undoCheckIn, { onDone });
  return {
    join: () => join.run({}),
    leave: () => leave.run({}),
    isPending: join.isPending || leave.isPending,
  };
}

export function useCheer(toId: string, onSent: () => void) {
  const { run, isPending } = useServerAction(sendCheer, {
    onDone: async () => {
      await refetch(getToday, listFriends);
      haptics.success();
      onSent();
    },
  });
  return { cheer: (kind: CheerKind) => run({ body: { toId, kind } }), isPending };
}
