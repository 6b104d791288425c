import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ProfileHead } from "@/components/account/profile-head";
import { OwnPosts } from "@/components/feed/own-posts";
import { RoadSummary } from "@/components/road/road-summary";
import { LoadSample, RemoveSample } from "@/components/road/sample-study";
import { IconButton } from "@/components/ui/icon-button";
import { Body, TabScreen } from "@/components/ui/screen";
import { useUser } from "@/hooks/account/use-user";
import { useFeedTrack } from "@/hooks/feed/use-feed-track";
import { useRoadTotal } from "@/hooks/road/use-totals";
import { useFreshProfile } from "@/queries/account";

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasCommunity = useFeedTrack().track !== undefined;
  useFreshProfile();
  const isStudent = useUser().role === "student";
  // A teacher who plans and times their own work has a road too.
  const hasRoad = Boolean(useRoadTotal()?.suns) || isStudent;
  const head = (
    <>
      {hasRoad && <RoadSummary />}
      {isStudent && <LoadSample />}
      <ProfileHead hasCommunity={hasCommunity} />
      <RemoveSample />
    </>
  );
  return (
    <TabScreen
      title={t("people.profile.title")}
      actions={
        <IconButton
          icon="settings-outline"
          label={t("people.profile.settings")}
          onPress={() => navigation.navigate("Settings")}
        />
      }
    >
      {hasCommunity ? <OwnPosts head={head} /> : <Body>{head}</Body>}
    </TabScreen>
  );
}
