import type { PracticeExam, TestResult } from "@gunbegun/domain/practice-exams/exam";
import { netOf } from "@gunbegun/domain/practice-exams/nets";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { haptics } from "@/services/haptics";

import { formatNet } from "./format-net";
import { Figure, FIGURES, TABLE_ROW, TableHead, TestName } from "./table";

type Props = {
  exam: PracticeExam;
  /** The name of the test whose trend is shown, if it is not the whole exam's. */
  charted: string | undefined;
  onChart: (name: string | undefined) => void;
};

export function ResultTable({ exam, charted, onChart }: Props) {
  const { t } = useTranslation();
  const hasChoice = exam.tests.length > 1;

  function row(test: TestResult) {
    const { name, right, wrong } = test;
    const net = formatNet(netOf([test], exam.wrongsPerRight));
    const isCharted = name === charted;
    const cells = (
      <>
        <TestName test={test} />
        <View className={FIGURES}>
          <Figure>{right}</Figure>
          <Figure>{wrong}</Figure>
          <Figure strong>{net}</Figure>
        </View>
      </>
    );
    const className = `${TABLE_ROW} min-h-11 content-center py-1 ${isCharted ? "bg-line" : "bg-transparent"}`;
    if (!hasChoice)
      return (
        <View key={name} className={className}>
          {cells}
        </View>
      );
    return (
      <Touchable
        key={name}
        role="checkbox"
        aria-checked={isCharted}
        aria-label={t("practiceExams.row", { name, right, wrong, net })}
        onPress={() => {
          haptics.select();
          onChart(isCharted ? undefined : name);
        }}
        className={className}
      >
        {cells}
      </Touchable>
    );
  }

  return (
    <Card bare className="pb-2">
      <TableHead align="text-right" />
      {exam.tests.map(row)}
      {hasChoice && (
        <Text variant="detail" color="quiet" className="px-4 py-1">
          {t("practiceExams.trend.hint")}
        </Text>
      )}
    </Card>
  );
}
