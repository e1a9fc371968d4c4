/**
 * Writes `logbook.db` and `archive.zip` in the current formats:
 * `npx tsx tests/formats/writeFixtures.ts tests/fixtures/version-N`.
 * The fixtures of a released version stand for users' files, so never write them again.
 */
import { copyFile, mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createSeededIdGenerator } from '../../dev/fakes/fakeDevice';
import { createNodePlatform } from '../../dev/node/createNodePlatform';
import { addPhotosToRecord } from '../../src/commands/addPhotosToRecord';
import { createProjectArchive } from '../../src/commands/backup/createProjectArchive';
import { confirmVersion } from '../../src/commands/confirmVersion';
import { closeProject, duplicateProject } from '../../src/commands/projects';
import { startApp } from '../../src/commands/startApp';
import { updateSettings } from '../../src/commands/updateSettings';
import { updateMemo } from '../../src/commands/versions';
import { getVersion } from '../../src/database/versions';
import { getStoredFileUri } from '../../src/storage/fileStore';
import { addDraft, addPhotoPair, addProject } from '../support/archiveNodeApp';

async function writeFixtures(outputDirectory: string) {
  await mkdir(outputDirectory);
  const appDirectory = await mkdtemp(path.join(tmpdir(), 'fixtures-'));
  const { platformServices, clock } = await createNodePlatform(appDirectory);
  const generateId = createSeededIdGenerator('fixtures');
  const { services } = await startApp({ ...platformServices, generateId });

  const { projectId, docTypeIds } = await addProject(services, '青葉台の家', ['図面', '仕様書']);
  const firstId = await addDraft(services, docTypeIds[0], '平面図.pdf', 'abc');
  await updateMemo(services, { versionId: firstId, memo: '初版\nU < 0.87' });
  await addPhotoPair(services, firstId);
  await confirmVersion(services, firstId);
  clock.timestamp = '2027-02-01T13:00:00+09:00';
  const secondId = await addDraft(services, docTypeIds[0], '平面図 100%.pdf', 'plan 2');
  await confirmVersion(services, secondId);
  await addPhotoPair(services, secondId);
  await addPhotosToRecord(services, [secondId]);
  const draftId = await addDraft(services, docTypeIds[0], 'missing.pdf', 'plan 3');
  const draft = await getVersion(services.database, draftId);
  await rm(getStoredFileUri(services.fileSystem, draft.sha256));
  clock.timestamp = '2027-03-31T17:30:00+09:00';
  await closeProject(services, projectId);
  await duplicateProject(services, { sourceProjectId: projectId, projectId: generateId() });
  await updateSettings(services, { language: 'ja', appearance: 'dark' });

  const { file } = await createProjectArchive(services, { projectId, language: 'ja' });
  await copyFile(file.uri, path.join(outputDirectory, 'archive.zip'));
  await services.database.runAsync('VACUUM INTO ?', [path.join(outputDirectory, 'logbook.db')]);
  await rm(appDirectory, { recursive: true });
}

void writeFixtures(process.argv[2]);
