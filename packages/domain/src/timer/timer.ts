import * as z from "zod/mini";

import { dayAt, daySchema, HOUR, MINUTE, type Instant } from "../days";
import { findTask, type Plan } from "../plan/plan";
import { isOpen, type Stamp, type Task } from "../plan/task";
import { sittingSchema, type Sitting } from "../practice-exams/exam";

import type { TimerSettings } from "./settings";

export const PHASES = ["focus", "short", "long"] as const;
export const MODES = ["rounds", "stopwatch", "exam"] as const;

const modeSchema = z.union([
  z.object({ kind: z.enum(["rounds", "stopwatch"]) }),
  z.object({ kind: z.literal("exam"), sitting: sittingSchema }),
]);

const linkSchema = z.nullable(z.object({ id: z.string(), date: daySchema }));

const runSchema = z.object({
  id: z.string(),
  startedAt: z.number(),
  lengthMs: z.number(),
  /** What was left at the last start, pause or resume. The time left never exceeds it. */
  leftMs: z.number(),
  /** `null` while paused. */
  endsAt: z.nullable(z.number()),
});

const endedRunSchema = z.object({
  id: z.string(),
  startedAt: z.number(),
  minutes: z.int(),
  completed: z.boolean(),
  task: linkSchema,
});

export const timerSchema = z.object({
  mode: modeSchema,
  /** Only rounds have breaks. */
  phase: z.enum(PHASES),
  /** Completed focus rounds since the last long break. */
  roundsDone: z.int(),
  task: linkSchema,
  /** The length of the next focus round, when its task asks for one of its own. */
  ownMinutes: z.nullable(z.int()),
  run: z.nullable(runSchema),
  /** The day of the round just completed, until the next phase is started or chosen. */
  justCompleted: z.nullable(daySchema),
  /** A mock exam that has ended, until its form has been shown. */
  finishedExam: z.nullable(z.object({ id: z.string(), day: daySchema })),
  /** A stopwatch that ran suspiciously long. It counts once the student has said for how much. */
  forgotten: z.nullable(endedRunSchema),
  touchedAt: z.number(),
});

export type Phase = (typeof PHASES)[number];
export type Mode = z.infer<typeof modeSchema>;
export type Run = z.infer<typeof runSchema>;
export type EndedRun = z.infer<typeof endedRunSchema>;
export type Timer = z.infer<typeof timerSchema>;

export type TimerEvent =
  | { type: "tick" | "start" | "pause" | "skip" | "reset" }
  /** Ends a stopwatch, or a mock exam before its time, as completed. */
  | { type: "finish" }
  | { type: "choose"; phase: Phase }
  | { type: "mode"; mode: Mode }
  | { type: "link"; task: Task | null }
  /** Gives up a task's own length for the focus length of the settings. */
  | { type: "use-settings" }
  /** "Hadi başla": makes a focus round ready for this task, unless one is under way. */
  | { type: "prepare"; task: Task }
  /** Starts a focus round at once, unless one is under way. With `endsAt`, it ends with a friend's. */
  | { type: "focus"; task?: Task; endsAt?: Instant }
  /** Starts the break, if one is due. */
  | { type: "break" }
  /** Says how much of a forgotten stopwatch was study. */
  | { type: "confirm"; minutes: number }
  /** Puts away the news of a round or an exam that has ended. */
  | { type: "dismiss" };

/** The timer after an event, and the study that the event brought to an end. */
export type Outcome = { timer: Timer; ended?: EndedRun; sitting?: Sitting };

export const IDLE_TIMER: Timer = {
  mode: { kind: "rounds" },
  phase: "focus",
  roundsDone: 0,
  task: null,
  ownMinutes: null,
  run: null,
  justCompleted: null,
  finishedExam: null,
  forgotten: null,
  touchedAt: 0,
};

/** After this long at rest or paused, the timer begins afresh, and not with yesterday's round. */
const LONG_REST = 4 * HOUR;
/** A stopwatch stops itself here, so that a forgotten one does not run into the next day. */
const STOPWATCH_LIMIT = 6 * HOUR;
const FORGOTTEN_AFTER = 3 * HOUR;
/** With less of a friend's round left, or more than any round lasts, joining starts an ordinary one. */
export const JOINABLE = { min: 5 * MINUTE, max: 3 * HOUR };

/** Whether study is being timed, in any mode, paused too. */
export const isFocusing = (timer: Timer): boolean => timer.phase === "focus" && timer.run !== null;

