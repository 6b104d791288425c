import { addDays, daySchema, WEEKDAYS, type Day, type Weekday } from "../days";
import { fold } from "../text";

/** When a line says that something is to be done: every week, on one date, or it does not say. */
export type When = { weekdays: Weekday[]; date?: Day };

// Words are folded, and Monday comes first.
const WEEKDAY_NAMES = [
  /^(pazartesi(leri)?|pzt|pzts|pts|ptesi|pztesi|pt)$/,
  /^(sali(lari)?|sal)$/,
  /^(carsamba(lari)?|car|crs|cars|crsb)$/,
  /^(persembe(leri)?|per|prs|pers|prsb)$/,
  /^(cuma(lari)?|cum)$/,
  /^(cumartesi(leri)?|cmt|cts|cmts|ctesi|ct)$/,
  /^(pazar(lari)?|paz|pzr|pz)$/,
];
const GROUPS: [RegExp, readonly Weekday[]][] = [
  [/^her ?(gun|sabah|aksam|gece)$/, WEEKDAYS],
  [/^(hafta ?ici|pazartesiden cumaya.*)$/, [1, 2, 3, 4, 5]],
  [/^hafta ?son(u|lari)$/, [6, 7]],
];
const MONTHS = "ocak subat mart nisan mayis haziran temmuz agustos eylul ekim kasim aralik".split(
  " ",
);
const MONTH = `(?:${MONTHS.join("|")})`;
const NEAR_DAYS = ["bugun", "yarin"];

/** "11-17 Ocak" names a stretch, and neither of its ends. */
export const DATE_RANGE = new RegExp(`\\d\\d?(?: ${MONTH})? ?[-–] ?\\d\\d? ${MONTH}\\b`);

