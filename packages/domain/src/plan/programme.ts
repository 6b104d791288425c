import { daysFrom, weekdayOf, WEEKDAYS, type Day } from "../days";
import { cleanLine, cleanText, fold, isBlank, TEXT_LIMITS, textProblem } from "../text";
import type { Track } from "../tracks";

import { DATE_RANGE, findNamedDays, type NamedDays, type When } from "./named-days";
import { addTask, tasksOn, type Plan } from "./plan";
import { endBeforeExam, fromNowOn, newRoutine, versionOn } from "./routine";
import { addRoutine } from "./routine-edits";
import { newTask, type Stamp, type TaskFields } from "./task";
import { readTitle } from "./title";

/** The most lines of one paste. */
export const PROGRAMME_LINES = 100;

/** One line of a pasted programme, as it was understood. */
export type Entry = When & {
  fields: TaskFields;
  /** Why it may be no task. Such a line is shown too, and the student decides. */
  doubt?: "heading" | "rest" | "too_long";
};

const LONGEST_READ = 5 * TEXT_LIMITS.taskTitle;
const NO_DAYS: When = { weekdays: [] };

/** "[6.01.2027 10:15] Ayşe Hoca: ", which a chat app puts before copied messages. */
const CHAT_STAMP = /^\[[\d\s.,:/]{8,24}\] [^:]{1,40}: /;
const EMPHASIS = /[*_~`]+/g;
const BULLETS = /^(?:\[[ xX]?\]|\d\uFE0F?\u20E3|[^\p{L}\p{N}("“'%])+/u;
const NUMBERING = /^(?:\(?\d\d?\s?(?:[.-]?\)|\.(?!\d)|[-–](?!\d|[A-Z] ))|[a-h]\))\s*/;
/** "1-40 soru" and "1.40 soru", but no date, full hour or "1.5 saat". */
const TIGHT_NUMBERING =
  /^\d\d?(?:[-–](?=\d)|\.(?=[1-9])(?!(?:5|\d\d) ?sa(?:at|\b)))(?!\d+[./-]\d{4})/i;
const JOINERS = " :;,./|=>→–—-";
const REST = /^(dinlenme|dinlen|tatil|serbest|bos|izin|off|mola)( gunu?| zaman)?\W*$/;
const HEADING =
  /:$|\bprogram(i|in|im|imiz)?\W*$|^(not ?:|merhaba|selam|gunaydin|kolay gelsin|iyi calismalar|basarilar)/;

/** After these, as in "12. sınıf" and "2. dereceden", the number is the line's own. */
const ORDERED =
  /^(sinif|unite|bolum|donem|gun\b|hafta\b(?! (ici|son))|ders ?:|derece|dunya savas|balkan savas|mesrutiyet|inonu|mahmu[td]|selim|mura[td]|mehme[td]|abdulhami[td])/;
/** "3. test" is the third one, unless the line is the third of a list. */
const MAYBE_ORDERED = /^(test|deneme|ders)/;

function withoutNumbering(line: string, isCounted: boolean): string {
  if (isCounted && TIGHT_NUMBERING.test(line)) return line.replace(TIGHT_NUMBERING, "");
  const rest = line.replace(NUMBERING, "");
  const isOrdinal =
    /^\d+\./.test(line) &&
    (ORDERED.test(fold(rest)) || (!isCounted && MAYBE_ORDERED.test(fold(rest))));
  const isRange = !isCounted && fold(line).search(DATE_RANGE) === 0;
  return isOrdinal || isRange ? line : rest.replace(BULLETS, "");
}

/** The lines whose numbers run 1, 2, 3, by their index. "1-2 test" above "2-3 sayfa" is no such run. */
function countedLines(lines: readonly string[]): Set<number> {
  const runs: number[][] = [];
  for (const [index, line] of lines.entries()) {
    if (!NUMBERING.test(line) && !TIGHT_NUMBERING.test(line)) continue;
    const [number, run] = [parseInt(line, 10), runs.at(-1)];
    if (number === 1) runs.push([index]);
    else if (run && number === run.length + 1) run.push(index);
  }
  const isRange = (index: number, at: number) =>
    new RegExp(`^${at + 1}[-–]${at + 2}\\b`).test(lines[index] ?? "");
  return new Set(runs.filter((run) => run.length > 1 && !run.every(isRange)).flat());
}

/** Lines of one list have the same `mark`. A plain line's is empty. */
type Line = { text: string; mark: string };

function readLines(raws: readonly string[]): Line[] {
  const written = raws.map((raw) => cleanLine(raw).replace(CHAT_STAMP, ""));
  const bare = written.map((line) => line.replace(EMPHASIS, "").replace(BULLETS, ""));
  const counted = countedLines(bare);
  return bare.map((line, index) => {
    const text = withoutNumbering(line, counted.has(index));
    // A star before a space is a bullet, and one before a word is bold type.
    const start = (written[index] ?? "").replace(/^[*_~`]+(?! )/, "");
    const bullet = /^[-–—•·*]/.test(start) ? "bullet" : BULLETS.test(start) ? "picture" : "";
    const indent = /^\s{2}|^\t/.test(raws[index] ?? "") ? "indented " : "";
    return { text, mark: indent + (text === line ? bullet : "number") };
  });
}

