import type { Language } from '../domain/settings';
import { ArchiveEntryError } from './archiveErrors';
import {
  formatManifest,
  MANIFEST_PATH,
  MAX_TEXT_FILE_BYTES,
  PROJECT_JSON_PATH,
  type BytesHasher,
  type ManifestEntry,
} from './bagFiles';
import { sumFileSizes } from './fileSizes';
import { listPayloadFiles } from './payloadFiles';
import { serializeProjectJson, type ProjectArchive } from './projectJson';
import { formatPhotoRegister, formatReadme, formatVersionRegister } from './readableFiles';
import { validateProjectRows } from './validateProjectRows';
import type { ZipSource } from './zip/writeZip';

const BAG_DECLARATION = 'BagIt-Version: 1.0\nTag-File-Character-Encoding: UTF-8\n';

interface BagOptions {
  language: Language;
  hashBytes: BytesHasher;
  getFileUri: (sha256: string) => string;
}

/** `Bagging-Date` is omitted, so that an unchanged project gives the same bytes on any day. */
function formatBagInfo(projectId: string, payload: readonly ZipSource[]): string {
  const payloadOxum = `${sumFileSizes(payload)}.${payload.length}`;
  return `External-Identifier: ${projectId}\nPayload-Oxum: ${payloadOxum}\n`;
}

/** Lists the files of a BagIt 1.0 bag. It rejects content that a restore would reject. */
export async function createBag(
  archive: ProjectArchive,
  { language, hashBytes, getFileUri }: BagOptions,
): Promise<ZipSource[]> {
  async function createTextFile(path: string, text: string): Promise<ZipSource & ManifestEntry> {
    const bytes = new TextEncoder().encode(text);
    if (bytes.length > MAX_TEXT_FILE_BYTES) {
      const message = `fileSize ${bytes.length} exceeds MAX_TEXT_FILE_BYTES ${MAX_TEXT_FILE_BYTES}`;
      throw new ArchiveEntryError('archive_too_large', path, message);
    }
    return { path, bytes, fileSize: bytes.length, sha256: await hashBytes(bytes) };
  }

  const { rows, missingHashes } = archive;
  await validateProjectRows(rows);
  const { documents, photos } = await listPayloadFiles(rows, language);
  const files = [...documents, ...photos];
  const missingFiles = files.filter((file) => missingHashes.has(file.sha256));
  const versionRegister = await formatVersionRegister(archive, documents, language);
  const photoRegister = await formatPhotoRegister(archive, photos, language);
  const payload = [
    await createTextFile(PROJECT_JSON_PATH, await serializeProjectJson(archive)),
    await createTextFile('data/register.csv', versionRegister),
    await createTextFile('data/photos.csv', photoRegister),
    ...files
      .filter((file) => !missingHashes.has(file.sha256))
      .map(({ path, fileSize, sha256 }) => ({ path, fileSize, sha256, uri: getFileUri(sha256) })),
  ];
  const tagFiles = [
    await createTextFile('bagit.txt', BAG_DECLARATION),
    await createTextFile('bag-info.txt', formatBagInfo(rows.project.id, payload)),
    await createTextFile('README.txt', formatReadme(archive, missingFiles, language)),
    await createTextFile(MANIFEST_PATH, formatManifest(payload)),
  ];
  const tagManifest = await createTextFile('tagmanifest-sha256.txt', formatManifest(tagFiles));
  return [...tagFiles, tagManifest, ...payload];
}
