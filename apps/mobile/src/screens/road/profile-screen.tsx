import { useTranslation } from "react-i18next";

import { OwnPosts } from "@/components/feed/own-posts";
import { ProfileHead } from "@/components/people/profile-head";
import { Body, TabScreen } from "@/components/ui/screen";
import { useFeedTrack } from "@/hooks/feed/use-feed-track";
import { useFreshProfile } from "@/queries/account";

export function ProfileScreen() {
  const { t } = useTranslation();
  const hasCommunity = useFeedTrack().track !== undefined;
  useFreshProfile();
  const head = <ProfileHead hasCommunity={hasCommunity} />;
  return (
    <TabScreen title={t("people.profile.title")}>
      {hasCommunity ? <OwnPosts head={head} /> : <Body>{head}</Body>}
    </TabScreen>
  );
}