/** What is left of a line around its days, without the marks that joined them to it. */
function tidy(text: string): string {
  const line = cleanLine(text.replace(/\(\s*\)|\[\s*\]/g, " ")).replace(BULLETS, "");
  let end = line.length;
  while (end > 0 && JOINERS.includes(line.charAt(end - 1))) end--;
  return line.slice(0, end);
}

/** `leads` is set where the days come first, so that a list may follow under them. */
type Part = { line: string; mark: string; title: string; when?: When; leads?: boolean };

/** Days alone, or with a remark: "Salı (dershane günü)", "Çarşamba 13.01", "Cuma programı". */
const isHeading = ({ title, when }: Part): boolean =>
  when !== undefined && /^(\([^()]*\)|[^a-z]*|programi?)$/.test(fold(title));

const isException = (line: string, { start, end }: NamedDays): boolean =>
  fold(line.slice(start, end)).includes("haric");

/** Where a line goes on with another day: "Pzt: türev, Salı: optik" or "Pzt türev, Salı optik". */
function headsOf(line: string, [first, ...others]: readonly NamedDays[]): NamedDays[] {
  if (!first) return [];
  const isNextItem = (days: NamedDays) =>
    first.start === 0 &&
    /[,;/|] ?$/.test(line.slice(0, days.start)) &&
    tidy(line.slice(days.end)) !== "" &&
    !isException(line, days);
  return [first, ...others.filter((days) => line.charAt(days.end) === ":" || isNextItem(days))];
}

/** A line is one task, unless it goes on with another day. */
function partsOf({ text: line, mark }: Line, today: Day): Part[] {
  if (line === "") return [];
  const found = line.length > LONGEST_READ ? [] : findNamedDays(line, today);
  const heads = headsOf(line, found);
  if (heads.length === 0) return [{ line, mark, title: line }];
  return heads.map(({ start, end, ...named }, index) => {
    const before = index === 0 ? line.slice(0, start) : "";
    const stop = heads[index + 1]?.start ?? line.length;
    // An exception may follow the task: "Her gün 20 paragraf (pazar hariç)".
    const except = found.find(
      (days) => end <= days.start && days.end <= stop && !named.date && isException(line, days),
    );
    const after = line.slice(end, except?.start ?? stop) + line.slice(except?.end ?? stop, stop);
    const weekdays = named.weekdays.filter((day) => !except || except.weekdays.includes(day));
    // The days may have opened a bracket of their own: "her gün (pazar hariç)".
    const isOpen = line.slice(start, end).includes("(");
    const title = tidy(`${before} ${isOpen ? after.replace(")", "") : after}`);
    return { line, mark, title, when: { ...named, weekdays }, leads: before === "" };
  });
}

const opensDay = (part?: Part): boolean =>
  part?.leads === true && part.mark === "" && part.when?.weekdays.length === 1;

/** Whether a day's tasks run on in plain lines, up to the next day: "Pzt: mat", "fizik", "Salı: …". */
const daysRunOn = (parts: readonly Part[]): boolean =>
  parts.some(
    ({ mark, when }, index) =>
      mark === "" && !when && opensDay(parts[index - 1]) && parts.slice(index).some(opensDay),
  );

/** A greeting, a note, or the programme's own name, such as "11-17 Ocak haftası". */
function isAboutProgramme(folded: string): boolean {
  const rest = folded.replace(DATE_RANGE, "");
  return HEADING.test(rest) || (rest !== folded && /^[^a-z]*(haftasi|arasi)?\W*$/.test(rest));
}

function entryOf(title: string, when: When, track: Track): Entry {
  const isTooLong = textProblem(title, TEXT_LIMITS.taskTitle) === "too_long";
  if (isTooLong)
    return { ...when, fields: { title, subject: null, pomodoroTarget: 0 }, doubt: "too_long" };
  const fields = { title, pomodoroTarget: 0, ...readTitle(title, track) };
  if (REST.test(fold(title))) return { ...when, fields, doubt: "rest" };
  return isAboutProgramme(fold(title))
    ? { ...when, fields, doubt: "heading" }
    : { ...when, fields };
}

