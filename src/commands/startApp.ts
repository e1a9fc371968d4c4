import { Mutex } from 'async-mutex';
import { migrateDatabase } from '../database/migrateDatabase';
import { findPendingPhotoPair } from '../database/pendingPhotoPair';
import { serializeStatements } from '../database/serializeStatements';
import { getSettings } from '../database/settings';
import type { PendingPhotoPair } from '../domain/photoPair';
import type { Settings } from '../domain/settings';
import type { PlatformServices, Services } from '../services/services';
import { attemptCleanup, translateStorageErrors } from '../storage/storageErrors';
import { deleteAllTemporaryFiles } from '../storage/temporaryFiles';
import { deleteUnreferencedFiles } from './support/deleteUnreferencedFiles';

export interface StartupResult {
  services: Services;
  settings: Settings;
  /** The photo form that was open when the previous process ended. */
  pendingPhotoPair: PendingPhotoPair | null;
}

/** Opens and migrates the database, and removes what an earlier process left unfinished. */
export async function startApp(platformServices: PlatformServices): Promise<StartupResult> {
  const { openDatabase, ...sharedServices } = platformServices;
  // Deleting these first can free the space that opening the database needs.
  await attemptCleanup(platformServices, () =>
    deleteAllTemporaryFiles(platformServices.fileSystem),
  );
  return translateStorageErrors(platformServices, 'database_unreadable', async () => {
    const database = serializeStatements(await openDatabase());
    await migrateDatabase(database);
    const services: Services = {
      ...sharedServices,
      database,
      writeQueue: new Mutex(),
      imageQueue: new Mutex(),
      pdfQueue: new Mutex(),
    };
    await attemptCleanup(services, () =>
      services.writeQueue.runExclusive(() => deleteUnreferencedFiles(services)),
    );
    return {
      services,
      settings: await getSettings(database),
      pendingPhotoPair: await findPendingPhotoPair(database),
    };
  });
}
