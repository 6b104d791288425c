import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { WaitingButton } from "@/components/activity/waiting-button";
import { OfflinePill } from "@/components/app/offline-pill";
import { Feed } from "@/components/feed/feed";
import { OffNotice } from "@/components/feed/off-notice";
import { Fab } from "@/components/ui/fab";
import { TabScreen } from "@/components/ui/screen";
import { useUnread } from "@/hooks/activity/use-unread";
import { useFeedTrack } from "@/hooks/feed/use-feed-track";

function HeaderButtons() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { friendRequests, messages, contactRequests } = useUnread();
  return (
    <>
      <WaitingButton
        icon="people-outline"
        label={t("people.friends.title")}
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
      <TabScreen title={t("feed.title")}>
        <OffNotice />
      </TabScreen>
    );
  }
  return (
    <TabScreen title={t("feed.title")} actions={<HeaderButtons />}>
      <Feed track={track} />
      <OfflinePill />
      <Fab
        icon="create-outline"
        label={t("feed.compose.title")}
        onPress={() => navigate("Compose")}
      />
    </TabScreen>
  );
}
