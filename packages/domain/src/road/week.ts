import { addDays, mondayOf, weekdayOf, weekOf, type Day } from "../days";
import type { PracticeExam } from "../practice-exams/exam";
import type { Range } from "../range";
import { fold } from "../text";
import { EXAM_KIND } from "../tracks";

import {
  effortsOf,
  logOf,
  sum,
  summariseDay,
  type DaySummary,
  type Effort,
  type StudyLog,
} from "./study-log";

export const WEEKLY_AIM_RANGE: Range = { min: 1, max: 7, step: 1 };
export const DEFAULT_WEEKLY_AIM = 4;

/** A student who never picks a subject would otherwise get a line for every task. */
const MOST_TITLES = 5;

/** What study is counted under: its subject, or else its mock exam's paper or its task's title. */
export type Topic = { kind: "subject" | "exam" | "task" | "step" | "other"; name: string };

export type TopicTotal = Topic & { key: string; minutes: number; questions: number };

export type WeekSummary = {
  days: DaySummary[];
  /** Days with a sun of any height. */
  daysStudied: number;
  minutes: number;
  questions: number;
  /** Most study first. */
  topics: TopicTotal[];
  /** In the order in which they were sat. */
  exams: PracticeExam[];
};

const OTHER: Topic = { kind: "other", name: "" };
const ANY_EXAM: Topic = { kind: "subject", name: EXAM_KIND };

/** Mock exams share one line with the tasks of that kind, in every week. */
const keyOf = ({ kind, name }: Topic): string =>
  kind === "exam" ? keyOf(ANY_EXAM) : `${kind} ${fold(name)}`;

function topicOf({ subject, source }: Pick<Effort, "subject" | "source">): Topic {
  if (subject !== null) return { kind: "subject", name: subject };
  if (!source) return OTHER;
  if ("paperName" in source) return { kind: "exam", name: source.paperName };
  return source.quoteId === undefined
    ? { kind: "task", name: source.title }
    : { kind: "step", name: "" };
}

function byTopic(parts: readonly Omit<TopicTotal, "key">[]): TopicTotal[] {
  const totals = new Map<string, TopicTotal>();
  for (const part of parts.filter(({ minutes, questions }) => minutes + questions > 0)) {
    const key = keyOf(part);
    const total = totals.get(key) ?? { ...part, key, minutes: 0, questions: 0 };
    total.minutes += part.minutes;
    total.questions += part.questions;
    // The line keeps a paper's name only while it holds nothing else.
    const isMixed = total.kind === "exam" && total.name !== part.name;
    totals.set(key, isMixed ? { ...total, ...ANY_EXAM } : total);
  }
  return [...totals.values()].sort((a, b) => b.minutes - a.minutes || b.questions - a.questions);
}

const asOther = (topics: readonly TopicTotal[], isUnnamed: (topic: TopicTotal) => boolean) =>
  byTopic(topics.map((topic) => (isUnnamed(topic) ? { ...topic, ...OTHER } : topic)));

/** For another's eyes: a task's title is the student's own words, and may be private. */
export const topicsToShare = ({ topics }: WeekSummary): TopicTotal[] =>
  asOther(topics, ({ kind }) => kind === "task");

function topicsOf(log: StudyLog): TopicTotal[] {
  const all = byTopic(
    effortsOf(log).map(({ minutes, questions, ...effort }) => ({
      ...topicOf(effort),
      minutes,
      questions,
    })),
  );
  const minor = all.filter(({ kind }) => kind === "task").slice(MOST_TITLES);
  return asOther(all, (topic) => minor.includes(topic));
}

/** Monday to Sunday of the week that holds `day`. Days after `today` are empty until they come. */
export function summariseWeek(log: StudyLog, day: Day, today: Day): WeekSummary {
  const week = weekOf(day);
  const own = logOf(log, (each) => each <= today && week.includes(each));
  const days = week.map((each) => summariseDay(own, each));
  return {
    days,
    daysStudied: days.filter(({ sun }) => sun > 0).length,
    minutes: sum(days, ({ minutes }) => minutes),
    questions: sum(days, ({ questions }) => questions),
    topics: topicsOf(own),
    exams: week.flatMap((each) => own.exams.filter((exam) => exam.day === each)),
  };
}

export const isEmptyWeek = ({ daysStudied, topics }: WeekSummary): boolean =>
  daysStudied === 0 && topics.length === 0;

export type TopicPair = TopicTotal & { before: number };

/** This week's topics with their minutes of the week before, then subjects studied only then. */
export function pairTopics(week: WeekSummary, before: WeekSummary): TopicPair[] {
  const find = ({ topics }: WeekSummary, key: string) => topics.find((each) => each.key === key);
  const rested = before.topics
    .filter(({ kind, key, minutes }) => kind === "subject" && minutes > 0 && !find(week, key))
    .map((topic) => ({ ...topic, minutes: 0, questions: 0 }));
  return [...week.topics, ...rested].map((topic) => ({
    ...topic,
    before: find(before, topic.key)?.minutes ?? 0,
  }));
}

const SUNDAY = 7;
const LOOK_BACK_HOUR = 18;

/** The Monday of the week that is offered for a look back, from Sunday evening through Monday. */
export function weekToLookBackOn(today: Day, hour: number): Day | null {
  const weekday = weekdayOf(today);
  if (weekday === SUNDAY && hour >= LOOK_BACK_HOUR) return mondayOf(today);
  return weekday === 1 ? addDays(today, -7) : null;
}
