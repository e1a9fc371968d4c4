import { IO_ERROR_MESSAGE } from '../../dev/fakes/FaultInjector';
import { seedConfirmedVersion, seedDraft, seedProject } from '../../tests/support/builders';
import {
  ABC_SHA256,
  deleteStoredFile,
  listStoredContents,
  overwriteStoredFile,
  readTables,
} from '../../tests/support/storageState';
import { createTestContext, type TestContext } from '../../tests/support/testContext';
import { findBackupStatus, upsertProjectBackup } from '../database/projectBackups';
import { getUpdateSequence } from '../database/projects';
import { closeProject } from './projects';
import { repairFile } from './repairFile';

let context: TestContext;
let projectId: string;
let docTypeId: string;

beforeEach(async () => {
  context = await createTestContext();
  ({ projectId, docTypeId } = await seedProject(context));
  await seedConfirmedVersion(context, docTypeId, { content: 'abc' });
  deleteStoredFile(context, ABC_SHA256);
});

function repairWithContent(content: string) {
  const pickedFile = context.fakes.documentPicker.createPickedFile({
    fileName: 'copy.pdf',
    content,
  });
  return repairFile(context.services, { sha256: ABC_SHA256, pickedFile });
}

it('returns the file of a closed project to the store and changes no row', async () => {
  await closeProject(context.services, projectId);
  const initialTables = await readTables(context.fakes.database);
  await repairWithContent('abc');
  expect(listStoredContents(context)).toEqual(['abc']);
  expect(await readTables(context.fakes.database)).toEqual(initialTables);
});

it.each(['a', 'xyz'])('replaces the corrupt content %j', async (corruptContent) => {
  overwriteStoredFile(context, ABC_SHA256, corruptContent);
  await repairWithContent('abc');
  expect(listStoredContents(context)).toEqual(['abc']);
});

it('rejects and deletes a file with another hash', async () => {
  await expect(repairWithContent('abd')).rejects.toMatchObject({ code: 'file_hash_mismatch' });
  expect(context.fakes.fileSystem.listFileUris()).toEqual([]);
});

it('keeps no file that no row references', async () => {
  context = await createTestContext();
  await repairWithContent('abc');
  expect(context.fakes.fileSystem.listFileUris()).toEqual([]);
});

describe('the backup status', () => {
  async function seedBackup(missingFileCount: number) {
    const { database } = context.fakes;
    const updateSequence = await getUpdateSequence(database, projectId);
    await upsertProjectBackup(database, {
      projectId,
      savedAt: '2027-01-08T09:41:00+09:00',
      updateSequence,
      missingFileCount,
    });
  }

  async function isBackupOutdated() {
    return (await findBackupStatus(context.fakes.database, projectId))?.hasChanged;
  }

  it('stays current when the backup holds the file', async () => {
    await seedBackup(0);
    await repairWithContent('abc');
    expect(await isBackupOutdated()).toBe(false);
  });

  it('becomes outdated when the backup lacks the file, even if every later commit fails', async () => {
    await seedBackup(1);
    context.fakes.faults.failOperation(/database.commit/, IO_ERROR_MESSAGE, {
      skipCount: 1,
      applyCount: Infinity,
    });
    await repairWithContent('abc');
    expect(await isBackupOutdated()).toBe(true);
  });

  it('becomes outdated when another project stores the same content', async () => {
    await seedBackup(1);
    await seedDraft(context, (await seedProject(context)).docTypeId, { content: 'abc' });
    expect(await isBackupOutdated()).toBe(true);
  });
});
