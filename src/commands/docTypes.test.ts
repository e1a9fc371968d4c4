import { seedDraft, seedProject } from '../../tests/support/builders';
import { expectRejectionWithoutChange, selectValues } from '../../tests/support/storageState';
import { createTestContext, type TestContext } from '../../tests/support/testContext';
import { listDocTypes } from '../database/docTypes';
import { addDocType, deleteDocType, renameDocType } from './docTypes';
import { deleteDraft } from './versions';

let context: TestContext;
let projectId: string;
let docTypeId: string;

beforeEach(async () => {
  context = await createTestContext();
  ({ projectId, docTypeId } = await seedProject(context));
});

function listNames() {
  return selectValues(context, 'SELECT name FROM doc_types ORDER BY sort_order');
}

function addNamedType(name: string, id = 'new') {
  return addDocType(context.services, { docTypeId: id, projectId, name });
}

describe('addDocType', () => {
  it('appends the trimmed name', async () => {
    await addNamedType(' Certificate ');
    expect(await listNames()).toEqual(['Drawings', 'Certificate']);
  });

  it('appends after the last type when an earlier type was deleted', async () => {
    await addNamedType('Other', 'second');
    await deleteDocType(context.services, docTypeId);
    await addNamedType('Certificate', 'third');
    expect(await listDocTypes(context.services.database, projectId)).toMatchObject([
      { name: 'Other', sortOrder: 2 },
      { name: 'Certificate', sortOrder: 3 },
    ]);
  });

  it.each([
    ['ｄｒａｗ ｉｎｇｓ', 'doc_type_name_taken'],
    ['', 'invalid_input'],
    ['a'.repeat(51), 'invalid_input'],
  ])('rejects the name %j with %s', async (name, code) => {
    await expectRejectionWithoutChange(context, code, () => addNamedType(name));
  });
});

describe('renameDocType', () => {
  it('accepts another spelling of the same name', async () => {
    await renameDocType(context.services, { docTypeId, name: 'DRAWINGS' });
    expect(await listNames()).toEqual(['DRAWINGS']);
  });

  it('releases the previous name', async () => {
    await renameDocType(context.services, { docTypeId, name: 'Plans' });
    await addNamedType('Drawings');
    expect(await listNames()).toEqual(['Plans', 'Drawings']);
  });

  it('rejects the name of another type', async () => {
    await addNamedType('シート');
    await expectRejectionWithoutChange(context, 'doc_type_name_taken', () =>
      renameDocType(context.services, { docTypeId, name: 'しーと' }),
    );
  });
});

describe('deleteDocType', () => {
  it('deletes a type whose only draft was deleted', async () => {
    await deleteDraft(context.services, await seedDraft(context, docTypeId));
    await deleteDocType(context.services, docTypeId);
    expect(await listNames()).toEqual([]);
  });

  it('rejects a type that has a version', async () => {
    await seedDraft(context, docTypeId);
    await expectRejectionWithoutChange(context, 'doc_type_has_versions', () =>
      deleteDocType(context.services, docTypeId),
    );
  });
});
