import type { ContactRequest } from "@gunbegun/domain/api/chat";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { useUser } from "@/hooks/account/use-user";
import { useRequestActions } from "@/hooks/chat/use-request-actions";

type Props = { request: ContactRequest; onAccepted?: () => void };

/** What can be done with a pending request: its teacher answers it, its student takes it back. */
export function RequestActions({ request, onAccepted }: Props) {
  const { t } = useTranslation();
  const isTeacher = useUser().id === request.teacherId;
  const { accept, decline, close, isPending } = useRequestActions(request.id, ({ state }) => {
    if (state === "accepted") onAccepted?.();
  });
  const shared = { small: true, disabled: isPending, className: "grow" };
  return (
    <View className="flex-row flex-wrap gap-2">
      {isTeacher ? (
        <>
          <Button {...shared} variant="outline" label={t("chat.decline")} onPress={decline} />
          <Button {...shared} label={t("chat.accept")} onPress={accept} />
        </>
      ) : (
        <Button {...shared} variant="outline" label={t("chat.cancel")} onPress={close} />
      )}
    </View>
  );
}
