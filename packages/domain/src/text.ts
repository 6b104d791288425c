/** The longest text of each kind, in code points. Forms and the server share these. */
export const TEXT_LIMITS = {
  displayName: 40,
  taskTitle: 120,
  diary: 5000,
  post: 500,
  comment: 300,
  contactNote: 300,
  message: 1000,
  teacherBio: 300,
  teacherApplication: 300,
  moderatorNote: 300,
  quote: 140,
} as const;

export type TextProblem = "empty" | "too_long";

// Control characters other than tab and newline, and the overrides that reverse nearby text.
const UNPRINTABLE = /[\u0000-\u0008\u000B-\u001F\u007F-\u009F\u202A-\u202E\u2066-\u2069]/g;
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu;
const VISIBLE =
  /[^\s\u00AD\u061C\u115F\u1160\u180E\u200B-\u200F\u2060-\u206F\u2800\u3164\uFFA0\u{E0000}-\u{E0FFF}\p{M}]/u;

/** Text as it is counted and stored: NFC, Unix line ends, nothing unprintable, trimmed. */
export const cleanText = (raw: string): string =>
  raw
    .replace(/\r\n?/g, "\n")
    .replace(UNPRINTABLE, "")
    .replace(LONE_SURROGATE, "\uFFFD")
    .normalize("NFC")
    .trim();

/** For names and titles, where a pasted line break or a run of spaces means one space. */
export const cleanLine = (raw: string): string => cleanText(raw).replace(/\s+/g, " ");

export const isBlank = (raw: string): boolean => !VISIBLE.test(cleanText(raw));

export const textLength = (raw: string): number => (isBlank(raw) ? 0 : [...cleanText(raw)].length);

export function textProblem(raw: string, limit: number): TextProblem | null {
  const length = textLength(raw);
  if (length === 0) return "empty";
  return length > limit ? "too_long" : null;
}

/** Lower case without diacritics, so that `SİL`, `SIL`, `sıl` and `sil` compare equal. */
export const fold = (raw: string): string =>
  raw.normalize("NFKD").replace(/\p{M}/gu, "").toLowerCase().replaceAll("ı", "i");
