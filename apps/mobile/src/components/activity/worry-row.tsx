import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Row, RowGroup } from "@/components/ui/row";
import { useUnread } from "@/hooks/activity/use-unread";
import { useMarkRead } from "@/queries/activity";

/** Brings Support to someone whom a reader is worried about, who may never open the bell. */
export function WorryRow() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { worryId } = useUnread();
  const markRead = useMarkRead();
  if (!worryId) return null;
  return (
    <RowGroup tone="blue">
      <Row
        icon="heart"
        tone="blue"
        label={t("activity.kinds.someone_worried")}
        detail={t("activity.notAlone")}
        onPress={() => {
          markRead(worryId, "someone_worried");
          navigate("Support", { needsSupport: true });
        }}
      />
    </RowGroup>
  );
}
