import { addDays, NIGHT_ENDS, type Day } from "../days";
import { hasLowStretch, type Mood } from "../diary";
import { CARRY_OVER_DAYS, leftovers, tasksOn } from "../plan/plan";
import { isOpen, nextTask, progressOf, type Progress, type Task } from "../plan/task";
import type { Quote } from "../quote/quote";
import { findGentleStart, findStep } from "../quote/step";
import { summariseDay, type DaySummary } from "../road/study-log";
import { isFocusing, type Timer } from "../timer/timer";

import { isClosed, type Closable } from "./closing";
import { countdownTo, type Exam } from "./countdown";
import { visit, type Visits } from "./visits";

export type HomeFacts = {
  today: Day;
  hour: number;
  exam: Exam;
  quote: Quote;
  /** Must span `daysBehindHome`. */
  study: Closable;
  timer: Timer;
  visits: Visits;
  /** The moods written within `moodWindow`. */
  moods: readonly Mood[];
};

export type MainAction = "round" | "return" | "step" | "task" | "close" | "rest";

export type HomeView = {
  /** The one thing that Home suggests. All else that is set here is offered more quietly. */
  main: MainAction;
  /** Otherwise the quote makes room, so that the main action is in view on a small phone. */
  quoteLeads: boolean;
  progress: Progress | null;
  gentleStart: Task | undefined;
  next: Task | undefined;
  /** Yesterday's open tasks besides `next`, for a student who is still up. */
  lateTasks: Task[];
  leftovers: Task[];
  dayToClose: Day | null;
  isClosed: boolean;
  showsQuietCard: boolean;
};

/** The first and the last day whose tasks and rounds Home looks at. */
export const daysBehindHome = (today: Day): Day[] => [addDays(today, -CARRY_OVER_DAYS), today];

const NOON = 12;
const EVENING = 19;

export type PartOfDay = "night" | "morning" | "day" | "evening";

export function partOfDay(hour: number): PartOfDay {
  if (hour < NIGHT_ENDS) return "night";
  if (hour < NOON) return "morning";
  return hour < EVENING ? "day" : "evening";
}

function dayFacts({ study }: HomeFacts, day: Day) {
  const summary = summariseDay(study, day);
  return {
    day,
    tasks: tasksOn(study, day),
    hasBegun: summary.sun > 0 || summary.minutes > 0,
    isClosed: isClosed(study, day),
  };
}

type DayFacts = ReturnType<typeof dayFacts>;

function findDayToClose(today: DayFacts, yesterday: DayFacts, hour: number): Day | null {
  const hasOwnTasks = today.tasks.some((task) => task.quoteId === undefined);
  const isPlanDone = hasOwnTasks && today.tasks.every((task) => task.done);
  if (!today.isClosed && (hour >= EVENING || isPlanDone)) return today.day;
  const hadPlan = yesterday.tasks.some((task) => !task.repeatId);
  const wasLived = yesterday.hasBegun || hadPlan;
  return hour < NOON && wasLived && !yesterday.isClosed ? yesterday.day : null;
}

/** Everything that Home shows of the student's day. */
export function viewHome(facts: HomeFacts): HomeView {
  const { hour, study, timer, visits } = facts;
  const today = dayFacts(facts, facts.today);
  const yesterday = dayFacts(facts, addDays(today.day, -1));
  const countdown = countdownTo(facts.exam, today.day);
  const isExamDay = countdown.season === "exam";
  const isReturn = visit(visits, today.day).returnedOn === today.day;
  const isNight = partOfDay(hour) === "night";

  // Until the night ends, a student who studied yesterday is still living that day.
  const wasUpLate = isNight && !today.hasBegun && (yesterday.hasBegun || yesterday.isClosed);
  const lived = wasUpLate ? yesterday : today;
  // On the exam's eve, the guidance is to begin nothing new.
  const suggestsStep = !lived.hasBegun && countdown.days !== 1;

  const lateTasks = isNight && !yesterday.isClosed ? yesterday.tasks.filter(isOpen) : [];
  const step = findStep(today.tasks, facts.quote);
  const ownTasks = today.tasks.filter((task) => task !== step || !suggestsStep);
  const isOver = isExamDay || lived.isClosed;
  const next = isOver ? undefined : nextTask([...lateTasks, ...ownTasks]);
  const dayToClose = isExamDay ? null : findDayToClose(today, yesterday, hour);

  const candidates: [MainAction, boolean][] = [
    ["round", isFocusing(timer)],
    ["rest", isOver],
    ["return", isReturn && !lived.hasBegun],
    ["step", suggestsStep],
    ["task", next !== undefined && next.date <= lived.day],
    ["close", dayToClose === lived.day],
  ];

  const main = candidates.find(([, applies]) => applies)?.[0] ?? "rest";

  return {
    main,
    quoteLeads: main === "step" || (main === "rest" && !lived.isClosed),
    progress: progressOf(today.tasks),
    gentleStart: findGentleStart(today.tasks),
    next,
    lateTasks: lateTasks.filter((task) => task !== next),
    leftovers: isExamDay || isNight || isReturn ? [] : leftovers(study, today.day),
    dayToClose,
    isClosed: lived.isClosed,
    showsQuietCard: hasLowStretch(facts.moods, visits.quietCardDismissedOn, today.day),
  };
}

/** What is offered once the day's sheet is gone: Support after a bad day, or else its summary. */
export function afterClosing(
  summary: DaySummary,
  mood: Mood | null,
  isCommunityOn: boolean,
): "support" | "share" | null {
  if (mood === "bad") return "support";
  return isCommunityOn && summary.sun > 0 ? "share" : null;
}
