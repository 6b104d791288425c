import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ModerationRow } from "@/components/moderation/moderation-row";
import { Avatar } from "@/components/people/avatar";
import { RankCard } from "@/components/people/rank-card";
import { Pill } from "@/components/ui/pill";
import { Row, RowGroup } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useUser } from "@/hooks/account/use-user";

function Identity() {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <View className="flex-row items-center gap-3 py-1">
      <Avatar person={user} size={56} />
      <View className="flex-1 gap-1">
        <Text variant="quote">{user.displayName}</Text>
        <View className="flex-row flex-wrap gap-1.5">
          <Pill label={user.track} />
          {user.teacherStatus === "approved" && (
            <Pill label={t("people.teacher")} tone="blue" icon="school" />
          )}
          {user.teacherStatus === "pending" && (
            <Pill label={t("people.profile.pendingTeacher")} tone="orange" />
          )}
          {user.isSample && <Pill label={t("people.sample")} />}
        </View>
      </View>
    </View>
  );
}

/** Without a community there are no points, friends or rules to show. */
export function ProfileHead({ hasCommunity }: { hasCommunity: boolean }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { role } = useUser();
  return (
    <View className="gap-3">
      <Identity />
      {hasCommunity && <RankCard />}
      {(hasCommunity || role === "moderator") && (
        <RowGroup>
          {role === "moderator" && <ModerationRow />}
          {hasCommunity && role === "teacher" && (
            <Row
              icon="school-outline"
              tone="blue"
              label={t("people.profile.teacherProfile")}
              onPress={() => navigate("TeacherProfile")}
            />
          )}
          {hasCommunity && (
            <Row
              icon="people-outline"
              tone="violet"
              label={t("people.friends.title")}
              onPress={() => navigate("Friends")}
            />
          )}
        </RowGroup>
      )}
    </View>
  );
}
