import { forEachInTimeSlices, mapInTimeSlices } from './timeSlices';

afterEach(() => jest.restoreAllMocks());

it('lets a timer run once a time slice is used up', async () => {
  let elapsedMilliseconds = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => elapsedMilliseconds);
  const events: string[] = [];
  setTimeout(() => events.push('timer'), 0);

  await forEachInTimeSlices(['a', 'b', 'c'], (item) => {
    events.push(item);
    elapsedMilliseconds += 7;
  });

  expect(events).toEqual(['a', 'b', 'timer', 'c']);
});

it('rejects before the next item once the signal is aborted', async () => {
  const controller = new AbortController();
  const processItem = jest.fn(() => controller.abort());

  const result = forEachInTimeSlices(['a', 'b'], processItem, controller.signal);

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(processItem.mock.calls).toEqual([['a']]);
});

it('maps the items of an asynchronous iterable with their indexes', async () => {
  async function* generateItems() {
    yield* ['a', 'b'];
  }

  const results = await mapInTimeSlices(generateItems(), (item, index) => `${index}${item}`);

  expect(results).toEqual(['0a', '1b']);
});
