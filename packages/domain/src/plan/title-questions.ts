import { QUESTIONS_RANGE } from "./task";
import { namesSubject } from "./title-subject";
import { wordsOf } from "./title-words";

// Words are folded.
const QUESTION = /^soru(su|yu|sunu|luk)?$/;
/** "Soru bankası" is a book, and "8 soru tipi" counts kinds. */
const NOT_QUESTIONS = /^(banka|tip|kalib|kitab)/;
/** Counted as questions without the word: "20 paragraf". */
const EXERCISE = /^(paragraf|problem)$/;
/** What else a number before it can count or name. */
const OTHER_UNIT =
  /^(sayfa|sf$|syf$|test|deneme|sinif|unite|bolum|konu|foy|fasikul|video|kelime|dk|dak|saat|sa$|tur$|gun(luk)?$|hafta|yil|sene|net|yanlis|kez|kere|ders$|donem)/;
const PIECES = /^(tane|adet)$/;
const PAGE = /^(sayfa|s|sf|syf)$/;
const NUMBERED = /^(test|deneme|unite|bolum|konu|foy|fasikul|no|sinif|kitap)$/;
/** As in "40 yeni nesil matematik sorusu". */
const MOST_WORDS_BETWEEN = 4;
/** "10'da" is a time. */
const AT = /^[dt][ae]n?$/;
/** A larger count is round. "345" is a publisher. */
const LARGEST_ODD_COUNT = 200;
const LAST_CLASS = 12;

const ONES = ["bir", "iki", "uc", "dort", "bes", "alti", "yedi", "sekiz", "dokuz"];
const TENS = ["on", "yirmi", "otuz", "kirk", "elli", "altmis", "yetmis", "seksen", "doksan"];
const anyOf = (words: string[]) => `(${words.join("|")})`;
const SPELLED = new RegExp(
  `\\b(?:(?:${anyOf(ONES)} ?)?(yuz))?(?: ?${anyOf(TENS)})?(?: ?${anyOf(ONES)})?\\b`,
  "g",
);

/** Folded, "ön hazırlık" and "konu altı" hold a ten and a six. */
const NO_NUMBER = /\bon (?=hazirlik|calisma|tekrar|bilgi)|(?<=\bkonu )alti\b/g;

/** "yirmi beş" becomes "25". */
const withDigits = (words: readonly string[]): string[] =>
  words
    .join(" ")
    .replace(NO_NUMBER, "")
    .replace(SPELLED, (all, hundreds = "bir", hundred, tens, ones) => {
      const value =
        (hundred ? 100 * (ONES.indexOf(hundreds) + 1) : 0) +
        10 * (TENS.indexOf(tens) + 1) +
        (ONES.indexOf(ones) + 1);
      return value > 0 ? ` ${value} ` : all;
    })
    .replace(/(\d) ?([-–x×]) ?(?=\d)/g, "$1$2")
    .split(" ")
    .filter(Boolean);

const isNumber = (word = "") => /^\d/.test(word);

/** "20-30" means at least 20, and "3x20" is 60. A time, a year or an ordinal is no amount. */
function amountOf(word: string): number {
  const [, first, sign, second] = /^(\d{1,3})(?:([-–x×])(\d{1,3}))?$/.exec(word) ?? [];
  if (!first) return 0;
  return sign === "x" || sign === "×" ? Number(first) * Number(second) : Number(first);
}

/** The two ends of a guess are close or round: "8-10", "20-30". */
const isRange = (from: number, to: number): boolean =>
  from < to && (to - from <= 3 || (from % 5 === 0 && to <= 3 * from));

/** "9-10" and "14-15" are hours of the day. */
function isHourSlot(word: string): boolean {
  const [from = 0, to] = word.split(/[-–]/).map(Number);
  return from >= 7 && from < 24 && to === from + 1;
}

/** The word before a number. In "3 sayfa 20 soru", the pages have their number already. */
function labelAt(words: readonly string[], index: number): string {
  const label = words[index - 1] ?? "";
  return !isNumber(words[index - 2]) || namesSubject(label) || EXERCISE.test(label) ? label : "";
}

/** Parts a count from the number or the time before its dash: "Test 3 - 40 soru". */
function partAtDash(word: string, index: number, words: readonly string[]): string[] {
  const spaced = /^(.*\d)(?: [-–] ?|[-–] )(.+)$/.exec(word);
  const [, first = "", last = ""] = spaced ?? /^(.+)[-–](.+)$/.exec(word) ?? [];
  const [from, to] = [amountOf(first), amountOf(last.replaceAll(" ", ""))];
  const label = words[index - 1] ?? "";
  const [next = "", afterNext = ""] = words.slice(index + 1, index + 3);
  const isSolving = afterNext.startsWith("cozumu");
  const isCount = QUESTION.test(next) && !isSolving;
  if (to === 0 || !(spaced || isCount) || (isSolving && to < 10)) return [word];
  if (spaced && isCount && (PAGE.test(label) || NUMBERED.test(label))) return [first, last];
  const arePages = PAGE.test(label) && from < to && !isCount;
  return arePages || isRange(from, to) ? [word] : [first, last];
}

