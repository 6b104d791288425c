import { displayNameSchema } from "@gunbegun/domain/api/account/profile";
import { isBlank } from "@gunbegun/domain/text";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { describeProblem } from "@/services/failure";

import { useProfileForm } from "./use-profile-change";
import { useUser } from "./use-user";

export function useNameForm(onSaved: () => void) {
  const { t } = useTranslation();
  const [name, setName] = useState(useUser().displayName);
  const [error, setError] = useState<string | null>(null);

  function type(typed: string) {
    setName(typed);
    setError(null);
  }

  function read() {
    const { data, error: problem } = displayNameSchema.safeParse(name);
    if (!problem) return { displayName: data };
    setError(isBlank(name) ? t("account.entry.onboarding.nameEmpty") : describeProblem(problem));
  }

  const { submit, isPending } = useProfileForm(read, onSaved);
  return { name, type, error, submit, isPending };
}
