import which from 'which';

/** Returns `CHROMIUM_PATH`, or the `chromium` executable on `PATH`. */
export function findChromium(): string {
  return which.sync(process.env.CHROMIUM_PATH ?? 'chromium');
}
