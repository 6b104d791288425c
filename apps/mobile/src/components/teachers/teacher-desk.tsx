import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Row, RowGroup } from "@/components/ui/row";
import { useUnread } from "@/hooks/use-unread";
import { useCommunityIsOn, useUser } from "@/hooks/use-user";

function ApprovalRow({ status }: { status: "pending" | "none" }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      icon={status === "pending" ? "time-outline" : "information-circle-outline"}
      tone="blue"
      label={t(`teachers.status.${status}.title`)}
      detail={t(`teachers.status.${status}.body`)}
      onPress={() => navigation.navigate("TeacherProfile")}
    />
  );
}

function InboxRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unread = useUnread();
  const waiting = [
    unread.contactRequests > 0 && t("teachers.desk.requests", { value: unread.contactRequests }),
    unread.messages > 0 && t("teachers.desk.messages", { value: unread.messages }),
  ].filter(Boolean);
  return (
    <Row
      icon={waiting.length > 0 ? "mail-unread" : "mail-outline"}
      tone="blue"
      label={t("teachers.desk.inbox")}
      detail={waiting.join("\n")}
      onPress={() => navigation.navigate("Inbox")}
    />
  );
}

/** What waits for a teacher. For anyone else, and with the community off, it draws nothing. */
export function TeacherDesk() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role, teacherStatus, acceptsContact } = useUser();
  if (!useCommunityIsOn() || role !== "teacher") return null;
  const isApproved = teacherStatus === "approved";
  return (
    <RowGroup tone="blue">
      {isApproved ? <InboxRow /> : <ApprovalRow status={teacherStatus} />}
      {isApproved && !acceptsContact && (
        <Row
          icon="school-outline"
          tone="blue"
          label={t("teachers.profile.title")}
          detail={t("teachers.desk.contactOff")}
          onPress={() => navigation.navigate("TeacherProfile")}
        />
      )}
    </RowGroup>
  );
}