export const isTicking = (timer: Timer): boolean => typeof timer.run?.endsAt === "number";

/** No second stopwatch starts while the first is asked about, since it could take that one's place. */
export const waitsForAnswer = ({ mode, forgotten }: Timer): boolean =>
  mode.kind === "stopwatch" && forgotten !== null;

export function phaseLength(timer: Timer, settings: TimerSettings): number {
  const { run, mode, phase, ownMinutes } = timer;
  if (run) return run.lengthMs;
  if (mode.kind === "stopwatch") return STOPWATCH_LIMIT;
  if (mode.kind === "exam") return mode.sitting.minutes * MINUTE;
  const focus = ownMinutes ?? settings.focusMin;
  return { focus, short: settings.shortMin, long: settings.longMin }[phase] * MINUTE;
}

/** The minutes of the break that waits to be started, if one does. */
export const dueBreak = (timer: Timer, settings: TimerSettings): number | null =>
  timer.phase === "focus" || timer.run ? null : phaseLength(timer, settings) / MINUTE;

export const timeLeft = ({ endsAt, leftMs }: Run, now: Instant): number =>
  endsAt === null ? leftMs : Math.min(leftMs, Math.max(0, endsAt - now));

const linkTo = (task: Task | null): Partial<Timer> => ({
  task: task && { id: task.id, date: task.date },
  ownMinutes: task?.pomodoroDone === 0 ? (task.roundMinutes ?? null) : null,
});

/** A round under way keeps its task. The next one is not for a task that is ticked or gone. */
export function withoutClosedTask(timer: Timer, plan: Plan): Timer {
  if (!timer.task || isFocusing(timer)) return timer;
  const task = findTask(plan, timer.task);
  return task && isOpen(task) ? timer : { ...timer, ...linkTo(null) };
}

function afterRound(timer: Timer, settings: TimerSettings): Partial<Timer> {
  const roundsDone = timer.roundsDone + 1;
  const isLong = roundsDone >= settings.roundsBeforeLong;
  return { phase: isLong ? "long" : "short", roundsDone: isLong ? 0 : roundsDone };
}

const completing = (timer: Timer, ended: EndedRun): Outcome => ({
  timer: { ...timer, ownMinutes: null, justCompleted: dayAt(ended.startedAt) },
  ended,
});

/** Clears the run, and hands over the study that it timed. */
function endRun(timer: Timer, completed: boolean, settings: TimerSettings, now: Instant): Outcome {
  const { run, mode, phase, task } = timer;
  const rest = { ...timer, run: null, justCompleted: null };
  if (!run) return { timer: rest };
  if (phase !== "focus") return { timer: completed ? { ...rest, phase: "focus" } : rest };

  const left = timeLeft(run, now);
  const spent = run.lengthMs - left;
  // A round that ends with a friend's is no whole number of minutes long.
  const minutes = (left === 0 ? Math.round : Math.floor)(spent / MINUTE);
  const ended = { id: run.id, startedAt: run.startedAt, minutes, completed, task };

  if (mode.kind === "stopwatch") {
    // It has no length to fall short of, so it is complete however it ends.
    const whole = { ...ended, completed: true };
    if (spent > FORGOTTEN_AFTER) return { timer: { ...rest, forgotten: whole } };
    return minutes > 0 ? completing(rest, whole) : { timer: rest };
  }
  if (!completed) return { timer: rest, ended };
  if (mode.kind === "exam") {
    return minutes > 0 ? { timer: rest, ended, sitting: mode.sitting } : { timer: rest };
  }
  return completing({ ...rest, ...afterRound(timer, settings) }, ended);
}

const afresh = ({ finishedExam, forgotten }: Timer): Timer => ({
  ...IDLE_TIMER,
  finishedExam,
  forgotten,
});

/** Brings the timer up to `now`. It ends at most the one run that was started, and starts none. */
function catchUp(timer: Timer, settings: TimerSettings, now: Instant): Outcome {
  const { run, touchedAt } = timer;
  if (!run || run.endsAt === null) {
    if (touchedAt === 0 || now - touchedAt < LONG_REST) return { timer };
    const outcome = endRun(timer, false, settings, now);
    return { ...outcome, timer: afresh(outcome.timer) };
  }
  if (run.endsAt <= now) return endRun({ ...timer, touchedAt: run.endsAt }, true, settings, now);
  const clockWentBack = run.endsAt - now > run.leftMs;
  return { timer: clockWentBack ? { ...timer, run: { ...run, endsAt: now + run.leftMs } } : timer };
}

