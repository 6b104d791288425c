import type { ContactRequest } from "@gunbegun/domain/api/chat";
import { TEXT_LIMITS } from "@gunbegun/domain/text";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ReplyBox } from "@/components/app/reply-box";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useUser } from "@/hooks/account/use-user";
import { useThreadComposer } from "@/hooks/chat/use-thread-composer";
import { useMessages } from "@/queries/chat";
import { useIsConnected } from "@/queries/realtime";
import { useOnline } from "@/queries/use-server";

import { MessageList } from "./message-list";
import { RequestActions } from "./request-actions";

/** Says when the messages on screen may be behind. Being offline is said by the reply box. */
function LagNote({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  if (!useOnline()) return null;
  if (isConnected) {
    return error ? (
      <Button small variant="ghost" label={t("chat.behind")} onPress={onRetry} />
    ) : null;
  }
  return (
    <Text role="status" variant="caption" color="quiet" className="pb-1 text-center">
      {t("chat.connecting")}
    </Text>
  );
}

export function Conversation({ request }: { request: ContactRequest }) {
  const { t } = useTranslation();
  const { id, state, teacherId } = request;
  const userId = useUser().id;
  const messages = useMessages(id, userId);
  const composer = useThreadComposer(id, messages.items);
  const isToAnswer = userId === teacherId && state === "pending";
  return (
    <>
      <MessageList request={request} messages={messages} />
      {state === "accepted" ? (
        <>
          <LagNote error={messages.items && messages.error} onRetry={messages.refresh} />
          <ReplyBox label={t("chat.message")} limit={TEXT_LIMITS.message} {...composer} />
        </>
      ) : (
        <View className="gap-3 border-t border-line p-4">
          <Text role="status" variant="detail" color="quiet" className="text-center">
            {t(`chat.explained.${isToAnswer ? "toAnswer" : state}`)}
          </Text>
          {state === "pending" && <RequestActions request={request} />}
          {composer.value !== "" && (
            <Text selectable variant="detail" numberOfLines={6}>
              {t("chat.unsent", { text: composer.value })}
            </Text>
          )}
        </View>
      )}
    </>
  );
}
