import {
  BOXES,
  isBoxFull,
  readTest,
  type Box,
  type ExamDraft,
  type TestReading,
} from "@gunbegun/domain/practice-exams/draft";
import { hasAnswers, type TestResult } from "@gunbegun/domain/practice-exams/exam";
import { netOf } from "@gunbegun/domain/practice-exams/nets";
import { useRef, type ComponentRef } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { Card } from "@/components/ui/card";
import { ErrorText } from "@/components/ui/error-text";

import { formatNet } from "./format-net";
import { COLUMN, Figure, FIGURES, TABLE_ROW, TableHead, TestName } from "./table";

type Props = {
  draft: ExamDraft;
  tests: readonly TestReading[];
  autoFocus: boolean;
  onAnswer: (name: string, box: Box, text: string) => void;
};

/** Right and wrong for each test, with its net as it is typed. A full box hands the keypad on. */
export function AnswerTable({ draft, tests, autoFocus, onAnswer }: Props) {
  const { t } = useTranslation();
  const inputs = useRef<(ComponentRef<typeof TextInput> | null)[]>([]);
  const handedTo = useRef<number>(undefined);
  const boxTexts = tests.flatMap(({ test }) => BOXES.map((box) => draft.answers[test.name]?.[box]));
  const last = boxTexts.length - 1;

  function moveOn(from: number) {
    if (from === last) inputs.current[from]?.blur();
    else inputs.current[from + 1]?.focus();
  }

  function type(test: TestResult, box: Box, place: number, text: string) {
    const before = draft.answers[test.name];
    onAnswer(test.name, box, text);
    const isRefused = readTest(test, { ...before, [box]: text }).refused !== undefined;
    // A correction stays in its box, since the next one has its answer already.
    const isDone = !isRefused && isBoxFull(text, test) && !boxTexts[place + 1];
    handedTo.current = isDone ? place + 1 : undefined;
    if (isDone) moveOn(place);
  }

  /** "Next", pressed out of habit after the keypad has moved by itself, skips no box. */
  function next(place: number) {
    if (handedTo.current !== place) moveOn(place);
    handedTo.current = undefined;
  }

  return (
    <Card bare className="pb-2">
      <TableHead align="text-center" />
      {tests.map(({ test, refused }, row) => {
        const { name, questions } = test;
        const typed = draft.answers[name];
        const hasNet = !refused && Boolean(typed?.right || typed?.wrong);
        return (
          <View key={name} className="gap-1 py-1">
            <View className={TABLE_ROW}>
              <TestName test={test} detail={t("practiceExams.form.questions", { questions })} />
              <View className={FIGURES}>
                {BOXES.map((box, column) => {
                  const place = row * BOXES.length + column;
                  return (
                    <TextInput
                      key={box}
                      ref={(input) => void (inputs.current[place] = input)}
                      aria-label={t(`practiceExams.form.box.${box}`, { name })}
                      autoFocus={autoFocus && place === 0}
                      inputMode="numeric"
                      enterKeyHint={place === last ? "done" : "next"}
                      submitBehavior="submit"
                      blurOnSubmit={false}
                      selectTextOnFocus={hasAnswers(draft.paper)}
                      maxFontSizeMultiplier={1.5}
                      value={typed?.[box] ?? ""}
                      onChangeText={(text) => type(test, box, place, text)}
                      onSubmitEditing={() => next(place)}
                      className={`${COLUMN} min-h-12 rounded-xl border bg-page p-0 text-center text-[1rem] font-semibold text-ink ${refused?.box === box ? "border-danger" : "border-outline"}`}
                    />
                  );
                })}
                <Figure strong>
                  {hasNet ? formatNet(netOf([test], draft.paper.wrongsPerRight)) : "–"}
                </Figure>
              </View>
            </View>
            {refused && (
              <View className="px-4">
                <ErrorText
                  message={t(`practiceExams.form.refused.${refused.reason}`, { questions })}
                />
              </View>
            )}
          </View>
        );
      })}
    </Card>
  );
}
