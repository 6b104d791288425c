import { onboard, onboardingSchema, type Onboarding } from "@gunbegun/domain/api/account/profile";
import { DEFAULT_SETTINGS } from "@gunbegun/domain/settings";
import { isBlank } from "@gunbegun/domain/text";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useServerAction } from "@/queries/use-server";
import { describeProblem } from "@/services/failure";
import { finishOnboarding } from "@/session/session";

const BLANK: Onboarding = { displayName: "", role: "student", track: "YKS", examDate: null };

export function useOnboarding() {
  const { t } = useTranslation();
  const [profile, setProfile] = useState(BLANK);
  const [quoteTime, setQuoteTime] = useState(DEFAULT_SETTINGS.quoteTime);
  const [nameError, setNameError] = useState<string | null>(null);

  const { run, isPending } = useServerAction(onboard, {
    onDone: (user) => finishOnboarding(user, { quoteTime }),
  });

  function change(fields: Partial<Onboarding>) {
    setProfile({ ...profile, ...fields });
    if ("displayName" in fields) setNameError(null);
  }

  function submit() {
    const { data, error } = onboardingSchema.safeParse(profile);
    if (data) return run({ body: data });
    setNameError(
      isBlank(profile.displayName)
        ? t("account.entry.onboarding.nameEmpty")
        : describeProblem(error),
    );
  }

  return { profile, change, quoteTime, setQuoteTime, nameError, submit, isPending };
}
