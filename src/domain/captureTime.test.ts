import { parseCaptureTime, resolveCaptureTime } from './captureTime';

describe('parseCaptureTime', () => {
  it.each([
    ['2015:02:09 22:47:44', '2015-02-09T22:47:44'],
    ['2008.07.10  15:16:55', '2008-07-10T15:16:55'],
    ['2026/12/10 10:14:00', '2026-12-10T10:14:00'],
    ['2026-12-10T10:14:00', '2026-12-10T10:14:00'],
    ['2026:12:10 10:14:00\0', '2026-12-10T10:14:00'],
    ['2024:02:29 00:00:00', '2024-02-29T00:00:00'],
    // This wall-clock time does not exist in America/Los_Angeles.
    ['2026:03:08 02:30:00', '2026-03-08T02:30:00'],
  ])('reads %j as %s and invents no offset', (DateTimeOriginal, localTime) => {
    expect(parseCaptureTime({ DateTimeOriginal })).toEqual({ localTime, utcOffset: null });
  });

  it.each([
    ['-05:00', '-05:00'],
    ['+03:00', '+03:00'],
    ['+09:00\0', '+09:00'],
    ['   :  ', null],
    ['+25:00', null],
    [9, null],
  ])('reads the offset %j as %j without converting the time', (OffsetTimeOriginal, utcOffset) => {
    const exif = { DateTimeOriginal: '2021:04:11 15:47:53', OffsetTimeOriginal };
    expect(parseCaptureTime(exif)).toEqual({ localTime: '2021-04-11T15:47:53', utcOffset });
  });

  it('prefers DateTimeOriginal to the other dates', () => {
    const exif = {
      DateTimeOriginal: '2015:02:09 22:47:44',
      DateTimeDigitized: '2015:02:10 08:00:00',
      DateTime: '2015:02:26 04:20:03',
    };
    expect(parseCaptureTime(exif)?.localTime).toBe('2015-02-09T22:47:44');
  });

  it.each([undefined, '0000:00:00 00:00:00'])(
    'falls back to DateTimeDigitized when DateTimeOriginal is %j',
    (DateTimeOriginal) => {
      const exif = { DateTimeOriginal, DateTimeDigitized: '2001:01:11 03:28:39' };
      expect(parseCaptureTime(exif)).toEqual({ localTime: '2001-01-11T03:28:39', utcOffset: null });
    },
  );

  it('pairs DateTimeDigitized with its own offset', () => {
    const exif = {
      DateTimeDigitized: '2001:01:11 03:28:39',
      OffsetTimeDigitized: '+01:00',
      OffsetTimeOriginal: '+09:00',
    };
    expect(parseCaptureTime(exif)?.utcOffset).toBe('+01:00');
  });

  it.each([
    '0000:00:00 00:00:00',
    '0000:01:01 00:00:00',
    '    :  :     :  :  ',
    '',
    '2026:02:30 10:00:00',
    '2026:12:10 25:00:00',
    '2026:12:10',
    1765329240,
  ])('returns null for the date %j', (date) => {
    expect(parseCaptureTime({ DateTimeOriginal: date, DateTimeDigitized: date })).toBeNull();
  });

  it.each([
    null,
    undefined,
    {},
    { DateTime: '2022:01:12 07:30:14' },
    { OffsetTimeOriginal: '+03:00' },
  ])('returns null for the tags %j', (exif) => {
    expect(parseCaptureTime(exif)).toBeNull();
  });
});

describe('resolveCaptureTime', () => {
  const importedAt = '2027-01-08T09:41:00+09:00';

  it('marks an EXIF time and does not give it the offset of the import', () => {
    expect(resolveCaptureTime({ DateTimeOriginal: '2015:02:09 22:47:44' }, importedAt)).toEqual({
      localTime: '2015-02-09T22:47:44',
      utcOffset: null,
      source: 'exif',
    });
  });

  it('marks the import time when the tags have no date', () => {
    expect(resolveCaptureTime({ OffsetTimeOriginal: '+03:00' }, importedAt)).toEqual({
      localTime: '2027-01-08T09:41:00',
      utcOffset: '+09:00',
      source: 'import',
    });
  });
});
