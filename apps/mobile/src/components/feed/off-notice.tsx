import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";

export function OffNotice() {
  const { t } = useTranslation();
  return <Notice icon="moon-outline" title={t("feed.off.title")} body={t("feed.off.body")} />;
}
