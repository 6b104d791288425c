import * as z from "zod/mini";

import { dayAt, daySchema, HOUR, MINUTE, type Instant } from "../days";
import type { Stamp, Task } from "../plan/task";

import type { EndedRound } from "./round";
import type { TimerSettings } from "./settings";

export const PHASES = ["focus", "short", "long"] as const;

const runSchema = z.object({
  id: z.string(),
  startedAt: z.number(),
  lengthMs: z.number(),
  /** What was left at the last start, pause or resume. The time left never exceeds it. */
  leftMs: z.number(),
  /** `null` while paused. */
  endsAt: z.nullable(z.number()),
});

export const timerSchema = z.object({
  phase: z.enum(PHASES),
  /** Completed focus rounds since the last long break. */
  roundsDone: z.int(),
  task: z.nullable(z.object({ id: z.string(), date: daySchema })),
  /** The length of the next focus round, when its task asks for one of its own. */
  ownMinutes: z.nullable(z.int()),
  run: z.nullable(runSchema),
  /** The day of the round just completed, until the next phase is started or chosen. */
  justCompleted: z.nullable(daySchema),
  touchedAt: z.number(),
});

export type Phase = (typeof PHASES)[number];
export type Run = z.infer<typeof runSchema>;
export type Timer = z.infer<typeof timerSchema>;

export type TimerEvent =
  | { type: "tick" | "start" | "pause" | "skip" | "reset" }
  | { type: "choose"; phase: Phase }
  | { type: "link"; task: Task | null }
  /** "Hadi başla": makes a focus round ready for this task, unless one is under way. */
  | { type: "prepare"; task: Task };

/** The timer after an event, and the focus round that the event brought to an end. */
export type Outcome = { timer: Timer; ended?: EndedRound };

export const IDLE_TIMER: Timer = {
  phase: "focus",
  roundsDone: 0,
  task: null,
  ownMinutes: null,
  run: null,
  justCompleted: null,
  touchedAt: 0,
};

// After this long at rest, the next sitting begins with a first round, not yesterday's break.
const SITTING_GAP = 4 * HOUR;

export const isFocusing = (timer: Timer): boolean => timer.phase === "focus" && timer.run !== null;

export const isTicking = (timer: Timer): boolean => typeof timer.run?.endsAt === "number";

export function phaseLength(timer: Timer, settings: TimerSettings): number {
  const focus = timer.ownMinutes ?? settings.focusMin;
  const minutes = { focus, short: settings.shortMin, long: settings.longMin }[timer.phase];
  return timer.run?.lengthMs ?? minutes * MINUTE;
}

export const timeLeft = ({ endsAt, leftMs }: Run, now: Instant): number =>
  endsAt === null ? leftMs : Math.min(leftMs, Math.max(0, endsAt - now));

function endRun(timer: Timer, next: Partial<Timer>, now: Instant): Outcome {
  const { run, phase, task } = timer;
  const after = { ...timer, run: null, justCompleted: null, ...next };
  if (!run || phase !== "focus") return { timer: after };
  const left = timeLeft(run, now);
  const ended = {
    id: run.id,
    taskId: task?.id ?? null,
    startedAt: new Date(run.startedAt).toISOString(),
    day: dayAt(run.startedAt),
    minutes: Math.floor((run.lengthMs - left) / MINUTE),
    completed: left === 0,
  };
  return { timer: after, ended };
}

function complete(timer: Timer, run: Run, settings: TimerSettings): Partial<Timer> {
  if (timer.phase !== "focus") return { phase: "focus" };
  const roundsDone = timer.roundsDone + 1;
  const isLong = roundsDone >= settings.roundsBeforeLong;
  return {
    phase: isLong ? "long" : "short",
    roundsDone: isLong ? 0 : roundsDone,
    ownMinutes: null,
    justCompleted: dayAt(run.startedAt),
  };
}

/** Brings the timer up to `now`. It ends at most the one run that was started, and starts none. */
function catchUp(timer: Timer, settings: TimerSettings, now: Instant): Outcome {
  const { run } = timer;
  if (!run) {
    const isStale = timer.touchedAt > 0 && now - timer.touchedAt > SITTING_GAP;
    return { timer: isStale ? IDLE_TIMER : timer };
  }
  if (run.endsAt === null) return { timer };
  if (run.endsAt <= now) {
    return endRun(timer, { ...complete(timer, run, settings), touchedAt: run.endsAt }, now);
  }
  const clockWentBack = run.endsAt - now > run.leftMs;
  return { timer: clockWentBack ? { ...timer, run: { ...run, endsAt: now + run.leftMs } } : timer };
}

const linkTo = (task: Task | null): Partial<Timer> => ({
  task: task && { id: task.id, date: task.date },
  ownMinutes: task?.pomodoroDone === 0 ? (task.roundMinutes ?? null) : null,
});

function act(timer: Timer, event: TimerEvent, settings: TimerSettings, stamp: Stamp): Outcome {
  const { id, now } = stamp;
  const { run } = timer;
  switch (event.type) {
    case "tick":
      return { timer };
    case "start": {
      const lengthMs = phaseLength(timer, settings);
      const base = run ?? { id, startedAt: now, lengthMs, leftMs: lengthMs, endsAt: null };
      const endsAt = base.endsAt ?? now + base.leftMs;
      return { timer: { ...timer, justCompleted: null, run: { ...base, endsAt } } };
    }
    case "pause":
      return {
        timer: { ...timer, run: run && { ...run, leftMs: timeLeft(run, now), endsAt: null } },
      };
    case "skip":
      return endRun(timer, { phase: timer.phase === "focus" ? "short" : "focus" }, now);
    case "reset":
      return endRun(timer, {}, now);
    case "choose":
      return isFocusing(timer) ? { timer } : endRun(timer, { phase: event.phase }, now);
    case "link":
      return { timer: { ...timer, ...linkTo(event.task) } };
    case "prepare":
      if (isFocusing(timer)) return { timer };
      return endRun(timer, { phase: "focus", ...linkTo(event.task) }, now);
  }
}

/**
 * The whole Pomodoro, on timestamps alone. A tick that changes nothing returns the same timer.
 * An event that arrives after its run has ended was meant for that run, and is dropped.
 */
export function advance(
  timer: Timer,
  event: TimerEvent,
  settings: TimerSettings,
  stamp: Stamp,
): Outcome {
  const current = catchUp(timer, settings, stamp.now);
  const hasJustEnded = timer.run !== null && current.timer.run === null;
  if (event.type === "tick" || hasJustEnded) return current;
  return act({ ...current.timer, touchedAt: stamp.now }, event, settings, stamp);
}
