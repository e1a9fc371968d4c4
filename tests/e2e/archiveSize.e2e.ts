import { execFileSync } from 'node:child_process';
import { createHash, randomBytes } from 'node:crypto';
import { open, rm } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { createProjectArchive } from '../../src/commands/backup/createProjectArchive';
import type { FileSystem, FileWriteHandle } from '../../src/services/fileSystem';
import { getStoredFileUri } from '../../src/storage/fileStore';
import { addDraft, addProject, restoreArchiveFile, startNodeApp } from '../support/archiveNodeApp';

const MEGABYTE = 1024 * 1024;

/** Returns the list to which the length of every later read is appended. */
function recordReadLengths(fileSystem: FileSystem) {
  const lengths: number[] = [];
  const openForReading = fileSystem.openForReading.bind(fileSystem);
  fileSystem.openForReading = async (uri) => {
    const handle = await openForReading(uri);
    return {
      close: handle.close,
      readBytes(offset, length) {
        lengths.push(length);
        return handle.readBytes(offset, length);
      },
    };
  };
  return lengths;
}

/** Skips chunks of zeros, so that an archive of several gigabytes needs almost no storage. */
async function openSparseFile(uri: string): Promise<FileWriteHandle> {
  const handle = await open(uri, 'w');
  let offset = 0;
  return {
    async writeBytes(bytes) {
      if (!Buffer.alloc(bytes.length).equals(bytes)) {
        await handle.write(bytes, 0, bytes.length, offset);
      }
      offset += bytes.length;
    },
    async close() {
      await handle.truncate(offset);
      await handle.close();
    },
  };
}

async function startApps() {
  const source = await startNodeApp(test.info().outputPath('source'));
  const target = await startNodeApp(test.info().outputPath('target'));
  const { projectId, docTypeIds } = await addProject(source, 'Tower', ['Drawings']);
  return { source, target, projectId, docTypeId: docTypeIds[0] };
}

test.afterEach(() => rm(test.info().outputPath(), { recursive: true }));

test('a 99 MB file is archived and restored in chunks of at most 1 MB', async () => {
  const { source, target, projectId, docTypeId } = await startApps();
  const content = randomBytes(99 * MEGABYTE);
  const sha256 = createHash('sha256').update(content).digest('hex');
  await addDraft(source, docTypeId, 'model.ifc', content);
  const readLengths = [source.fileSystem, target.fileSystem].map(recordReadLengths);

  const { file } = await createProjectArchive(source, { projectId, language: 'en' });
  await restoreArchiveFile(target, file.uri);

  expect(readLengths.map((lengths) => Math.max(...lengths))).toEqual([1_048_576, 262_144]);
  const storedPath = getStoredFileUri(target.fileSystem, sha256);
  expect(execFileSync('sha256sum', [storedPath], { encoding: 'utf8' }).slice(0, 64)).toBe(sha256);
});

test('an entry beyond 4 GB is readable by the app and by unzip', async () => {
  test.slow();
  const { source, target, projectId, docTypeId } = await startApps();
  const zeros = Buffer.alloc(100 * MEGABYTE);
  for (let versionIndex = 0; versionIndex < 41; versionIndex += 1) {
    await addDraft(source, docTypeId, 'model.ifc', zeros);
  }
  await addDraft(source, docTypeId, 'last.txt', 'last version');
  source.fileSystem.openForWriting = openSparseFile;

  const { file } = await createProjectArchive(source, { projectId, language: 'en' });

  expect(file.fileSize).toBeGreaterThan(2 ** 32);
  expect(await restoreArchiveFile(target, file.uri)).toMatchObject({ status: 'restored' });
  expect(execFileSync('unzip', ['-p', file.uri, '*last.txt']).toString()).toBe('last version');
});
