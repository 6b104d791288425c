import * as z from "zod/mini";

import { daySchema, type Day } from "../days";

import { addTotals, totalOfDays, type DayTotal, type Total } from "./totals";

const KINDS = ["suns", "hours", "questions"] as const;
type Kind = (typeof KINDS)[number];

/** Close together at first, when a student most needs to see that it adds up. */
const VALUES: Record<Kind, readonly number[]> = {
  suns: [3, 7, 14, 30, 50, 75, 100, 150, 200, 250, 300, 365, 500, 750, 1000],
  hours: [10, 25, 50, 100, 200, 300, 500, 750, 1000, 1500, 2000, 3000],
  questions: [100, 500, 1000, 2000, 3000, 5000, 7500, 10_000, 15_000, 20_000, 30_000, 50_000],
};

export type Milestone = { kind: Kind; value: number };
export type DatedMilestone = Milestone & { day: Day };

const hasReached = (total: Total, { kind, value }: Milestone): boolean =>
  (kind === "hours" ? total.minutes / 60 : total[kind]) >= value;

const reachedOf = (total: Total, kind: Kind): Milestone[] =>
  VALUES[kind].map((value) => ({ kind, value })).filter((each) => hasReached(total, each));

/** The milestones that `days` pass, on a road that stood at `before` when they began. */
export function milestonesIn(before: Total, days: readonly DayTotal[]): DatedMilestone[] {
  let total = before;
  return days.flatMap((day) => {
    const morning = total;
    total = addTotals([morning, totalOfDays([day])]);
    return KINDS.flatMap((kind) => reachedOf(total, kind))
      .filter((milestone) => !hasReached(morning, milestone))
      .map((milestone) => ({ ...milestone, day: day.day }));
  });
}

/** The highest milestone of one kind that the student has been told of. */
export const saidMilestoneSchema = z.object({
  kind: z.enum(KINDS),
  value: z.int(),
  /** The day on which it is on show, or `null` once it has been put away. */
  shownOn: z.nullable(daySchema),
});

export type SaidMilestone = z.infer<typeof saidMilestoneSchema>;

/** The highest of each kind that has been reached and never said. Those on the way are not news. */
export const unsaidMilestones = (said: readonly SaidMilestone[], total: Total): Milestone[] =>
  KINDS.flatMap((kind) => reachedOf(total, kind).slice(-1)).filter(
    ({ kind, value }) => !said.some((each) => each.kind === kind && each.value >= value),
  );

export function sayMilestones(
  said: readonly SaidMilestone[],
  total: Total,
  today: Day,
): SaidMilestone[] {
  const news = unsaidMilestones(said, total);
  return [
    ...said.filter(({ kind }) => !news.some((each) => each.kind === kind)),
    ...news.map((milestone) => ({ ...milestone, shownOn: today })),
  ];
}

/** What was said today, for as long as it is still true. */
export const milestonesOnShow = (
  said: readonly SaidMilestone[],
  total: Total,
  today: Day,
): Milestone[] => said.filter((each) => each.shownOn === today && hasReached(total, each));
