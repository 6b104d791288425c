import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Pending } from "@/components/app/pending";
import { TeacherPage } from "@/components/teachers/teacher-page";
import { IconButton } from "@/components/ui/icon-button";
import { Notice } from "@/components/ui/notice";
import { Body, StackScreen } from "@/components/ui/screen";
import { usePerson } from "@/queries/people";
import { failureCode } from "@/services/api/api-error";

export function TeacherScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id } = route.params;
  const { data: person, error, refetch } = usePerson(id);
  const isGone = failureCode(error) === "not_found" || person?.teacher === null;
  const more = person && person.relation !== "self" && !isGone && (
    <IconButton
      icon="ellipsis-horizontal"
      label={t("teachers.person")}
      onPress={() => navigation.navigate("Person", { id })}
    />
  );
  return (
    <StackScreen title={t("teachers.title")} actions={more}>
      <Body>
        {isGone ? (
          <Notice icon="school-outline" title={t("teachers.gone")} />
        ) : person?.teacher ? (
          <TeacherPage person={person} teacher={person.teacher} />
        ) : (
          <Pending error={error} onRetry={refetch} />
        )}
      </Body>
    </StackScreen>
  );
}
