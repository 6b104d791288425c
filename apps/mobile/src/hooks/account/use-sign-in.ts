import {
  cleanCode,
  CODE_LENGTH,
  emailSchema,
  MAX_HELD_IDS,
} from "@gunbegun/domain/api/account/sign-in";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFieldError } from "@/hooks/use-field-error";
import { useStored } from "@/hooks/use-stored";
import { requestCodeMutation, verifyCodeMutation } from "@/queries/account";
import { useAction } from "@/queries/mutation";
import { showToast } from "@/services/toast";
import { signIn } from "@/session/session";
import { absentAccountShelf, knownAs } from "@/stores/account/absent-accounts-store";

/** The two steps of signing in. Every failure is shown beside its field, which keeps its text. */
export function useSignIn() {
  const { t } = useTranslation();
  const [email, setEmail] = useState("");
  const [code, setCode] = useState("");
  const [sentTo, setSentTo] = useState<string | null>(null);
  const { error, report } = useFieldError(sentTo ? code : email);
  const absent = useStored(absentAccountShelf) ?? [];

  const onFailure = (failure: unknown) => {
    report(failure);
    return true;
  };
  const request = useAction(requestCodeMutation, {
    onFailure,
    onDone: (_, { body }) => {
      if (sentTo) showToast(t("account.entry.resent"));
      setCode("");
      setSentTo(body.email);
    },
  });
  const check = useAction(verifyCodeMutation, { onFailure, onDone: signIn });

  function sendCode() {
    const address = emailSchema.safeParse(email);
    report(address.error);
    if (address.success) request.run({ body: { email: address.data } });
  }

  function verify(digits = code) {
    if (!sentTo || check.isPending) return;
    const isWhole = digits.length === CODE_LENGTH;
    report(isWhole ? null : t("errors.code_wrong"));
    const heldIds = knownAs(absent, sentTo)
      .slice(-MAX_HELD_IDS)
      .map(({ id }) => id);
    if (isWhole) check.run({ body: { email: sentTo, code: digits, heldIds } });
  }

  function typeCode(typed: string) {
    const digits = cleanCode(typed);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) verify(digits);
  }

  const changeEmail = () => setSentTo(null);

  const busy = { isSending: request.isPending, isChecking: check.isPending };
  return { email, setEmail, code, typeCode, sentTo, error, sendCode, verify, changeEmail, ...busy };
}