/** The questions that the number at `index` counts: 0 when it is about something else. */
function countAt(words: readonly string[], index: number): number {
  const amount = amountOf(words[index] ?? "");
  if (amount === 0) return 0;
  const [next = "", afterNext = ""] = words.slice(index + 1, index + 3);
  const label = labelAt(words, index);
  if (PAGE.test(label)) return 0;
  if (QUESTION.test(next)) {
    // "Test 5 soru çözümü" and "Mat 2 soru çözümü" number a test and a course.
    const isName = afterNext.startsWith("cozumu") && (NUMBERED.test(label) || amount < 5);
    return isName || NOT_QUESTIONS.test(afterNext) ? 0 : amount;
  }
  if (NUMBERED.test(label) || AT.test(next) || isHourSlot(words[index] ?? "")) return 0;
  if (amount > LARGEST_ODD_COUNT && amount % 10 !== 0) return 0;

  const following = words.slice(index + 1, index + 2 + MOST_WORDS_BETWEEN);
  const stop = following.findIndex(
    (word) => isNumber(word) || OTHER_UNIT.test(word) || word.startsWith("soru"),
  );
  const stopWord = following[stop] ?? "";
  // In "4 işlem soru çözümü" the number belongs to the topic, and in "11 kimya" it is a class.
  const isCounted =
    stopWord === "sorusu" || PIECES.test(next) || amount === 10 || amount > LAST_CLASS;
  if (QUESTION.test(stopWord)) {
    return isCounted && !NOT_QUESTIONS.test(words[index + stop + 2] ?? "") ? amount : 0;
  }
  if (stopWord && !isNumber(stopWord) && stop <= 1) return 0;

  // Without the word "soru", only a number that cannot be a class or a course is trusted.
  const isRound = amount % 5 === 0;
  const noun = PIECES.test(next) ? afterNext : next;
  if (EXERCISE.test(noun)) return amount >= 5 ? amount : 0;
  const isLast = next === "" || (PIECES.test(next) && afterNext === "");
  if (namesSubject(noun) || (isLast && namesSubject(label))) {
    return isRound && amount >= 15 && amount <= 200 ? amount : 0;
  }
  const isLabelled = EXERCISE.test(label) || (label === "sayisi" && words[index - 2] === "soru");
  return isLast && isLabelled && (isRound || label === "sayisi") ? amount : 0;
}

function countsIn(text: string): number[] {
  const words = withDigits(wordsOf(text).flatMap(partAtDash));
  return words.map((_, index) => countAt(words, index)).filter((count) => count > 0);
}

const sum = (counts: readonly number[]): number => counts.reduce((a, b) => a + b, 0);
const makeUp = (parts: readonly number[], total?: number): boolean =>
  parts.length > 1 && sum(parts) === total;

/** What may end a total before its breakdown: a bracket, a colon, or an opening "100 soru". */
const BEFORE_PARTS = /\(|[a-z] ?:|^(?:toplam |gunde |gunluk )?\d+ ?soru\b(?=[ ,–—-]+\d)/g;
const BEFORE_TOTAL = /\btoplam|=/;

/** A total and its breakdown count once: "40 soru (20 mat 20 geo)". */
function totalOf(text: string): number {
  for (const { 0: mark, index } of text.matchAll(BEFORE_PARTS)) {
    const head = text.slice(0, index + mark.length);
    const tail = text.slice(head.length);
    const [inside = "", ...after] = mark === "(" ? tail.split(")") : [tail];
    const counts = countsIn(head);
    const total = counts.at(-1) ?? 0;
    // Straight after "soru", a breakdown need not name every part.
    const isAnnounced = /soru(su)? ?[:(]$/.test(head) && !/^ ?\+|soru ?:/.test(inside);
    // In "Mat: 40 soru, fizik: 20 soru", the second colon opens the next item.
    const isNextItem = /[,;+]\D*$/.test(head) || /[a-z] ?:/.test(inside);
    if (total > 0 && (isAnnounced || (!isNextItem && makeUp(countsIn(inside), total)))) {
      return sum(counts) + Math.max(0, totalOf(inside) - total) + totalOf(after.join(")"));
    }
  }
  const [parts = "", total = ""] = text.split(BEFORE_TOTAL);
  const counts = countsIn(text);
  const [stated] = countsIn(total);
  return stated && makeUp(countsIn(parts), stated) ? sum(counts) - stated : sum(counts);
}

/** The counts of a folded title, added up: "20 paragraf + 20 problem" is 40. */
export function readQuestionTarget(folded: string): number | undefined {
  const total = totalOf(folded);
  return total > 0 && total <= QUESTIONS_RANGE.max ? total : undefined;
}
