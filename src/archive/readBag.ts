import { AppError } from '../domain/errors';
import { groupBy } from '../domain/groupBy';
import { MAX_FILE_BYTES } from '../domain/limits';
import { listReferencedFiles } from '../domain/projectRows';
import type { StoredFile } from '../domain/storedFile';
import { mapInTimeSlices } from '../domain/timeSlices';
import { ArchiveEntryError } from './archiveErrors';
import {
  MANIFEST_PATH,
  MAX_TEXT_FILE_BYTES,
  parseManifest,
  PROJECT_JSON_PATH,
  type BytesHasher,
  type ManifestEntry,
} from './bagFiles';
import { identifyProjectJson, parseProjectJson, type ProjectArchive } from './projectJson';
import { validateProjectRows } from './validateProjectRows';
import { normalizePath, type ZipEntry } from './zip/readZip';

/** An absolute path, a drive letter or a `..` component. */
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

/** What remains of a character that was written in, or lost to, another encoding. */
const GARBLED_NAME_PATTERN = /[\uFFFD?]/;

/** A file of the project, with the hash that its content must have. */
export type ArchivedFile = ZipEntry & StoredFile;

export interface Bag extends ProjectArchive {
  /** The SHA-256 of the project JSON. */
  contentDigest: string;
  /** One entry for each referenced hash that is not recorded as missing. Not yet hashed. */
  files: ArchivedFile[];
}

/** Keyed by the path relative to the root of the bag. */
type BagEntries = Map<string, ZipEntry>;

function requireSafePath(path: string): void {
  if (UNSAFE_PATH_PATTERN.test(path)) {
    throw new ArchiveEntryError('archive_unsafe_path', path, 'the path leaves the bag');
  }
}

function requireMaxSize({ path, fileSize }: ZipEntry, maxBytes: number): void {
  if (fileSize > maxBytes) {
    const message = `fileSize ${fileSize} exceeds maxBytes ${maxBytes}`;
    throw new ArchiveEntryError('archive_entry_too_large', path, message);
  }
}

/** Finds the bag at any depth, because zipping an extracted bag again adds directories. */
function selectBagEntries(zipEntries: readonly ZipEntry[]): BagEntries {
  const roots = zipEntries
    .filter(({ path }) => `/${path}`.endsWith(`/${PROJECT_JSON_PATH}`))
    .map(({ path }) => path.slice(0, -PROJECT_JSON_PATH.length));
  const [root] = roots;
  if (root === undefined) {
    throw new AppError('archive_unrelated', `the ZIP has no entry ${PROJECT_JSON_PATH}`);
  }
  zipEntries.forEach(({ path }) => requireSafePath(path));
  if (roots.length > 1) {
    throw new AppError('archive_unsupported_zip', `the ZIP has ${roots.length} bags, expected 1`);
  }
  return new Map(
    zipEntries
      .filter(({ path }) => path.startsWith(root))
      .map((entry) => [entry.path.slice(root.length), entry]),
  );
}

async function readTextFileBytes(entries: BagEntries, path: string): Promise<Uint8Array> {
  const entry = entries.get(path);
  if (entry === undefined) {
    throw new ArchiveEntryError('archive_entry_missing', path, 'the ZIP has no such entry');
  }
  requireMaxSize(entry, MAX_TEXT_FILE_BYTES);
  const bytes = new Uint8Array(entry.fileSize);
  let offset = 0;
  await entry.extract(async (chunk) => {
    bytes.set(chunk, offset);
    offset += chunk.length;
  });
  return bytes;
}

async function readManifest(entries: BagEntries): Promise<ManifestEntry[]> {
  const text = new TextDecoder().decode(await readTextFileBytes(entries, MANIFEST_PATH));
  return mapInTimeSlices(parseManifest(text), (entry) => {
    const path = normalizePath(entry.path);
    requireSafePath(path);
    return { ...entry, path };
  });
}

/** `copies` are the manifest's lines for `file`; several versions can have the same content. */
function locateFile(
  entries: BagEntries,
  copies: readonly ManifestEntry[],
  file: StoredFile,
): ArchivedFile {
  const [entry] = copies.flatMap(({ path }) => entries.get(path) ?? []);
  if (entry === undefined) {
    const hasGarbledName = [...entries.keys()].some((path) => GARBLED_NAME_PATTERN.test(path));
    throw new ArchiveEntryError(
      hasGarbledName ? 'archive_names_not_utf8' : 'archive_entry_missing',
      copies[0]?.path ?? MANIFEST_PATH,
      `the bag has no file for sha256 ${file.sha256}`,
    );
  }
  requireMaxSize(entry, MAX_FILE_BYTES);
  if (entry.fileSize !== file.fileSize) {
    const message = `fileSize is ${entry.fileSize}, expected ${file.fileSize}`;
    throw new ArchiveEntryError('archive_hash_mismatch', entry.path, message);
  }
  return { ...entry, sha256: file.sha256 };
}

/** Reads and validates everything in a project archive except the content of `files`. */
export async function readBag(
  zipEntries: readonly ZipEntry[],
  hashBytes: BytesHasher,
): Promise<Bag> {
  const entries = selectBagEntries(zipEntries);
  const jsonBytes = await readTextFileBytes(entries, PROJECT_JSON_PATH);
  const json = identifyProjectJson(new TextDecoder().decode(jsonBytes));
  if (json === null && !entries.has(MANIFEST_PATH)) {
    throw new AppError('archive_unrelated', `${PROJECT_JSON_PATH} has another format`);
  }
  const manifest = await readManifest(entries);
  const contentDigest = await hashBytes(jsonBytes);
  const expectedDigest = manifest.find(({ path }) => path === PROJECT_JSON_PATH)?.sha256;
  if (expectedDigest === undefined) {
    const message = `no line has the path ${PROJECT_JSON_PATH}`;
    throw new ArchiveEntryError('archive_invalid_data', MANIFEST_PATH, message);
  }
  if (contentDigest !== expectedDigest) {
    const message = `sha256 is ${contentDigest}, expected ${expectedDigest}`;
    throw new ArchiveEntryError('archive_hash_mismatch', PROJECT_JSON_PATH, message);
  }
  const { rows, missingHashes } = await parseProjectJson(json);
  await validateProjectRows(rows);
  const copiesByHash = groupBy(manifest, (entry) => entry.sha256);
  const files = listReferencedFiles(rows)
    .filter((file) => !missingHashes.has(file.sha256))
    .map((file) => locateFile(entries, copiesByHash.get(file.sha256) ?? [], file));
  return { rows, missingHashes, contentDigest, files };
}
