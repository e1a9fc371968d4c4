import { clock } from './clock';

afterEach(() => jest.restoreAllMocks());

test("returns the local time with the device's UTC offset", () => {
  jest.spyOn(Date.prototype, 'getTime').mockReturnValue(Date.UTC(2027, 0, 8, 0, 41));
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-540);
  expect(clock.getTimestamp()).toBe('2027-01-08T09:41:00+09:00');
});
