import type { Task } from "@gunbegun/domain/plan/task";
import { isBlank, TEXT_LIMITS } from "@gunbegun/domain/text";
import { SUBJECTS } from "@gunbegun/domain/tracks";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import { Chip } from "@/components/ui/chip";
import { Field } from "@/components/ui/field";
import { Text } from "@/components/ui/text";
import { subjectTone } from "@/constants/subjects";
import { useUser } from "@/hooks/account/use-user";
import { useSuggestions } from "@/hooks/plan/use-plan";
import type { TaskForm } from "@/hooks/plan/use-task-form";

import { ChipGroup } from "./chip-group";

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
  const { t } = useTranslation();
  const own = SUBJECTS[useUser().track];
  const chosen = form.values.subject;
  // A task written before a change of track keeps its subject.
  const subjects = chosen === null || own.includes(chosen) ? own : [...own, chosen];
  return (
    <ChipGroup label={t("plan.form.subject")}>
      {subjects.map((subject) => (
        <Chip
          key={subject}
          label={subject}
          tone={subjectTone(subject)}
          chosen={subject === chosen}
          onPress={() => form.change({ subject: subject === chosen ? null : subject })}
        />
      ))}
    </ChipGroup>
  );
}
