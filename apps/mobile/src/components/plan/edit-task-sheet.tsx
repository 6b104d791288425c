import type { Task } from "@gunbegun/domain/plan/task";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { FormSheet } from "@/components/app/form-sheet";
import { Button } from "@/components/ui/button";
import { Choice } from "@/components/ui/choice";
import { Text } from "@/components/ui/text";
import { useTaskForm } from "@/hooks/plan/use-task-form";
import { formatDay } from "@/locales/format";

import { deleteWithUndo } from "./delete-with-undo";
import { DayField, TargetFields, WeekdaysField } from "./schedule-fields";
import { ReadChips, SubjectField, TitleField } from "./task-fields";

export function EditTaskSheet({ task, onClose }: { task: Task; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useTaskForm(task.date, task);
  const { scope, schedule } = form;
  const isFromNowOn = scope?.isFromNowOn;
  const [isEnding, setEnding] = useState(false);

  async function save() {
    // Without a weekday the routine would end, and that is asked first.
    if (isFromNowOn && schedule.weekdays.length === 0) setEnding(true);
    else if (await form.save()) onClose();
  }
  async function remove() {
    if (await deleteWithUndo(task)) onClose();
  }
  async function endRoutine() {
    setEnding(false);
    if (await form.endRoutine()) onClose();
  }

  const question = isEnding && isFromNowOn && (
    <>
      <Text role="alert" aria-live="polite" variant="label" className="w-full">
        {t("plan.form.endRoutineQuestion", { date: formatDay(schedule.from) })}
      </Text>
      <Button
        variant="outline"
        label={t("common.cancel")}
        onPress={() => setEnding(false)}
        className="shrink grow"
      />
      <Button
        variant="danger"
        label={t("plan.form.endRoutineYes")}
        onPress={endRoutine}
        className="shrink grow"
      />
    </>
  );
  const buttons = (
    <>
      <Button
        variant="danger"
        label={t(isFromNowOn ? "plan.form.endRoutine" : "plan.form.delete")}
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
      <ReadChips form={form} />
      {scope && (
        <Choice
          label={t("plan.form.scope")}
          hint={
            isFromNowOn
              ? t("plan.form.fromNowOnHint", { date: formatDay(schedule.from) })
              : undefined
          }
          options={[
            { value: false, label: t("plan.form.thisDay") },
            { value: true, label: t("plan.form.fromNowOn") },
          ]}
          value={scope.isFromNowOn}
          onChange={scope.setFromNowOn}
        />
      )}
      {!isFromNowOn && <DayField form={form} />}
      <TargetFields form={form} />
      {form.hasWeekdays && <WeekdaysField form={form} />}
      <SubjectField form={form} />
    </FormSheet>
  );
}
