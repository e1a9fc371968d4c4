import { createFakePlatform, type FakePlatform } from '../../dev/fakes/createFakePlatform';
import { IO_ERROR_MESSAGE, STORAGE_FULL_MESSAGE } from '../../dev/fakes/FaultInjector';
import { startApp } from '../../src/commands/startApp';
import { storeStagedFiles } from '../../src/commands/support/storeStagedFiles';
import { stageTestDocument, stageTestPhoto } from '../support/builders';
import { readTables } from '../support/storageState';
import { createTestContext } from '../support/testContext';
import { seedFixture } from './commandCase';

/** Returns a phone whose last process ended between storing a file and committing its row. */
async function createInterruptedPhone() {
  const context = await createTestContext();
  await seedFixture(context);
  await stageTestPhoto(context);
  await storeStagedFiles(context.services, [await stageTestDocument(context)]);
  context.fakes.faults.operations.length = 0;
  return context;
}

async function readPhoneState({ fakes }: FakePlatform) {
  return { tables: await readTables(fakes.database), fileUris: fakes.fileSystem.listFileUris() };
}

describe.each([
  ['the first launch', () => createFakePlatform()],
  ['a launch after an interrupted save', createInterruptedPhone],
])('%s', (_description, createPhone) => {
  it.each([
    ['database_unreadable', 1, IO_ERROR_MESSAGE],
    ['database_unreadable', Infinity, IO_ERROR_MESSAGE],
    ['storage_full', 1, STORAGE_FULL_MESSAGE],
  ])(
    'reports %s and recovers on retry when %p consecutive operations fail',
    async (code, applyCount, message) => {
      const faultlessPhone = await createPhone();
      await startApp(faultlessPhone.platformServices);
      const expectedState = await readPhoneState(faultlessPhone);
      const errorCodes = new Set();

      for (const skipCount of faultlessPhone.fakes.faults.operations.keys()) {
        const phone = await createPhone();
        phone.fakes.faults.failOperation(/./, message, { skipCount, applyCount });
        await startApp(phone.platformServices).catch((error) => errorCodes.add(error.code));
        phone.fakes.faults.clearRules();
        await startApp(phone.platformServices);
        expect(await readPhoneState(phone)).toEqual(expectedState);
      }
      expect([...errorCodes]).toEqual([code]);
    },
  );
});
