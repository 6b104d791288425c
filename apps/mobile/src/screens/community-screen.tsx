import { getUnread } from "@gunbegun/domain/api/me";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Feed } from "@/components/community/feed";
import { OffNotice } from "@/components/community/off-notice";
import { WaitingButton } from "@/components/community/waiting-button";
import { Fab } from "@/components/ui/fab";
import { OfflinePill } from "@/components/ui/offline-pill";
import { TabScreen } from "@/components/ui/screen";
import { useFeedTrack } from "@/hooks/community/use-feed-track";
import { useUnread } from "@/hooks/community/use-unread";
import { useFreshOnFocus } from "@/hooks/server/use-fresh-on-focus";

function HeaderButtons() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { friendRequests, messages, contactRequests } = useUnread();
  useFreshOnFocus(getUnread);
  return (
    <>
      <WaitingButton
        icon="people-outline"
        label={t("community.friends.title")}
        waiting={friendRequests}
        onPress={() => navigate("Friends")}
      />
      <WaitingButton
        icon="chatbubbles-outline"
        label={t("chat.inbox")}
        waiting={messages + contactRequests}
        onPress={() => navigate("Inbox")}
      />
    </>
  );
}

export function CommunityScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { track } = useFeedTrack();
  if (!track) {
    return (
      <TabScreen title={t("community.title")}>
        <OffNotice />
      </TabScreen>
    );
  }
  return (
    <TabScreen title={t("community.title")} actions={<HeaderButtons />}>
      <Feed track={track} />
      <OfflinePill />
      <Fab
        icon="create-outline"
        label={t("community.compose.title")}
        onPress={() => navigate("Compose")}
      />
    </TabScreen>
  );
}
