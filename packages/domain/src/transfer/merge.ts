import { monthOf, type Month } from "../days";
import { isLeftBy } from "../plan/left-work";
import { occurrence, type Routine } from "../plan/routine";
import { isLeftWork, type Task } from "../plan/task";
import type { DatedQuote } from "../quote/quote";
import type { Closable } from "../road/closing";
import type { StudyLog } from "../road/study-log";
import type { Round } from "../timer/round";

/** All that a student can carry to a new phone. The diary and moods are not among it. */
export type Records = Closable & { savedQuotes: readonly DatedQuote[] };

type KeyOf<T> = (item: T) => string | number;

const byId = ({ id }: { id: string }) => id;
const byDay = ({ day }: { day: string }) => day;
const byQuote = ({ quote }: DatedQuote) => quote.id;
/** A day has a quote's step once, though each phone gave it an id of its own. */
const byStepOrId = (task: Task) =>
  task.quoteId === undefined ? task.id : `step ${task.quoteId} ${task.date}`;

const indexBy = <T>(items: readonly T[], keyOf: KeyOf<T>) =>
  new Map(items.map((item) => [keyOf(item), item]));

function lacking<T>(held: readonly T[], offered: readonly T[], keyOf: KeyOf<T>): T[] {
  const known = indexBy(held, keyOf);
  return [...indexBy(offered, keyOf).values()].filter((item) => !known.has(keyOf(item)));
}

const hasWork = ({ done, pomodoroDone, solved }: Task): boolean =>
  done || pomodoroDone > 0 || solved !== undefined;

/** The phone's untouched tasks that were worked on in the file, each with that work. */
function workedOn(held: readonly Task[], offered: readonly Task[]): Task[] {
  const worked = indexBy(offered.filter(hasWork), byStepOrId);
  return held.flatMap((task) => {
    const other = worked.get(byStepOrId(task));
    if (other?.date !== task.date || hasWork(task)) return [];
    const { done, pomodoroDone, solved, extraMinutes } = other;
    return [{ ...task, done, pomodoroDone, solved, extraMinutes }];
  });
}

/** The other phone carried a task over. Here it is still on that day, with the same questions. */
const isHeldWork = (record: Task, held: readonly Task[]): boolean =>
  isLeftWork(record) &&
  held.some(
    (task) =>
      task.date === record.date && task.solved && isLeftBy(record, { ...task, done: false }),
  );

/** The phone's routines without the days that arrive moved, which would else share their ids. */
function withoutMovedDays(file: Records, phone: Records, arriving: readonly Task[]): Routine[] {
  const [offered, ids] = [indexBy(file.routines, byId), new Set(arriving.map(byId))];
  return phone.routines.flatMap((routine) => {
    const skipped = offered.get(routine.id)?.skipped ?? [];
    const moved = skipped.filter((day) => ids.has(occurrence(routine, day)?.id ?? ""));
    return moved.length > 0 ? [{ ...routine, skipped: [...routine.skipped, ...moved] }] : [];
  });
}

/** The rounds that the phone lacks. One on a step that both phones planned goes to the phone's. */
function newRounds(file: Records, phone: Records): Round[] {
  const [offered, held] = [indexBy(file.tasks, byId), indexBy(phone.tasks, byStepOrId)];
  return lacking(phone.rounds, file.rounds, byId).map((round) => {
    const task = offered.get(round.taskId ?? "");
    const own = task && held.get(byStepOrId(task));
    return own ? { ...round, taskId: own.id } : round;
  });
}

/**
 * What a file brings to a phone: the records that the phone lacks. One that it has stays as it is,
 * wherever it was moved. Only a file that is later than any that the phone has seen also brings
 * the work done on a task, for a student who went on using the old phone for a while.
 */
export function newsOf(file: Records, phone: Records, isLaterFile: boolean): Records {
  const unknown = lacking(phone.tasks, file.tasks, byId).filter(
    (task) => !isHeldWork(task, phone.tasks),
  );
  const tasks = lacking(phone.tasks, unknown, byStepOrId);
  return {
    tasks: isLaterFile ? [...tasks, ...workedOn(phone.tasks, file.tasks)] : tasks,
    routines: [
      ...lacking(phone.routines, file.routines, byId),
      ...withoutMovedDays(file, phone, tasks),
    ],
    rounds: newRounds(file, phone),
    exams: lacking(phone.exams, file.exams, byId),
    closings: lacking(phone.closings, file.closings, byDay),
    savedQuotes: lacking(phone.savedQuotes, file.savedQuotes, byQuote),
  };
}

export const isEmpty = (records: Records): boolean =>
  Object.values(records).every((items) => items.length === 0);

export function monthsIn({ tasks, rounds, exams, closings }: StudyLog): Month[] {
  const days = [...tasks.map(({ date }) => date), ...[...rounds, ...exams, ...closings].map(byDay)];
  return [...new Set(days.map(monthOf))].sort();
}

const put = <T>(held: readonly T[], news: readonly T[], keyOf: KeyOf<T>): readonly T[] =>
  news.length === 0 ? held : [...indexBy([...held, ...news], keyOf).values()];

/** Adds news to the records of their months. Doing so twice changes nothing. */
export const withNews = (study: Closable, news: Partial<Closable>): Closable => ({
  tasks: put(study.tasks, news.tasks ?? [], byId),
  routines: put(study.routines, news.routines ?? [], byId),
  rounds: put(study.rounds, news.rounds ?? [], byId),
  exams: put(study.exams, news.exams ?? [], byId),
  closings: put(study.closings, news.closings ?? [], byDay),
});
