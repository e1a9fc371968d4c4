import { throwIfCancelled } from './progress';

const TIME_SLICE_MILLISECONDS = 12;

type Items<Item> = Iterable<Item> | AsyncIterable<Item>;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Calls `processItem` for each item in turn, and yields to the event loop after each time slice.
 * Awaiting alone does not yield: some file operations are synchronous on a phone.
 */
export async function forEachInTimeSlices<Item>(
  items: Items<Item>,
  processItem: (item: Item) => Promise<void> | void,
  signal?: AbortSignal,
): Promise<void> {
  let sliceStartTime = performance.now();
  for await (const item of items) {
    throwIfCancelled(signal);
    await processItem(item);
    if (performance.now() - sliceStartTime >= TIME_SLICE_MILLISECONDS) {
      await yieldToEventLoop();
      sliceStartTime = performance.now();
    }
  }
}

export async function mapInTimeSlices<Item, Result>(
  items: Items<Item>,
  transform: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachInTimeSlices(items, (item) => {
    results.push(transform(item, results.length));
  });
  return results;
}
