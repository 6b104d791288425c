import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Row } from "@/components/ui/row";
import { useUnread } from "@/hooks/activity/use-unread";

/** Leads to the inbox, and says what waits there. */
export function InboxRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unread = useUnread();
  const waiting = [
    unread.contactRequests > 0 && t("chat.waiting.requests", { value: unread.contactRequests }),
    unread.messages > 0 && t("chat.waiting.messages", { value: unread.messages }),
  ].filter(Boolean);
  return (
    <Row
      icon={waiting.length > 0 ? "mail-unread" : "mail-outline"}
      tone="blue"
      label={t("chat.inbox")}
      detail={waiting.join("\n")}
      onPress={() => navigation.navigate("Inbox")}
    />
  );
}
