import { addDays } from "@gunbegun/domain/days";
import { isNewStudent, NEW_FOR_DAYS, suitsStarterWeek } from "@gunbegun/domain/plan/starter-week";
import { readTitle } from "@gunbegun/domain/plan/title";

import { useExamDate, useUser } from "@/hooks/account/use-user";
import { useStored } from "@/hooks/use-stored";
import { useStudy } from "@/hooks/use-study";
import { t } from "@/locales";
import { offerUndo } from "@/services/undo";
import { useToday } from "@/stores/clock-store";
import { planProgramme, starterWeekShelf } from "@/stores/plan-store";

/** Counted from today. The fourth day and the seventh are left free. */
const DAYS = [0, 1, 2, 4, 5] as const;

const setDeclined = (isDeclined: boolean) => starterWeekShelf.update(() => ({ isDeclined }));

/** A first week for the student's track, or `null` when it is not on offer. */
export function useStarterWeek() {
  const today = useToday();
  const { role, track, createdAt } = useUser();
  const examDay = useExamDate().date;
  const isOpen = useStored(starterWeekShelf)?.isDeclined === false && role === "student";
  const isNew = isOpen && isNewStudent(createdAt, today);
  const plan = useStudy(isNew ? [addDays(today, -NEW_FOR_DAYS), addDays(today, 7)] : []);
  if (!isNew || !plan || !suitsStarterWeek(plan, examDay, today)) return null;

  const entries = DAYS.map((offset) => {
    const title = t(`plan.starter.${track}.day${offset}`);
    const fields = { title, pomodoroTarget: 1, ...readTitle(title, track) };
    return { fields, date: addDays(today, offset), weekdays: [] };
  });
  return {
    entries,
    async accept() {
      const undo = await planProgramme(entries, { day: today, today, examDay, isWeekly: false });
      if (undo) offerUndo(t("plan.starter.accepted"), undo);
    },
    async decline() {
      if (await setDeclined(true)) offerUndo(t("plan.starter.declined"), () => setDeclined(false));
    },
  };
}
