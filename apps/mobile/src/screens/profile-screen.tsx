import { getMe } from "@gunbegun/domain/api/me";
import { useTranslation } from "react-i18next";

import { OwnPosts } from "@/components/profile/own-posts";
import { ProfileHead } from "@/components/profile/profile-head";
import { Body, TabScreen } from "@/components/ui/screen";
import { useFeedTrack } from "@/hooks/community/use-feed-track";
import { useFreshOnFocus } from "@/hooks/server/use-fresh-on-focus";

export function ProfileScreen() {
  const { t } = useTranslation();
  const hasCommunity = useFeedTrack().track !== undefined;
  useFreshOnFocus(getMe);
  const head = <ProfileHead hasCommunity={hasCommunity} />;
  return (
    <TabScreen title={t("community.profile.title")}>
      {hasCommunity ? <OwnPosts head={head} /> : <Body>{head}</Body>}
    </TabScreen>
  );
}
