import { addDays, type Day } from "@gunbegun/domain/days";
import { dayOfNewExam, draftOf } from "@gunbegun/domain/practice-exams/draft";
import type { ExamRef, PracticeExam } from "@gunbegun/domain/practice-exams/exam";
import { findPaper, kindsOf } from "@gunbegun/domain/practice-exams/exam-papers";
import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ExamForm } from "@/components/practice-exams/exam-form";
import { Notice, Spinner } from "@/components/ui/notice";
import { StackScreen } from "@/components/ui/screen";
import { usePapers } from "@/hooks/practice-exams/use-papers";
import { useStudy } from "@/hooks/use-study";
import { useClock } from "@/stores/clock-store";

function NewExam({ paperId = "" }: { paperId?: string }) {
  const papers = usePapers();
  const [opened] = useState(useClock());
  const study = useStudy([addDays(opened.today, -1), opened.today]);
  const [paper] = useState(() =>
    [paperId, ...kindsOf(papers)].map((id) => findPaper(papers, id)).find(Boolean),
  );
  if (!paper || !study) return <Spinner />;
  const day = dayOfNewExam(study.exams, paper, opened);
  return <ExamForm first={{ paper, day, answers: {} }} />;
}

function StoredExam({ id, day }: ExamRef) {
  const { t } = useTranslation();
  const study = useStudy([day]);
  // Held as it was opened, since the form outlives its deletion and its move to another month.
  const [exam, setExam] = useState<PracticeExam>();
  const found = study?.exams.find((each) => each.id === id);
  if (found && !exam) setExam(found);
  if (exam) return <ExamForm first={draftOf(exam)} stored={exam} />;
  if (!study) return <Spinner />;
  return <Notice icon="document-outline" title={t("practiceExams.form.missing")} />;
}

/** A stored exam by its id and day, or else the paper of a new one. */
type Params = { id?: string; day?: Day; paper?: string };

export function ExamFormScreen({ route }: StaticScreenProps<Params | undefined>) {
  const { t } = useTranslation();
  const { id, day, paper } = route.params ?? {};
  return id && day ? (
    <StackScreen title={t("practiceExams.form.editTitle")}>
      <StoredExam key={id} id={id} day={day} />
    </StackScreen>
  ) : (
    <StackScreen title={t("practiceExams.add")}>
      <NewExam paperId={paper} />
    </StackScreen>
  );
}
