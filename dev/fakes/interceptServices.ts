import type { Database, SqlExecutor } from '../../src/services/database';
import type { FileSystem } from '../../src/services/fileSystem';
import type { DirectoryPicker } from '../../src/services/pickers';
import type { PlatformServices } from '../../src/services/services';

/** Runs before an operation. The operation fails when it rejects. */
export type Interceptor = (description: string) => Promise<void>;

const MAX_ARGUMENT_LENGTH = 400;

/** Returns a view of `service` in which each of `methodNames` first awaits `interceptor`. */
function interceptMethods<Service extends object>(
  interceptor: Interceptor,
  serviceName: string,
  service: Service,
  methodNames: readonly (keyof Service & string)[],
): Service {
  const overrides = methodNames.map((methodName) => [
    methodName,
    async (...parameters: unknown[]) => {
      const argument = typeof parameters[0] === 'string' ? parameters[0] : '';
      await interceptor(`${serviceName}.${methodName} ${argument.slice(0, MAX_ARGUMENT_LENGTH)}`);
      return (service[methodName] as (...parameters: unknown[]) => unknown)(...parameters);
    },
  ]);
  return Object.assign(Object.create(service), Object.fromEntries(overrides));
}

function interceptExecutor(interceptor: Interceptor, executor: SqlExecutor): SqlExecutor {
  const methodNames = ['execAsync', 'runAsync', 'getAllAsync', 'getFirstAsync'] as const;
  return interceptMethods(interceptor, 'database', executor, methodNames);
}

function interceptDatabase(interceptor: Interceptor, database: Database): Database {
  return {
    ...interceptExecutor(interceptor, database),
    withExclusiveTransactionAsync: (task) =>
      database.withExclusiveTransactionAsync(async (transaction) => {
        await task(interceptExecutor(interceptor, transaction));
        await interceptor('database.commit');
      }),
  };
}

function interceptFileSystem(interceptor: Interceptor, fileSystem: FileSystem): FileSystem {
  const intercepted = interceptMethods(interceptor, 'fileSystem', fileSystem, [
    'getFileSize',
    'getAvailableBytes',
    'createDirectory',
    'deleteDirectory',
    'deleteFile',
    'copyFile',
    'moveFile',
    'hashFile',
    'readBase64',
    'getImageSourceUri',
  ]);
  intercepted.openForReading = async (uri) => {
    await interceptor(`fileSystem.openForReading ${uri}`);
    const handle = await fileSystem.openForReading(uri);
    return interceptMethods(interceptor, 'fileSystem', handle, ['readBytes']);
  };
  intercepted.openForWriting = async (uri) => {
    await interceptor(`fileSystem.openForWriting ${uri}`);
    const handle = await fileSystem.openForWriting(uri);
    return interceptMethods(interceptor, 'fileSystem', handle, ['writeBytes']);
  };
  return intercepted;
}

function interceptDirectoryPicker(
  interceptor: Interceptor,
  picker: DirectoryPicker,
): DirectoryPicker {
  return {
    async pickDirectory() {
      await interceptor('directoryPicker.pickDirectory');
      const directory = await picker.pickDirectory();
      const methodNames = ['listFileNames', 'getFileSize', 'saveFile'] as const;
      return directory && interceptMethods(interceptor, 'directory', directory, methodNames);
    },
  };
}

/** Calls `interceptor` before every I/O operation of `services`. */
export function interceptServices(
  services: PlatformServices,
  interceptor: Interceptor,
): PlatformServices {
  const { documentPicker, photoPicker, fileSharer, imageProcessor, pdfPrinter } = services;
  return {
    ...services,
    async openDatabase() {
      await interceptor('database.open');
      return interceptDatabase(interceptor, await services.openDatabase());
    },
    fileSystem: interceptFileSystem(interceptor, services.fileSystem),
    directoryPicker: interceptDirectoryPicker(interceptor, services.directoryPicker),
    documentPicker: interceptMethods(interceptor, 'documentPicker', documentPicker, [
      'pickDocument',
      'pickDocuments',
    ]),
    photoPicker: interceptMethods(interceptor, 'photoPicker', photoPicker, [
      'pickPhoto',
      'getPendingPhoto',
    ]),
    fileSharer: interceptMethods(interceptor, 'fileSharer', fileSharer, ['openFile', 'shareFile']),
    imageProcessor: interceptMethods(interceptor, 'imageProcessor', imageProcessor, ['createJpeg']),
    pdfPrinter: interceptMethods(interceptor, 'pdfPrinter', pdfPrinter, ['printHtml']),
  };
}
