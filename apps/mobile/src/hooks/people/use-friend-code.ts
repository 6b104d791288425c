import { renewFriendCode } from "@gunbegun/domain/api/account/profile";
import { sendFriendRequest } from "@gunbegun/domain/api/people";
import { APP_NAME } from "@gunbegun/domain/brand";
import { FRIEND_CODE_LENGTH } from "@gunbegun/domain/community";
import { findFriendCode, showFriendCode } from "@gunbegun/domain/people/friend-code";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { adoptUser } from "@/hooks/account/use-profile-change";
import { useUser } from "@/hooks/account/use-user";
import { useServerAction } from "@/queries/use-server";
import { isPassing } from "@/services/api/api-error";
import { describeFailure } from "@/services/failure";
import { shareText } from "@/services/share";
import { showToast } from "@/services/toast";

import { announceRequest } from "./use-friends";

export function useOwnCode(onRenewed: () => void) {
  const { t } = useTranslation();
  const code = showFriendCode(useUser().friendCode);
  const { run, isPending } = useServerAction(renewFriendCode, {
    onDone: async (user) => {
      await adoptUser(user);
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
  const [error, setError] = useState<string | null>(null);
  const { run, isPending } = useServerAction(sendFriendRequest, {
    onDone: (request) => {
      setValue("");
      return announceRequest(request);
    },
    onFailure: (failure) => {
      if (isPassing(failure)) return false;
      setError(describeFailure(failure));
      return true;
    },
  });

  function send() {
    const code = findFriendCode(value);
    setError(code ? null : t("people.friends.malformed", { value: FRIEND_CODE_LENGTH }));
    if (code && !isPending) run({ body: { code } });
  }

  function onChangeText(typed: string) {
    setValue(typed);
    setError(null);
  }

  return { field: { value, onChangeText, error }, send, isPending };
}
