import { useTranslation } from "react-i18next";

import { useAction } from "@/queries/mutation";
import { blockMutation, unblockMutation } from "@/queries/people";
import { showToast } from "@/services/toast";

export function useBlock(userId: string, onBlocked: () => void) {
  const { t } = useTranslation();
  const { run, isPending } = useAction(blockMutation, {
    onDone: () => {
      onBlocked();
      showToast(t("people.block.done"));
    },
  });
  return { block: () => run({ params: { userId } }), isPending };
}

export function useUnblock() {
  const { t } = useTranslation();
  const { run, isPending } = useAction(unblockMutation, {
    onDone: () => showToast(t("people.block.undone")),
  });
  return { unblock: (userId: string) => run({ params: { userId } }), isPending };
}
