import type { Task } from "@gunbegun/domain/plan/task";
import { isBlank, TEXT_LIMITS } from "@gunbegun/domain/text";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Chip } from "@/components/ui/chip";
import { Field } from "@/components/ui/field";
import { Text } from "@/components/ui/text";
import { useSuggestions } from "@/hooks/plan/use-plan";
import type { TaskForm } from "@/hooks/plan/use-task-form";

import { SubjectChips } from "./subject-chips";

type TitleProps = { form: TaskForm; autoFocus?: boolean; onSubmit: () => void };

export function TitleField({ form, autoFocus, onSubmit }: TitleProps) {
  const { t } = useTranslation();
  const isMissing = form.isRefused && isBlank(form.values.title);
  return (
    <Field
      label={t("plan.form.title")}
      hideLabel
      placeholder={t("plan.form.placeholder")}
      autoFocus={autoFocus}
      enterKeyHint="done"
      limit={TEXT_LIMITS.taskTitle}
      error={isMissing ? t("plan.form.emptyTitle") : null}
      value={form.values.title}
      onChangeText={(title) => form.change({ title })}
      onSubmitEditing={onSubmit}
    />
  );
}

/** A recent title brings its subject and its target along. */
export function Suggestions({ form }: { form: TaskForm }) {
  const { t } = useTranslation();
  const recent = useSuggestions(form.values.title);
  if (recent.length === 0) return null;
  const copy = ({ title, subject, pomodoroTarget }: Task) =>
    form.change({ title, subject, target: String(pomodoroTarget) });
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      className="-mx-4"
      contentContainerClassName="items-center gap-1.5 px-4"
    >
      <Text variant="detail" color="quiet">
        {t("plan.form.recent")}
      </Text>
      {recent.map((task) => (
        <Chip key={task.id} label={task.title} onPress={() => copy(task)} />
      ))}
    </ScrollView>
  );
}

export function SubjectField({ form }: { form: TaskForm }) {
  return (
    <SubjectChips chosen={form.values.subject} onChoose={(subject) => form.change({ subject })} />
  );
}
