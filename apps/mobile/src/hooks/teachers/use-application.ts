import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDraft } from "@/hooks/use-draft";
import { useFieldError } from "@/hooks/use-field-error";
import { useSubmit } from "@/queries/mutation";
import { teacherSettingsMutation } from "@/queries/teachers";
import { showToast } from "@/services/toast";

/** The teacher's private application as a form, which is kept as a draft until it is saved. */
export function useApplication(saved: string, onSaved: () => void) {
  const { t } = useTranslation();
  const { draft, isReady, setText } = useDraft("teacher-application");
  const [typed, setTyped] = useState<string>();
  const value = typed ?? draft?.text ?? saved;
  const { error, report } = useFieldError(value);

  function read() {
    const input = { body: { application: value } };
    const problem = teacherSettingsMutation.check(input);
    report(problem);
    return problem ? undefined : input;
  }

  const { submit: save, isPending } = useSubmit(teacherSettingsMutation, read, {
    onDone: () => {
      onSaved();
      setText("");
      showToast(t("teachers.application.saved"));
    },
  });

  function onChangeText(text: string) {
    setTyped(text);
    setText(text);
  }

  return { field: { value, onChangeText, editable: isReady, error }, save, isPending };
}
