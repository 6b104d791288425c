import { APP_NAME } from "@gunbegun/domain/brand";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { useStored } from "@/hooks/use-stored";
import { APP_VERSION } from "@/services/app-version";
import type { LoggedError } from "@/services/error-log";
import { shareText } from "@/services/share";
import { showToast } from "@/services/toast";
import { errorLogShelf } from "@/stores/settings/error-log-store";

const textOf = ({ at, source, what, trace }: LoggedError): string =>
  [`${new Date(at).toISOString()} ${source}: ${what}`, ...trace].join("\n  ");

export function useErrorLog() {
  const { t } = useTranslation();
  const stored = useStored(errorLogShelf);
  const entries = stored?.map(textOf);

  function share() {
    const head = `${APP_NAME} ${APP_VERSION} (${Platform.OS} ${Platform.Version})`;
    shareText([head, ...(entries ?? [])].join("\n")).catch(() =>
      showToast(t("settings.errorLog.notShared")),
    );
  }

  return { entries, share };
}
