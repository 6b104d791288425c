import type { ContactRequest } from "@gunbegun/domain/api/chat";
import { otherParty } from "@gunbegun/domain/chat/thread";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { IconButton } from "@/components/ui/icon-button";
import { useUser } from "@/hooks/account/use-user";
import { useRequestActions } from "@/hooks/chat/use-request-actions";

/** The header's buttons: the other person's card, where one reports or blocks, and closing. */
export function ThreadMenu({ request }: { request: ContactRequest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id } = otherParty(request, useUser().id);
  const [isAsking, setAsking] = useState(false);
  const { close, isPending } = useRequestActions(request.id, () => setAsking(false));
  return (
    <>
      <IconButton
        icon="person-circle-outline"
        label={t("chat.person")}
        onPress={() => navigation.navigate("Person", { id })}
      />
      {request.state === "accepted" && (
        <IconButton
          icon="close-circle-outline"
          label={t("chat.close.action")}
          onPress={() => setAsking(true)}
        />
      )}
      {isAsking && (
        <ConfirmSheet
          title={t("chat.close.title")}
          body={t("chat.close.body")}
          confirmLabel={t("chat.close.action")}
          busy={isPending}
          onConfirm={close}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
