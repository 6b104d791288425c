import type { NewReport } from "@gunbegun/domain/api/moderation";
import { useTranslation } from "react-i18next";

import { reportMutation } from "@/queries/moderation";
import { useSubmit } from "@/queries/mutation";
import { showToast } from "@/services/toast";

/** `body` is `null` until a reason has been chosen. */
export function useReport(body: NewReport | null, onSent: () => void) {
  const { t } = useTranslation();
  return useSubmit(reportMutation, () => (body ? { body } : undefined), {
    onDone: ({ reason }) => {
      onSent();
      showToast(t(`moderation.${reason === "worried" ? "worry" : "report"}.sent`));
    },
  });
}
