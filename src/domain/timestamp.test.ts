import { createTimestamp, getWallClockTime, timestampSchema } from './timestamp';

it.each([
  [540, '2027-01-01T08:30:15+09:00'],
  [345, '2027-01-01T05:15:15+05:45'],
  [0, '2026-12-31T23:30:15+00:00'],
  [-0, '2026-12-31T23:30:15+00:00'],
  [-210, '2026-12-31T20:00:15-03:30'],
])('createTimestamp formats offsetMinutes %p as %s', (offsetMinutes, expectedTimestamp) => {
  expect(createTimestamp(Date.parse('2026-12-31T23:30:15.999Z'), offsetMinutes)).toBe(
    expectedTimestamp,
  );
});

it('getWallClockTime keeps the time and offset of the event', () => {
  expect(getWallClockTime('2026-12-31T20:00:15-03:30')).toEqual({
    localTime: '2026-12-31T20:00:15',
    utcOffset: '-03:30',
  });
});

it.each([
  ['2026-12-14T13:45:00+09:00', true],
  ['2026-12-14T13:45:00Z', false],
  ['2026-12-14T13:45:00', false],
  ['2026-12-14T13:45:00.000+09:00', false],
  ['2026-02-30T13:45:00+09:00', false],
])('timestampSchema validates %s as %p', (text, isValid) => {
  expect(timestampSchema.safeParse(text).success).toBe(isValid);
});
