import * as z from "zod/mini";

export const BADGES = ["rookie", "learner", "hardworking", "expert", "master", "legend"] as const;
export const badgeSchema = z.enum(BADGES);
export type Badge = (typeof BADGES)[number];

export type NextRank = {
  badge: Badge;
  pointsLeft: number;
  /** How much of the way from the present rank is done, from 0 to below 1. */
  progress: number;
};

/** The points at which each rank begins. */
export const RANKS: Record<Badge, number> = {
  rookie: 0,
  learner: 100,
  hardworking: 300,
  expert: 700,
  master: 1500,
  legend: 3000,
};

export const POINTS = { post: 5, comment: 2, like: 1, friendship: 3 } as const;

/** The most that likes received and comments on one's own posts earn in a day, together. */
export const DAILY_POINT_CAP = 50;

export const badgeFor = (points: number): Badge =>
  BADGES.filter((badge) => RANKS[badge] <= points).pop() ?? "rookie";

/** The way to the next rank, or `null` at the highest. */
export function nextRank(points: number): NextRank | null {
  const badge = BADGES.find((candidate) => RANKS[candidate] > points);
  if (!badge) return null;
  const start = RANKS[badgeFor(points)];
  return {
    badge,
    pointsLeft: RANKS[badge] - points,
    progress: (points - start) / (RANKS[badge] - start),
  };
}

/** What is left of `amount` under the cap, for someone who has `earnedToday` capped points. */
export const withinCap = (amount: number, earnedToday: number): number =>
  Math.max(0, Math.min(amount, DAILY_POINT_CAP - earnedToday));
