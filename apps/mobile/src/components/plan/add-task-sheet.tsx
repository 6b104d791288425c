import type { Day } from "@gunbegun/domain/days";
import { isProgramme } from "@gunbegun/domain/plan/programme";
import { cleanLine, isBlank } from "@gunbegun/domain/text";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FormSheet } from "@/components/app/form-sheet";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useProgramme } from "@/hooks/plan/use-programme";
import { useTaskForm } from "@/hooks/plan/use-task-form";
import { useToday } from "@/stores/clock-store";

import { ProgrammePreview } from "./programme-preview";
import { DayField, TargetFields, WeekdaysField } from "./schedule-fields";
import { ReadChips, SubjectField, Suggestions, TitleField } from "./task-fields";

type Props = { day: Day; opensAsProgramme?: boolean; onClose: () => void };

/** Adds one task, or a whole programme once several lines are pasted into the same field. */
export function AddTaskSheet({ day, opensAsProgramme = false, onClose }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const form = useTaskForm(day);
  const { title, date } = form.values;
  const [wantsProgramme, setWantsProgramme] = useState(opensAsProgramme);
  const hasLines = wantsProgramme || isProgramme(title, today);
  const programme = useProgramme(hasLines ? title : "", date);
  const [isExpanded, setExpanded] = useState(false);
  const [lastAdded, setLastAdded] = useState<string>();
  // An empty field after "add and go on" is the end of the list, and no mistake.
  const isBetweenTasks = lastAdded !== undefined && isBlank(title);

  async function add() {
    if (isBetweenTasks || (await (hasLines ? programme : form).save())) onClose();
  }
  async function addAnother() {
    if (isBetweenTasks || !(await form.save())) return;
    setLastAdded(cleanLine(title));
    form.clear();
  }

  const forAnother = (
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
    </>
  );
  const details = isExpanded ? (
    <>
      <DayField form={form} />
      <TargetFields form={form} />
      <WeekdaysField form={form} />
    </>
  ) : (
    <View className="flex-row flex-wrap justify-center">
      <Button
        small
        variant="ghost"
        icon="options-outline"
        label={t("plan.form.more")}
        onPress={() => setExpanded(true)}
      />
      {isBlank(title) && (
        <Button
          small
          variant="ghost"
          icon="clipboard-outline"
          label={t("plan.programme.paste")}
          onPress={() => setWantsProgramme(true)}
        />
      )}
    </View>
  );
  return (
    <FormSheet
      title={t(hasLines ? "plan.programme.title" : "plan.add")}
      isDirty={form.isDirty}
      error={(hasLines ? programme : form).error}
      buttons={
        <>
          {!hasLines && forAnother}
          <Button label={t("plan.form.add")} onPress={add} className="grow-[2]" />
        </>
      }
      onClose={onClose}
    >
      <TitleField form={form} autoFocus lines={hasLines ? "many" : "pasted"} onSubmit={add} />
      {hasLines ? (
        <ProgrammePreview programme={programme} />
      ) : (
        <>
          <ReadChips form={form} />
          <Suggestions form={form} />
          <SubjectField form={form} />
          {details}
        </>
      )}
    </FormSheet>
  );
}
