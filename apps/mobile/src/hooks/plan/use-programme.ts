import type { Day } from "@gunbegun/domain/days";
import {
  daysOf,
  isPlanned,
  PROGRAMME_LINES,
  readProgramme,
  type Entry,
} from "@gunbegun/domain/plan/programme";
import { useState } from "react";

import { useExamDate, useUser } from "@/hooks/account/use-user";
import { useStudy } from "@/hooks/use-study";
import { t } from "@/locales";
import { offerUndo } from "@/services/undo";
import { useToday } from "@/stores/clock-store";
import { planProgramme } from "@/stores/plan-store";

export type Programme = ReturnType<typeof useProgramme>;

/** Stays with a line while the lines around it are edited. Equal lines are numbered. */
function keysOf(entries: readonly Entry[]): string[] {
  const names = entries.map(({ fields, weekdays, date }) => [fields.title, weekdays, date].join());
  return names.map((name, at) => name + names.slice(0, at).filter((each) => each === name).length);
}

/** Pasted lines as they were understood, and which of them the student wants. */
export function useProgramme(text: string, day: Day) {
  const today = useToday();
  const { track } = useUser();
  const examDay = useExamDate().date;
  const [isWeekly, setWeekly] = useState(true);
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const [status, setStatus] = useState<"editing" | "refused" | "saving" | "failed">("editing");

  const placing = { day, today, examDay, isWeekly };
  const entries = readProgramme(text, track, today);
  const study = useStudy((entries ?? []).flatMap((entry) => daysOf(entry, placing)));
  const keys = keysOf(entries ?? []);
  const lines = (entries ?? []).map((entry, index) => {
    const key = keys[index] ?? "";
    const doubt =
      entry.doubt ?? (study && isPlanned(study, entry, placing) ? ("planned" as const) : null);
    return {
      key,
      entry,
      doubt,
      days: daysOf(entry, placing),
      isWanted: choices[key] ?? (doubt === null || doubt === "too_long"),
      setWanted: (isWanted: boolean) => setChoices({ ...choices, [key]: isWanted }),
    };
  });
  const wanted = lines.filter((line) => line.isWanted).map((line) => line.entry);

  function problem(): string | null {
    if (!entries) return t("plan.programme.tooMany", { value: PROGRAMME_LINES });
    if (wanted.length === 0) return t("plan.programme.nothing");
    return wanted.some(({ doubt }) => doubt === "too_long") ? t("plan.programme.tooLong") : null;
  }

  async function save(): Promise<boolean> {
    if (status === "saving") return false;
    setStatus(problem() ? "refused" : "saving");
    if (problem()) return false;
    const undo = await planProgramme(wanted, placing);
    setStatus(undo ? "editing" : "failed");
    if (undo) offerUndo(t("plan.programme.added", { value: wanted.length }), undo);
    return undo !== null;
  }

  const refusal = status === "refused" || !entries ? problem() : null;
  return {
    lines,
    wantedCount: wanted.length,
    isWeekly,
    setWeekly,
    error: status === "failed" ? t("plan.form.notSaved") : refusal,
    save,
  };
}
