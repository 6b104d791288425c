import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Row, RowGroup } from "@/components/ui/row";
import { useUnread } from "@/hooks/activity/use-unread";

/** A line for each kind of thing that waits for a moderator. Nothing does for anyone else. */
function useWaitingLines(): string[] {
  const { t } = useTranslation();
  const { reports = 0, needsSupport = 0, teachers = 0 } = useUnread().moderation ?? {};
  const counts = [
    ["needsSupport", needsSupport],
    ["reports", reports - needsSupport],
    ["teachers", teachers],
  ] as const;
  return counts.flatMap(([kind, value]) =>
    value > 0 ? t(`moderation.waiting.${kind}`, { value }) : [],
  );
}

export function ModerationRow() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Row
      icon="shield-checkmark-outline"
      tone="orange"
      label={t("moderation.title")}
      detail={useWaitingLines().join("\n")}
      onPress={() => navigate("Moderation")}
    />
  );
}

/** The same row in a card of its own, while something waits. */
export function ModerationCard() {
  if (useWaitingLines().length === 0) return null;
  return (
    <RowGroup tone="orange">
      <ModerationRow />
    </RowGroup>
  );
}
