import { AppError, type ErrorCode } from '../domain/errors';
import type { PlatformServices } from '../services/services';

type StorageServices = Pick<PlatformServices, 'fileSystem' | 'logger'>;

/** Free space that a file write must leave, so that the database can still commit. */
const RESERVED_BYTES = 5 * 1024 * 1024;

/** Neither SQLite nor the file system gives a stable error code on both platforms. */
const STORAGE_FULL_PATTERN = /database or disk is full|ENOSPC|No space left on device/i;

export async function requireFreeSpace(
  services: StorageServices,
  requiredBytes: number,
): Promise<void> {
  const availableBytes = await services.fileSystem.getAvailableBytes();
  if (availableBytes < requiredBytes + RESERVED_BYTES) {
    throw new AppError(
      'storage_full',
      `availableBytes ${availableBytes} is below requiredBytes ${requiredBytes} plus RESERVED_BYTES ${RESERVED_BYTES}`,
    );
  }
}

/** iOS localizes its error text, so the free space decides when the text does not. */
async function isStorageFull(
  services: StorageServices,
  error: unknown,
  requiredBytes: number,
): Promise<boolean> {
  if (STORAGE_FULL_PATTERN.test(String(error))) {
    return true;
  }
  try {
    return (await services.fileSystem.getAvailableBytes()) < requiredBytes + RESERVED_BYTES;
  } catch (freeSpaceError) {
    services.logger.logError('getAvailableBytes failed', freeSpaceError);
    return false;
  }
}

/**
 * Runs `task`, and converts a native error to `storage_full` or otherwise to `fallbackCode`.
 * Pass `requiredBytes` when a failing `task` deletes its partial output, which frees space again.
 */
export async function translateStorageErrors<Result>(
  services: StorageServices,
  fallbackCode: ErrorCode,
  task: () => Promise<Result>,
  requiredBytes: number = 0,
): Promise<Result> {
  try {
    return await task();
  } catch (cause) {
    if (cause instanceof AppError) {
      throw cause;
    }
    const code = (await isStorageFull(services, cause, requiredBytes))
      ? 'storage_full'
      : fallbackCode;
    throw new AppError(code, String(cause), { cause });
  }
}

/**
 * Runs a cleanup whose failure must not change the outcome of the operation that it follows.
 * The failure is logged, and the cleanup at the next startup removes what is left.
 */
export async function attemptCleanup(
  services: StorageServices,
  cleanup: () => Promise<void>,
): Promise<void> {
  try {
    await cleanup();
  } catch (error) {
    services.logger.logError('cleanup failed', error);
  }
}
