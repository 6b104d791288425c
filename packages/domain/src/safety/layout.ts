import { cleanText, isBlank } from "../text";

/** Room for a day's programme, but not for pushing everyone else off the screen. */
export const MAX_LINES = 25;

const LINE_BREAK = /[\n\u2028\u2029]/;
const LONG_GAP = /[\s\u115F\u1160\u2800\u3164\uFFA0]{9,}/g;
// No script here puts more than three marks on a letter. A pile of them covers the text above.
const PILED_MARKS = /(\p{M}{3})\p{M}+/gu;

/** Text as others see it: at most one empty line in a row, and no padding that only takes room. */
export const tidyLayout = (raw: string): string =>
  cleanText(raw)
    .replace(PILED_MARKS, "$1")
    .split(LINE_BREAK)
    .map((line) => (isBlank(line) ? "" : line.replace(LONG_GAP, " ").trimEnd()))
    .join("\n")
    .replace(/\n{3,}/g, "\n\n")
    .trim();

export const hasTooManyLines = (tidy: string): boolean => tidy.split("\n").length > MAX_LINES;
