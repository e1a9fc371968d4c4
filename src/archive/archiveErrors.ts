import { AppError, type ErrorCode } from '../domain/errors';

/** A failure that one entry of an archive causes. */
export class ArchiveEntryError extends AppError {
  readonly entryPath: string;

  constructor(code: ErrorCode, entryPath: string, message: string, options?: ErrorOptions) {
    super(code, `entry ${entryPath}: ${message}`, options);
    this.entryPath = entryPath;
  }
}

export function getEntryPath(error: unknown): string | null {
  return error instanceof ArchiveEntryError ? error.entryPath : null;
}
