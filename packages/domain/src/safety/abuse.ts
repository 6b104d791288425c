import {
  ABBREVIATIONS,
  HARMLESS,
  INSULTS,
  OBSCENITY,
  RETOLD,
  SECRECY,
  SELF_TALK,
  SEXUAL_REQUESTS,
  SLURS,
  THREATS,
  URGING,
} from "./abuse-wording";
import { holds, holdsAny, readings, without } from "./patterns";
import { mentionsSelfHarm } from "./self-harm";

/** `refuse`: it is not sent. `queue`: it is sent, and a moderator looks at it. */
export type AbuseVerdict = "refuse" | "queue" | "pass";

// "NaCl(aq)" and "|AQ| = 4" do not swear.
const FORMULA = /[=|]|\^\d|\(aq\)|\*q/i;

// Stretched letters are read as one, which would make swear words of these.
const DOUBLE_LETTERS = /sikke(?!rim|yim)|book|annan|niger/gi;

/**
 * What becomes of a text that another user will read, going by its language. `isConfided`: a student
 * writes it to a teacher alone.
 */
export function judgeAbuse(text: string, { isConfided = false } = {}): AbuseVerdict {
  const all = readings(text.replace(DOUBLE_LETTERS, "x")).map((words) => without(words, HARMLESS));
  const swearing = FORMULA.test(text) ? OBSCENITY : [...OBSCENITY, ABBREVIATIONS];
  const grave = [...swearing, ...SLURS, ...SEXUAL_REQUESTS, ...THREATS, ...URGING];

  const abusive = all.find((words) => holdsAny(without(words, SELF_TALK), grave));
  if (abusive === undefined) {
    const lesser = isConfided ? INSULTS : [...INSULTS, ...SECRECY];
    return all.some((words) => holdsAny(without(words, SELF_TALK), lesser)) ? "queue" : "pass";
  }
  // A child who asks for help, or tells what was said to them, is never turned away for the words.
  return mentionsSelfHarm(text) || holds(abusive, RETOLD) ? "queue" : "refuse";
}
