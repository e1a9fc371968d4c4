import { Directory, File, Paths } from 'expo-file-system';
import type { FileSystem } from '../services/fileSystem';
import { openForReading, openForWriting } from './fileHandles';
import { deleteIfExists } from './files';

export const fileSystem: FileSystem = {
  getDocumentUri: (...segments) => Paths.join(Paths.document, ...segments),
  getCacheUri: (...segments) => Paths.join(Paths.cache, ...segments),

  async getFileSize(uri) {
    const file = new File(uri);
    // `size` is 0 for a missing file.
    return file.exists ? file.size : null;
  },

  getAvailableBytes: async () => Paths.availableDiskSpace,

  createDirectory: async (uri) =>
    new Directory(uri).create({ intermediates: true, idempotent: true }),

  deleteDirectory: async (uri) => deleteIfExists(new Directory(uri)),
  deleteFile: async (uri) => deleteIfExists(new File(uri)),

  copyFile: async (sourceUri, destinationUri) =>
    new File(sourceUri).copy(new File(destinationUri), { overwrite: true }),

  moveFile: async (sourceUri, destinationUri) =>
    new File(sourceUri).move(new File(destinationUri), { overwrite: true }),

  hashFile: async (uri) => new File(uri).digest('SHA-256'),
  readBase64: async (uri) => new File(uri).base64(),

  // Glide and SDWebImage select the decoder by content, so the `.bin` extension is harmless.
  getImageSourceUri: async (uri) => uri,

  openForReading,
  openForWriting,
};
