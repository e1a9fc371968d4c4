import type { Timestamp } from '../../domain/timestamp';

// The record prints ISO 8601 order in every language, with the offset in force at the event.

/** Returns `2026-12-14`. */
export function formatIsoDate(timestamp: Timestamp): string {
  return timestamp.slice(0, 10);
}

/** Returns `13:45 +09:00`. */
export function formatIsoTime(timestamp: Timestamp): string {
  return `${timestamp.slice(11, 16)} ${timestamp.slice(19)}`;
}

/** Returns `2026-12-14 13:45 +09:00`. */
export function formatIsoDateTime(timestamp: Timestamp): string {
  return `${formatIsoDate(timestamp)} ${formatIsoTime(timestamp)}`;
}
