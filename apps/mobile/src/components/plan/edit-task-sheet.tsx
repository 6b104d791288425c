import type { Task } from "@gunbegun/domain/plan/task";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Choice } from "@/components/ui/choice";
import { Text } from "@/components/ui/text";
import { useTaskForm } from "@/hooks/plan/use-task-form";
import { formatDay } from "@/locales/format";

import { deleteWithUndo } from "./delete-with-undo";
import { FormSheet } from "./form-sheet";
import { DayField, TargetField, WeekdaysField } from "./schedule-fields";
import { SubjectField, TitleField } from "./task-fields";

export function EditTaskSheet({ task, onClose }: { task: Task; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useTaskForm(task.date, task);
  const { routine } = form;
  const isFromNowOn = routine?.isFromNowOn;
  const [isEnding, setEnding] = useState(false);

  async function save() {
    if (await form.save()) onClose();
  }
  async function remove() {
    if (await deleteWithUndo(task)) onClose();
  }
  async function endRepeat() {
    setEnding(false);
    if (await form.endRepeat()) onClose();
  }

  const question = isEnding && isFromNowOn && (
    <>
      <Text role="alert" aria-live="polite" variant="label" className="w-full">
        {t("plan.form.endRepeatQuestion", { date: formatDay(routine.from) })}
      </Text>
      <Button
        variant="outline"
        label={t("common.cancel")}
        onPress={() => setEnding(false)}
        className="shrink grow"
      />
      <Button
        variant="danger"
        label={t("plan.form.endRepeatYes")}
        onPress={endRepeat}
        className="shrink grow"
      />
    </>
  );
  const buttons = (
    <>
      <Button
        variant="danger"
        label={t(isFromNowOn ? "plan.form.endRepeat" : "plan.form.delete")}
        onPress={isFromNowOn ? () => setEnding(true) : remove}
        className="shrink grow"
      />
      <Button label={t("common.save")} onPress={save} className="grow-[2]" />
    </>
  );
  return (
    <FormSheet
      title={t("plan.form.editTitle")}
      isDirty={form.isDirty}
      error={form.error}
      buttons={question || buttons}
      onClose={onClose}
    >
      <TitleField form={form} onSubmit={save} />
      {routine && (
        <Choice
          label={t("plan.form.scope")}
          hint={
            isFromNowOn
              ? t("plan.form.fromNowOnHint", { date: formatDay(routine.from) })
              : undefined
          }
          options={[
            { value: false, label: t("plan.form.thisDay") },
            { value: true, label: t("plan.form.fromNowOn") },
          ]}
          value={routine.isFromNowOn}
          onChange={routine.setFromNowOn}
        />
      )}
      {!isFromNowOn && <DayField form={form} />}
      <TargetField form={form} />
      {form.hasWeekdays && <WeekdaysField form={form} />}
      <SubjectField form={form} />
    </FormSheet>
  );
}
