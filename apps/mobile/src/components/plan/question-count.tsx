import { QUESTIONS_RANGE, type Task } from "@gunbegun/domain/plan/task";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { ErrorText } from "@/components/ui/error-text";
import { Stepper } from "@/components/ui/stepper";
import { useSolved, type SolvedForm } from "@/hooks/plan/use-solved";
import { editTask } from "@/stores/plan-store";

const MISTAKES_RANGE = { ...QUESTIONS_RANGE, step: 1 };

type Props = { task: Task };

/** How many questions were solved, with the wrong and the blank for those who want them. */
export function SolvedFields({ task, form }: Props & { form: SolvedForm }) {
  const { t } = useTranslation();
  const [showsMistakes, setShowsMistakes] = useState(
    Boolean(task.solved?.wrong ?? task.solved?.blank),
  );
  const { typed, change } = form;
  const target = task.questionTarget;
  return (
    <View className="gap-2">
      <Stepper
        label={t("plan.questions.ask")}
        range={QUESTIONS_RANGE}
        value={typed.count}
        onChange={(count) => change({ count })}
      />
      {showsMistakes &&
        (["wrong", "blank"] as const).map((kind) => (
          <Stepper
            key={kind}
            label={t(`plan.questions.${kind}`)}
            range={MISTAKES_RANGE}
            value={typed[kind]}
            onChange={(value) => change({ [kind]: value })}
          />
        ))}
      <ErrorText message={form.hasTooManyMistakes ? t("plan.questions.tooMany") : null} />
      <View className="flex-row flex-wrap items-center gap-x-1">
        {target !== undefined && (
          <Chip
            label={t("plan.questions.all", { value: target })}
            chosen={typed.count === String(target)}
            onPress={() => change({ count: String(target) })}
          />
        )}
        {!showsMistakes && (
          <Button
            small
            variant="ghost"
            label={t("plan.questions.mistakes")}
            onPress={() => setShowsMistakes(true)}
          />
        )}
      </View>
    </View>
  );
}

/** A task's count, saved as it changes. It neither needs the tick nor gives it. */
export function QuestionCount({ task }: Props) {
  const form = useSolved(task, (solved) => void editTask(task, { solved }));
  return <SolvedFields task={task} form={form} />;
}
