import { onboardingSchema, type Onboarding } from "@gunbegun/domain/api/account/profile";
import { DEFAULT_SETTINGS } from "@gunbegun/domain/settings";
import { isBlank } from "@gunbegun/domain/text";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFieldError } from "@/hooks/use-field-error";
import { onboardMutation } from "@/queries/account";
import { useSubmit } from "@/queries/mutation";
import { finishOnboarding } from "@/session/session";

const BLANK: Onboarding = { displayName: "", role: "student", track: "YKS", examDate: null };

export function useOnboarding() {
  const { t } = useTranslation();
  const [profile, setProfile] = useState(BLANK);
  const [quoteTime, setQuoteTime] = useState(DEFAULT_SETTINGS.quoteTime);
  const { error: nameError, report } = useFieldError(profile.displayName);

  function read() {
    const { data, error } = onboardingSchema.safeParse(profile);
    if (data) return { body: data };
    report(isBlank(profile.displayName) ? t("account.entry.onboarding.nameEmpty") : error);
  }

  const { submit, isPending } = useSubmit(onboardMutation, read, {
    onDone: (user) => finishOnboarding(user, { quoteTime }),
  });

  const change = (fields: Partial<Onboarding>) => setProfile({ ...profile, ...fields });

  return { profile, change, quoteTime, setQuoteTime, nameError, submit, isPending };
}
