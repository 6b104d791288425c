import {
  EXAM_MINUTES_RANGE,
  minutesText,
  sizeText,
  TEST_SIZE_RANGE,
  type ExamDraft,
} from "@gunbegun/domain/practice-exams/draft";
import {
  hasAnswers,
  type ExamPaper,
  type PracticeExam,
} from "@gunbegun/domain/practice-exams/exam";
import {
  findPaper,
  kindOf,
  kindsOf,
  papersOfKind,
} from "@gunbegun/domain/practice-exams/exam-papers";
import { netOf } from "@gunbegun/domain/practice-exams/nets";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { DaySheet } from "@/components/ui/day-sheet";
import { ErrorText } from "@/components/ui/error-text";
import { Row, RowGroup } from "@/components/ui/row";
import { Body } from "@/components/ui/screen";
import { Stepper } from "@/components/ui/stepper";
import { Text } from "@/components/ui/text";
import { useExamForm } from "@/hooks/practice-exams/use-exam-form";
import { usePapers } from "@/hooks/practice-exams/use-papers";
import { formatNearDay } from "@/locales/format";
import { useToday } from "@/stores/clock-store";

import { AnswerTable } from "./answer-table";
import { formatNet } from "./format-net";
import { KindSwitch } from "./kind-switch";
import { PaperChips } from "./paper-chips";

export function ExamForm({ first, stored }: { first: ExamDraft; stored?: PracticeExam }) {
  const { t } = useTranslation();
  const today = useToday();
  const papers = usePapers();
  const form = useExamForm(first, stored);
  const [isDating, setDating] = useState(false);
  const { draft, tests, guard, change } = form;
  const { paper } = draft;
  const size = sizeText(draft);
  const choose = (next: ExamPaper = paper) => change({ paper: next, size: undefined });
  const net = netOf(
    tests.map(({ test }) => test),
    paper.wrongsPerRight,
  );
  return (
    <>
      <Body>
        {!stored && (
          <KindSwitch
            kinds={kindsOf(papers)}
            value={kindOf(paper)}
            onChange={(kind) => choose(findPaper(papers, kind))}
          />
        )}
        <PaperChips
          items={papersOfKind(papers, kindOf(paper))}
          labelOf={({ paperName }) => paperName}
          isChosen={({ paperName }) => paperName === paper.paperName}
          onChoose={choose}
        />
        {size !== undefined && (
          <Stepper
            label={t("practiceExams.form.size")}
            range={TEST_SIZE_RANGE}
            value={size}
            onChange={(text) => change({ size: text })}
          />
        )}
        <AnswerTable
          draft={draft}
          tests={tests}
          autoFocus={paper === first.paper && !hasAnswers(paper)}
          onAnswer={form.answer}
        />
        <RowGroup>
          <Row
            icon="calendar-outline"
            label={t("practiceExams.form.day")}
            detail={formatNearDay(draft.day, today)}
            onPress={() => setDating(true)}
          />
        </RowGroup>
        <Stepper
          label={t("practiceExams.form.minutes")}
          range={EXAM_MINUTES_RANGE}
          value={minutesText(draft)}
          onChange={(minutes) => change({ minutes })}
        />
        <Text variant="detail" color="quiet">
          {t(form.isTimed ? "practiceExams.form.timedHint" : "practiceExams.form.minutesHint")}
        </Text>
        {stored && (
          <Button variant="danger" label={t("practiceExams.form.delete")} onPress={form.remove} />
        )}
      </Body>
      <View className="gap-1 border-t border-line px-4 py-2">
        <ErrorText message={form.problem} />
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <View className="grow">
            <Text variant="quote">{t("practiceExams.net", { net: formatNet(net) })}</Text>
            <Text variant="fixed" color="quiet">
              {t("practiceExams.form.rule", { wrongs: paper.wrongsPerRight })}
            </Text>
          </View>
          <Button label={t("common.save")} onPress={form.save} className="grow" />
        </View>
      </View>
      {isDating && (
        <DaySheet
          title={t("practiceExams.form.day")}
          chosen={draft.day}
          latest={today}
          onChoose={(day) => {
            change({ day });
            setDating(false);
          }}
          onClose={() => setDating(false)}
        />
      )}
      {guard.isAsking && (
        <ConfirmSheet
          title={t("practiceExams.form.leaveTitle")}
          body={t("practiceExams.form.leaveBody")}
          confirmLabel={t("practiceExams.form.leave")}
          onConfirm={guard.leave}
          onClose={guard.stay}
        />
      )}
    </>
  );
}
