import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { InboxRow } from "@/components/chat/inbox-row";
import { Row, RowGroup } from "@/components/ui/row";
import { useCommunityIsOn, useUser } from "@/hooks/account/use-user";

function ApprovalRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon="time-outline"
      tone="blue"
      label={t("teachers.pending.title")}
      detail={t("teachers.pending.body")}
      onPress={() => navigation.navigate("TeacherProfile")}
    />
  );
}

/** What waits for a teacher. For anyone else, and with the community off, it draws nothing. */
export function TeacherShortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, teacherStatus, acceptsContact } = useUser();
  if (!useCommunityIsOn() || role !== "teacher") return null;
  const isApproved = teacherStatus === "approved";
  return (
    <RowGroup tone="blue">
      {isApproved ? <InboxRow /> : <ApprovalRow />}
      {isApproved && !acceptsContact && (
        <Row
          icon="school-outline"
          tone="blue"
          label={t("teachers.profile.title")}
          detail={t("teachers.contactOff")}
          onPress={() => navigation.navigate("TeacherProfile")}
        />
      )}
    </RowGroup>
  );
}
