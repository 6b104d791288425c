import { displayNameSchema } from "@gunbegun/domain/api/account/profile";
import { isBlank } from "@gunbegun/domain/text";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFieldError } from "@/hooks/use-field-error";

import { useProfileForm } from "./use-profile-change";
import { useUser } from "./use-user";

export function useNameForm(onSaved: () => void) {
  const { t } = useTranslation();
  const saved = useUser().displayName;
  const [name, setName] = useState(saved);
  const { error, report } = useFieldError(name);

  function read() {
    const { data, error: problem } = displayNameSchema.safeParse(name);
    if (!problem) return { displayName: data };
    report(isBlank(name) ? t("account.entry.onboarding.nameEmpty") : problem);
  }

  const { submit, isPending } = useProfileForm(read, onSaved);
  return { name, type: setName, error, submit, isPending, isDirty: name !== saved };
}
