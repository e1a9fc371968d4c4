import { z } from 'zod';
import { AppError } from './errors';
import { sha256Schema } from './hash';
import { MAX_FILE_BYTES } from './limits';

export const storedFileSchema = z.object({
  sha256: sha256Schema,
  fileSize: z.int().min(1).max(MAX_FILE_BYTES),
});

/** The identity of a file in the content-addressed store. Its path derives from `sha256`. */
export type StoredFile = z.infer<typeof storedFileSchema>;

/** A hashed copy in the cache directory that no row references yet. */
export interface StagedFile extends StoredFile {
  stagedUri: string;
}

export function validateMaxFileSize(fileSize: number): void {
  if (fileSize > MAX_FILE_BYTES) {
    throw new AppError(
      'file_too_large',
      `fileSize ${fileSize} exceeds MAX_FILE_BYTES ${MAX_FILE_BYTES}`,
    );
  }
}

export function validateFileSize(fileSize: number): void {
  if (fileSize === 0) {
    throw new AppError('file_empty', 'fileSize is 0');
  }
  validateMaxFileSize(fileSize);
}
