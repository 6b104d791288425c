import DataLoader from "dataloader";

/** Small enough that a busy process keeps several of the database's cores at work. */
const MAX_BATCH = 16;

/**
 * Gathers the lookups of one turn of the event loop into one trip, which answers them in order.
 * The trip starts after the last of them was asked, and nothing is kept, so no answer is stale.
 */
export function batched<Key, Value>(lookUp: (keys: readonly Key[]) => Promise<Value[]>) {
  const loader = new DataLoader(lookUp, {
    cache: false,
    maxBatchSize: MAX_BATCH,
    batchScheduleFn: setImmediate,
  });
  return (key: Key): Promise<Value> => loader.load(key);
}
