import { blockUser, listBlocks, unblockUser } from "@gunbegun/domain/api/people";
import { useTranslation } from "react-i18next";

import { queryClient } from "@/queries/client";
import { forgetPerson, rewindFeeds } from "@/queries/feed-cache";
import { useServerAction } from "@/queries/use-server";
import { useServerList } from "@/queries/use-server-list";
import { showToast } from "@/services/toast";

export function useBlock(userId: string, onBlocked: () => void) {
  const { t } = useTranslation();
  const { run, isPending } = useServerAction(blockUser, {
    onDone: () => {
      onBlocked();
      forgetPerson(userId);
      showToast(t("people.block.done"));
    },
  });
  return { block: () => run({ params: { userId } }), isPending };
}

export function useBlocked() {
  const { t } = useTranslation();
  const { run, isPending } = useServerAction(unblockUser, {
    onDone: async () => {
      void rewindFeeds();
      showToast(t("people.block.undone"));
      await queryClient.invalidateQueries();
    },
  });
  const list = useServerList(listBlocks, { query: {} });
  return { list, unblock: (userId: string) => run({ params: { userId } }), isPending };
}
