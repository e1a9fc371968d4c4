import {
  seedConfirmedVersion,
  seedDraft,
  seedPhotoPair,
  seedProject,
} from '../../tests/support/builders';
import {
  ABC_SHA256,
  expectRejectionWithoutChange,
  listStoredContents,
  overwriteStoredFile,
  selectValues,
} from '../../tests/support/storageState';
import { createTestContext, type TestContext } from '../../tests/support/testContext';
import { getVersion } from '../database/versions';
import { addDocType } from './docTypes';
import { deleteDraft, updateMemo } from './versions';

let context: TestContext;
let projectId: string;
let docTypeId: string;

beforeEach(async () => {
  context = await createTestContext();
  ({ projectId, docTypeId } = await seedProject(context));
});

function listVersionNos() {
  return selectValues(context, 'SELECT version_no FROM versions ORDER BY version_no');
}

describe('addVersion', () => {
  it('stores a draft with the hash of the file', async () => {
    const id = await seedDraft(context, docTypeId, { content: 'abc', memo: 'North\r\nwall\0' });
    expect(await getVersion(context.services.database, id)).toEqual({
      id,
      projectId,
      docTypeId,
      versionNo: 1,
      state: 'draft',
      fileName: 'plan.pdf',
      fileSize: 3,
      sha256: ABC_SHA256,
      memo: 'North\nwall',
      addedAt: '2027-01-08T09:41:00+09:00',
      confirmedAt: null,
      supersededAt: null,
    });
  });

  it.each(['図面 #2 100%20.pdf', '../plan [1].pdf', `${'図'.repeat(83)}.pdf`])(
    'keeps the name %s in the row and out of the path',
    async (fileName) => {
      await seedDraft(context, docTypeId, { fileName, content: 'abc' });
      expect(await selectValues(context, 'SELECT file_name FROM versions')).toEqual([fileName]);
      expect(context.fakes.fileSystem.listFileUris()).toEqual([
        `file:///container/documents/store/${ABC_SHA256}.bin`,
      ]);
    },
  );

  it('numbers each type independently', async () => {
    await addDocType(context.services, { docTypeId: 'other', projectId, name: 'Other' });
    await seedDraft(context, docTypeId);
    await seedDraft(context, docTypeId);
    await seedDraft(context, 'other');
    expect(await listVersionNos()).toEqual([1, 1, 2]);
  });

  it('numbers concurrent saves consecutively', async () => {
    await Promise.all([1, 2, 3].map(() => seedDraft(context, docTypeId)));
    expect(await listVersionNos()).toEqual([1, 2, 3]);
  });

  it('does not reuse the number of a deleted draft', async () => {
    await seedDraft(context, docTypeId);
    await deleteDraft(context.services, await seedDraft(context, docTypeId));
    await seedDraft(context, docTypeId);
    expect(await listVersionNos()).toEqual([1, 3]);
  });

  it('does not rewrite a file that the store holds', async () => {
    await seedDraft(context, docTypeId, { content: 'abc' });
    context.fakes.faults.failOperation(/moveFile .*staging/);
    await seedDraft(context, docTypeId, { content: 'abc' });
    expect(context.fakes.fileSystem.listFileUris()).toHaveLength(1);
  });

  it('replaces a corrupt stored copy of the same size', async () => {
    await seedDraft(context, docTypeId, { content: 'abc' });
    overwriteStoredFile(context, ABC_SHA256, 'xyz');
    await seedDraft(context, docTypeId, { content: 'abc' });
    expect(listStoredContents(context)).toEqual(['abc']);
  });

  it('rejects a memo over the limit and consumes no number', async () => {
    await expectRejectionWithoutChange(context, 'invalid_input', () =>
      seedDraft(context, docTypeId, { memo: 'a'.repeat(2001) }),
    );
  });

  it('rejects an unknown docTypeId', async () => {
    await expectRejectionWithoutChange(context, 'not_found', () => seedDraft(context, 'unknown'));
  });
});

describe('updateMemo', () => {
  it('edits a draft below the confirmed version', async () => {
    const versionId = await seedDraft(context, docTypeId);
    await seedConfirmedVersion(context, docTypeId);
    await updateMemo(context.services, { versionId, memo: 'Not submitted' });
    expect((await getVersion(context.services.database, versionId)).memo).toBe('Not submitted');
  });

  it('rejects a memo over the limit', async () => {
    const versionId = await seedDraft(context, docTypeId);
    await expectRejectionWithoutChange(context, 'invalid_input', () =>
      updateMemo(context.services, { versionId, memo: 'a'.repeat(2001) }),
    );
  });
});

describe('deleteDraft', () => {
  it('deletes its photo pairs, files and derivatives', async () => {
    const versionId = await seedDraft(context, docTypeId);
    await seedPhotoPair(context, versionId);
    await deleteDraft(context.services, versionId);
    expect(await selectValues(context, 'SELECT id FROM photo_pairs')).toEqual([]);
    expect(context.fakes.fileSystem.listFileUris()).toEqual([]);
  });

  it('keeps a file that the confirmed version shares', async () => {
    const versionId = await seedDraft(context, docTypeId, { content: 'abc' });
    await seedConfirmedVersion(context, docTypeId, { content: 'abc' });
    await deleteDraft(context.services, versionId);
    expect(listStoredContents(context)).toEqual(['abc']);
  });

  it('keeps a file that a photo pair of another version shares', async () => {
    const otherVersionId = await seedDraft(context, docTypeId, { content: 'plan' });
    await seedPhotoPair(context, otherVersionId, { before: { content: 'abc' }, after: null });
    await deleteDraft(context.services, await seedDraft(context, docTypeId, { content: 'abc' }));
    expect(listStoredContents(context)).toEqual(['abc', 'plan']);
  });
});

describe.each(['confirmed', 'superseded'])('a %s version', (state) => {
  let versionId: string;

  beforeEach(async () => {
    await seedConfirmedVersion(context, docTypeId);
    await seedConfirmedVersion(context, docTypeId);
    [versionId] = await selectValues(context, `SELECT id FROM versions WHERE state = '${state}'`);
  });

  it('rejects a memo edit', async () => {
    await expectRejectionWithoutChange(context, 'version_locked', () =>
      updateMemo(context.services, { versionId, memo: 'Edited' }),
    );
  });

  it('rejects deletion', async () => {
    await expectRejectionWithoutChange(context, 'version_locked', () =>
      deleteDraft(context.services, versionId),
    );
  });
});