/** The same task under several days is one routine. */
function merge(entries: Entry[], entry: Entry): Entry[] {
  const twin = entries.find(
    (other) =>
      other.weekdays.length > 0 &&
      other.fields.title === entry.fields.title &&
      !other.weekdays.some((day) => entry.weekdays.includes(day)),
  );
  if (!twin || entry.weekdays.length === 0) return [...entries, entry];
  const weekdays = WEEKDAYS.filter((day) => [...twin.weekdays, ...entry.weekdays].includes(day));
  return entries.map((other) => (other === twin ? { ...twin, weekdays } : other));
}

export const linesOf = (text: string): string[] =>
  cleanText(text)
    .split(/[\n\u2028\u2029]/)
    .filter((line) => !isBlank(line));

/** Several lines, or one that begins with its days, as in "Pzt Çar: 40 paragraf sorusu". */
export function isProgramme(text: string, today: Day): boolean {
  const [line = "", ...others] = linesOf(text);
  if (others.length > 0) return true;
  const [days] = findNamedDays(line.slice(0, TEXT_LIMITS.taskTitle), today);
  return days?.start === 0 && /^\s?:\s*\S/.test(line.slice(days.end));
}

/**
 * Reads a programme as it comes from a message or a note. A line of days alone heads the lines under
 * it, and one that begins with its days heads a list under it. Every other line with a letter or a
 * digit becomes an entry. `null` when there are too many.
 */
export function readProgramme(text: string, track: Track, today: Day): Entry[] | null {
  const lines = linesOf(text);
  if (lines.length > PROGRAMME_LINES) return null;
  const parts = readLines(lines).flatMap((line) => partsOf(line, today));
  if (parts.length > PROGRAMME_LINES) return null;
  const entries: Entry[] = [];
  const runsOn = daysRunOn(parts);
  let heading = NO_DAYS;
  /** The lines that the current one is listed under, the nearest last. */
  let above: Part[] = [];
  for (const [index, part] of parts.entries()) {
    if (!isHeading(part)) {
      const level = part.mark === "" ? 0 : above.findIndex(({ mark }) => mark === part.mark);
      if (level >= 0) above = above.slice(0, level);
      entries.push(entryOf(part.title, part.when ?? above.at(-1)?.when ?? heading, track));
      if (part.leads) above.push(part);
      if (opensDay(part) && (runsOn || heading !== NO_DAYS)) heading = part.when ?? heading;
      continue;
    }
    above = [];
    heading = part.when ?? heading;
    // A heading that says more than its days, or heads nothing, is shown so that nothing vanishes.
    const next = parts[index + 1];
    if (part.title !== "" || !next || isHeading(next)) {
      entries.push({ ...entryOf(part.line, NO_DAYS, track), doubt: "heading" });
    }
  }
  return entries.reduce(merge, []);
}

/** Where a programme goes: its lines without days on `day`, and the others from then on. */
export type Placing = { day: Day; today: Day; examDay: Day; isWeekly: boolean };

/** The days on which an entry is a plain task. None when it becomes a routine. */
export function daysOf({ weekdays, date }: When, { day, today, isWeekly }: Placing): Day[] {
  if (weekdays.length === 0) return [date ?? day];
  const week = isWeekly ? [] : daysFrom(fromNowOn(day, today), 7);
  return week.filter((each) => weekdays.includes(weekdayOf(each)));
}

/** Whether the plan has it already, as after pasting the same message twice. */
export function isPlanned(plan: Plan, entry: Entry, placing: Placing): boolean {
  const isSame = ({ title }: TaskFields) => fold(title) === fold(entry.fields.title);
  const days = daysOf(entry, placing);
  if (days.length > 0) return days.every((day) => tasksOn(plan, day).some(isSame));
  const from = fromNowOn(placing.day, placing.today);
  const running = plan.routines.flatMap((routine) => versionOn(routine, from) ?? []).filter(isSame);
  return entry.weekdays.every((day) => running.some(({ weekdays }) => weekdays.includes(day)));
}

/** `plan` must hold the months of the entries' days. */
export function addProgramme(
  plan: Plan,
  entries: readonly Entry[],
  placing: Placing,
  stamp: () => Stamp,
): Plan {
  const from = fromNowOn(placing.day, placing.today);
  const end = endBeforeExam(placing.examDay, from);
  const { now } = stamp();
  return entries.reduce((planned, entry, index) => {
    // A day lists its routines by age, which keeps them in the programme's order.
    const next = () => ({ ...stamp(), now: now + index });
    const days = daysOf(entry, placing);
    if (days.length > 0) {
      return days.reduce((each, day) => addTask(each, newTask(entry.fields, day, next())), planned);
    }
    const schedule = { ...end, from, weekdays: entry.weekdays };
    return addRoutine(planned, newRoutine(entry.fields, schedule, next()));
  }, plan);
}
