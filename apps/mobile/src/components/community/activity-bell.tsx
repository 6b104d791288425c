import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useUnread } from "@/hooks/community/use-unread";
import { useCommunityIsOn } from "@/hooks/use-user";

import { WaitingButton } from "./waiting-button";

export function ActivityBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activity } = useUnread();
  if (!useCommunityIsOn()) return null;
  return (
    <WaitingButton
      icon="notifications-outline"
      label={t("community.activity.title")}
      waiting={activity}
      onPress={() => navigation.navigate("Activity")}
    />
  );
}
