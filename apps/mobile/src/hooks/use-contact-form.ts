import { newContactRequestSchema, sendContactRequest } from "@gunbegun/domain/api/chat";
import { getPerson } from "@gunbegun/domain/api/people";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { requestViews } from "@/background/chat";
import { failureCode, isPassing, type FailureCode } from "@/services/api/api-error";
import { refetch } from "@/services/api/queries";
import { describeFailure, describeProblem } from "@/services/failure";
import { showToast } from "@/services/toast";

import { useCare } from "./use-care";
import { useDraft } from "./use-draft";
import { useServerAction } from "./use-server";

type Refusal = { message: string; code?: FailureCode };

/** A student's note to a teacher. It stays a draft until the request exists. */
export function useContactForm(teacherId: string) {
  const { t } = useTranslation();
  const care = useCare();
  const { draft, text, isReady, setText, clearSent } = useDraft(`contact-${teacherId}`);
  const [refusal, setRefusal] = useState<Refusal>();

  const { run, isPending } = useServerAction(sendContactRequest, {
    changes: requestViews(),
    onDone: async (_, { body }) => {
      showToast(t("teachers.contact.sent"));
      if (draft?.text === body.note) await clearSent(draft);
    },
    onFailure: (error) => {
      if (isPassing(error)) return false;
      setRefusal({ message: describeFailure(error), code: failureCode(error) });
      if (failureCode(error) === "contact_exists") void refetch(getPerson);
      return true;
    },
  });

  function send() {
    care(text);
    const body = { teacherId, note: text };
    const { error } = newContactRequestSchema.safeParse(body);
    setRefusal(error && { message: describeProblem(error) });
    if (!error) run({ body }, draft?.key);
  }

  function type(typed: string) {
    setRefusal(undefined);
    setText(typed);
  }

  return { text, isReady, type, send, isPending, refusal };
}
