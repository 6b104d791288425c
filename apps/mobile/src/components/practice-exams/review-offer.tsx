import { addDays } from "@gunbegun/domain/days";
import type { PracticeExam, TestResult } from "@gunbegun/domain/practice-exams/exam";
import {
  findReview,
  REVIEW_MINUTES,
  REVIEW_MISTAKES,
  reviewTask,
} from "@gunbegun/domain/practice-exams/review";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Pill } from "@/components/ui/pill";
import { Text } from "@/components/ui/text";
import { useStudy } from "@/hooks/use-study";
import { formatMinutes, formatNearDay } from "@/locales/format";
import { haptics } from "@/services/haptics";
import { useToday } from "@/stores/clock-store";
import { planTask } from "@/stores/plan-store";

/** The one thing that an exam leads to: a short return to its mistakes, tomorrow. */
export function ReviewOffer({ exam, test }: { exam: PracticeExam; test: TestResult }) {
  const { t } = useTranslation();
  const today = useToday();
  const tomorrow = addDays(today, 1);
  const study = useStudy([today, tomorrow]);
  if (!study) return null;
  const planned = findReview(study, exam, today);
  const when = formatNearDay(planned?.date ?? tomorrow, today);
  const title = t(`practiceExams.review.${test.wrong < REVIEW_MISTAKES ? "titleForFew" : "title"}`);

  function plan() {
    haptics.success();
    void planTask(reviewTask(exam, `${title} (${test.name})`, tomorrow, Date.now()));
  }

  return (
    <Card tone="green" className="flex-row flex-wrap items-center gap-3">
      <View className="min-h-11 min-w-0 shrink grow basis-[10rem] justify-center">
        <Text variant="strong">{title}</Text>
        <Text variant="detail" color="quiet">
          {[when, test.name, formatMinutes(REVIEW_MINUTES)].join(" · ")}
        </Text>
      </View>
      {planned ? (
        <Pill tone="green" icon="checkmark" label={t("practiceExams.review.added")} />
      ) : (
        <Button small variant="outline" label={t("practiceExams.review.add")} onPress={plan} />
      )}
    </Card>
  );
}
