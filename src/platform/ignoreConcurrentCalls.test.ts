import { ignoreConcurrentCalls } from './ignoreConcurrentCalls';

test('ignores a call while another is pending', async () => {
  const pickItem = ignoreConcurrentCalls(async (item) => item, null);
  expect(await Promise.all([pickItem('first'), pickItem('second')])).toEqual(['first', null]);
});

test('accepts a call after the previous one rejected', async () => {
  const launchPicker = jest
    .fn()
    .mockRejectedValueOnce(new Error('failed'))
    .mockResolvedValue('item');
  const pickItem = ignoreConcurrentCalls(launchPicker, null);
  await expect(pickItem()).rejects.toThrow('failed');
  expect(await pickItem()).toBe('item');
});
