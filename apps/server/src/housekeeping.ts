import { setTimeout as sleep } from "node:timers/promises";

import type { FastifyBaseLogger } from "fastify";

export interface Chore {
  name: string;
  /** The pause between the end of one run and the start of the next, in milliseconds. */
  every: number;
  run(): Promise<unknown>;
}

/**
 * Runs each chore now and then on its schedule; one that fails is tried at its next turn.
 * Returns the function that stops them, which waits for those that are running.
 */
export function startHousekeeping(
  chores: Chore[],
  log: Pick<FastifyBaseLogger, "error">,
): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;

  const loops = chores.map(async ({ name, every, run }) => {
    while (!signal.aborted) {
      await run().catch((err: unknown) => log.error({ err, chore: name }, "a chore failed"));
      await sleep(every, undefined, { signal }).catch(() => {});
    }
  });

  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
