/** The oldest app that this release's server serves. Raise it with any call that old apps misread. */
export const OLDEST_APP = "0.1.0";

const partsOf = (version: string): number[] => version.split(".").map((part) => parseInt(part, 10));

/** Versions are three numbers, as in `0.10.2`. One that is anything else is never older. */
export function isOlder(version: string, than: string): boolean {
  const others = partsOf(than);
  const gaps = partsOf(version).map((part, index) => part - (others[index] ?? 0));
  return (gaps.find((gap) => gap !== 0) ?? 0) < 0;
}
