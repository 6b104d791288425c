import type { Today } from "@gunbegun/domain/api/circle";
import type { CheerKind } from "@gunbegun/domain/community";

import { useOpenTracks, useUser } from "@/hooks/account/use-user";
import {
  checkInMutation,
  cheerMutation,
  stepMutation,
  undoCheckInMutation,
  undoStepMutation,
  useCircle,
} from "@/queries/circle";
import { useAction } from "@/queries/mutation";
import { useOnline } from "@/queries/use-server";
import { haptics } from "@/services/haptics";

/** The circle that a student can be part of. Offline there is none: it would be old news. */
export function useOwnCircle(): Today | undefined {
  const { track, role } = useUser();
  const isMember = useOpenTracks().includes(track) && role !== "teacher";
  const circle = useCircle(isMember ? track : undefined);
  return useOnline() ? circle : undefined;
}

/** "Ben de varım" or "Ben de attım", and taking it back. */
export function useSaying(what: "check-in" | "step") {
  const isStep = what === "step";
  const say = useAction(isStep ? stepMutation : checkInMutation, { onDone: haptics.success });
  const undo = useAction(isStep ? undoStepMutation : undoCheckInMutation);
  return {
    say: () => say.run({}),
    undo: () => undo.run({}),
    isPending: say.isPending || undo.isPending,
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
