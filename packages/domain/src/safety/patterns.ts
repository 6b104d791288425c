import { fold } from "../text";

/**
 * A pattern is a regular expression in lower-case Turkish, with a few signs of its own:
 *
 * - A space may be missing, and also spans punctuation. `[ ]` is one space and nothing else.
 * - `#` is the edge of a word, `_` the rest of a word, and `~` lets up to three words come between.
 * - A Turkish letter may be typed without its dots. A capital (`Ç I İ Ö Ş`) must be typed as it is,
 *   for the words that would otherwise read as another: "öl" and "ol", "piç" and "pic".
 *
 * No repeat may be unbounded, so that matching stays linear.
 */
export type Pattern = string;

/** A pattern that counts only if the text also holds `with`, and does not hold `unless`. */
export type Rule = Pattern | { pattern: Pattern; with?: Pattern; unless?: Pattern };

const LETTERS = "a-zçıöş";
const LETTER = `[${LETTERS}]`;
const LOOK_ALIKES: Record<string, string> = {
  ...{ 0: "o", 1: "i", 3: "e", 4: "a", "!": "i", "@": "a", $: "s" },
  // Cyrillic
  ...{ а: "a", е: "e", і: "i", к: "k", о: "o", р: "p", с: "c" },
};
const DISGUISED = new RegExp(
  `[аеікорс]|[0134$](?=${LETTER}{2})|(?<=${LETTER})(?:[0134]|[!@$](?=${LETTER}))`,
  "g",
);
const GAP = new RegExp(`[^${LETTERS}0-9]+`, "g");
const SPELT_OUT = new RegExp(`(?<!${LETTER})(?:${LETTER}[ .]){2,}${LETTER}(?!${LETTER})`, "g");
const STRETCHED = new RegExp(`(${LETTER})\\1+`, "g");
const MASK_READINGS = [" ", "", "a", "e", "i", "ö", "u"];

const EITHER: Record<string, string> = { ç: "çc", ı: "ıi", i: "iı", ö: "öo", ş: "şs" };
const SIGNS: Record<string, string> = {
  " ": "[ .]?",
  "~": `(?: [${LETTERS}0-9]{1,16}){0,3}[ .]?`,
  "#": `(?:(?<!${LETTER})|(?!${LETTER}))`,
  _: `${LETTER}{0,12}`,
  ...{ Ç: "ç", I: "ı", İ: "i", Ö: "ö", Ş: "ş" },
};

const unstretch = (text: string): string => text.replace(STRETCHED, "$1");

/** Words with one space between them, or one full stop where a clause ends. */
const toWords = (text: string): string =>
  unstretch(
    text
      .replace(DISGUISED, (sign) => LOOK_ALIKES[sign] ?? sign)
      .replace(GAP, (gap) => (/[.,;!?\n]/.test(gap) ? "." : " "))
      .replace(STRETCHED, "$1")
      .replace(SPELT_OUT, (letters) => letters.replace(/[ .]/g, "")),
  );

/**
 * The text as patterns read it. People leave dots off but never add them, so typed ones are kept:
 * they are all that tells "kendimi aşacağım" from "kendimi asacağım". A star hides a letter or only
 * breaks a word up, so starred text is read in each way.
 */
export function readings(raw: string): string[] {
  const text = raw
    .normalize("NFC")
    .replace(/[^çıöşÇÖŞ]+/g, fold)
    .toLowerCase()
    .replace(/['’\u00AD\u200B-\u200F\u2060\uFEFF]/g, "");
  if (!text.includes("*")) return [toWords(text)];
  return MASK_READINGS.map((letter) => toWords(text.replaceAll("*", letter)));
}

function translate(sign: string): string {
  if (sign.startsWith("[")) {
    return sign.replace(/a-z|[çıiöş]/g, (letter) => EITHER[letter] ?? LETTERS);
  }
  return SIGNS[sign] ?? `[${EITHER[sign]}]`;
}

const compiled = new Map<Pattern, RegExp>();

/** Compiled on first use, which keeps it out of the app's start. */
function compile(pattern: Pattern): RegExp {
  let regExp = compiled.get(pattern);
  if (!regExp) {
    const source = unstretch(pattern.replace(/[ğüâ]/g, fold));
    regExp = new RegExp(source.replace(/\[[^\]]*\]|[ ~#_çıiöşÇIİÖŞ]/g, translate), "g");
    compiled.set(pattern, regExp);
  }
  return regExp;
}

/** Whether one of the text's `readings` meets the rule. */
export function holds(words: string, rule: Rule): boolean {
  if (typeof rule === "string") return words.search(compile(rule)) >= 0;
  return (
    holds(words, rule.pattern) &&
    (rule.with === undefined || holds(words, rule.with)) &&
    (rule.unless === undefined || !holds(words, rule.unless))
  );
}

export const holdsAny = (words: string, rules: readonly Rule[]): boolean =>
  rules.some((rule) => holds(words, rule));

/** The reading without what the patterns match. No other pattern reaches across the cut. */
export const without = (words: string, patterns: readonly Pattern[]): string =>
  patterns.reduce((rest, pattern) => rest.replace(compile(pattern), ".."), words);
