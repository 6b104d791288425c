import { useTranslation } from "react-i18next";

import { dismissNotices, retryStorage, useStorageHealth } from "@/stores/storage-health";

import { Banner } from "./banner";

/** Shows for as long as something could not be read or written. */
export function StorageBanner() {
  const { t } = useTranslation();
  const problem = useStorageHealth((problems) => problems.write ?? Object.values(problems)[0]);
  if (!problem) return null;
  return (
    <Banner
      isFault
      text={t(`common.storage.${problem.trouble}`)}
      action={t(problem.retry ? "common.retry" : "common.ok")}
      onPress={problem.retry ? retryStorage : dismissNotices}
    />
  );
}
