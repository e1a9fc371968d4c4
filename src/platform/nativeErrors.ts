/** Expo derives `code` from the Swift or Kotlin exception's class name. Empty when there is none. */
export function getNativeErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}
