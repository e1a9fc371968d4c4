import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { File, type Directory } from 'expo-file-system';
import type { ExportedFile } from '../services/fileSharer';
import type { PickedDirectory } from '../services/pickers';
import { getMimeType, verifyFileSize } from './files';
import {
  copyIntoDocument,
  deleteDocument,
  getDirectoryName,
  listDocuments,
  type DocumentListing,
} from './storageAccess';

const MARKER_NAME_PATTERN = /^incomplete-[0-9a-f]{16}\.partial$/;

/** Derived from a digest, because `fileName` may already have the maximum length. */
async function getMarkerName(fileName: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, fileName);
  return `incomplete-${digest.slice(0, 16)}.partial`;
}

async function listCompleteNames(documentNames: string[]): Promise<string[]> {
  const markerNames = new Set(documentNames.filter((name) => MARKER_NAME_PATTERN.test(name)));
  if (markerNames.size === 0) {
    return documentNames;
  }
  const completeNames: string[] = [];
  for (const name of documentNames) {
    if (!markerNames.has(name) && !markerNames.has(await getMarkerName(name))) {
      completeNames.push(name);
    }
  }
  return completeNames;
}

/** Deletes what an interrupted save of `fileName` left, and throws if a complete file has the name. */
async function ensureNameIsUnused(
  directory: Directory,
  fileName: string,
  markerName: string,
): Promise<void> {
  const listing = await listDocuments(directory);
  if (listing.has(markerName)) {
    await deleteDocument(directory, fileName);
    await deleteDocument(directory, markerName);
  } else if (listing.has(fileName)) {
    throw new Error(`fileName ${fileName} exists in the picked directory`);
  }
}

async function saveFile(
  directory: Directory,
  file: ExportedFile,
  signal?: AbortSignal,
): Promise<void> {
  const markerName = await getMarkerName(file.fileName);
  await ensureNameIsUnused(directory, file.fileName, markerName);
  // A provider appends an extension unless the MIME type matches the one in the name.
  const marker = directory.createFile(markerName, getMimeType(markerName));
  let document: File | undefined;
  try {
    document = directory.createFile(file.fileName, getMimeType(file.fileName));
    await copyIntoDocument(new File(file.uri), document, signal);
    verifyFileSize(document, file.fileSize);
  } catch (error) {
    // If the partial document cannot be deleted, its marker must stay.
    document?.delete();
    marker.delete();
    throw error;
  }
  marker.delete();
}

/**
 * expo-file-system cannot rename a Storage Access Framework document, so a file is written under
 * its final name, and an empty marker file beside it declares it incomplete until it is verified.
 */
export function createAndroidDirectory(directory: Directory): PickedDirectory {
  let latestListing: DocumentListing = new Map();
  return {
    name: getDirectoryName(directory),
    async listFileNames() {
      latestListing = await listDocuments(directory);
      return listCompleteNames([...latestListing.keys()]);
    },
    async getFileSize(fileName) {
      const uri = latestListing.get(fileName);
      return uri ? new File(uri).size : null;
    },
    saveFile: (file, signal) => saveFile(directory, file, signal),
  };
}
