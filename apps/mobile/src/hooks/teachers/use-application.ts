import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDraft } from "@/hooks/use-draft";
import { useSubmit } from "@/queries/mutation";
import { teacherSettingsMutation } from "@/queries/teachers";
import { describeProblem } from "@/services/failure";
import { showToast } from "@/services/toast";

/** The teacher's private application as a form, which is kept as a draft until it is saved. */
export function useApplication(saved: string, onSaved: () => void) {
  const { t } = useTranslation();
  const { draft, isReady, setText } = useDraft("teacher-application");
  const [typed, setTyped] = useState<string>();
  const [error, setError] = useState<string>();
  const value = typed ?? draft?.text ?? saved;

  function read() {
    const input = { body: { application: value } };
    const problem = teacherSettingsMutation.check(input);
    setError(problem && describeProblem(problem));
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
    setError(undefined);
    setTyped(text);
    setText(text);
  }

  return { field: { value, onChangeText, editable: isReady, error }, save, isPending };
}
