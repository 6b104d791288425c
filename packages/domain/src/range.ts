/** A stepper moves by `step` between `min` and `max`; a typed value may go down to `typedMin`. */
export type Range = { min: number; max: number; step: number; typedMin?: number };

export const lowestTyped = (range: Range): number => range.typedMin ?? range.min;

/** The whole number that was typed, or `null` when it is not one or lies outside the range. */
export function parseInRange(typed: string, range: Range): number | null {
  const value = /^\d+$/.test(typed.trim()) ? Number(typed) : NaN;
  return value >= lowestTyped(range) && value <= range.max ? value : null;
}

/** The next multiple of the step in that direction, so 7 goes up to 10 and down to 5. */
export function stepInRange(value: number, direction: 1 | -1, { min, max, step }: Range): number {
  const round = direction === 1 ? Math.floor : Math.ceil;
  return Math.min(max, Math.max(min, (round(value / step) + direction) * step));
}
