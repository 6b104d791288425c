import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { OfflinePill } from "@/components/app/offline-pill";
import { RefreshButton } from "@/components/feed/refresh-button";
import { ActionRecord, ReportQueue, TeacherQueue } from "@/components/moderation/queues";
import { Notice } from "@/components/ui/notice";
import { StackScreen } from "@/components/ui/screen";
import { Segmented } from "@/components/ui/segmented";
import { useUser } from "@/hooks/account/use-user";
import { refreshQueues } from "@/queries/moderation";

const VIEWS = ["reports", "teachers", "actions"] as const;

export function ModerationScreen() {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>("reports");
  if (useUser().role !== "moderator") {
    return (
      <StackScreen title={t("moderation.title")}>
        <Notice icon="lock-closed-outline" title={t("moderation.forbidden")} />
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={t("moderation.title")}
      actions={<RefreshButton label={t("moderation.refresh")} onRefresh={refreshQueues} />}
    >
      <View className="px-4 pb-3">
        <Segmented
          label={t("moderation.view")}
          options={VIEWS.map((value) => ({ value, label: t(`moderation.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === "reports" && <ReportQueue />}
      {view === "teachers" && <TeacherQueue />}
      {view === "actions" && <ActionRecord />}
      <OfflinePill />
    </StackScreen>
  );
}
