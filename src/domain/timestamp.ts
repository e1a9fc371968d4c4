import { z } from 'zod';

/**
 * An instant together with the UTC offset in force when it occurred, as RFC 3339 text:
 * `2026-12-14T13:45:00+09:00`. It prints the same in every time zone. Never sort by it.
 */
export type Timestamp = string;

/** A wall-clock time, such as `2026-12-10T10:14:00`, and its offset where one is known. */
export interface WallClockTime {
  localTime: string;
  utcOffset: string | null;
}

const LOCAL_TIME_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

export const localTimeSchema = z.iso
  .datetime({ local: true, precision: 0 })
  .length(LOCAL_TIME_LENGTH);

export const utcOffsetSchema = z.string().regex(/^[+-](0\d|1[0-4]):[0-5]\d$/);

export const timestampSchema = z.iso
  .datetime({ offset: true, precision: 0 })
  .length(LOCAL_TIME_LENGTH + '+00:00'.length);

/** `offsetMinutes` is positive east of Greenwich. */
export function createTimestamp(epochMilliseconds: number, offsetMinutes: number): Timestamp {
  const localTime = new Date(epochMilliseconds + offsetMinutes * 60_000).toISOString();
  const sign = offsetMinutes < 0 ? '-' : '+';
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `${localTime.slice(0, LOCAL_TIME_LENGTH)}${sign}${hours}:${minutes}`;
}

/** Returns the date at the timestamp's own offset: `2026-12-14`. */
export function getLocalDate(timestamp: Timestamp): string {
  return timestamp.slice(0, 'YYYY-MM-DD'.length);
}

export function getWallClockTime(timestamp: Timestamp): WallClockTime {
  return {
    localTime: timestamp.slice(0, LOCAL_TIME_LENGTH),
    utcOffset: timestamp.slice(LOCAL_TIME_LENGTH),
  };
}
