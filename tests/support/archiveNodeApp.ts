import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { createNodePlatform, createPickedFile } from '../../dev/node/createNodePlatform';
import { savePhotoPair } from '../../src/commands/photoPairs';
import { createProject } from '../../src/commands/projects';
import { inspectArchives } from '../../src/commands/restore/inspectArchives';
import { restoreArchives } from '../../src/commands/restore/restoreArchives';
import { stageDocument, stagePhoto } from '../../src/commands/staging';
import { startApp } from '../../src/commands/startApp';
import { addVersion } from '../../src/commands/versions';
import { listDocTypes } from '../../src/database/docTypes';
import type { Services } from '../../src/services/services';

/** Starts the app's services on real files below `directory`. */
export async function startNodeApp(directory: string) {
  const { platformServices } = await createNodePlatform(directory);
  return (await startApp(platformServices)).services;
}

export async function addProject(services: Services, name: string, docTypeNames: string[]) {
  const projectId = services.generateId();
  const fields = { name, site: '', client: '', notes: '' };
  await createProject(services, { projectId, fields, docTypeNames });
  const docTypes = await listDocTypes(services.database, projectId);
  return { projectId, docTypeIds: docTypes.map((docType) => docType.id) };
}

async function pickContent(services: Services, fileName: string, content: Uint8Array | string) {
  const filePath = path.join(services.fileSystem.getCacheUri(), services.generateId());
  await writeFile(filePath, content);
  return { ...(await createPickedFile(filePath)), fileName, isTemporaryCopy: true };
}

/** Adds a draft and returns its ID. */
export async function addDraft(
  services: Services,
  docTypeId: string,
  fileName: string,
  content: Uint8Array | string,
) {
  const versionId = services.generateId();
  const pickedFile = await pickContent(services, fileName, content);
  const stagedDocument = await stageDocument(services, pickedFile);
  await addVersion(services, { versionId, docTypeId, stagedDocument, memo: '' });
  return versionId;
}

export async function addPhotoPair(services: Services, versionId: string) {
  async function stageColor(background: string) {
    const image = sharp({ create: { width: 8, height: 8, channels: 3, background } });
    const pickedFile = await pickContent(services, 'photo.jpg', await image.jpeg().toBuffer());
    return stagePhoto(services, { ...pickedFile, mimeType: 'image/jpeg', exif: null });
  }
  await savePhotoPair(services, {
    photoPairId: services.generateId(),
    versionId,
    before: await stageColor('red'),
    after: await stageColor('green'),
    caption: '',
  });
}

/** Inspects and restores the archive. Returns the invalid inspection or the result of the restore. */
export async function restoreArchiveFile(services: Services, archivePath: string) {
  const pickedFiles = [await createPickedFile(archivePath)];
  const [inspection] = await inspectArchives(services, { pickedFiles });
  if (inspection.status === 'invalid') {
    return inspection;
  }
  return (await restoreArchives(services, { inspections: [inspection] }))[0];
}
