import type { Message } from "@gunbegun/domain/api/chat";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import { formatAge } from "@/locales/format";

type Props = {
  message: Message;
  /** The name of whoever wrote it, or `null` for the user's own. */
  sender: string | null;
  onReport: () => void;
};

export function MessageBubble({ message: { text, createdAt }, sender, onReport }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const isOwn = sender === null;
  const box = isOwn ? "rounded-br-lg border-ink bg-ink" : "rounded-bl-lg border-line bg-card";
  return (
    <View
      role="article"
      aria-label={sender ?? t("chat.you")}
      className={`flex-row items-center py-1 ${isOwn ? "justify-end pl-11" : ""}`}
    >
      <View className={`shrink gap-0.5 rounded-2xl border px-3.5 py-2 ${box}`}>
        <Text color={isOwn ? "inverse" : "ink"} className={text ? "" : "italic"}>
          {text || t("chat.hidden")}
        </Text>
        <Text variant="caption" color={isOwn ? "inverse" : "quiet"} className="text-right">
          {formatAge(createdAt, now)}
        </Text>
      </View>
      {!isOwn && text !== "" && (
        <IconButton
          icon="flag-outline"
          color="outline"
          label={t("chat.report")}
          onPress={onReport}
        />
      )}
    </View>
  );
}
