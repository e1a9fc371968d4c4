import type { PlatformServices } from '../../src/services/services';
import {
  createSeededIdGenerator,
  FakeClock,
  FakeDevice,
  FakeFileSharer,
  FakeLogger,
} from './fakeDevice';
import { FakeDirectoryPicker, FakeDocumentPicker, FakePhotoPicker } from './fakePickers';
import { FakeImageProcessor, FakePdfPrinter } from './fakeRenderers';
import { FaultInjector } from './FaultInjector';
import { InMemoryDatabase } from './InMemoryDatabase';
import { InMemoryFileSystem } from './InMemoryFileSystem';
import { interceptServices } from './interceptServices';

/** The stand-ins themselves, for configuration and assertions. Direct calls bypass `faults`. */
export interface Fakes {
  database: InMemoryDatabase;
  fileSystem: InMemoryFileSystem;
  documentPicker: FakeDocumentPicker;
  photoPicker: FakePhotoPicker;
  directoryPicker: FakeDirectoryPicker;
  fileSharer: FakeFileSharer;
  imageProcessor: FakeImageProcessor;
  pdfPrinter: FakePdfPrinter;
  device: FakeDevice;
  clock: FakeClock;
  logger: FakeLogger;
  faults: FaultInjector;
}

/** One simulated phone. Starting the app on `platformServices` again simulates a restart. */
export interface FakePlatform {
  platformServices: PlatformServices;
  fakes: Fakes;
}

export interface FakePlatformOptions {
  /** Two phones with different seeds generate different IDs. */
  idSeed?: string;
  databaseBytes?: Uint8Array;
  /** Replaces stand-ins. The replacements are subject to `faults` too. */
  createOverrides?: (fakes: Fakes) => Partial<PlatformServices>;
}

export async function createFakePlatform(options: FakePlatformOptions = {}): Promise<FakePlatform> {
  const database = await InMemoryDatabase.open(options.databaseBytes);
  const fileSystem = new InMemoryFileSystem();
  const faults = new FaultInjector();
  const fakeServices = {
    fileSystem,
    documentPicker: new FakeDocumentPicker(fileSystem),
    photoPicker: new FakePhotoPicker(fileSystem),
    directoryPicker: new FakeDirectoryPicker(fileSystem),
    fileSharer: new FakeFileSharer(),
    imageProcessor: new FakeImageProcessor(fileSystem),
    pdfPrinter: new FakePdfPrinter(fileSystem),
    device: new FakeDevice(),
    clock: new FakeClock(),
    logger: new FakeLogger(),
  };
  const fakes: Fakes = { ...fakeServices, database, faults };
  const platformServices = interceptServices(
    {
      ...fakeServices,
      openDatabase: async () => database,
      generateId: createSeededIdGenerator(options.idSeed ?? 'default'),
      ...options.createOverrides?.(fakes),
    },
    (description) => faults.interceptOperation(description),
  );
  return { platformServices, fakes };
}
