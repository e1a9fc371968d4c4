import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { addPhotosToRecord } from '../../src/commands/addPhotosToRecord';
import { createProjectArchive } from '../../src/commands/backup/createProjectArchive';
import { confirmVersion } from '../../src/commands/confirmVersion';
import { inspectArchives } from '../../src/commands/restore/inspectArchives';
import { restoreArchives } from '../../src/commands/restore/restoreArchives';
import { deleteDraft } from '../../src/commands/versions';
import { readProjectRows } from '../../src/database/projectRows';
import type { ProgressOptions } from '../../src/domain/progress';
import type { Language } from '../../src/domain/settings';
import { getStoredFileUri } from '../../src/storage/fileStore';
import { seedConfirmedVersion, seedDraft, seedPhotoPair, seedProject } from './builders';
import { createTestContext, type TestContext } from './testContext';

/** The files of a ZIP by path. */
export type ZipFiles = Record<string, Uint8Array>;

export function hashContent(content: string | Uint8Array) {
  return bytesToHex(sha256(typeof content === 'string' ? strToU8(content) : content));
}

/** Keeps a byte order mark. */
export function decodeText(bytes: Uint8Array) {
  return new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);
}

/** Returns a ZIP with one entry, as an `.xlsx` file is. */
export function createWorkbook(text: string) {
  return zipSync({ 'xl/workbook.xml': strToU8(text) }, { level: 0, mtime: '2026-01-01T12:00:00' });
}

/**
 * Creates an open project with every kind of row. Drawings: v1 superseded with one recorded pair, v2
 * confirmed with one addendum pair, v3 deleted, v4 a draft with a before-only pair. Calculations: v1
 * confirmed. Specifications: no version.
 */
export async function seedArchiveProject(context: TestContext) {
  const { projectId, docTypeIds } = await seedProject(context, {
    site: '12 Maple Street',
    docTypeNames: ['Drawings', 'Calculations', 'Specifications'],
  });
  const [docTypeId, calculationsId] = docTypeIds;
  const firstId = await seedDraft(context, docTypeId, { content: 'plan 1', memo: 'First issue' });
  await seedPhotoPair(context, firstId, {
    before: { content: 'wall before' },
    after: { content: 'wall after', exif: null },
    caption: 'North wall',
  });
  await confirmVersion(context.services, firstId);
  context.fakes.clock.timestamp = '2027-01-09T14:30:00+09:00';
  const secondId = await seedConfirmedVersion(context, docTypeId, { content: 'plan 2' });
  await seedPhotoPair(context, secondId, {
    before: { content: 'roof before' },
    after: { content: 'roof after' },
  });
  await addPhotosToRecord(context.services, [secondId]);
  await deleteDraft(context.services, await seedDraft(context, docTypeId));
  const draftId = await seedDraft(context, docTypeId, { content: 'plan 4' });
  await seedPhotoPair(context, draftId, { before: { content: 'door before' }, after: null });
  await seedConfirmedVersion(context, calculationsId, {
    fileName: 'エネルギー計算.xlsx',
    content: createWorkbook('<workbook/>'),
  });
  return { projectId, docTypeId, draftId };
}

export async function createArchiveBytes(
  { services, fakes }: TestContext,
  projectId: string,
  language: Language = 'en',
) {
  const { file } = await createProjectArchive(services, { projectId, language });
  const bytes = fakes.fileSystem.readFile(file.uri);
  await fakes.fileSystem.deleteFile(file.uri);
  return bytes;
}

/** Returns the phone that holds `seedArchiveProject`, its archive, and a second, empty phone. */
export async function createArchiveScenario() {
  const source = await createTestContext();
  const ids = await seedArchiveProject(source);
  const archive = await createArchiveBytes(source, ids.projectId);
  return { ...ids, source, archive, target: await createTestContext({ idSeed: 'target' }) };
}

/** Extracts `archive`, applies `edit` and zips the files again with deflate. */
export function editArchive(archive: Uint8Array, edit: (files: ZipFiles) => void) {
  const files = unzipSync(archive);
  edit(files);
  return zipSync(files);
}

/** Edits the project JSON and updates its hash in the manifest. */
export function editProjectJson(archive: Uint8Array, edit: (json: any) => void) {
  return editArchive(archive, (files) => {
    const oldHash = hashContent(files['data/project.json']);
    const json = JSON.parse(decodeText(files['data/project.json']));
    edit(json);
    files['data/project.json'] = strToU8(JSON.stringify(json));
    const manifest = decodeText(files['manifest-sha256.txt']);
    const newHash = hashContent(files['data/project.json']);
    files['manifest-sha256.txt'] = strToU8(manifest.replace(oldHash, newHash));
  });
}

export function pickArchives({ fakes }: TestContext, archives: Uint8Array[]) {
  return archives.map((content, index) =>
    fakes.documentPicker.createPickedFile({ fileName: `backup-${index + 1}.zip`, content }),
  );
}

export function inspectArchiveBytes(context: TestContext, ...archives: Uint8Array[]) {
  return inspectArchives(context.services, { pickedFiles: pickArchives(context, archives) });
}

/** Inspects and restores `archive`. Returns the invalid inspection or the result of the restore. */
export async function restoreArchiveBytes(
  context: TestContext,
  archive: Uint8Array,
  options?: ProgressOptions,
) {
  const [inspection] = await inspectArchiveBytes(context, archive);
  if (inspection.status === 'invalid') {
    return inspection;
  }
  const inspections = [inspection];
  return (await restoreArchives(context.services, { inspections, ...options }))[0];
}

export function readRows({ fakes }: TestContext, projectId: string) {
  return readProjectRows(fakes.database, projectId);
}

/** Returns the content of the file store by file name. */
export function readStoredFiles({ fakes: { fileSystem } }: TestContext) {
  const uris = fileSystem.listFileUris(fileSystem.getDocumentUri('store'));
  return Object.fromEntries(uris.map((uri) => [uri.split('/').at(-1), fileSystem.readFile(uri)]));
}

export function getUriOfContent({ fakes }: TestContext, content: string) {
  return getStoredFileUri(fakes.fileSystem, hashContent(content));
}

/** Lists the cached files except the photo derivatives. */
export function listTemporaryUris({ fakes: { fileSystem } }: TestContext) {
  const uris = fileSystem.listFileUris(fileSystem.getCacheUri());
  return uris.filter((uri) => !uri.includes('/derivatives/'));
}

/** Returns options that cancel the operation once its progress reaches `cancelFraction`. */
export function cancelAtProgress(cancelFraction: number): ProgressOptions {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress: (fraction) => fraction >= cancelFraction && controller.abort(),
  };
}
