import { monthOf, type Month } from "../days";
import { isLeftBy } from "../plan/left-work";
import { isLeftWork, type Task } from "../plan/task";
import type { DatedQuote } from "../quote/quote";
import type { Closable } from "../road/closing";
import type { StudyLog } from "../road/study-log";

/** All that a student can carry to a new phone. The diary and moods are not among it. */
export type Records = Closable & { savedQuotes: readonly DatedQuote[] };

type KeyOf<T> = (item: T) => string | number;

const byId = ({ id }: { id: string }) => id;
const byDay = ({ day }: { day: string }) => day;
const byQuote = ({ quote }: DatedQuote) => quote.id;
/** A day has one step, though each phone gave it an id of its own. */
const byStepOrId = (task: Task) => (task.quoteId === undefined ? task.id : `step ${task.date}`);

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
    routines: lacking(phone.routines, file.routines, byId),
    rounds: lacking(phone.rounds, file.rounds, byId),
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
