import { hasAnswers, type PracticeExam } from "@gunbegun/domain/practice-exams/exam";
import { netOfExam, trendOf } from "@gunbegun/domain/practice-exams/nets";
import { testToReview } from "@gunbegun/domain/practice-exams/review";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { formatMinutes, formatNearDay } from "@/locales/format";
import { useToday } from "@/stores/clock-store";

import { formatNet } from "./format-net";
import { ResultTable } from "./result-table";
import { ReviewOffer } from "./review-offer";
import { TrendChart } from "./trend-chart";

type Props = { exam: PracticeExam; history: readonly PracticeExam[] };

/** One exam, beside the student's own earlier ones. */
export function ExamResult({ exam, history }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [charted, setCharted] = useState<string>();
  const edit = () => navigation.navigate("PracticeExamForm", { id: exam.id, day: exam.day });
  const heading = `${formatNearDay(exam.day, today)} · ${charted ?? exam.paperName}`;

  if (!hasAnswers(exam)) {
    return (
      <Card tone="amber" className="gap-2">
        <Text variant="strong">{`${heading} · ${formatMinutes(exam.minutes)}`}</Text>
        <Text color="quiet">{t("practiceExams.unanswered.body")}</Text>
        <Button
          small
          label={t("practiceExams.unanswered.enter")}
          onPress={edit}
          className="self-start"
        />
      </Card>
    );
  }

  const { points, average, isLower } = trendOf(history, exam, charted);
  const toReview = testToReview(exam);
  const note = points.length < 2 ? "first" : isLower && "lower";
  return (
    <>
      <Card tone="amber" className="gap-1">
        <Text variant="detail" color="quiet" className="pr-10">
          {heading}
        </Text>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="title" aria-live="polite">
            {t("practiceExams.net", { net: formatNet(netOfExam(exam, charted)) })}
          </Text>
          {average !== null && (
            <Text variant="detail" color="quiet" className="shrink">
              {t("practiceExams.trend.average", { net: formatNet(average) })}
            </Text>
          )}
        </View>
        {points.length > 1 && <TrendChart points={points} />}
        {note && (
          <Text variant="detail" color="quiet">
            {t(`practiceExams.trend.${note}`)}
          </Text>
        )}
        <IconButton
          icon="create-outline"
          label={t("practiceExams.edit")}
          onPress={edit}
          className="absolute right-1 top-1"
        />
      </Card>
      <ResultTable exam={exam} charted={charted} onChart={setCharted} />
      {toReview && <ReviewOffer exam={exam} test={toReview} />}
    </>
  );
}
