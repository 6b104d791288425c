import { daysBetween, type Day } from "../days";

export type Season = "far" | "hundred" | "month" | "week" | "exam" | "passed";
export type Countdown = { days: number; season: Season };

function seasonOf(days: number): Season {
  if (days < 0) return "passed";
  if (days === 0) return "exam";
  if (days <= 7) return "week";
  if (days <= 30) return "month";
  return days <= 100 ? "hundred" : "far";
}

export function countdownTo(examDate: Day, today: Day): Countdown {
  const days = daysBetween(today, examDate);
  return { days, season: seasonOf(days) };
}
