// After this, a batch starts anyway, so that one hung query can't block its key.
const MAX_WAIT_MS = 1_000;

interface Batch {
  items: unknown[];
  hasStarted: boolean;
  result?: Promise<unknown>;
}

/**
 * Group commit: runs one batch per key at a time. Items that are added while a
 * batch runs form the next one, so a lone item never waits.
 */
export interface Batcher {
  /** Calls with the same `key` must pass equivalent `runBatch` functions. */
  add<Item, Result>(
    key: string,
    item: Item,
    runBatch: (items: Item[]) => Promise<Result>,
  ): Promise<Result>;
}

const waitForBatch = (batch?: Batch): Promise<void> =>
  new Promise(resolve => {
    const timer = setTimeout(resolve, MAX_WAIT_MS);
    void Promise.allSettled([batch?.result]).then(() => {
      clearTimeout(timer);
      resolve();
    });
  });

export const createBatcher = (): Batcher => {
  const latestBatches = new Map<string, Batch>();

  return {
    add: <Item, Result>(
      key: string,
      item: Item,
      runBatch: (items: Item[]) => Promise<Result>,
    ) => {
      const latest = latestBatches.get(key);
      if (latest && !latest.hasStarted) {
        latest.items.push(item);
        return latest.result as Promise<Result>;
      }

      const items = [item];
      const batch: Batch = { items, hasStarted: false };
      const result = waitForBatch(latest)
        .then(() => {
          batch.hasStarted = true;
          return runBatch(items);
        })
        .finally(() => {
          if (latestBatches.get(key) === batch) {
            latestBatches.delete(key);
          }
        });
      batch.result = result;
      latestBatches.set(key, batch);
      return result;
    },
  };
};
