import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";
import { useNeedsUpdate } from "@/hooks/settings/use-needs-update";

export function OffNotice() {
  const { t } = useTranslation();
  if (useNeedsUpdate()) {
    const words = { title: t("settings.update.title"), body: t("settings.update.body") };
    return <Notice icon="arrow-up-circle-outline" {...words} />;
  }
  return <Notice icon="moon-outline" title={t("feed.off.title")} body={t("feed.off.body")} />;
}
