import { isRestOver, nothingPresses, type Exam } from "../countdown";
import { addDays, partOfDay, type Day } from "../days";
import { hasLowStretch, type Mood } from "../diary";
import { CARRY_OVER_DAYS, leftovers, tasksOn } from "../plan/plan";
import { isAllDone, isOpen, nextTask, progressOf, type Progress, type Task } from "../plan/task";
import type { Quote } from "../quote/quote";
import { findGentleStart, findStep, isStepAhead, stepState } from "../quote/step";
import { isClosed, wasEverClosed, type Closable } from "../road/closing";
import { hasStudy, summariseDay, type DaySummary } from "../road/study-log";
import type { Sun } from "../road/sun";
import { isFocusing, type Timer } from "../timer/timer";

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

/** Why there is nothing to do: an exam is near, the day or the night is over, or all is done. */
export type RestReason = "exam" | "closed" | "night" | "free";

export type HomeView = {
  /** The one thing that Home suggests. All else that is set here is offered more quietly. */
  main: MainAction;
  rest: RestReason;
  sun: Sun;
  /** How the step shows under another main action, if it does. */
  step: "waiting" | "done" | null;
  progress: Progress | null;
  gentleStart: Task | undefined;
  next: Task | undefined;
  /** Yesterday's open tasks besides `next`, for a student who is still up. */
  lateTasks: Task[];
  leftovers: Task[];
  dayToClose: Day | null;
  showsQuietCard: boolean;
  asksForNextExam: boolean;
};

/** The first and the last day whose tasks and rounds Home looks at. */
export const daysBehindHome = (today: Day): Day[] => [addDays(today, -CARRY_OVER_DAYS), today];

type PlanFacts = Pick<HomeFacts, "today" | "hour" | "exam" | "quote" | "study">;

function dayFacts({ study }: PlanFacts, day: Day) {
  const summary = summariseDay(study, day);
  return {
    day,
    sun: summary.sun,
    tasks: tasksOn(study, day),
    hasBegun: hasStudy(summary),
    isClosed: isClosed(study, day),
    wasEverClosed: wasEverClosed(study, day),
  };
}

type DayFacts = ReturnType<typeof dayFacts>;

const isBesideStep = (task: Task): boolean => task.quoteId === undefined;

function findDayToClose(today: DayFacts, yesterday: DayFacts, hour: number): Day | null {
  const part = partOfDay(hour);
  const isPlanDone = today.tasks.some(isBesideStep) && isAllDone(today.tasks);
  const isTime = part === "evening" || isPlanDone || today.wasEverClosed;
  if (isTime && !today.isClosed) return today.day;

  const wasLived = yesterday.hasBegun || yesterday.tasks.some((task) => !task.routineId);
  // Only at night does yesterday open again. A correction in the morning asks for nothing.
  const isOpenStill = part === "night" ? !yesterday.isClosed : !yesterday.wasEverClosed;
  return wasLived && isOpenStill && (part === "night" || part === "morning") ? yesterday.day : null;
}

/** Which day the student is living, and what is left of its plan. */
function planInHand(facts: PlanFacts) {
  const today = dayFacts(facts, facts.today);
  const yesterday = dayFacts(facts, addDays(today.day, -1));
  const isResting = nothingPresses(facts.exam, today.day);
  const isNight = partOfDay(facts.hour) === "night";

  // Until the night ends, a student who studied yesterday is still living that day.
  const wasUpLate = isNight && !today.hasBegun && (yesterday.hasBegun || yesterday.isClosed);
  const lived = wasUpLate ? yesterday : today;
  const isOver = isResting || lived.isClosed;

  const stepTask = findStep(today.tasks, facts.quote);
  const isLate = isNight && !isResting && !yesterday.isClosed;
  const lateTasks = isLate ? yesterday.tasks.filter(isBesideStep).filter(isOpen) : [];
  const todays = today.tasks.filter((task) => task !== stepTask);
  const next = isOver ? undefined : nextTask([...lateTasks, ...todays]);
  return { today, yesterday, lived, isResting, isNight, isOver, stepTask, lateTasks, next };
}

/** The task that Home offers next. It needs no more than today's and yesterday's records. */
export const upNext = (facts: PlanFacts): Task | undefined => planInHand(facts).next;

/** Everything that Home shows of the student's day. */
export function viewHome(facts: HomeFacts): HomeView {
  const { hour, exam, study, timer, visits } = facts;
  const { today, yesterday, lived, isResting, isNight, isOver, stepTask, lateTasks, next } =
    planInHand(facts);
  const wasUpLate = lived === yesterday;
  const isReturn = visit(visits, today.day).returnedOn === today.day;

  const state = stepState(stepTask, timer);
  const isPutAway = isResting || today.isClosed || visits.stepPutAwayOn === today.day;
  const stepWaits = !isPutAway && isStepAhead(state);
  const dayToClose = isResting ? null : findDayToClose(today, yesterday, hour);

  // Once study has begun, the student's own plan comes before the step.
  const candidates: [MainAction, boolean][] = [
    ["round", isFocusing(timer)],
    ["rest", isOver],
    ["return", isReturn && !lived.hasBegun && !isRestOver(exam, today.day)],
    ["step", stepWaits && !lived.hasBegun],
    ["task", next !== undefined && next.date <= lived.day],
    ["close", dayToClose === lived.day],
    ["step", stepWaits && !wasUpLate],
  ];
  const main = candidates.find(([, applies]) => applies)?.[0] ?? "rest";

  const closed = wasUpLate ? "night" : "closed";
  const waiting = stepWaits && main !== "step" && main !== "round" ? "waiting" : null;
  return {
    main,
    rest: isResting ? "exam" : lived.isClosed ? closed : "free",
    sun: today.sun,
    step: state === "done" ? "done" : waiting,
    progress: progressOf(today.tasks),
    gentleStart: findGentleStart(today.tasks),
    next,
    lateTasks: lateTasks.filter((task) => task !== next),
    leftovers: isOver || isNight || isReturn ? [] : leftovers(study, today.day),
    dayToClose,
    showsQuietCard: hasLowStretch(facts.moods, visits.quietCardDismissedOn, today.day),
    asksForNextExam: isRestOver(exam, today.day) && visits.lastExam !== exam.date,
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
