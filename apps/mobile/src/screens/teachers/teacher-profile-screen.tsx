import { useTranslation } from "react-i18next";

import { TeacherForm } from "@/components/teachers/teacher-form";
import { Notice } from "@/components/ui/notice";
import { StackScreen } from "@/components/ui/screen";
import { useUser } from "@/hooks/account/use-user";

export function TeacherProfileScreen() {
  const { t } = useTranslation();
  const { role } = useUser();
  return (
    <StackScreen title={t("teachers.profile.title")}>
      {role === "teacher" ? (
        <TeacherForm />
      ) : (
        <Notice icon="school-outline" title={t("teachers.profile.onlyTeachers")} />
      )}
    </StackScreen>
  );
}
