import { copyFile, readdir, rename, stat } from 'node:fs/promises';
import path from 'node:path';
import type { ExportedFile } from '../../src/services/fileSharer';
import type { PickedDirectory } from '../../src/services/pickers';

const PARTIAL_FILE_NAME = 'saving.partial';

export class NodeDirectory implements PickedDirectory {
  readonly name: string;
  readonly directoryPath: string;

  constructor(directoryPath: string) {
    this.name = path.basename(directoryPath);
    this.directoryPath = directoryPath;
  }

  async listFileNames(): Promise<string[]> {
    return (await readdir(this.directoryPath)).filter((name) => name !== PARTIAL_FILE_NAME);
  }

  async getFileSize(fileName: string): Promise<number> {
    return (await stat(path.join(this.directoryPath, fileName))).size;
  }

  async saveFile({ uri, fileName }: ExportedFile): Promise<void> {
    if ((await this.listFileNames()).includes(fileName)) {
      throw new Error(`EEXIST: fileName ${fileName} exists`);
    }
    const partialPath = path.join(this.directoryPath, PARTIAL_FILE_NAME);
    await copyFile(uri, partialPath);
    await rename(partialPath, path.join(this.directoryPath, fileName));
  }
}
