import type { Day, Weekday } from "@gunbegun/domain/days";
import { endBeforeExam, fromNowOn, newRoutine, versionOn } from "@gunbegun/domain/plan/routine";
import { endFrom, type RoutineChange } from "@gunbegun/domain/plan/routine-edits";
import { changedFields, newTask, type Task, type TaskFields } from "@gunbegun/domain/plan/task";
import { isBlank } from "@gunbegun/domain/text";
import { useState } from "react";
import { shallow } from "zustand/shallow";

import { useExamDate } from "@/hooks/account/use-user";
import { useStored } from "@/hooks/use-stored";
import { t } from "@/locales";
import { formatNearDay, formatWeekdays } from "@/locales/format";
import { stamp } from "@/services/stamp";
import { showToast } from "@/services/toast";
import { offerUndo } from "@/services/undo";
import { useToday } from "@/stores/clock-store";
import {
  editRoutine,
  editTask,
  makeRoutine,
  planRoutine,
  planTask,
  rescheduleTasks,
} from "@/stores/plan-store";
import { routineShelf } from "@/stores/study-store";

import { useTaskValues } from "./use-task-values";

export type TaskForm = ReturnType<typeof useTaskForm>;

const BLANK: TaskFields = { title: "", subject: null, pomodoroTarget: 0 };
const NO_WEEKDAYS: readonly Weekday[] = [];

/** Adds a task to `day`, or edits `task`. */
export function useTaskForm(day: Day, task?: Task) {
  const today = useToday();
  const examDay = useExamDate().date;
  // The list behind the sheet follows midnight, while the form keeps its day.
  const [wasToday] = useState(day === today);
  const [wantsFromNowOn, setFromNowOn] = useState(false);
  const [status, setStatus] = useState<"editing" | "refused" | "saving" | "failed">("editing");

  const routine = useStored(routineShelf)?.find(({ id }) => id === task?.routineId);
  const version = routine && versionOn(routine, fromNowOn(day, today));
  const isFromNowOn = wantsFromNowOn && version !== undefined;
  // "From now on" begins with the routine's own fields, so that one day's title does not spread.
  const before = isFromNowOn ? version : (task ?? BLANK);
  const { values, chosen, fields, change, clear } = useTaskValues(before, {
    date: day,
    weekdays: version?.weekdays ?? NO_WEEKDAYS,
    end: version && routine,
  });
  const from = fromNowOn(isFromNowOn ? day : values.date, today);
  // One day of a routine has no weekdays of its own.
  const hasWeekdays = !version || isFromNowOn;
  const weekdays = hasWeekdays ? values.weekdays : NO_WEEKDAYS;
  const { lastDay, followsExam } = values.end ?? endBeforeExam(examDay, from);
  const schedule = { from, weekdays, lastDay, followsExam };
  const endsTooSoon = weekdays.length > 0 && lastDay !== null && lastDay < from;
  const isValid = fields !== null && !endsTooSoon;
  const isRefused = status === "refused" && !isValid;

  async function changeRoutine(edited: Task, wanted: RoutineChange, message: string) {
    const undo = await editRoutine(edited, from, wanted);
    if (undo) offerUndo(message, undo);
    return undo !== null;
  }

  async function storeOne(valid: TaskFields): Promise<boolean> {
    const { date } = values;
    if (!task) {
      return weekdays.length > 0
        ? planRoutine(newRoutine(valid, schedule, stamp()))
        : planTask(newTask(valid, date, stamp()));
    }
    if (!(await editTask(task, valid)) || !(await rescheduleTasks([task], date))) return false;
    return weekdays.length === 0 || makeRoutine({ id: task.id, date }, schedule);
  }

  async function store(valid: TaskFields): Promise<boolean> {
    const repeats = t("plan.saved.repeats", { days: formatWeekdays(weekdays) });
    if (task && isFromNowOn) {
      const wanted = { fields: changedFields(before, valid), weekdays, end: chosen.end };
      return changeRoutine(task, wanted, repeats);
    }
    if (!(await storeOne(valid))) return false;
    // Says where a task went when that is not the list behind the sheet.
    const date = formatNearDay(values.date, today);
    if (weekdays.length > 0) showToast(repeats);
    else if (values.date !== (wasToday ? today : day)) {
      showToast(t(task ? "plan.saved.moved" : "plan.saved.addedTo", { date }));
    }
    return true;
  }

  async function submit(write: () => Promise<boolean>): Promise<boolean> {
    if (status === "saving") return false;
    setStatus("saving");
    const isSaved = await write();
    setStatus(isSaved ? "editing" : "failed");
    return isSaved;
  }

  const isChanged = () =>
    !fields ||
    Object.keys(changedFields(before, fields)).length > 0 ||
    values.date !== day ||
    chosen.end !== undefined ||
    !shallow(values.weekdays, version?.weekdays ?? NO_WEEKDAYS);

  return {
    values,
    chosen,
    change,
    clear,
    schedule,
    endsTooSoon,
    isRefused,
    error:
      status === "failed" ? t("plan.form.notSaved") : isRefused ? t("plan.form.refused") : null,
    isDirty: task ? isChanged() : !isBlank(values.title),
    hasWeekdays,
    /** Set for a task whose routine is still running. */
    scope: version && { isFromNowOn, setFromNowOn },
    async save() {
      if (isValid) return submit(() => store(fields));
      setStatus("refused");
      return false;
    },
    endRoutine: async () =>
      task !== undefined &&
      submit(() => changeRoutine(task, { end: endFrom(from) }, t("plan.saved.ended"))),
  };
}
