import { APP_NAME } from "@gunbegun/domain/brand";
import {
  findFriendCode,
  FRIEND_CODE_LENGTH,
  showFriendCode,
} from "@gunbegun/domain/people/friend-code";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useUser } from "@/hooks/account/use-user";
import { useFieldError } from "@/hooks/use-field-error";
import { renewFriendCodeMutation } from "@/queries/account";
import { useAction, useSubmit } from "@/queries/mutation";
import { askFriendMutation } from "@/queries/people";
import { isPassing } from "@/services/api/api-error";
import { shareText } from "@/services/share";
import { showToast } from "@/services/toast";

import { announceRequest } from "./use-friends";

export function useOwnCode(onRenewed: () => void) {
  const { t } = useTranslation();
  const code = showFriendCode(useUser().friendCode);
  const { run, isPending } = useAction(renewFriendCodeMutation, {
    onDone: () => {
      onRenewed();
      showToast(t("people.friends.renewed"));
    },
  });
  const share = () =>
    shareText(t("people.friends.shareText", { app: APP_NAME, code })).catch(() =>
      showToast(t("people.friends.shareFailed")),
    );
  return { code, share, renew: () => run({}), isPending };
}

export function useAddByCode() {
  const { t } = useTranslation();
  const [value, setValue] = useState("");
  const { error, report } = useFieldError(value);

  function read() {
    const code = findFriendCode(value);
    report(code ? null : t("people.friends.malformed", { value: FRIEND_CODE_LENGTH }));
    return code ? { body: { code } } : undefined;
  }

  const { submit: send, isPending } = useSubmit(askFriendMutation, read, {
    onDone: (request) => {
      setValue("");
      announceRequest(request);
    },
    onFailure: (failure) => {
      if (isPassing(failure)) return false;
      report(failure);
      return true;
    },
  });

  return { field: { value, onChangeText: setValue, error }, send, isPending };
}
