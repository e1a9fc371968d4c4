import { closeProject, deleteProject } from '../../src/commands/projects';
import { seedProject } from '../support/builders';
import { expectRejectionWithoutChange } from '../support/storageState';
import { createTestContext } from '../support/testContext';
import { seedFixture } from './commandCase';
import { PROJECT_WRITE_CASES } from './writeCases';

it.each(PROJECT_WRITE_CASES)('a closed project rejects $name', async ({ prepareCommand }) => {
  const context = await createTestContext();
  const fixture = await seedFixture(context);
  const runCommand = await prepareCommand(fixture, context);
  await closeProject(context.services, fixture.projectId);
  await expectRejectionWithoutChange(context, 'project_closed', () => runCommand(context));
});

it('a closed project without snapshots rejects deleteProject', async () => {
  const context = await createTestContext();
  const { projectId } = await seedProject(context);
  await closeProject(context.services, projectId);
  await expectRejectionWithoutChange(context, 'project_closed', () =>
    deleteProject(context.services, projectId),
  );
});
