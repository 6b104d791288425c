import type { ContactRequest, Message } from "@gunbegun/domain/api/chat";
import { otherParty } from "@gunbegun/domain/chat/thread";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { Pending } from "@/components/app/pending";
import { ReportSheet } from "@/components/moderation/report-sheet";
import { PersonLink } from "@/components/people/person-line";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { useUser } from "@/hooks/account/use-user";
import type { ServerList } from "@/queries/use-server-list";

import { MessageBubble } from "./message-bubble";

type Props = { request: ContactRequest; messages: ServerList<Message> };

const CONTENT = {
  flexGrow: 1,
  justifyContent: "flex-end",
  paddingHorizontal: 16,
  paddingVertical: 8,
} as const;

/** What stands above the earliest message that is held: a way further back, or how it all began. */
function ThreadStart({ request, messages }: Props) {
  const { t } = useTranslation();
  const userId = useUser().id;
  const other = otherParty(request, userId);
  const { items, error, refresh, loadMore } = messages;
  const earliest = items?.at(-1)?.seq ?? 1;

  // The tap is remembered, since a refresh would swallow it or cancel the page that it asked for.
  const [askedBefore, askBefore] = useState<number>();
  const isAsking = askedBefore === earliest && !error;
  useEffect(() => {
    if (isAsking) loadMore();
  }, [isAsking, loadMore]);

  function showEarlier() {
    askBefore(earliest);
    if (error) loadMore();
  }

  if (!items) return <Pending error={error} onRetry={refresh} />;
  if (earliest > 1) {
    return (
      <Button variant="ghost" label={t("chat.earlier")} busy={isAsking} onPress={showEarlier} />
    );
  }
  return (
    <View className="gap-3 pb-2">
      <Card tone="blue" className="gap-2">
        <PersonLink person={other} />
        <Text variant="caption" color="quiet">
          {t(request.studentId === userId ? "chat.ownNote" : "chat.note")}
        </Text>
        <Text>{request.note}</Text>
      </Card>
      {request.state === "accepted" && (
        <Text variant="detail" color="quiet" className="text-center">
          {t("chat.safety")}
        </Text>
      )}
    </View>
  );
}

/** Inverted, so that the latest message stays in view as messages come and the keyboard opens. */
export function MessageList({ request, messages }: Props) {
  const userId = useUser().id;
  const [reported, setReported] = useState<string>();
  const { displayName } = otherParty(request, userId);
  const list = useRef<FlatList<Message>>(null);
  const [latest] = messages.items ?? [];
  const justSent = latest?.senderId === userId && latest.id;
  useEffect(() => {
    if (justSent) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justSent]);
  return (
    <>
      <FlatList
        ref={list}
        inverted
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT}
        data={messages.items}
        keyExtractor={({ id }) => id}
        initialNumToRender={20}
        renderItem={({ item }) => (
          <MessageBubble
            message={item}
            sender={item.senderId === userId ? null : displayName}
            onReport={() => setReported(item.id)}
          />
        )}
        ListFooterComponent={<ThreadStart request={request} messages={messages} />}
      />
      {reported && (
        <ReportSheet
          targetType="message"
          targetId={reported}
          onClose={() => setReported(undefined)}
        />
      )}
    </>
  );
}
