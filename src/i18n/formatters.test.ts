import { createTimeFormatter, formatFileSize } from './formatters';

const NOW = '2027-01-08T09:41:00+09:00';
const english = createTimeFormatter('en', NOW);
const japanese = createTimeFormatter('ja', NOW);

it.each([
  ['2027-01-08T00:05:00+09:00', 'Today, 00:05', '今日 00:05'],
  ['2027-01-07T23:59:59+09:00', '7 Jan', '1月7日'],
  ['2026-01-08T09:41:00+09:00', '8 Jan 2026', '2026年1月8日'],
  ['2026-12-31T23:00:00-08:00', '31 Dec 2026', '2026年12月31日'],
])('formatShortDate formats %s as "%s" and "%s"', (time, expectedEnglish, expectedJapanese) => {
  expect(english.formatShortDate(time)).toBe(expectedEnglish);
  expect(japanese.formatShortDate(time)).toBe(expectedJapanese);
});

describe('formatDateTime', () => {
  it('omits the current offset', () => {
    expect(english.formatDateTime('2026-12-14T13:45:07+09:00')).toBe('14 Dec 2026, 13:45');
    expect(japanese.formatDateTime('2026-12-14T13:45:07+09:00')).toBe('2026年12月14日 13:45');
  });

  it('appends another offset without converting the time', () => {
    expect(english.formatDateTime('2026-12-14T23:45:07-03:30')).toBe(
      '14 Dec 2026, 23:45\u00A0-03:30',
    );
  });
});

describe('formatExactTime', () => {
  it('includes the seconds and the offset', () => {
    expect(english.formatExactTime('2026-12-14T13:45:07+09:00')).toBe(
      '14 Dec 2026, 13:45:07\u00A0+09:00',
    );
  });

  it('omits an unknown offset', () => {
    const time = { localTime: '2026-12-14T13:45:07', utcOffset: null };

    expect(japanese.formatExactTime(time)).toBe('2026年12月14日 13:45:07');
  });
});

it.each([
  [0, '0 B'],
  [1023, '1023 B'],
  [1024, '1.0 KB'],
  [10_188, '9.9 KB'],
  [10_189, '10 KB'],
  [1_048_575, '1.0 MB'],
  [104_857_600, '100 MB'],
  [1_610_612_736, '1.5 GB'],
  [2 ** 41, '2048 GB'],
])('formatFileSize formats %d as "%s"', (byteCount, expectedText) => {
  expect(formatFileSize(byteCount)).toBe(expectedText);
});
