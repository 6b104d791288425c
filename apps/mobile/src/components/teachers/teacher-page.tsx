import type { PersonCard } from "@gunbegun/domain/api/people";
import type { TeacherProfile } from "@gunbegun/domain/api/teachers";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PersonLine } from "@/components/people/person-line";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Notice } from "@/components/ui/notice";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { subjectTone } from "@/constants/subjects";
import { useUser } from "@/hooks/account/use-user";

import { ContactForm } from "./contact-form";

type Props = { person: PersonCard; teacher: TeacherProfile };

function Contact({ person: { id, relation, contactRequestId }, teacher }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useUser();
  if (relation === "self") {
    const edit = () => navigation.navigate("TeacherProfile");
    return <Button variant="outline" label={t("teachers.edit")} onPress={edit} />;
  }
  if (contactRequestId) {
    const open = () => navigation.navigate("Thread", { id: contactRequestId });
    return <Button icon="chatbubbles" label={t("teachers.contact.existing")} onPress={open} />;
  }
  if (role !== "student") return null;
  if (teacher.acceptsContact) return <ContactForm teacherId={id} />;
  return (
    <Notice
      icon="chatbubbles-outline"
      title={t("errors.contact_not_accepted")}
      body={t("teachers.contact.askInFeed")}
    />
  );
}

export function TeacherPage({ person, teacher }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <PersonLine large person={person} detail={teacher.tracks.join(" · ")} />
      <Card tone="blue" className="gap-3">
        {teacher.subjects.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {teacher.subjects.map((subject) => (
              <Pill key={subject} label={subject} tone={subjectTone(subject)} />
            ))}
          </View>
        )}
        {teacher.bio !== "" && <Text>{teacher.bio}</Text>}
        <Text variant="detail" color="quiet">
          {t("teachers.verified")}
        </Text>
      </Card>
      <Contact person={person} teacher={teacher} />
    </>
  );
}
