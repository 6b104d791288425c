import type { Day } from "@gunbegun/domain/days";
import { cleanLine } from "@gunbegun/domain/text";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { useTaskForm } from "@/hooks/use-task-form";
import { showToast } from "@/services/toast";

import { FormSheet } from "./form-sheet";
import { DayField, TargetField, WeekdaysField } from "./schedule-fields";
import { SubjectField, Suggestions, TitleField } from "./task-fields";

export function AddTaskSheet({ day, onClose }: { day: Day; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useTaskForm(day);
  const [isExpanded, setExpanded] = useState(false);

  async function add() {
    if (await form.save()) onClose();
  }
  async function addAnother() {
    if (!(await form.save())) return;
    showToast(t("plan.saved.added", { title: cleanLine(form.values.title) }));
    form.change({ title: "", subject: null, target: "0", weekdays: [] });
  }

  const buttons = (
    <>
      <Button
        variant="outline"
        label={t("plan.form.addAnother")}
        onPress={addAnother}
        className="shrink grow"
      />
      <Button label={t("plan.form.add")} onPress={add} className="grow-[2]" />
    </>
  );
  return (
    <FormSheet
      title={t("plan.add")}
      isDirty={form.isDirty}
      error={form.error}
      buttons={buttons}
      onClose={onClose}
    >
      <TitleField form={form} autoFocus onSubmit={add} />
      <Suggestions form={form} />
      <SubjectField form={form} />
      {isExpanded ? (
        <>
          <DayField form={form} />
          <TargetField form={form} />
          <WeekdaysField form={form} />
        </>
      ) : (
        <Button
          small
          variant="ghost"
          icon="options-outline"
          label={t("plan.form.more")}
          onPress={() => setExpanded(true)}
        />
      )}
    </FormSheet>
  );
}
