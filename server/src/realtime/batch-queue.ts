import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const MAX_BATCH_SIZE = 500;

/**
 * Processes items in order, one batch at a time. Items that arrive during a batch form the next
 * one, so batches grow with load and an idle queue adds no delay.
 */
export function createBatchQueue<Item>(
  processBatch: (items: Item[]) => Promise<void>,
  handleFailure: (error: unknown, items: Item[]) => void,
) {
  const pendingItems: Item[] = [];
  let activeRun: Promise<void> | undefined;

  async function processPendingItems(): Promise<void> {
    while (pendingItems.length > 0) {
      await yieldToEventLoop();
      const items = pendingItems.splice(0, MAX_BATCH_SIZE);
      await processBatch(items).catch((error: unknown) => handleFailure(error, items));
    }
    activeRun = undefined;
  }

  return {
    push(item: Item): void {
      pendingItems.push(item);
      activeRun ??= processPendingItems();
    },
    getLength: () => pendingItems.length,
    waitUntilIdle: async () => await activeRun,
  };
}
