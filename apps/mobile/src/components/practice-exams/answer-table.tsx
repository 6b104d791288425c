import {
  BOXES,
  isBoxFull,
  readTest,
  type Box,
  type ExamDraft,
  type TestReading,
  type TypedAnswers,
} from "@gunbegun/domain/practice-exams/draft";
import { hasAnswers, type TestResult } from "@gunbegun/domain/practice-exams/exam";
import { netOf } from "@gunbegun/domain/practice-exams/nets";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { Card } from "@/components/ui/card";
import { ErrorText } from "@/components/ui/error-text";
import { useKeypad, type Keypad } from "@/hooks/practice-exams/use-keypad";

import { formatNet } from "./format-net";
import { COLUMN, Figure, FIGURES, TABLE_ROW, TableHead, TestName } from "./table";

type Props = {
  draft: ExamDraft;
  tests: readonly TestReading[];
  autoFocus: boolean;
  onAnswer: (name: string, box: Box, text: string) => void;
};

type RowProps = TestResult & {
  paper: ExamDraft["paper"];
  row: number;
  typed: TypedAnswers | undefined;
  /** What the first box of the next row holds. */
  textBelow: string | undefined;
  keypad: Keypad;
  autoFocus: boolean;
  onAnswer: Props["onAnswer"];
};

/** A key draws its own row again, and no other. */
const AnswerRow = memo(function AnswerRow(props: RowProps) {
  const { paper, row, typed, textBelow, keypad, autoFocus, onAnswer, ...test } = props;
  const { t } = useTranslation();
  const { name, questions } = test;
  const { refused } = readTest(test, typed);
  const hasNet = !refused && Boolean(typed?.right || typed?.wrong);
  const last = paper.tests.length * BOXES.length - 1;

  function type(box: Box, place: number, text: string) {
    onAnswer(name, box, text);
    const isRefused = readTest(test, { ...typed, [box]: text }).refused !== undefined;
    // A correction stays in its box, since the next one has its answer already.
    const isCorrection = Boolean(box === "right" ? typed?.wrong : textBelow);
    keypad.typed(place, !isRefused && !isCorrection && isBoxFull(text, test));
  }

  return (
    <View className="gap-1 py-1">
      <View className={TABLE_ROW}>
        <TestName test={test} detail={t("practiceExams.form.questions", { questions })} />
        <View className={FIGURES}>
          {BOXES.map((box, column) => {
            const place = row * BOXES.length + column;
            return (
              <TextInput
                key={box}
                ref={(input) => keypad.hold(place, input)}
                aria-label={t(`practiceExams.form.box.${box}`, { name })}
                autoFocus={autoFocus && place === 0}
                inputMode="numeric"
                enterKeyHint={place === last ? "done" : "next"}
                submitBehavior="submit"
                blurOnSubmit={false}
                selectTextOnFocus={hasAnswers(paper)}
                maxFontSizeMultiplier={1.5}
                value={typed?.[box] ?? ""}
                onChangeText={(text) => type(box, place, text)}
                onSubmitEditing={() => keypad.next(place)}
                className={`${COLUMN} min-h-12 rounded-xl border bg-page p-0 text-center text-[1rem] font-semibold text-ink ${refused?.box === box ? "border-danger" : "border-outline"}`}
              />
            );
          })}
          <Figure strong>{hasNet ? formatNet(netOf([test], paper.wrongsPerRight)) : "–"}</Figure>
        </View>
      </View>
      {refused && (
        <View className="px-4">
          <ErrorText message={t(`practiceExams.form.refused.${refused.reason}`, { questions })} />
        </View>
      )}
    </View>
  );
});

/** Right and wrong for each test, with its net as it is typed. A full box hands the keypad on. */
export function AnswerTable({ draft: { paper, answers }, tests, autoFocus, onAnswer }: Props) {
  const keypad = useKeypad();
  const typed = tests.map(({ test }) => answers[test.name]);
  return (
    <Card bare className="pb-2">
      <TableHead align="text-center" />
      {tests.map(({ test }, row) => (
        <AnswerRow
          key={test.name}
          {...test}
          paper={paper}
          row={row}
          typed={typed[row]}
          textBelow={typed[row + 1]?.right}
          keypad={keypad}
          autoFocus={autoFocus}
          onAnswer={onAnswer}
        />
      ))}
    </Card>
  );
}
