import { FileMode, type Directory, type File } from 'expo-file-system';
import { StorageAccessFramework } from 'expo-file-system/legacy';
import { throwIfCancelled } from '../domain/progress';
import { deleteIfExists, prepareTemporaryFile } from './files';

// Operations on Android's Storage Access Framework that expo-file-system has no single call for.

/** The provider of internal storage, SD cards and USB drives. Its IDs are `<volume>:<path>`. */
const LOCAL_PROVIDER_PREFIX = 'content://com.android.externalstorage.documents/';

const COPY_CHUNK_BYTES = 2 * 1024 * 1024;

function getLocalDocumentName(uri: string): string {
  const documentId = decodeURIComponent(uri.split('/').findLast(Boolean) ?? '');
  const documentPath = documentId.slice(documentId.indexOf(':') + 1);
  return documentPath.slice(documentPath.lastIndexOf('/') + 1);
}

/** Empty for the root of a volume and for a provider whose IDs are opaque. */
export function getDirectoryName({ uri }: Directory): string {
  return uri.startsWith(LOCAL_PROVIDER_PREFIX) ? getLocalDocumentName(uri) : '';
}

/** Document URIs by name. A URI is null when the provider's IDs are opaque. */
export type DocumentListing = Map<string, string | null>;

export async function listDocuments(directory: Directory): Promise<DocumentListing> {
  if (directory.uri.startsWith(LOCAL_PROVIDER_PREFIX)) {
    // `Directory.list` would block the JS thread for one provider query per child.
    const uris = await StorageAccessFramework.readDirectoryAsync(directory.uri);
    return new Map(uris.map((uri) => [getLocalDocumentName(uri), uri]));
  }
  // Only `info` returns display names. It is synchronous and also measures every descendant.
  return new Map(directory.info().files?.map((name) => [name, null]));
}

/** No call finds a document by name, except that `move` replaces one and adopts the new URI. */
export async function deleteDocument(directory: Directory, fileName: string): Promise<void> {
  const emptyFile = prepareTemporaryFile(fileName);
  try {
    emptyFile.create({ overwrite: true });
    await emptyFile.move(directory, { overwrite: true });
  } finally {
    deleteIfExists(emptyFile);
  }
}

/** `File.copy` cannot do this: it deletes an existing `document` and then writes to its URI. */
export async function copyIntoDocument(
  source: File,
  document: File,
  signal?: AbortSignal,
): Promise<void> {
  const input = source.open(FileMode.ReadOnly);
  try {
    const output = document.open(FileMode.WriteOnly);
    try {
      let chunk = await input.readBytes(COPY_CHUNK_BYTES);
      while (chunk.length > 0) {
        throwIfCancelled(signal);
        await output.writeBytes(chunk);
        chunk = await input.readBytes(COPY_CHUNK_BYTES);
      }
    } finally {
      output.close();
    }
  } finally {
    input.close();
  }
}
