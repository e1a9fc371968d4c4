import { IO_ERROR_MESSAGE } from '../../dev/fakes/FaultInjector';
import {
  seedDraft,
  seedPhotoPair,
  seedProject,
  stageTestDocument,
  stageTestPhoto,
} from '../../tests/support/builders';
import {
  ABC_SHA256,
  expectConsistentStore,
  expectRejectionWithoutChange,
  listCacheUris,
  listStoredContents,
  overwriteStoredFile,
  readTables,
  readText,
} from '../../tests/support/storageState';
import {
  createTestContext,
  restartTestContext,
  type TestContext,
} from '../../tests/support/testContext';
import { getVersion } from '../database/versions';
import { confirmVersion } from './confirmVersion';
import { exportStoredFile } from './exportFiles';
import { startApp } from './startApp';
import { updateSettings } from './updateSettings';

let context: TestContext;
let docTypeId: string;

beforeEach(async () => {
  context = await createTestContext();
  ({ docTypeId } = await seedProject(context));
});

/** Leaves a registered, unreferenced file in the store, as a crash before the commit does. */
async function interruptSave(content: string) {
  const { faults } = context.fakes;
  faults.failOperation(/INSERT INTO versions|SELECT sha256 FROM stored_files/, IO_ERROR_MESSAGE, {
    applyCount: Infinity,
  });
  await expect(seedDraft(context, docTypeId, { content })).rejects.toThrow(IO_ERROR_MESSAGE);
  expect(listStoredContents(context)).toContain(content);
  faults.clearRules();
}

describe('settings', () => {
  it('follow the system by default', async () => {
    expect((await startApp(context.platformServices)).settings).toEqual({
      language: 'system',
      appearance: 'system',
    });
  });

  it('are those of the last updateSettings', async () => {
    await updateSettings(context.services, { language: 'en', appearance: 'light' });
    await updateSettings(context.services, { language: 'ja', appearance: 'dark' });
    expect((await startApp(context.platformServices)).settings).toEqual({
      language: 'ja',
      appearance: 'dark',
    });
  });
});

describe('cleanup', () => {
  it('deletes the file of an interrupted save and keeps referenced files', async () => {
    await seedDraft(context, docTypeId, { content: 'saved' });
    await interruptSave('unsaved');
    await restartTestContext(context);
    expect(listStoredContents(context)).toEqual(['saved']);
  });

  it('keeps stored files that the database does not list', async () => {
    overwriteStoredFile(context, ABC_SHA256, 'abc');
    await restartTestContext(context);
    expect(listStoredContents(context)).toEqual(['abc']);
  });

  it.each([
    ['a staged document', () => stageTestDocument(context)],
    ['a staged photo and its derivative', () => stageTestPhoto(context)],
  ])('deletes %s', async (_description, createTemporaryFile) => {
    await createTemporaryFile();
    await restartTestContext(context);
    expect(listCacheUris(context)).toEqual([]);
  });

  it('is repeated at the next startup after a failure', async () => {
    await interruptSave('unsaved');
    context.fakes.faults.failOperation(/deleteFile/);
    await restartTestContext(context);
    expect(listStoredContents(context)).toEqual(['unsaved']);
    await restartTestContext(context);
    expect(listStoredContents(context)).toEqual([]);
  });
});

it('finds every file after the container is relocated', async () => {
  const versionId = await seedDraft(context, docTypeId, { content: 'abc' });
  await seedPhotoPair(context, versionId);
  await confirmVersion(context.services, versionId);
  context.fakes.fileSystem.relocateContainer('file:///updated');
  const { services } = await restartTestContext(context);
  const { uri } = await exportStoredFile(services, await getVersion(services.database, versionId));
  expect(readText(context, uri)).toBe('abc');
  await expectConsistentStore(context);
  expect(JSON.stringify(await readTables(services.database))).not.toContain('file:');
});

it('rejects a newer database and deletes no stored file', async () => {
  await interruptSave('referenced by a newer table');
  await context.fakes.database.execAsync('PRAGMA user_version = 999');
  await expectRejectionWithoutChange(context, 'database_too_new', () =>
    startApp(context.platformServices),
  );
});

it('rejects a file that is not a database', async () => {
  const databaseBytes = new Uint8Array(4096).fill(0x41);
  await expect(createTestContext({ databaseBytes })).rejects.toMatchObject({
    code: 'database_unreadable',
  });
});
