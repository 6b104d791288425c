import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";

export function DiaryUnread({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Notice icon="alert-circle-outline" title={t("diary.unreadTitle")} body={t("diary.unreadBody")}>
      <Button small variant="outline" label={t("common.retry")} onPress={onRetry} />
    </Notice>
  );
}
