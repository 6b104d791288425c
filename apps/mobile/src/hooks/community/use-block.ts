import { blockUser, listBlocks, unblockUser } from "@gunbegun/domain/api/people";
import { useTranslation } from "react-i18next";

import { forgetPerson, rewindFeeds } from "@/background/post-cache";
import { useServerAction } from "@/hooks/server/use-server";
import { useServerList } from "@/hooks/server/use-server-list";
import { queryClient } from "@/services/api/queries";
import { showToast } from "@/services/toast";

export function useBlock(userId: string, onBlocked: () => void) {
  const { t } = useTranslation();
  const { run, isPending } = useServerAction(blockUser, {
    onDone: () => {
      onBlocked();
      forgetPerson(userId);
      showToast(t("community.block.done"));
    },
  });
  return { block: () => run({ params: { userId } }), isPending };
}

export function useBlocked() {
  const { t } = useTranslation();
  const { run, isPending } = useServerAction(unblockUser, {
    onDone: async () => {
      void rewindFeeds();
      showToast(t("community.block.undone"));
      await queryClient.invalidateQueries();
    },
  });
  const list = useServerList(listBlocks, { query: {} });
  return { list, unblock: (userId: string) => run({ params: { userId } }), isPending };
}
