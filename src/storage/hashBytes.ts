import { closeAfter } from '../services/closeAfter';
import type { Services } from '../services/services';
import { runWithTemporaryFile } from './runWithTemporaryFile';

/** Hashes `bytes` through a temporary file, because `hashFile` runs outside the JS thread. */
export function hashBytes(services: Services, bytes: Uint8Array): Promise<string> {
  const { fileSystem } = services;
  return runWithTemporaryFile(services, async (uri) => {
    await closeAfter(fileSystem.openForWriting(uri), (handle) => handle.writeBytes(bytes));
    return fileSystem.hashFile(uri);
  });
}
