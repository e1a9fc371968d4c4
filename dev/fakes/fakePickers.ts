import type { ExifTags } from '../../src/domain/captureTime';
import { AppError } from '../../src/domain/errors';
import type { ExportedFile } from '../../src/services/fileSharer';
import type {
  DirectoryPicker,
  DocumentPicker,
  PhotoPicker,
  PhotoSource,
  PickedDirectory,
  PickedFile,
  PickedPhoto,
} from '../../src/services/pickers';
import type { InMemoryFileSystem } from './InMemoryFileSystem';

export interface FakeFile {
  fileName: string;
  content: Uint8Array | string;
  /** The size that the provider reports; by default, the real one. */
  reportedSize?: number | null;
}

export interface FakePhoto extends FakeFile {
  mimeType?: string;
  exif?: ExifTags | null;
}

function writePickedFile(
  fileSystem: InMemoryFileSystem,
  { fileName, content, reportedSize }: FakeFile,
  uri: string,
): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  fileSystem.files.set(uri, bytes);
  const fileSize = reportedSize === undefined ? bytes.length : reportedSize;
  return { uri, fileName, fileSize, isTemporaryCopy: uri.startsWith('file:') };
}

/** Returns the queued selections in order. With an empty queue it behaves as a cancelled picker. */
export class FakeDocumentPicker implements DocumentPicker {
  launchCount = 0;
  /** True models iOS, which hands over a copy; false models Android's provider URI. */
  returnsTemporaryCopies = false;
  private fileCount = 0;
  private readonly selections: FakeFile[][] = [];
  private readonly fileSystem: InMemoryFileSystem;

  constructor(fileSystem: InMemoryFileSystem) {
    this.fileSystem = fileSystem;
  }

  /** Queues one selection that consists of `files`. */
  enqueueSelection(...files: FakeFile[]): void {
    this.selections.push(files);
  }

  createPickedFile(file: FakeFile): PickedFile {
    this.fileCount += 1;
    const uri = this.returnsTemporaryCopies
      ? this.fileSystem.getCacheUri('DocumentPicker', String(this.fileCount))
      : `content://documents/${this.fileCount}`;
    return writePickedFile(this.fileSystem, file, uri);
  }

  async pickDocument(): Promise<PickedFile | null> {
    return (await this.pickDocuments())[0] ?? null;
  }

  async pickDocuments(): Promise<PickedFile[]> {
    this.launchCount += 1;
    return (this.selections.shift() ?? []).map((file) => this.createPickedFile(file));
  }
}

/** Returns the queued photos in order. With an empty queue it behaves as a cancelled picker. */
export class FakePhotoPicker implements PhotoPicker {
  readonly deniedSources = new Set<PhotoSource>();
  /** The result that Android delivers after it has recreated the activity. */
  pendingPhoto: FakePhoto | null = null;
  private photoCount = 0;
  private readonly photos: FakePhoto[] = [];
  private readonly fileSystem: InMemoryFileSystem;

  constructor(fileSystem: InMemoryFileSystem) {
    this.fileSystem = fileSystem;
  }

  enqueuePhoto(photo: FakePhoto): void {
    this.photos.push(photo);
  }

  createPickedPhoto(photo: FakePhoto): PickedPhoto {
    this.photoCount += 1;
    const uri = this.fileSystem.getCacheUri('ImagePicker', String(this.photoCount));
    const { mimeType = 'image/jpeg', exif = null } = photo;
    return { ...writePickedFile(this.fileSystem, photo, uri), mimeType, exif };
  }

  async pickPhoto(source: PhotoSource): Promise<PickedPhoto | null> {
    if (this.deniedSources.has(source)) {
      throw new AppError(`${source}_denied`, `permission for source ${source} is denied`);
    }
    const photo = this.photos.shift();
    return photo ? this.createPickedPhoto(photo) : null;
  }

  async getPendingPhoto(): Promise<PickedPhoto | null> {
    const photo = this.pendingPhoto;
    this.pendingPhoto = null;
    return photo && this.createPickedPhoto(photo);
  }
}

/** Always picks the same directory, whose content is `savedFiles`. */
export class FakeDirectoryPicker implements DirectoryPicker {
  readonly savedFiles = new Map<string, Uint8Array>();
  isCancelled = false;
  private readonly fileSystem: InMemoryFileSystem;

  constructor(fileSystem: InMemoryFileSystem) {
    this.fileSystem = fileSystem;
  }

  async pickDirectory(): Promise<PickedDirectory | null> {
    if (this.isCancelled) {
      return null;
    }
    return {
      name: 'Documents',
      listFileNames: async () => [...this.savedFiles.keys()],
      getFileSize: async (fileName) => this.savedFiles.get(fileName)?.length ?? null,
      saveFile: async (file) => this.saveFile(file),
    };
  }

  private saveFile({ uri, fileName }: ExportedFile): void {
    if (this.savedFiles.has(fileName)) {
      throw new Error(`EEXIST: fileName ${fileName} exists`);
    }
    this.savedFiles.set(fileName, this.fileSystem.readFile(uri));
  }
}
