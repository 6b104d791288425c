import { TEXT_LIMITS } from "@gunbegun/domain/text";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Field } from "@/components/ui/field";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { useApplication } from "@/hooks/teachers/use-application";
import { useTeacherSettings } from "@/queries/teachers";

function ApplicationSheet({ saved, onClose }: { saved: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { field, save, isPending } = useApplication(saved, onClose);
  return (
    <Sheet
      title={t("teachers.application.title")}
      onClose={onClose}
      footer={<Button label={t("common.save")} busy={isPending} onPress={save} />}
    >
      <Text color="quiet">{t("teachers.application.hint")}</Text>
      <Field
        multiline
        label={t("teachers.application.field")}
        placeholder={t("teachers.application.placeholder")}
        limit={TEXT_LIMITS.teacherApplication}
        className="min-h-24"
        {...field}
      />
    </Sheet>
  );
}

/** For a teacher who waits for approval: what a moderator will verify them by. */
export function ApplicationCard() {
  const { t } = useTranslation();
  const application = useTeacherSettings()?.application;
  const [isWriting, setWriting] = useState(false);
  return (
    <Card tone="blue" className="items-start gap-2">
      <Text variant="strong">{t("teachers.pending.title")}</Text>
      <Text variant="detail" color="quiet">
        {t("teachers.pending.body")}
      </Text>
      {application ? <Text className="max-w-full">{application}</Text> : null}
      <Button
        small
        variant="outline"
        label={t(`teachers.application.${application ? "edit" : "write"}`)}
        disabled={application === undefined}
        onPress={() => setWriting(true)}
      />
      {isWriting && (
        <ApplicationSheet saved={application ?? ""} onClose={() => setWriting(false)} />
      )}
    </Card>
  );
}
