/** Repeats `processBatch`, which returns its row count, until a batch has under `batchSize` rows. */
export async function repeatBatches(batchSize: number, processBatch: () => Promise<number>) {
  let rowCount = batchSize;
  while (rowCount === batchSize) rowCount = await processBatch();
}
