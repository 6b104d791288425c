import { APP_NAME } from "@gunbegun/domain/brand";
import { hasAnswers, type PracticeExam } from "@gunbegun/domain/practice-exams/exam";
import { netOfExam } from "@gunbegun/domain/practice-exams/nets";
import { topicsToShare, type WeekSummary } from "@gunbegun/domain/road/week";

import { formatNet } from "@/components/practice-exams/format-net";
import { t } from "@/locales";
import { formatDay } from "@/locales/format";

import { describeAmounts, describeWeek, topicName } from "./describe";

function netsOf(exam: PracticeExam): string {
  const net = t("road.day.net", { value: formatNet(netOfExam(exam)) });
  const tests = exam.tests.map(({ name }) => `${name} ${formatNet(netOfExam(exam, name))}`);
  const line = `${exam.paperName}, ${formatDay(exam.day)}: ${net}`;
  return tests.length > 1 ? `${line} (${tests.join(" · ")})` : line;
}

/** The week for a counsellor or a parent: counts by subject, and nets only when they are asked for. */
export function weekText(title: string, week: WeekSummary, withNets: boolean): string {
  const nets = withNets ? week.exams.filter(hasAnswers).map(netsOf) : [];
  const paragraphs = [
    [t("road.share.heading", { week: title }), describeWeek(week)],
    topicsToShare(week).map((topic) => `${topicName(topic)}: ${describeAmounts(topic)}`),
    nets.length > 0 ? [t("road.share.nets"), ...nets] : [],
    [APP_NAME],
  ];
  return paragraphs
    .map((lines) => lines.join("\n"))
    .filter(Boolean)
    .join("\n\n");
}
