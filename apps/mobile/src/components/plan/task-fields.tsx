import { isBlank, TEXT_LIMITS } from "@gunbegun/domain/text";
import { useTranslation } from "react-i18next";
import { Platform, ScrollView, View } from "react-native";

import { SubjectChips } from "@/components/app/subject-chips";
import { Chip } from "@/components/ui/chip";
import { Field } from "@/components/ui/field";
import { Text } from "@/components/ui/text";
import { subjectTone } from "@/constants/subjects";
import { useSuggestions } from "@/hooks/plan/use-plan";
import type { TaskForm } from "@/hooks/plan/use-task-form";
import { valuesOf } from "@/hooks/plan/use-task-values";

type TitleProps = {
  form: TaskForm;
  autoFocus?: boolean;
  /** With "pasted", Enter saves, but a paste keeps its line breaks. */
  lines?: "one" | "pasted" | "many";
  onSubmit: () => void;
};

export function TitleField({ form, autoFocus, lines = "one", onSubmit }: TitleProps) {
  const { t } = useTranslation();
  const isMissing = form.isRefused && isBlank(form.values.title);
  const oneTask = {
    placeholder: t("plan.form.placeholder"),
    limit: TEXT_LIMITS.taskTitle,
    error: isMissing ? t("plan.form.emptyTitle") : null,
    numberOfLines: Platform.OS === "web" ? 1 : undefined,
    enterKeyHint: "done",
    submitBehavior: "blurAndSubmit",
    // The web's name for the same.
    blurOnSubmit: true,
    onSubmitEditing: onSubmit,
  } as const;
  const programme = { placeholder: t("plan.programme.placeholder"), className: "h-32" };
  return (
    <Field
      label={t("plan.form.title")}
      hideLabel
      autoFocus={autoFocus}
      multiline={lines !== "one"}
      value={form.values.title}
      onChangeText={(title) => form.change({ title })}
      {...(lines === "many" ? programme : oneTask)}
    />
  );
}

/** The target and the subject, as they were read from the title or chosen. A tap removes one. */
export function ReadChips({ form }: { form: TaskForm }) {
  const { t } = useTranslation();
  const { subject, questions } = form.values;
  const count = Number(questions) > 0 && t("plan.questions.count", { value: questions });
  if (!count && !subject) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {count && <Chip removes label={count} onPress={() => form.change({ questions: "0" })} />}
      {subject && (
        <Chip
          removes
          label={subject}
          tone={subjectTone(subject)}
          onPress={() => form.change({ subject: null })}
        />
      )}
    </View>
  );
}

/** A recent title brings its subject and its targets along. */
export function Suggestions({ form }: { form: TaskForm }) {
  const { t } = useTranslation();
  const recent = useSuggestions(form.values.title);
  if (recent.length === 0) return null;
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
        <Chip key={task.id} label={task.title} onPress={() => form.change(valuesOf(task))} />
      ))}
    </ScrollView>
  );
}

export function SubjectField({ form }: { form: TaskForm }) {
  const { subject } = form.values;
  // Whoever types "paragraf" and then taps "Türkçe" means to have it, and not to take it away.
  const isPicked = form.chosen.subject !== undefined;
  return (
    <SubjectChips
      chosen={subject}
      onChoose={(next) => form.change({ subject: next ?? (isPicked ? null : subject) })}
    />
  );
}
