import { getLocalDate, getWallClockTime, type Timestamp } from '../../domain/timestamp';

// The record prints ISO 8601 order in every language, with the offset in force at the event.

/** Returns `13:45 +09:00`. */
export function formatIsoTime(timestamp: Timestamp): string {
  const { localTime, utcOffset } = getWallClockTime(timestamp);
  const [, hour, minute] = localTime.split(/[T:]/);
  return `${hour}:${minute} ${utcOffset}`;
}

/** Returns `2026-12-14 13:45 +09:00`. */
export function formatIsoDateTime(timestamp: Timestamp): string {
  return `${getLocalDate(timestamp)} ${formatIsoTime(timestamp)}`;
}
