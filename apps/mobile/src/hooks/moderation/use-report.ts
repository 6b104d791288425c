import { getToday } from "@gunbegun/domain/api/circle";
import { getPost } from "@gunbegun/domain/api/feed";
import { createReport, type NewReport } from "@gunbegun/domain/api/moderation";
import { useTranslation } from "react-i18next";

import { useServerAction } from "@/queries/use-server";
import { showToast } from "@/services/toast";

export function useReport(onSent: () => void) {
  const { t } = useTranslation();
  const { run, isPending } = useServerAction(createReport, {
    // This report may be the one that hides the post.
    changes: [getPost, getToday],
    onDone: () => {
      onSent();
      showToast(t("moderation.report.sent"));
    },
  });
  return { report: (body: NewReport) => run({ body }), isPending };
}
