import {
  cancelAtProgress,
  createArchiveBytes,
  createArchiveScenario,
  inspectArchiveBytes,
  listTemporaryUris,
  pickArchives,
  restoreArchiveBytes,
} from '../../../tests/support/archiveSupport';
import { seedConfirmedVersion, seedDraft, seedPhotoPair } from '../../../tests/support/builders';
import { readStorageState } from '../../../tests/support/storageState';
import { confirmVersion } from '../confirmVersion';
import { closeProject } from '../projects';
import { updateMemo } from '../versions';
import { discardInspections, inspectArchives } from './inspectArchives';

it('summarizes an archive of a project that is not on the phone', async () => {
  const { target, projectId, archive } = await createArchiveScenario();
  expect(await inspectArchiveBytes(target, archive)).toMatchObject([
    {
      fileName: 'backup-1.zip',
      status: 'new',
      isOlderBackup: false,
      summary: {
        projectId,
        projectName: 'Maple Street House',
        projectStatus: 'open',
        updatedAt: '2027-01-09T14:30:00+09:00',
        docTypeCount: 3,
        versionCount: 4,
        photoPairCount: 3,
        missingFileCount: 0,
        totalBytes: 210,
      },
    },
  ]);
});

it('changes no row and no stored file', async () => {
  const { target, archive } = await createArchiveScenario();
  const initialState = await readStorageState(target);
  await inspectArchiveBytes(target, archive);
  expect(await readStorageState(target)).toEqual(initialState);
});

it.each([null, 0, 100, 9_000_000])(
  'reads a file whose reported size is %s',
  async (reportedSize) => {
    const { target, archive } = await createArchiveScenario();
    const file = { fileName: 'backup.zip', content: archive, reportedSize };
    const pickedFiles = [target.fakes.documentPicker.createPickedFile(file)];
    expect(await inspectArchives(target.services, { pickedFiles })).toMatchObject([
      { status: 'new' },
    ]);
  },
);

it('reports a failed read as file_unreadable and continues with the next file', async () => {
  const { target, archive } = await createArchiveScenario();
  target.fakes.faults.failOperation(/readBytes/, 'disk I/O error', { skipCount: 3 });
  expect(await inspectArchiveBytes(target, archive, archive)).toMatchObject([
    { status: 'invalid', error: { code: 'file_unreadable' } },
    { status: 'new' },
  ]);
});

describe('compared with the project on the phone', () => {
  it('an archive of the same state is identical', async () => {
    const { source, archive } = await createArchiveScenario();
    expect(await inspectArchiveBytes(source, archive)).toMatchObject([{ status: 'identical' }]);
  });

  it('an archive of an earlier state is an older backup', async () => {
    const { source, docTypeId, archive } = await createArchiveScenario();
    await seedDraft(source, docTypeId);
    expect(await inspectArchiveBytes(source, archive)).toMatchObject([
      { status: 'different', isOlderBackup: true },
    ]);
  });

  it('an archive of a later state is not an older backup', async () => {
    const { source, target, projectId, docTypeId, archive } = await createArchiveScenario();
    await restoreArchiveBytes(target, archive);
    await seedDraft(source, docTypeId);
    const laterArchive = await createArchiveBytes(source, projectId);
    expect(await inspectArchiveBytes(target, laterArchive)).toMatchObject([
      { status: 'different', isOlderBackup: false },
    ]);
  });

  it('an archive with a photo that the phone lacks is not an older backup', async () => {
    const { source, target, projectId, docTypeId, draftId, archive } =
      await createArchiveScenario();
    await restoreArchiveBytes(target, archive);
    await seedDraft(target, docTypeId);
    await seedPhotoPair(source, draftId);
    const divergedArchive = await createArchiveBytes(source, projectId);
    expect(await inspectArchiveBytes(target, divergedArchive)).toMatchObject([
      { status: 'different', isOlderBackup: false },
    ]);
  });

  it('an archive with a confirmation that the phone lacks is not an older backup', async () => {
    const { source, target, projectId, docTypeId, archive } = await createArchiveScenario();
    await restoreArchiveBytes(target, archive);
    await closeProject(target.services, projectId);
    await seedConfirmedVersion(source, docTypeId);
    const divergedArchive = await createArchiveBytes(source, projectId);
    expect(await inspectArchiveBytes(target, divergedArchive)).toMatchObject([
      { status: 'different', isOlderBackup: false },
    ]);
  });
});

describe('among generations of one project, the newest is new', () => {
  const EARLIER_TIME = '2020-01-01T00:00:00+09:00';
  const LATER_TIME_IN_ANOTHER_ZONE = '2027-01-09T01:00:00-08:00';

  it.each([
    ['a draft', EARLIER_TIME, ({ source, docTypeId }) => seedDraft(source, docTypeId)],
    [
      'a confirmation',
      EARLIER_TIME,
      ({ source, draftId }) => confirmVersion(source.services, draftId),
    ],
    [
      'the closure',
      EARLIER_TIME,
      ({ source, projectId }) => closeProject(source.services, projectId),
    ],
    [
      'a memo',
      LATER_TIME_IN_ANOTHER_ZONE,
      ({ source, draftId }) => updateMemo(source.services, { versionId: draftId, memo: 'Edited' }),
    ],
  ])('when it adds %s at %s', async (_name, timestamp, changeProject) => {
    const scenario = await createArchiveScenario();
    const { source, target, projectId, archive } = scenario;
    source.fakes.clock.timestamp = timestamp;
    await changeProject(scenario);
    const newerArchive = await createArchiveBytes(source, projectId);
    expect(await inspectArchiveBytes(target, archive, newerArchive)).toMatchObject([
      { status: 'different', isOlderBackup: true },
      { status: 'new', isOlderBackup: false },
    ]);
  });
});

describe('the picked copies', () => {
  it('are deleted by discardInspections', async () => {
    const { target, archive } = await createArchiveScenario();
    await discardInspections(target.services, await inspectArchiveBytes(target, archive, archive));
    expect(listTemporaryUris(target)).toEqual([]);
  });

  it('are deleted on cancellation', async () => {
    const { target, archive } = await createArchiveScenario();
    const pickedFiles = pickArchives(target, [archive, archive, archive]);
    await expect(
      inspectArchives(target.services, { pickedFiles, ...cancelAtProgress(0.3) }),
    ).rejects.toMatchObject({ code: 'cancelled' });
    expect(listTemporaryUris(target)).toEqual([]);
  });
});

it("never deletes the user's original", async () => {
  const { target, archive } = await createArchiveScenario();
  target.fakes.documentPicker.returnsTemporaryCopies = false;
  await discardInspections(target.services, await inspectArchiveBytes(target, archive));
  expect(target.fakes.fileSystem.readFile('content://documents/1')).toBe(archive);
});
