import type { CheerKind } from "@gunbegun/domain/community";

import { checkInMutation, cheerMutation, undoCheckInMutation } from "@/queries/circle";
import { useAction } from "@/queries/mutation";
import { haptics } from "@/services/haptics";

export function useCheckIn() {
  const join = useAction(checkInMutation, { onDone: () => haptics.success() });
  const leave = useAction(undoCheckInMutation);
  return {
    join: () => join.run({}),
    leave: () => leave.run({}),
    isPending: join.isPending || leave.isPending,
  };
}

export function useCheer(toId: string, onSent: () => void) {
  const { run, isPending } = useAction(cheerMutation, {
    onDone: () => {
      haptics.success();
      onSent();
    },
  });
  return { cheer: (kind: CheerKind) => run({ body: { toId, kind } }), isPending };
}
