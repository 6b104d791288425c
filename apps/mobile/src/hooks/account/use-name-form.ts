import { displayNameSchema } from "@gunbegun/domain/api/account/profile";
import { isBlank } from "@gunbegun/domain/text";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { describeProblem } from "@/services/failure";

import { useProfileChange } from "./use-profile-change";
import { useUser } from "./use-user";

export function useNameForm(onSaved: () => void) {
  const { t } = useTranslation();
  const [name, setName] = useState(useUser().displayName);
  const [error, setError] = useState<string | null>(null);
  const { change, isPending } = useProfileChange(onSaved);

  function type(typed: string) {
    setName(typed);
    setError(null);
  }

  function submit() {
    const { data, error: problem } = displayNameSchema.safeParse(name);
    if (!problem) return change({ displayName: data });
    setError(isBlank(name) ? t("account.entry.onboarding.nameEmpty") : describeProblem(problem));
  }

  return { name, type, error, submit, isPending };
}
