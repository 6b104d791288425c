import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";
import * as z from "zod/mini";

import { createQueue } from "@/services/queue";

type Backend = Pick<AsyncStorageStatic, "getItem" | "setItem" | "removeItem" | "getAllKeys">;

/** A key and its new text; `null` removes the key. */
type Write = [key: string, text: string | null];

export const JOURNAL_KEY = "gunbegun/journal";

const journalSchema = z.array(z.tuple([z.string(), z.nullable(z.string())]));

function parseJournal(text: string): Write[] {
  try {
    return journalSchema.parse(JSON.parse(text));
  } catch {
    // A cut-off journal was never acted on, so the keys still agree with each other.
    return [];
  }
}

/**
 * Key-value storage in which writes made in the same tick land together or not at all.
 *
 * A finished round changes four keys, and the phone can die between any two. So a batch is first
 * written whole to a journal, which the next start replays. Writes that fail stay waiting, reads
 * see them, and they go out again with the next flush.
 */
export function createDisk(backend: Backend) {
  const waiting = new Map<string, string | null>();
  let hasJournal = false;
  let recovery: Promise<void> | undefined;
  const inTurn = createQueue();

  async function readJournal() {
    const text = await backend.getItem(JOURNAL_KEY);
    if (text === null) return;
    hasJournal = true;
    for (const [key, value] of parseJournal(text)) if (!waiting.has(key)) waiting.set(key, value);
  }

  const recover = () =>
    (recovery ??= readJournal().catch((error: unknown) => {
      recovery = undefined;
      throw error;
    }));

  async function writeWaiting() {
    await recover();
    const batch = [...waiting];
    // A journal left by a failure is replaced even for one write, or a restart would undo that write.
    if (batch.length > (hasJournal ? 0 : 1)) {
      hasJournal = true;
      await backend.setItem(JOURNAL_KEY, JSON.stringify(batch));
    }
    for (const [key, text] of batch) {
      await (text === null ? backend.removeItem(key) : backend.setItem(key, text));
    }
    if (hasJournal) await backend.removeItem(JOURNAL_KEY);
    hasJournal = false;
    for (const [key, text] of batch) if (waiting.get(key) === text) waiting.delete(key);
  }

  async function eraseUnder(prefix: string) {
    await recover();
    const isDoomed = (key: string) => key.startsWith(prefix);
    for (const key of [...waiting.keys()].filter(isDoomed)) waiting.delete(key);
    for (const key of (await backend.getAllKeys()).filter(isDoomed)) await backend.removeItem(key);
    // A journal that is still on the disk may hold some of the text.
    if (hasJournal) await writeWaiting();
  }

  /** Resolves once all that was written before this call is on the disk. */
  const flush = () => inTurn(writeWaiting);

  return {
    flush,

    /** Key by key and with no journal, so that it works on a full disk. Safe to repeat. */
    erase: (prefix: string): Promise<void> => inTurn(() => eraseUnder(prefix)),

    write(key: string, text: string | null): Promise<void> {
      waiting.set(key, text);
      return flush();
    },

    async read(key: string): Promise<string | null> {
      await recover();
      const text = waiting.get(key);
      return text === undefined ? backend.getItem(key) : text;
    },

    async keys(prefix: string): Promise<string[]> {
      await recover();
      const before = new Map(waiting);
      const stored = await backend.getAllKeys();
      const changes = new Map([...before, ...waiting]);
      return [...new Set([...stored, ...changes.keys()])].filter(
        (key) => key.startsWith(prefix) && changes.get(key) !== null,
      );
    },
  };
}
