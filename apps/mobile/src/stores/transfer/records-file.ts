import { monthOf, type Instant } from "@gunbegun/domain/days";
import { logOf } from "@gunbegun/domain/road/study-log";
import { readFile, writeFile, type FileProblem } from "@gunbegun/domain/transfer/file";
import { isEmpty, monthsIn, newsOf, withNews, type Records } from "@gunbegun/domain/transfer/merge";

import { disk } from "@/services/storage/records";
import { savedQuoteShelf, saveQuote } from "@/stores/quote-store";
import type { Shelf } from "@/stores/shelf";
import {
  changeStudy,
  closingShelf,
  examShelf,
  glanceAtMonth,
  inTurn,
  roundShelf,
  routineShelf,
  studiedMonths,
  taskShelf,
} from "@/stores/study-store";

import { noteFile, transferShelf } from "./transfer-store";

/** Each kind travels in its shelf's own format, so the shelf's migrations open an older file. */
const SHELVES: { [Kind in keyof Records]: Shelf<Records[Kind]> } = {
  tasks: taskShelf,
  routines: routineShelf,
  rounds: roundShelf,
  exams: examShelf,
  closings: closingShelf,
  savedQuotes: savedQuoteShelf,
};

const isKind = (name: string): name is keyof Records => Object.hasOwn(SHELVES, name);
const KINDS = Object.keys(SHELVES).filter(isKind);

function whole<T>(value: T | undefined): T {
  if (value === undefined) throw new Error("Some records could not be read");
  return value;
}

/** Rejects unless all of them could be read. No change can move a task while they are. */
const gatherRecords = (): Promise<Records> =>
  inTurn(async () => {
    const months = whole(await studiedMonths());
    const logs = (await Promise.all(months.map(glanceAtMonth))).map(whole);
    return {
      tasks: logs.flatMap(({ tasks }) => tasks),
      routines: whole(await routineShelf.load()),
      rounds: logs.flatMap(({ rounds }) => rounds),
      exams: logs.flatMap(({ exams }) => exams),
      closings: logs.flatMap(({ closings }) => closings),
      savedQuotes: whole(await savedQuoteShelf.load()),
    };
  });

/** The file's text, or `null` when there is nothing to put into it. */
export async function packRecords(now: Instant): Promise<string | null> {
  const records = await gatherRecords();
  if (isEmpty(records)) return null;
  await noteFile(now);
  const packed = KINDS.map((kind) => [kind, { v: SHELVES[kind].version, data: records[kind] }]);
  return writeFile({ savedAt: now, records: Object.fromEntries(packed) });
}

function unpack(packed: Record<string, unknown>): Records | FileProblem {
  const readings = KINDS.map((kind) => SHELVES[kind].decode(packed[kind]));
  const isNewer = readings.some(({ status }) => status === "newer");
  if (isNewer || !Object.keys(packed).every(isKind)) return "newer";
  const found = readings.flatMap((reading, index) =>
    reading.status === "found" ? [[KINDS[index], reading.value]] : [],
  );
  return found.length === KINDS.length ? Object.fromEntries(found) : "damaged";
}

/** What a file would add. */
export type Preview = { savedAt: Instant; news: Records };

/** Reads the whole file, and changes nothing. */
export async function previewFile(text: string): Promise<Preview | FileProblem> {
  const file = readFile(text);
  if (typeof file === "string") return file;
  const records = unpack(file.records);
  if (typeof records === "string") return records;
  const isLaterFile = file.savedAt > whole(await transferShelf.load()).latestFileAt;
  return { savedAt: file.savedAt, news: newsOf(records, await gatherRecords(), isLaterFile) };
}

/**
 * A month at a time, the latest first, since Android cannot read back a journal that holds years.
 * Rejects if it stops on the way; opening the file again then brings the rest.
 */
export async function addNews({ savedAt, news }: Preview): Promise<void> {
  const owner = transferShelf.keyOf();
  async function store(change: () => Promise<boolean>) {
    if (transferShelf.keyOf() !== owner || !(await change())) throw new Error("Not stored");
    await disk.flush();
  }

  await store(() => changeStudy([], (study) => withNews(study, { routines: news.routines })));
  for (const month of monthsIn(news).reverse()) {
    const log = logOf(news, (day) => monthOf(day) === month);
    await store(() => changeStudy([`${month}-01`], (study) => withNews(study, log)));
  }
  await store(async () => (await Promise.all(news.savedQuotes.map(saveQuote))).every(Boolean));
  await store(() => noteFile(savedAt));
}
