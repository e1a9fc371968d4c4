import { File, type Directory } from 'expo-file-system';
import type { ExportedFile } from '../services/fileSharer';
import type { PickedDirectory } from '../services/pickers';
import { deleteIfExists, verifyFileSize } from './files';

/** Constant, so that it fits beside a 255-byte name and the next save replaces a leftover. */
const PARTIAL_FILE_NAME = 'energy-docs.partial';

/** iCloud Drive can list a file that is not downloaded as `.<name>.icloud`. */
const ICLOUD_PLACEHOLDER_PATTERN = /^\.(.+)\.icloud$/;

function listFileNames(directory: Directory): string[] {
  return directory
    .list()
    .map((entry) => entry.name.replace(ICLOUD_PLACEHOLDER_PATTERN, '$1').normalize('NFC'))
    .filter((fileName) => fileName !== PARTIAL_FILE_NAME);
}

/** A file that iCloud Drive has not downloaded does not exist under its own name. */
function getFileSize(directory: Directory, fileName: string): number | null {
  const file = new File(directory, fileName);
  return file.exists ? file.size : null;
}

async function saveFile(directory: Directory, file: ExportedFile): Promise<void> {
  const partialFile = new File(directory, PARTIAL_FILE_NAME);
  try {
    await new File(file.uri).copy(partialFile, { overwrite: true });
    verifyFileSize(partialFile, file.fileSize);
    // `rename` throws when the name is in use.
    partialFile.rename(file.fileName);
  } catch (error) {
    deleteIfExists(partialFile);
    throw error;
  }
}

/** The picker starts security-scoped access to `directory` and keeps it until the process ends. */
export function createIosDirectory(directory: Directory): PickedDirectory {
  return {
    name: directory.name,
    listFileNames: async () => listFileNames(directory),
    getFileSize: async (fileName) => getFileSize(directory, fileName),
    saveFile: (file) => saveFile(directory, file),
  };
}
