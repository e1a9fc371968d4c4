import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { createSeededIdGenerator } from '../../../dev/fakes/fakeDevice';
import { createPickedFile } from '../../../dev/node/createNodePlatform';
import type { NodeDirectory } from '../../../dev/node/NodeDirectory';
import { addPhotosToRecord } from '../../../src/commands/addPhotosToRecord';
import { backUpProjects } from '../../../src/commands/backup/backUpProjects';
import { confirmVersion } from '../../../src/commands/confirmVersion';
import { addDocType } from '../../../src/commands/docTypes';
import { savePendingPhotoPair, savePhotoPair } from '../../../src/commands/photoPairs';
import { closeProject, createProject, deleteProject } from '../../../src/commands/projects';
import { inspectArchives } from '../../../src/commands/restore/inspectArchives';
import { restoreArchives } from '../../../src/commands/restore/restoreArchives';
import { discardStagedFile, stageDocument, stagePhoto } from '../../../src/commands/staging';
import { addVersion, deleteDraft } from '../../../src/commands/versions';
import type { Services } from '../../../src/services/services';

interface StepContext {
  services: Services;
  inputDirectory: string;
  pickedDirectory: NodeDirectory;
}

type Step = (context: StepContext) => Promise<unknown>;

const DOCUMENT_BYTES = 2 * 1024 * 1024;

export async function writeInputFiles(inputDirectory: string) {
  for (const name of ['plan-1', 'plan-2', 'plan-3', 'sketch']) {
    await writeFile(path.join(inputDirectory, `${name}.pdf`), Buffer.alloc(DOCUMENT_BYTES, name));
  }
  for (const background of ['red', 'green', 'blue', 'white', 'black']) {
    const image = sharp({ create: { width: 64, height: 48, channels: 3, background } });
    await image.toFile(path.join(inputDirectory, `${background}.jpg`));
  }
}

function deriveId(name: string) {
  return createSeededIdGenerator(name)();
}

async function stageInputPhoto({ services, inputDirectory }: StepContext, color: string) {
  const pickedFile = await createPickedFile(path.join(inputDirectory, `${color}.jpg`));
  return stagePhoto(services, { ...pickedFile, mimeType: 'image/jpeg', exif: null });
}

function createProjectSteps(name: string): Step[] {
  const projectId = deriveId(name);
  const fields = { name, site: '', client: '', notes: '' };
  return [
    ({ services }) => createProject(services, { projectId, fields, docTypeNames: ['Other'] }),
    ({ services }) =>
      addDocType(services, { projectId, docTypeId: deriveId(`${name} type`), name: 'Drawings' }),
  ];
}

function createVersionStep(projectName: string, name: string): Step {
  return async ({ services, inputDirectory }) => {
    const pickedFile = await createPickedFile(path.join(inputDirectory, `${name}.pdf`));
    await addVersion(services, {
      versionId: deriveId(name),
      docTypeId: deriveId(`${projectName} type`),
      stagedDocument: await stageDocument(services, pickedFile),
      memo: name,
    });
  };
}

function createPhotoStep(
  saveForm: typeof savePendingPhotoPair,
  versionName: string,
  beforeColor: string,
  afterColor?: string,
): Step {
  return async (context) => {
    const before = await stageInputPhoto(context, beforeColor);
    await saveForm(context.services, {
      photoPairId: deriveId(`${versionName} pair`),
      versionId: deriveId(versionName),
      targetSide: 'after',
      before,
      after: afterColor ? await stageInputPhoto(context, afterColor) : null,
      caption: versionName,
    });
    await discardStagedFile(context.services, before);
  };
}

function createBackupStep(projectName: string): Step {
  const projectIds = [deriveId(projectName)];
  return ({ services, pickedDirectory }) =>
    backUpProjects(services, { projectIds, directory: pickedDirectory, language: 'en' });
}

function createRestoreStep(projectName: string): Step {
  return async ({ services, pickedDirectory }) => {
    const fileName = (await pickedDirectory.listFileNames()).find((name) =>
      name.includes(projectName),
    );
    const pickedFile = await createPickedFile(path.join(pickedDirectory.directoryPath, fileName!));
    const inspections = await inspectArchives(services, { pickedFiles: [pickedFile] });
    await restoreArchives(services, {
      inspections: inspections.filter((inspection) => inspection.status !== 'invalid'),
    });
  };
}

/** Each step is one atomic change. */
const STEPS: Step[] = [
  ...createProjectSteps('House'),
  createVersionStep('House', 'plan-1'),
  createPhotoStep(savePendingPhotoPair, 'plan-1', 'red'),
  createPhotoStep(savePhotoPair, 'plan-1', 'red', 'green'),
  ({ services }) => confirmVersion(services, deriveId('plan-1')),
  createVersionStep('House', 'plan-2'),
  createPhotoStep(savePhotoPair, 'plan-2', 'red', 'blue'),
  ({ services }) => deleteDraft(services, deriveId('plan-2')),
  createVersionStep('House', 'plan-3'),
  ({ services }) => confirmVersion(services, deriveId('plan-3')),
  createPhotoStep(savePhotoPair, 'plan-3', 'green', 'blue'),
  createPhotoStep(savePhotoPair, 'plan-3', 'green', 'white'),
  ({ services }) => addPhotosToRecord(services, [deriveId('plan-3')]),
  ...createProjectSteps('Annex'),
  createVersionStep('Annex', 'sketch'),
  createPhotoStep(savePhotoPair, 'sketch', 'black', 'blue'),
  createBackupStep('Annex'),
  ({ services }) => deleteProject(services, deriveId('Annex')),
  createRestoreStep('Annex'),
  ({ services }) => closeProject(services, deriveId('House')),
];

/** Runs the steps from `startIndex`. A step generates the same IDs in every process. */
export async function runSteps(
  context: StepContext,
  startIndex: number,
  onStepCompleted?: () => unknown,
) {
  for (let index = startIndex; index < STEPS.length; index += 1) {
    const generateId = createSeededIdGenerator(`step ${index}`);
    await STEPS[index]({ ...context, services: { ...context.services, generateId } });
    await onStepCompleted?.();
  }
}
