import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";

import { useStored } from "@/hooks/use-stored";
import { eraseEarlierRecords, takeBackRecords } from "@/session/recovery";
import { absentAccountShelf, knownAs } from "@/stores/account/absent-accounts-store";
import { sessionShelf } from "@/stores/account/session-store";

/** Whether the address that is being onboarded has records on this phone already. */
export function useHasEarlierRecords(): boolean {
  const session = useStored(sessionShelf);
  const absent = useStored(absentAccountShelf) ?? [];
  const email = session?.status === "onboarding" && session.email;
  return email ? knownAs(absent, email).length > 0 : false;
}

export function useRecovery() {
  const session = useStored(sessionShelf);
  const offer = session?.status === "recovering" ? session : undefined;
  const { mutate, isPending, isError } = useMutation({
    mutationFn: (job: () => Promise<void>) => job(),
  });

  // A move that a restart cut short goes on by itself.
  const resume = useEffectEvent(() => offer?.moving && mutate(takeBackRecords));
  useEffect(() => void resume(), []);

  return {
    email: offer?.user.email ?? "",
    canChoose: offer?.moving === false && !isPending,
    isPending,
    isError,
    takeBack: () => mutate(takeBackRecords),
    erase: () => mutate(eraseEarlierRecords),
  };
}
