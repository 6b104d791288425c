import { putExam, type ExamRef, type PracticeExam } from "@gunbegun/domain/practice-exams/exam";

import { changeStudy } from "./study-store";

// Each action resolves to `false` when the records could not be read; a form then stays open.

/** `before` is where the exam was kept until now, if its day has changed. Also undoes a deletion. */
export const saveExam = (exam: PracticeExam, before: ExamRef = exam) =>
  changeStudy([exam.day, before.day], ({ exams }) => ({ exams: putExam(exams, exam) }));

export const deleteExam = ({ id, day }: ExamRef) =>
  changeStudy([day], ({ exams }) => ({ exams: exams.filter((exam) => exam.id !== id) }));
