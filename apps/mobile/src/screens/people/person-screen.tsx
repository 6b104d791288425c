import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { OfflinePill } from "@/components/app/offline-pill";
import { Pending } from "@/components/app/pending";
import { SafetyRows } from "@/components/moderation/safety-rows";
import { PersonLine } from "@/components/people/person-line";
import { Relation } from "@/components/people/relation";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Row, RowGroup } from "@/components/ui/row";
import { Body, StackScreen } from "@/components/ui/screen";
import { usePerson } from "@/queries/people";
import { failureCode } from "@/services/api/api-error";

function PersonPage({ id }: { id: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: person, error, refetch } = usePerson(id);
  if (failureCode(error) === "not_found") {
    return (
      <Body>
        <Notice icon="person-outline" title={t("people.person.gone")} />
        <SafetyRows id={id} />
      </Body>
    );
  }
  if (!person) return <Pending error={error} onRetry={refetch} />;
  return (
    <Body>
      <Card className="gap-4">
        <PersonLine large person={person} />
        <Relation person={person} />
      </Card>
      {person.teacher && (
        <RowGroup>
          <Row
            icon="school-outline"
            tone="blue"
            label={t("people.person.teacherPage")}
            detail={person.teacher.subjects.join(", ")}
            onPress={() => navigation.navigate("Teacher", { id })}
          />
        </RowGroup>
      )}
      {person.relation !== "self" && <SafetyRows id={id} person={person} />}
    </Body>
  );
}

export function PersonScreen({ route: { params } }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("people.person.title")}>
      <PersonPage id={params.id} />
      <OfflinePill />
    </StackScreen>
  );
}
