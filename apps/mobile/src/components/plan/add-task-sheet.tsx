import type { Day } from "@gunbegun/domain/days";
import { cleanLine, isBlank } from "@gunbegun/domain/text";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useTaskForm } from "@/hooks/plan/use-task-form";

import { FormSheet } from "./form-sheet";
import { DayField, TargetField, WeekdaysField } from "./schedule-fields";
import { SubjectField, Suggestions, TitleField } from "./task-fields";

export function AddTaskSheet({ day, onClose }: { day: Day; onClose: () => void }) {
  const { t } = useTranslation();
  const form = useTaskForm(day);
  const [isExpanded, setExpanded] = useState(false);
  const [lastAdded, setLastAdded] = useState<string>();
  // An empty field after "add and go on" is a double tap or the end of the list, and no mistake.
  const isBetweenTasks = lastAdded !== undefined && isBlank(form.values.title);

  async function add() {
    if (isBetweenTasks || (await form.save())) onClose();
  }
  async function addAnother() {
    if (isBetweenTasks || !(await form.save())) return;
    setLastAdded(cleanLine(form.values.title));
    form.change({ title: "", subject: null, target: "0", weekdays: [] });
  }

  const buttons = (
    <>
      {lastAdded && (
        <Text
          role="status"
          aria-live="polite"
          variant="detail"
          color="quiet"
          numberOfLines={1}
          className="w-full"
        >
          {t("plan.saved.added", { title: lastAdded })}
        </Text>
      )}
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
