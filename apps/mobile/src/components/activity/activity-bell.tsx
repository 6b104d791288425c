import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useCommunityIsOn } from "@/hooks/account/use-user";
import { useUnread } from "@/hooks/activity/use-unread";

import { WaitingButton } from "./waiting-button";

export function ActivityBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activity } = useUnread();
  if (!useCommunityIsOn()) return null;
  return (
    <WaitingButton
      icon="notifications-outline"
      label={t("activity.title")}
      waiting={activity}
      onPress={() => navigation.navigate("Activity")}
    />
  );
}
