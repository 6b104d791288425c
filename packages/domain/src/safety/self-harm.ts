import { fold } from "../text";

import { SELF_HARM_WORDING } from "./self-harm-wording";

const LETTER = "[a-zöş]";
const LOOK_ALIKES: Record<string, string> = { 0: "o", 1: "i", 3: "e", 4: "a", "!": "i", "@": "a" };
const DISGUISED = /[0134](?=[a-zöş])|(?<=[a-zöş])(?:[0134]|[!@](?=[a-zöş]))/g;
const SPELT_OUT = /(?<![a-zöş])(?:[a-zöş][ .]){2,}[a-zöş](?![a-zöş])/g;
const MASK_READINGS = ["", "a", "e", "i", "ö", "u"];

const SIGNS: Record<string, string> = {
  " ": "[ .]?",
  "~": `(?: [a-zöş0-9]{1,16}){0,3}[ .]?`,
  "#": `(?:(?<!${LETTER})|(?!${LETTER}))`,
  ö: "[öo]",
  ş: "[şs]",
  Ö: "ö",
};

/**
 * People leave dots off but never add them, so a typed "ö" or "ş" is kept:
 * it is all that tells "kendimi aşacağım" from "kendimi asacağım".
 */
const foldMost = (text: string): string => text.normalize("NFC").replace(/[^öşÖŞ]+/g, fold);

const unstretch = (text: string): string => text.replace(/([a-zöş])\1+/g, "$1");

/** Words with one space between them, or one full stop where a clause ends. */
const toWords = (text: string): string =>
  unstretch(
    text
      .replace(DISGUISED, (sign) => LOOK_ALIKES[sign] ?? sign)
      .replace(/[^a-zöş0-9]+/g, (gap) => (/[.,;!?\n]/.test(gap) ? "." : " "))
      .replace(SPELT_OUT, (letters) => letters.replace(/[ .]/g, "")),
  );

/** A star hides a letter or only breaks a word up, so starred text is read in each way. */
function readings(raw: string): string[] {
  const text = foldMost(raw)
    .toLowerCase()
    .replace(/[\u00AD\u200B-\u200F\u2060\uFEFF]/g, "");
  if (!text.includes("*")) return [toWords(text)];
  return [" ", ...MASK_READINGS].map((letter) => toWords(text.replaceAll("*", letter)));
}

const compile = (pattern: string): RegExp =>
  new RegExp(
    unstretch(foldMost(pattern)).replace(
      // Signs mean nothing inside a character class, which is passed over whole.
      /\[[^\]]*\]|[ ~#öşÖ]/g,
      (sign) => SIGNS[sign] ?? sign,
    ),
  );

let patterns: RegExp[] | undefined;

/** Whether the text speaks of suicide or self-injury. Never called on the diary. */
export function mentionsSelfHarm(text: string): boolean {
  // Compiled on first use, which keeps it out of the app's start.
  const all = (patterns ??= SELF_HARM_WORDING.flatMap(({ wordings }) =>
    wordings.map(({ pattern }) => compile(pattern)),
  ));
  return readings(text).some((words) => all.some((pattern) => pattern.test(words)));
}
