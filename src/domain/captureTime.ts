import { z } from 'zod';
import {
  getWallClockTime,
  localTimeSchema,
  utcOffsetSchema,
  type Timestamp,
  type WallClockTime,
} from './timestamp';

/** The flat tag dictionary that the photo picker returns. */
export type ExifTags = Readonly<Record<string, unknown>>;

export const captureTimeSchema = z.object({
  localTime: localTimeSchema,
  utcOffset: utcOffsetSchema.nullable(),
  source: z.enum(['exif', 'import']),
});

export type CaptureTime = z.infer<typeof captureTimeSchema>;

/** The standard separator is `:`; cameras also write `.`, `-` and `/`, and extra spaces. */
const EXIF_DATE_TIME_PATTERN = /^\s*(\d{4})[:./-](\d\d)[:./-](\d\d)[\sT]+(\d\d):(\d\d):(\d\d)/;

function parseUtcOffset(tagValue: unknown): string | null {
  if (typeof tagValue !== 'string') {
    return null;
  }
  return utcOffsetSchema.safeParse(tagValue.replace(/[\s\0]/g, '')).data ?? null;
}

function parseExifTime(dateTimeTag: unknown, offsetTag: unknown): WallClockTime | null {
  const match = typeof dateTimeTag === 'string' ? EXIF_DATE_TIME_PATTERN.exec(dateTimeTag) : null;
  if (match === null) {
    return null;
  }
  const [, year, month, day, hour, minute, second] = match;
  const localTime = `${year}-${month}-${day}T${hour}:${minute}:${second}`;
  if (year === '0000' || !localTimeSchema.safeParse(localTime).success) {
    return null;
  }
  return { localTime, utcOffset: parseUtcOffset(offsetTag) };
}

/** Reads the time as the camera wrote it. `DateTime` is ignored: editors overwrite it. */
export function parseCaptureTime(exif: ExifTags | null | undefined): WallClockTime | null {
  return (
    parseExifTime(exif?.DateTimeOriginal, exif?.OffsetTimeOriginal) ??
    parseExifTime(exif?.DateTimeDigitized, exif?.OffsetTimeDigitized)
  );
}

/** Returns the EXIF time, or `importedAt` marked as an import time when `exif` has none. */
export function resolveCaptureTime(exif: ExifTags | null, importedAt: Timestamp): CaptureTime {
  const exifTime = parseCaptureTime(exif);
  return exifTime
    ? { ...exifTime, source: 'exif' }
    : { ...getWallClockTime(importedAt), source: 'import' };
}
