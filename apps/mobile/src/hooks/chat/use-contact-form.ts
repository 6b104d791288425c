import { useTranslation } from "react-i18next";

import { useDraftSending } from "@/hooks/use-draft-sending";
import { contactMutation } from "@/queries/chat";
import { showToast } from "@/services/toast";

/** A student's note to a teacher. It stays a draft until the request exists. */
export function useContactForm(teacherId: string) {
  const { t } = useTranslation();
  return useDraftSending(contactMutation, {
    place: `contact-${teacherId}`,
    inputOf: (note) => ({ body: { teacherId, note } }),
    onSent: ({ state, needsSupport }) => {
      // After a lost reply this is the first request again, which may have been answered since.
      if (state !== "pending")
        showToast(t("chat.arrivedBefore", { outcome: t(`chat.explained.${state}`) }));
      else if (!needsSupport) showToast(t("teachers.contact.sent"));
    },
  });
}
