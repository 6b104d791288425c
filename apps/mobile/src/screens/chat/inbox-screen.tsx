import { useTranslation } from "react-i18next";

import { OfflinePill } from "@/components/app/offline-pill";
import { PagedList } from "@/components/app/paged-list";
import { InboxCard } from "@/components/chat/inbox-card";
import { Notice } from "@/components/ui/notice";
import { StackScreen } from "@/components/ui/screen";
import { useUser } from "@/hooks/account/use-user";
import { useInbox } from "@/queries/chat";

export function InboxScreen() {
  const { t } = useTranslation();
  const { role } = useUser();
  const list = useInbox();
  const hint = role === "moderator" ? undefined : t(`chat.empty.${role}`);
  return (
    <StackScreen title={t("chat.inbox")}>
      <PagedList
        list={list}
        renderItem={({ item }) => <InboxCard key={item.id} request={item} />}
        empty={<Notice icon="chatbubbles-outline" title={t("chat.empty.title")} body={hint} />}
      />
      <OfflinePill />
    </StackScreen>
  );
}
