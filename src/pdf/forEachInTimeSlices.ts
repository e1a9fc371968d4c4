import { throwIfCancelled } from '../domain/progress';

const TIME_SLICE_MILLISECONDS = 12;

/**
 * Calls `processItem` for each item in turn, and yields to the event loop after each time slice.
 * Awaiting alone does not yield: some file operations are synchronous on a phone.
 */
export async function forEachInTimeSlices<Item>(
  items: Iterable<Item>,
  processItem: (item: Item) => Promise<void> | void,
  signal?: AbortSignal,
): Promise<void> {
  let sliceStartTime = performance.now();
  for (const item of items) {
    throwIfCancelled(signal);
    await processItem(item);
    if (performance.now() - sliceStartTime >= TIME_SLICE_MILLISECONDS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = performance.now();
    }
  }
}
