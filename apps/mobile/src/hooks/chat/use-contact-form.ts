import { sendContactRequest } from "@gunbegun/domain/api/chat";
import { useTranslation } from "react-i18next";

import { useDraftSending } from "@/hooks/feed/use-draft-sending";
import { requestViews } from "@/queries/chat";
import { showToast } from "@/services/toast";

/** A student's note to a teacher. It stays a draft until the request exists. */
export function useContactForm(teacherId: string) {
  const { t } = useTranslation();
  return useDraftSending(sendContactRequest, {
    place: `contact-${teacherId}`,
    inputOf: (note) => ({ body: { teacherId, note } }),
    changes: requestViews(),
    onSent: ({ needsSupport }) => {
      if (!needsSupport) showToast(t("teachers.contact.sent"));
    },
  });
}
