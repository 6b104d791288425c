import type { Day, Weekday } from "@gunbegun/domain/days";
import type { RoutineEnd } from "@gunbegun/domain/plan/routine";
import {
  POMODORO_TARGET_RANGE,
  QUESTIONS_RANGE,
  type TaskFields,
} from "@gunbegun/domain/plan/task";
import { readTitle, retitle } from "@gunbegun/domain/plan/title";
import { parseInRange } from "@gunbegun/domain/range";
import { cleanLine, TEXT_LIMITS, textProblem } from "@gunbegun/domain/text";
import { useState } from "react";

import { useUser } from "@/hooks/account/use-user";

export type TaskValues = {
  title: string;
  subject: string | null;
  /** The two targets, as typed. */
  rounds: string;
  questions: string;
  date: Day;
  weekdays: readonly Weekday[];
  /** Left out, a new routine ends before the exam. */
  end?: RoutineEnd;
};

export const valuesOf = ({ title, subject, pomodoroTarget, questionTarget }: TaskFields) => ({
  title,
  subject,
  rounds: String(pomodoroTarget),
  questions: String(questionTarget ?? 0),
});

function parseFields({ title, subject, rounds, questions }: TaskValues): TaskFields | null {
  const pomodoroTarget = parseInRange(rounds, POMODORO_TARGET_RANGE);
  const questionTarget = parseInRange(questions, QUESTIONS_RANGE);
  if (pomodoroTarget === null || questionTarget === null) return null;
  if (textProblem(title, TEXT_LIMITS.taskTitle)) return null;
  return {
    title: cleanLine(title),
    subject,
    pomodoroTarget,
    questionTarget: questionTarget || undefined,
  };
}

/** A form's values: what the student chose, over what the title says, over what there was. */
export function useTaskValues(
  before: TaskFields,
  schedule: Pick<TaskValues, "date" | "weekdays" | "end">,
) {
  const { track } = useUser();
  const [chosen, setChosen] = useState<Partial<TaskValues>>({});
  const title = chosen.title ?? before.title;
  const values: TaskValues = { ...valuesOf(retitle(before, title, track)), ...schedule, ...chosen };
  const countIn = (text: string) => readTitle(text, track).questionTarget;
  return {
    values,
    chosen,
    /** `null` while something is refused. */
    fields: parseFields(values),
    change(change: Partial<TaskValues>) {
      // A new number in the title takes the place of a target that was set or removed by hand.
      const count = countIn(change.title ?? title);
      const isRecounted = "questions" in chosen && count !== undefined && count !== countIn(title);
      setChosen({ ...chosen, ...(isRecounted && { questions: String(count) }), ...change });
    },
    /** Begins the next task on the same day. */
    clear: () => setChosen({ date: values.date }),
  };
}
