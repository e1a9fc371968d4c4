import { throwIfCancelled, type ProgressOptions } from '../domain/progress';

/** Returns options for one step whose own progress maps onto the range from `start` to `end`. */
export function scaleProgress(
  { onProgress, signal }: ProgressOptions,
  start: number,
  end: number,
): ProgressOptions {
  return { signal, onProgress: (fraction) => onProgress?.(start + fraction * (end - start)) };
}

/** Reports each whole percentage once, so that a large file does not render once per chunk. */
export function throttleProgress({ onProgress, signal }: ProgressOptions): ProgressOptions {
  let reportedPercentage = 0;
  return {
    signal,
    onProgress(fraction) {
      const percentage = Math.round(fraction * 100);
      if (percentage > reportedPercentage) {
        reportedPercentage = percentage;
        onProgress?.(percentage / 100);
      }
    },
  };
}

/** Returns a function that reports further completed bytes, and throws after a cancellation. */
export function createByteCounter(
  { onProgress, signal }: ProgressOptions,
  totalBytes: number,
): (byteCount: number) => void {
  let completedBytes = 0;
  return (byteCount) => {
    throwIfCancelled(signal);
    completedBytes += byteCount;
    onProgress?.(completedBytes / totalBytes);
  };
}
