import { hasAnswers, type PracticeExam } from "@gunbegun/domain/practice-exams/exam";
import { SUBJECT_KIND } from "@gunbegun/domain/practice-exams/exam-papers";
import { netOfExam, type ExamsView } from "@gunbegun/domain/practice-exams/nets";
import type { FlashListRef } from "@shopify/flash-list";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { List } from "@/components/ui/list";
import { Notice } from "@/components/ui/notice";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { formatNearDay } from "@/locales/format";
import { useToday } from "@/stores/clock-store";

import { ExamResult } from "./exam-result";
import { formatNet } from "./format-net";
import { PaperChips } from "./paper-chips";

type RowProps = { exam: PracticeExam; isShown: boolean; onPress: () => void };

function ExamRow({ exam, isShown, onPress }: RowProps) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Touchable
      onPress={onPress}
      className="min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-3 border-b border-line py-2"
    >
      <Text variant={isShown ? "strong" : "body"} className="shrink">
        {formatNearDay(exam.day, today)}
      </Text>
      <Text variant={isShown ? "strong" : "body"} color={isShown ? "ink" : "quiet"}>
        {hasAnswers(exam)
          ? t("practiceExams.net", { net: formatNet(netOfExam(exam)) })
          : t("practiceExams.unanswered.short")}
      </Text>
    </Touchable>
  );
}

type Props = {
  view: ExamsView;
  onShow: (exam: PracticeExam) => void;
  /** Absent once every month has been read. */
  onEarlier: (() => void) | undefined;
};

/** The exam that is looked at, above all others of its paper. */
export function ExamList({ view: { kind, shown, latest, history }, onShow, onEarlier }: Props) {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<PracticeExam>>(null);
  const labelOf = ({ paperName: name, tests }: PracticeExam) =>
    kind === SUBJECT_KIND
      ? t("practiceExams.sized", { name, questions: tests[0]?.questions ?? 0 })
      : name;
  const rows = history.length > 1 ? history : [];

  function show(exam: PracticeExam) {
    onShow(exam);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const head = shown ? (
    <View className="gap-3">
      <PaperChips
        items={latest}
        labelOf={labelOf}
        isChosen={({ paperId }) => paperId === shown.paperId}
        onChoose={onShow}
      />
      <ExamResult key={shown.paperId} exam={shown} history={history} />
      {rows.length > 0 && <Section title={t("practiceExams.history.title")} />}
    </View>
  ) : (
    <Notice
      icon="trending-up-outline"
      title={t("practiceExams.empty.title")}
      body={t("practiceExams.empty.body")}
    />
  );

  return (
    <List
      ref={list}
      tabIndex={0}
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ExamRow exam={item} isShown={item === shown} onPress={() => show(item)} />
      )}
      ListHeaderComponent={head}
      ListFooterComponent={
        onEarlier && (
          <Button variant="ghost" label={t("practiceExams.history.earlier")} onPress={onEarlier} />
        )
      }
    />
  );
}
