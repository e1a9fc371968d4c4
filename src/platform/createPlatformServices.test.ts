import { openDatabaseAsync } from 'expo-sqlite';
import { createPlatformServices } from './createPlatformServices';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('opens the database file that existing installations use', async () => {
  await createPlatformServices().openDatabase();
  expect(openDatabaseAsync).toHaveBeenCalledWith('logbook.db');
});
