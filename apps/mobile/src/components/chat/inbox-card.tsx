import type { ContactRequest } from "@gunbegun/domain/api/chat";
import { otherParty } from "@gunbegun/domain/chat/thread";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Age } from "@/components/app/age";
import { PersonLine } from "@/components/people/person-line";
import { Card } from "@/components/ui/card";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useUser } from "@/hooks/account/use-user";

import { RequestActions } from "./request-actions";

export function InboxCard({ request }: { request: ContactRequest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useUser().id;
  const { id, state, unreadCount, lastMessage } = request;
  const latest = lastMessage ?? { ...request, senderId: request.studentId, text: request.note };
  const text = latest.text || t("chat.hidden");
  const isPending = state === "pending";
  const open = () => navigation.navigate("Thread", { id });
  return (
    <Card bare tone={unreadCount > 0 || isPending ? "blue" : undefined}>
      <Touchable onPress={open} className="gap-2 p-4">
        <PersonLine person={otherParty(request, userId)} detail={<Age time={latest.createdAt} />} />
        <Text
          color={unreadCount > 0 || isPending ? "ink" : "quiet"}
          numberOfLines={isPending ? undefined : 2}
        >
          {latest.senderId === userId ? t("chat.own", { text }) : text}
        </Text>
        {(unreadCount > 0 || state !== "accepted") && (
          <View className="flex-row flex-wrap gap-2">
            {unreadCount > 0 && (
              <Pill tone="blue" label={t("chat.unread", { value: unreadCount })} />
            )}
            {state !== "accepted" && <Pill label={t(`chat.states.${state}`)} />}
          </View>
        )}
      </Touchable>
      {isPending && (
        <View className="px-4 pb-4">
          <RequestActions request={request} onAccepted={open} />
        </View>
      )}
    </Card>
  );
}
