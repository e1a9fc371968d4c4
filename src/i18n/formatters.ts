import type { Language } from '../domain/settings';
import { getWallClockTime, type Timestamp, type WallClockTime } from '../domain/timestamp';
import { defineMessages } from './defineMessages';

const NO_BREAK_SPACE = '\u00A0';
const ENGLISH_MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const datePatterns = defineMessages({
  en: {
    today: 'Today',
    monthDay: (month: number, day: number) => `${day} ${ENGLISH_MONTHS[month - 1]}`,
    withYear: (year: string, monthDay: string) => `${monthDay} ${year}`,
    withTime: (date: string, time: string) => `${date}, ${time}`,
  },
  ja: {
    today: '今日',
    monthDay: (month, day) => `${month}月${day}日`,
    withYear: (year, monthDay) => `${year}年${monthDay}`,
    withTime: (date, time) => `${date} ${time}`,
  },
});

type Time = Timestamp | WallClockTime;

export interface TimeFormatter {
  /** `Today, 09:12`, `5 Jan` within the current year, otherwise `18 Dec 2026`. */
  formatShortDate(time: Time): string;
  /** `14 Dec 2026, 13:45`, followed by the offset when it differs from the current one. */
  formatDateTime(time: Time): string;
  /** `14 Dec 2026, 13:45:07 +09:00`, with the offset only when one is known. */
  formatExactTime(time: Time): string;
}

interface TimeFields {
  isoDate: string;
  year: string;
  monthDay: string;
  hourMinute: string;
  second: string;
  utcOffset: string | null;
}

/** Formats times as they were recorded. Nothing is converted to the device's time zone. */
export function createTimeFormatter(language: Language, now: Timestamp): TimeFormatter {
  const patterns = datePatterns[language];

  function getTimeFields(time: Time): TimeFields {
    const { localTime, utcOffset } = typeof time === 'string' ? getWallClockTime(time) : time;
    const [year = '', month, day, hour, minute, second = ''] = localTime.split(/[-T:]/);
    return {
      isoDate: `${year}-${month}-${day}`,
      year,
      monthDay: patterns.monthDay(Number(month), Number(day)),
      hourMinute: `${hour}:${minute}`,
      second,
      utcOffset,
    };
  }

  function joinFields(fields: TimeFields, clockTime: string, utcOffset: string | null): string {
    const text = patterns.withTime(patterns.withYear(fields.year, fields.monthDay), clockTime);
    return utcOffset === null ? text : `${text}${NO_BREAK_SPACE}${utcOffset}`;
  }

  const nowFields = getTimeFields(now);
  return {
    formatShortDate(time) {
      const { isoDate, year, monthDay, hourMinute } = getTimeFields(time);
      if (isoDate === nowFields.isoDate) {
        return patterns.withTime(patterns.today, hourMinute);
      }
      return year === nowFields.year ? monthDay : patterns.withYear(year, monthDay);
    },
    formatDateTime(time) {
      const fields = getTimeFields(time);
      const isCurrentOffset = fields.utcOffset === nowFields.utcOffset;
      return joinFields(fields, fields.hourMinute, isCurrentOffset ? null : fields.utcOffset);
    },
    formatExactTime(time) {
      const fields = getTimeFields(time);
      return joinFields(fields, `${fields.hourMinute}:${fields.second}`, fields.utcOffset);
    },
  };
}

const SIZE_UNITS = ['B', 'KB', 'MB', 'GB'];

/** Uses powers of 1024, as the 100 MB file limit does. */
export function formatFileSize(byteCount: number): string {
  let size = byteCount;
  let unitIndex = 0;
  while (Math.round(size) >= 1024 && unitIndex < SIZE_UNITS.length - 1) {
    size /= 1024;
    unitIndex += 1;
  }
  const fractionDigits = unitIndex > 0 && size < 9.95 ? 1 : 0;
  return `${size.toFixed(fractionDigits)} ${SIZE_UNITS[unitIndex]}`;
}
