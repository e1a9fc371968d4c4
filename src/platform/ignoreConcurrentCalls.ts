/**
 * Wraps a function that presents a system screen. While one call is pending, further calls resolve
 * to `ignoredResult`; the native modules would reject them or never settle the first call.
 */
export function ignoreConcurrentCalls<Arguments extends unknown[], Result>(
  presentScreen: (...args: Arguments) => Promise<Result>,
  ignoredResult: NoInfer<Result>,
): (...args: Arguments) => Promise<Result> {
  let isPending = false;
  return async (...args) => {
    if (isPending) {
      return ignoredResult;
    }
    isPending = true;
    try {
      return await presentScreen(...args);
    } finally {
      isPending = false;
    }
  };
}