const PHRASE = new RegExp(
  [
    DATE_RANGE.source,
    /her ?(?:gun|sabah|aksam|gece)\b|hafta ?(?:ici|sonu|sonlari)\b|[pc]\.tesi/.source,
    /pazartesiden cumaya(?: kadar)?/.source,
    /\d\d?[./]\d\d?[./]\d{4}/.source,
    `\\d\\d? ${MONTH}\\b(?! 1\\d{3})(?: 20\\d\\d\\b)?`,
    /[a-z]+|\d+/.source,
  ].join("|"),
  "g",
);
const FILLER = /^(ve|ile|her|gunu|gunleri|sabahi|aksami|arasi|haric)$/;
const GAP = /^[\s,./&+()–—-]*$/;
/** "Cuma günkü sınav" and "Salı'ya kadar" tell of a day, and plan nothing for it. */
const ONLY_MENTIONED = /^(['’]| (gunku|gunune|gunun|kadar|icin)\b)/;
/** In "Cumartesi denemesinin analizi", the day says which exam. */
const OF_AN_EXAM =
  /^ ((denemesi|sinavi)(n(in|[ae]|d[ae]ki)\b| (analiz|yanlis|cozum))|(yapilan|girilen) (deneme|sinav))/;
/** "31 Mart olayı" is a topic. */
const EVENT =
  /^ (olay|vak['’]?a|ayaklanma|isyan|darbe|muhtira|karar|devrim|ihtilal|harekat|zafer|bayram|an(t)?lasma|konu|cumhuriyet)(s?i|su|l[ae]ri)/;
/** In "bugün işlenen konular" and "yarın işlenecek konu", the day belongs to the verb. */
const PARTICIPLE =
  /^ [a-z]{2,}(?:(?:[iu][ln]|[ae]n)[ae]n(?:l[ae]r[a-z]*)?|[ae]c[ae]k|(?:d|[cpst]t)[iu](?:g|kl)[a-z]+) [a-z]/;

type Word = When & { text: string; start: number; end: number };

/** A date without a year is the nearest one that is at most a month behind. */
function dateIn(text: string, today: Day): Day | undefined {
  if (NEAR_DAYS.includes(text)) return addDays(today, NEAR_DAYS.indexOf(text));
  if (DATE_RANGE.test(text)) return undefined;
  const [day = "", name = "", year] = text.split(/[ ./]/);
  const month = MONTHS.indexOf(name) + 1 || Number(name);
  if (!month) return undefined;
  const thisYear = Number(today.slice(0, 4));
  return (year ? [year] : [thisYear - 1, thisYear, thisYear + 1])
    .map((each) => `${each}-${String(month).padStart(2, "0")}-${day.padStart(2, "0")}`)
    .find((date) => daySchema.safeParse(date).success && (year || date >= addDays(today, -31)));
}

function weekdaysIn(text: string): Weekday[] {
  const named = WEEKDAY_NAMES.findIndex((name) => name.test(text.replace(".", "")));
  return named >= 0 ? [named + 1] : [...(GROUPS.find(([name]) => name.test(text))?.[1] ?? [])];
}

const isDay = (word: When): boolean => word.weekdays.length > 0 || word.date !== undefined;

/** Folds letter by letter, so that a place in the result is the same place in the line. */
const foldInPlace = (line: string): string =>
  line.replace(/[A-Z\u00C0-\u024F]/g, (letter) => fold(letter).charAt(0) || letter);

/** Whether a date is part of the task's own words. `before` is the run that it would join. */
function isInTitle({ text, date }: Word, before: readonly Word[], after: string): boolean {
  if (!NEAR_DAYS.includes(text)) return date !== undefined && EVENT.test(after);
  return PARTICIPLE.test(after) || (before.some(isDay) && /^ [a-z\d]/.test(after));
}

/** Unbroken runs of days and the words that join them. */
function runsIn(folded: string, today: Day): Word[][] {
  const runs: Word[][] = [];
  for (const { 0: text, index: start } of folded.matchAll(PHRASE)) {
    const end = start + text.length;
    const word = { text, start, end, weekdays: weekdaysIn(text), date: dateIn(text, today) };
    if (!isDay(word) && !FILLER.test(text)) continue;
    const last = runs.at(-1);
    const run = last && GAP.test(folded.slice(last.at(-1)?.end, start)) ? last : undefined;
    if (isInTitle(word, run ?? [], folded.slice(end))) continue;
    if (run) run.push(word);
    else runs.push([word]);
  }
  return runs.filter((run) => {
    const after = folded.slice(run.at(-1)?.end);
    return run.some(isDay) && !ONLY_MENTIONED.test(after) && !OF_AN_EXAM.test(after);
  });
}

function whenOf(run: readonly Word[], folded: string): When {
  const date = run.find((word) => word.date)?.date;
  if (date) return { weekdays: [], date };
  const has = (filler: string) => run.some(({ text }) => text === filler);
  const singles = run.filter(({ weekdays }) => weekdays.length === 1);
  const groups = run.filter(({ weekdays }) => weekdays.length > 1).map(({ weekdays }) => weekdays);
  const named = singles.flatMap(({ weekdays }) => weekdays);
  // "Hafta içi her gün" is the smaller of the two.
  const [group] = groups.sort((a, b) => a.length - b.length);
  if (has("haric")) {
    const left = named.length > 0 ? named : (group ?? []);
    const all = (named.length > 0 && group) || WEEKDAYS;
    return { weekdays: all.filter((day) => !left.includes(day)) };
  }
  // "Pzt-Cum" is a range, while "Salı-Perşembe" means those two days.
  const [first = 0, last = 0] = named;
  const isDashed = /[–—-]/.test(folded.slice(singles[0]?.end, singles[1]?.start));
  const isRange = named.length === 2 && (has("arasi") || (isDashed && first === 1 && last >= 5));
  const isBetween = (day: Weekday) => (day - first + 7) % 7 <= (last - first + 7) % 7;
  return {
    weekdays: WEEKDAYS.filter((day) =>
      isRange ? isBetween(day) : named.includes(day) || group?.includes(day),
    ),
  };
}

export type NamedDays = When & { start: number; end: number };

/** Each place in a line that names days, as in "Pzt Çar Cum", "hafta içi" or "11 Ocak". */
export function findNamedDays(line: string, today: Day): NamedDays[] {
  const folded = foldInPlace(line);
  return runsIn(folded, today).map((run) => ({
    ...whenOf(run, folded),
    start: run[0]?.start ?? 0,
    end: run.at(-1)?.end ?? 0,
  }));
}
