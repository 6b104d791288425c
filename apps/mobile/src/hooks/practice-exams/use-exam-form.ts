import {
  findUnanswered,
  readDraft,
  type Box,
  type ExamDraft,
} from "@gunbegun/domain/practice-exams/draft";
import type { PracticeExam } from "@gunbegun/domain/practice-exams/exam";
import { kindOf } from "@gunbegun/domain/practice-exams/exam-papers";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { useStudy } from "@/hooks/use-study";
import { haptics } from "@/services/haptics";
import { newId } from "@/services/stamp";
import { offerUndo } from "@/services/undo";
import { deleteExam, saveExam } from "@/stores/practice-exam-store";
import { sendToTimer, timerShelf } from "@/stores/timer-store";

/** A new exam, or the `stored` one. Saving or deleting it leads to "Denemeler". */
export function useExamForm(first: ExamDraft, stored: PracticeExam | undefined) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [typed, setTyped] = useState(first);
  const [id] = useState(newId);
  const [wasRefused, setRefused] = useState(false);
  const [isDirty, setDirty] = useState(false);
  const [done, setDone] = useState<PracticeExam>();
  const guard = useLeaveGuard(isDirty && !done);

  const study = useStudy([typed.day]);
  const timed = stored || !study ? undefined : findUnanswered(study.exams, typed);
  const draft = { ...typed, minutes: typed.minutes ?? timed?.minutes.toString() };
  const reading = readDraft(draft);
  // An exam that the timer ran can be corrected before its answers are known.
  const lacksAnswers = !reading.hasAnswers && !stored;
  const problem = reading.exam ? lacksAnswers && "noAnswers" : "fixFirst";

  // The guard has to be down before the screen may leave.
  useEffect(() => {
    if (!done) return;
    const params = { exam: done.id, day: done.day, kind: kindOf(done) };
    navigation.dispatch(StackActions.popTo("PracticeExams", params));
  }, [done, navigation]);

  function change(part: Partial<ExamDraft>) {
    setTyped((before) => ({ ...before, ...part }));
    if (stored) setDirty(true);
  }

  function answer(name: string, box: Box, text: string) {
    setTyped(({ answers, ...rest }) => ({
      ...rest,
      answers: { ...answers, [name]: { ...answers[name], [box]: text } },
    }));
    setDirty(true);
  }

  async function save() {
    setRefused(Boolean(problem));
    if (!reading.exam || problem || !study || done) return;
    const before = stored ?? timed;
    const createdAt = before?.createdAt ?? new Date().toISOString();
    const exam = { ...reading.exam, id: before?.id ?? id, createdAt };
    if (!(await saveExam(exam, before))) return;
    // The timer need not ask for these nets any more.
    if (timerShelf.peek()?.finishedExam?.id === exam.id) void sendToTimer({ type: "dismiss" });
    haptics.success();
    setDone(exam);
  }

  async function remove() {
    if (!stored || done || !(await deleteExam(stored))) return;
    offerUndo(t("practiceExams.deleted"), () => saveExam(stored));
    setDone(stored);
  }

  return {
    draft,
    tests: reading.tests,
    isTimed: timed !== undefined,
    problem: wasRefused && problem ? t(`practiceExams.form.${problem}`) : null,
    guard,
    change,
    answer,
    save,
    remove,
  };
}
