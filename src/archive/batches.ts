/** Without a JIT, validating or formatting this many rows takes less than one frame. */
const BATCH_SIZE = 25;

/** Returns to the event loop when `completedCount` ends a batch, so that the screen responds. */
export async function yieldBetweenBatches(completedCount: number): Promise<void> {
  if (completedCount % BATCH_SIZE === 0) {
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
}

export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  transform: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(transform(item, results.length));
    await yieldBetweenBatches(results.length);
  }
  return results;
}
