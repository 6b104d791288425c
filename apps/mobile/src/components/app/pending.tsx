import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Notice, Spinner } from "@/components/ui/notice";
import { useOnline } from "@/queries/use-server";
import { describeFailure } from "@/services/failure";

/** Stands in for server data that has not come: loading, offline or failed. */
export function Pending({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  if (!useOnline()) return <Notice icon="cloud-offline-outline" title={t("common.offlineHint")} />;
  if (!error) return <Spinner />;
  return (
    <Notice
      icon="alert-circle-outline"
      title={t("common.loadFailed")}
      body={describeFailure(error)}
    >
      <Button small variant="outline" label={t("common.retry")} onPress={onRetry} />
    </Notice>
  );
}
