import { useTranslation } from "react-i18next";

import { ActivityRow } from "@/components/activity/activity-row";
import { OfflinePill } from "@/components/app/offline-pill";
import { PagedList } from "@/components/app/paged-list";
import { Notice } from "@/components/ui/notice";
import { StackScreen } from "@/components/ui/screen";
import { useActivity } from "@/queries/activity";

export function ActivityScreen() {
  const { t } = useTranslation();
  const list = useActivity();
  return (
    <StackScreen title={t("activity.title")}>
      <PagedList
        list={list}
        renderItem={({ item }) => <ActivityRow item={item} />}
        empty={
          <Notice
            icon="notifications-outline"
            title={t("activity.empty.title")}
            body={t("activity.empty.body")}
          />
        }
      />
      <OfflinePill />
    </StackScreen>
  );
}
