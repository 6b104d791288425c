import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/notice";

export function OffNotice() {
  const { t } = useTranslation();
  return (
    <Notice icon="moon-outline" title={t("community.off.title")} body={t("community.off.body")} />
  );
}
