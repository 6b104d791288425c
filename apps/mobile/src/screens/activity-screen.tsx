import { useTranslation } from "react-i18next";

import { ActivityRow } from "@/components/community/activity-row";
import { PagedList } from "@/components/ui/list";
import { Notice } from "@/components/ui/notice";
import { OfflinePill } from "@/components/ui/offline-pill";
import { StackScreen } from "@/components/ui/screen";
import { useActivity } from "@/hooks/community/use-activity";

export function ActivityScreen() {
  const { t } = useTranslation();
  const list = useActivity();
  return (
    <StackScreen title={t("community.activity.title")}>
      <PagedList
        list={list}
        renderItem={({ item }) => <ActivityRow item={item} />}
        empty={
          <Notice
            icon="notifications-outline"
            title={t("community.activity.empty.title")}
            body={t("community.activity.empty.body")}
          />
        }
      />
      <OfflinePill />
    </StackScreen>
  );
}
