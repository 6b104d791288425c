import type { PendingTeacher } from "@gunbegun/domain/api/moderation";
import { TEXT_LIMITS } from "@gunbegun/domain/text";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Age } from "@/components/app/age";
import { PersonLine } from "@/components/people/person-line";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Field } from "@/components/ui/field";
import { Pill } from "@/components/ui/pill";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useTeacherVerdict, type Verdict } from "@/hooks/moderation/use-moderation";

type SheetProps = { teacher: PendingTeacher; verdict: Verdict; onClose: () => void };

function VerdictSheet({ teacher, verdict, onClose }: SheetProps) {
  const { t } = useTranslation();
  const { field, send, isPending } = useTeacherVerdict(teacher.id, verdict, onClose);
  return (
    <Sheet
      title={t(`moderation.teachers.titles.${verdict}`)}
      onClose={onClose}
      footer={
        <Button label={t(`moderation.teachers.${verdict}`)} busy={isPending} onPress={send} />
      }
    >
      <PersonLine person={teacher} />
      <Text color="quiet">{t(`moderation.teachers.hints.${verdict}`)}</Text>
      <Field
        multiline
        label={t(`moderation.teachers.notes.${verdict}`)}
        limit={TEXT_LIMITS.moderatorNote}
        className="min-h-24"
        {...field}
      />
    </Sheet>
  );
}

type Props = { teacher: PendingTeacher; verdicts: readonly Verdict[] };

/** Give it a `key`, so that a recycled row never carries an open sheet to another teacher. */
export function ApplicantCard({ teacher, verdicts }: Props) {
  const { t } = useTranslation();
  const [verdict, setVerdict] = useState<Verdict | null>(null);
  return (
    <View role="article">
      <Card className="gap-3">
        <PersonLine person={teacher} detail={<Age time={teacher.createdAt} />} />
        <View className="flex-row flex-wrap gap-1.5">
          {[...teacher.tracks, ...teacher.subjects].map((label) => (
            <Pill key={label} label={label} />
          ))}
        </View>
        {teacher.bio ? <Text>{teacher.bio}</Text> : null}
        <View className="gap-0.5 border-l-2 border-line pl-3">
          <Text variant="label" color="quiet">
            {t("moderation.teachers.application")}
          </Text>
          <Text selectable>{teacher.application || t("moderation.teachers.noApplication")}</Text>
          <Text selectable variant="detail">
            {teacher.email}
          </Text>
        </View>
        <View className="flex-row flex-wrap gap-2">
          {verdicts.map((each) => (
            <Button
              key={each}
              small
              variant={each === "approve" ? undefined : "outline"}
              label={t(`moderation.teachers.${each}`)}
              onPress={() => setVerdict(each)}
            />
          ))}
        </View>
      </Card>
      {verdict && (
        <VerdictSheet teacher={teacher} verdict={verdict} onClose={() => setVerdict(null)} />
      )}
    </View>
  );
}
