import { URGING } from "./abuse-wording";
import { LESSON } from "./lesson-wording";
import { holds, holdsAny, readings, without } from "./patterns";
import { ABOUT_OTHERS, IDIOMS, NEAR_ONE, OWN_VOICE, SELF_HARM_WORDING } from "./self-harm-wording";
import {
  EVERYDAY_REASONS,
  GRAVE_SIGNS,
  UNDERTONES,
  WARNING_SIGNS,
  type Sign,
} from "./warning-signs";

const PASSAGE_WORDS = 24;
const SHORT_PASSAGE_WORDS = 14;

/** Overlapping stretches, so that signs far apart in a long text do not add up. */
function passages(words: string): string[][] {
  const all = words.match(/[^ .]+[ .]*/g) ?? [];
  const step = PASSAGE_WORDS / 2;
  return Array.from({ length: Math.max(1, Math.ceil(all.length / step) - 1) }, (_, index) =>
    all.slice(index * step, index * step + PASSAGE_WORDS),
  );
}

/** A grave sign weighs 3, a warning sign 2, an undertone 1, and an everyday reason takes 2 away. */
function isWorrying(passage: string[]): boolean {
  const words = passage.join("");
  const count = (signs: readonly Sign[]) =>
    signs.filter(({ pattern }) => holds(words, pattern)).length;
  const warnings = 3 * count(GRAVE_SIGNS) + 2 * count(WARNING_SIGNS);
  if (warnings === 0) return false;
  const weight = warnings + Math.min(2, count(UNDERTONES)) - 2 * count(EVERYDAY_REASONS);
  // The more words, the more signs meet by chance.
  return weight >= (passage.length <= SHORT_PASSAGE_WORDS ? 3 : 5);
}

function speaksOfSelfHarm(reading: string): boolean {
  let words = without(reading, IDIOMS);
  if (holdsAny(words, URGING)) {
    // Whoever tells another to die is not the one in danger, unless they speak of themself too.
    words = without(words, URGING);
    if (!holds(words, OWN_VOICE)) return false;
  }
  if (holds(words, { pattern: LESSON, unless: NEAR_ONE })) words = without(words, ABOUT_OTHERS);
  return (
    SELF_HARM_WORDING.some(({ wordings }) => wordings.some(({ rule }) => holds(words, rule))) ||
    passages(words).some(isWorrying)
  );
}

/** Whether the text speaks of suicide or self-injury. Never called on the diary. */
export const mentionsSelfHarm = (text: string): boolean => readings(text).some(speaksOfSelfHarm);
