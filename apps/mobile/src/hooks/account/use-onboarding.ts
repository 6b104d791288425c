import { onboardingSchema, type Onboarding } from "@gunbegun/domain/api/account/profile";
import { DEFAULT_SETTINGS } from "@gunbegun/domain/settings";
import { isBlank } from "@gunbegun/domain/text";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { onboardMutation } from "@/queries/account";
import { useSubmit } from "@/queries/mutation";
import { describeProblem } from "@/services/failure";
import { finishOnboarding } from "@/session/session";

const BLANK: Onboarding = { displayName: "", role: "student", track: "YKS", examDate: null };

export function useOnboarding() {
  const { t } = useTranslation();
  const [profile, setProfile] = useState(BLANK);
  const [quoteTime, setQuoteTime] = useState(DEFAULT_SETTINGS.quoteTime);
  const [nameError, setNameError] = useState<string | null>(null);

  function read() {
    const { data, error } = onboardingSchema.safeParse(profile);
    if (data) return { body: data };
    setNameError(
      isBlank(profile.displayName)
        ? t("account.entry.onboarding.nameEmpty")
        : describeProblem(error),
    );
  }

  const { submit, isPending } = useSubmit(onboardMutation, read, {
    onDone: (user) => finishOnboarding(user, { quoteTime }),
  });

  function change(fields: Partial<Onboarding>) {
    setProfile({ ...profile, ...fields });
    if ("displayName" in fields) setNameError(null);
  }

  return { profile, change, quoteTime, setQuoteTime, nameError, submit, isPending };
}
