import type { Day, Weekday } from "@gunbegun/domain/days";
import { repeatOf } from "@gunbegun/domain/plan/repeat";
import { fromNowOn, type Routine } from "@gunbegun/domain/plan/routine";
import { newTask, POMODORO_TARGET_RANGE, type Task } from "@gunbegun/domain/plan/task";
import { parseInRange } from "@gunbegun/domain/range";
import { cleanLine, isBlank, TEXT_LIMITS, textProblem } from "@gunbegun/domain/text";
import { useState } from "react";
import { shallow } from "zustand/shallow";

import { useStored } from "@/hooks/use-stored";
import { t } from "@/locales";
import { formatNearDay, weekdayName } from "@/locales/format";
import { stamp } from "@/services/stamp";
import { showToast } from "@/services/toast";
import { useToday } from "@/stores/clock-store";
import { editTask, makeRoutine, planTask, rescheduleTasks, saveRoutine } from "@/stores/plan-store";
import { repeatShelf } from "@/stores/study-store";

export type TaskValues = {
  title: string;
  subject: string | null;
  /** As typed. */
  target: string;
  date: Day;
  weekdays: Weekday[];
};

export type TaskForm = ReturnType<typeof useTaskForm>;

function toRoutine({ title, subject, target, weekdays }: TaskValues): Routine | null {
  const pomodoroTarget = parseInRange(target, POMODORO_TARGET_RANGE);
  if (pomodoroTarget === null || textProblem(title, TEXT_LIMITS.taskTitle)) return null;
  return { title: cleanLine(title), subject, pomodoroTarget, weekdays };
}

function addTo(date: Day, routine: Routine, today: Day): Promise<boolean> {
  const { weekdays, ...fields } = routine;
  if (weekdays.length > 0) return saveRoutine(routine, fromNowOn(date, today));
  return planTask(newTask(fields, date, stamp()));
}

async function revise(task: Task, date: Day, { weekdays, ...fields }: Routine, today: Day) {
  if (!(await editTask(task, fields)) || !(await rescheduleTasks([task], date))) return false;
  return weekdays.length === 0 || makeRoutine({ id: task.id, date }, weekdays, today);
}

function announceRepeat(weekdays: readonly Weekday[]) {
  const days = weekdays.map((weekday) => weekdayName(weekday, "abbreviated")).join(", ");
  showToast(days ? t("plan.saved.repeats", { days }) : t("plan.saved.ended"));
}

/** Adds a task to `day`, or edits `task`. */
export function useTaskForm(day: Day, task?: Task) {
  const today = useToday();
  const from = fromNowOn(day, today);
  // The list behind the sheet follows midnight, while the form keeps its day.
  const [wasToday] = useState(day === today);
  const shownDay = wasToday ? today : day;
  const repeats = useStored(repeatShelf);
  const repeat = task && repeatOf(repeats ?? [], task, from);
  const [initial] = useState<TaskValues>({
    title: task?.title ?? "",
    subject: task?.subject ?? null,
    target: String(task?.pomodoroTarget ?? 0),
    date: day,
    weekdays: repeat?.weekdays ?? [],
  });
  const [values, setValues] = useState(initial);
  const [isFromNowOn, setFromNowOn] = useState(false);
  const [status, setStatus] = useState<"editing" | "refused" | "saving" | "failed">("editing");
  const isRefused = status === "refused" && !toRoutine(values);
  // One day of a routine has no weekdays of its own.
  const hasWeekdays = !repeat || isFromNowOn;

  function store(routine: Routine): Promise<boolean> {
    if (!task) return addTo(values.date, routine, today);
    return isFromNowOn
      ? saveRoutine(routine, from, task.repeatId)
      : revise(task, values.date, routine, today);
  }

  /** Says where a task went when that is not the list behind the sheet. */
  function announce({ weekdays }: Routine) {
    if (isFromNowOn || weekdays.length > 0) return announceRepeat(weekdays);
    if (values.date === shownDay) return;
    const date = formatNearDay(values.date, today);
    showToast(t(task ? "plan.saved.moved" : "plan.saved.addedTo", { date }));
  }

  async function submit(wanted: TaskValues): Promise<boolean> {
    if (status === "saving") return false;
    const routine = toRoutine(wanted);
    setStatus(routine ? "saving" : "refused");
    if (!routine) return false;
    const isSaved = await store(routine);
    setStatus(isSaved ? "editing" : "failed");
    if (isSaved) announce(routine);
    return isSaved;
  }

  return {
    values,
    isRefused,
    error:
      status === "failed" ? t("plan.form.notSaved") : isRefused ? t("plan.form.refused") : null,
    change: (change: Partial<TaskValues>) => setValues((before) => ({ ...before, ...change })),
    isDirty: task ? !shallow(values, initial) : !isBlank(values.title),
    hasWeekdays,
    /** Set for a task whose routine is still running. */
    routine: repeat && { from, isFromNowOn, setFromNowOn },
    save: () => submit(hasWeekdays ? values : { ...values, weekdays: [] }),
    endRepeat: () => submit({ ...initial, weekdays: [] }),
  };
}
