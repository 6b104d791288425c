import { otherParty } from "@gunbegun/domain/chat/thread";
import type { StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Pending } from "@/components/app/pending";
import { Conversation } from "@/components/chat/conversation";
import { ThreadMenu } from "@/components/chat/thread-menu";
import { Notice } from "@/components/ui/notice";
import { StackScreen } from "@/components/ui/screen";
import { useUser } from "@/hooks/account/use-user";
import { useContactRequest } from "@/queries/chat";
import { failureCode } from "@/services/api/api-error";

export function ThreadScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation();
  const userId = useUser().id;
  const { id } = route.params;
  const { data: request, error, refetch } = useContactRequest(id);
  const isGone = failureCode(error) === "not_found";
  if (!request || isGone) {
    return (
      <StackScreen title={t("chat.thread")}>
        {isGone ? (
          <Notice icon="chatbubbles-outline" title={t("chat.gone")} />
        ) : (
          <Pending error={error} onRetry={refetch} />
        )}
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={otherParty(request, userId).displayName}
      actions={<ThreadMenu request={request} />}
    >
      <Conversation key={id} request={request} />
    </StackScreen>
  );
}