function start(timer: Timer, lengthMs: number, { id, now }: Stamp): Timer {
  const run = timer.run ?? { id, startedAt: now, lengthMs, leftMs: lengthMs, endsAt: null };
  return { ...timer, justCompleted: null, run: { ...run, endsAt: run.endsAt ?? now + run.leftMs } };
}

/** For a timer that is not focusing: ends its break, and makes the next run ready. */
const ready = (timer: Timer, next: Partial<Timer>): Timer => ({
  ...timer,
  run: null,
  justCompleted: null,
  phase: "focus",
  ...next,
});

/** The events that need no run to end. */
function arrange(timer: Timer, event: TimerEvent, settings: TimerSettings, stamp: Stamp): Timer {
  const { run } = timer;
  switch (event.type) {
    case "start":
      return waitsForAnswer(timer) ? timer : start(timer, phaseLength(timer, settings), stamp);
    case "pause":
      if (!run || !isTicking(timer)) return timer;
      return { ...timer, run: { ...run, leftMs: timeLeft(run, stamp.now), endsAt: null } };
    case "link":
      return { ...timer, ...linkTo(event.task) };
    case "use-settings":
      return { ...timer, ownMinutes: null };
    case "break":
      return timer.phase === "focus" ? timer : start(timer, phaseLength(timer, settings), stamp);
  }
  if (isFocusing(timer)) return timer;
  switch (event.type) {
    case "choose":
      return ready(timer, { mode: IDLE_TIMER.mode, phase: event.phase });
    case "mode":
      return ready(timer, { mode: event.mode, ...(event.mode.kind === "exam" && linkTo(null)) });
    case "prepare":
      return ready(timer, { mode: IDLE_TIMER.mode, ...linkTo(event.task) });
    case "focus": {
      const next = ready(timer, { mode: IDLE_TIMER.mode, ...(event.task && linkTo(event.task)) });
      const shared = (event.endsAt ?? stamp.now) - stamp.now;
      const canJoin = JOINABLE.min <= shared && shared <= JOINABLE.max;
      return start(next, canJoin ? shared : phaseLength(next, settings), stamp);
    }
    default:
      return timer;
  }
}

function act(timer: Timer, event: TimerEvent, settings: TimerSettings, stamp: Stamp): Outcome {
  const { now } = stamp;
  const touched = { ...timer, touchedAt: now };
  const hasRounds = timer.mode.kind === "rounds";
  switch (event.type) {
    case "tick":
      return { timer };
    case "reset":
      return endRun(touched, false, settings, now);
    case "skip": {
      if (!hasRounds) return { timer };
      const outcome = endRun(touched, false, settings, now);
      const phase = timer.phase === "focus" ? "short" : "focus";
      return { ...outcome, timer: { ...outcome.timer, phase } };
    }
    case "finish":
      return hasRounds || !timer.run ? { timer } : endRun(touched, true, settings, now);
    case "confirm": {
      const { forgotten } = timer;
      const minutes = Math.min(event.minutes, forgotten?.minutes ?? 0);
      const rest = { ...timer, forgotten: null };
      return {
        timer: rest,
        ended: forgotten && minutes > 0 ? { ...forgotten, minutes } : undefined,
      };
    }
    case "dismiss":
      // Leaves `touchedAt` alone, so that an alert which is a moment late still rings.
      return { timer: { ...timer, justCompleted: null, finishedExam: null } };
    default: {
      const next = arrange(timer, event, settings, stamp);
      // A pause counts its four hours from the moment that it began.
      const staysPaused = next.run !== null && next.run === timer.run && !isTicking(next);
      return { timer: next === timer || staysPaused ? next : { ...next, touchedAt: now } };
    }
  }
}

/** These ask for something new, so they hold even if the last run has only now been seen to end. */
const NEW_WISHES: readonly TimerEvent["type"][] = ["prepare", "focus", "break", "mode"];

/**
 * The whole timer, on timestamps alone. A tick that changes nothing returns the same timer.
 * Any other event that arrives after its run has ended was meant for that run, and is dropped.
 */
export function advance(
  timer: Timer,
  event: TimerEvent,
  settings: TimerSettings,
  stamp: Stamp,
): Outcome {
  const current = catchUp(timer, settings, stamp.now);
  const hasJustEnded = timer.run !== null && current.timer.run === null;
  if (hasJustEnded && !NEW_WISHES.includes(event.type)) return current;
  return { ...current, ...act(current.timer, event, settings, stamp) };
}
