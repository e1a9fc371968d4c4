import { seedDraft, seedPhotoPair, seedProject } from '../../tests/support/builders';
import { createTestContext } from '../../tests/support/testContext';
import { getStorageUsage } from './getStorageUsage';

it('reports 0 bytes for a project without files', async () => {
  const context = await createTestContext();
  await seedProject(context);

  expect(await getStorageUsage(context.services)).toMatchObject({
    totalBytes: 0,
    projects: [{ byteCount: 0 }],
  });
});

it('counts a shared file once in each project and once in the total', async () => {
  const context = await createTestContext();
  const firstProject = await seedProject(context, { name: 'First' });
  const secondProject = await seedProject(context, { name: 'Second' });
  await seedDraft(context, firstProject.docTypeId, { content: 'abc' });
  await seedDraft(context, firstProject.docTypeId, { content: 'abc' });
  const versionId = await seedDraft(context, secondProject.docTypeId, { content: 'abc' });
  await seedPhotoPair(context, versionId, { before: { content: 'crack' }, after: null });

  expect(await getStorageUsage(context.services)).toMatchObject({
    totalBytes: 8,
    projects: [
      { projectName: 'Second', byteCount: 8 },
      { projectName: 'First', byteCount: 3 },
    ],
  });
});
