import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useNeedsUpdate } from "@/hooks/settings/use-needs-update";

import { Banner } from "./banner";

/** Asks once at each start, when the server no longer serves this version. */
export function UpdateBanner() {
  const { t } = useTranslation();
  const needsUpdate = useNeedsUpdate();
  const [isAnswered, setAnswered] = useState(false);
  if (!needsUpdate || isAnswered) return null;
  return (
    <Banner
      text={t("settings.update.body")}
      action={t("common.ok")}
      onPress={() => setAnswered(true)}
    />
  );
}
