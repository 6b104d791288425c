import { SUBJECT_KIND } from "@gunbegun/domain/practice-exams/exam-papers";
import { useTranslation } from "react-i18next";

import { Segmented } from "@/components/ui/segmented";
import { usePapers } from "@/hooks/practice-exams/use-papers";

type Props = { kinds: readonly string[]; value: string; onChange: (kind: string) => void };

export function KindSwitch({ kinds, ...props }: Props) {
  const { t } = useTranslation();
  const papers = usePapers();
  const labelOf = (kind: string) =>
    kind === SUBJECT_KIND
      ? t("practiceExams.subjectKind")
      : (papers.find(({ id }) => id === kind)?.name ?? kind);
  return (
    <Segmented
      label={t("practiceExams.kind")}
      options={kinds.map((value) => ({ value, label: labelOf(value) }))}
      {...props}
    />
  );
}
