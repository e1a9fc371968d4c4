import { createTimestamp } from '../../../src/domain/timestamp';
import type { Clock, Device } from '../../../src/services/device';
import type { FileSystem } from '../../../src/services/fileSystem';
import type { PlatformServices } from '../../../src/services/services';
import type { Fakes } from '../../fakes/createFakePlatform';
import type { InMemoryFileSystem } from '../../fakes/InMemoryFileSystem';
import type { PreviewOptions } from '../previewOptions';
import { createBrowserDirectoryPicker, createBrowserFileSharer } from './fileOutput';
import { createCanvasImageProcessor, getImageUrl } from './images';
import { createBrowserDocumentPicker, createBrowserPhotoPicker } from './pickers';

const systemClock: Clock = {
  getTimestamp: () => createTimestamp(Date.now(), -new Date().getTimezoneOffset()),
};

function createBrowserFileSystem(fileSystem: InMemoryFileSystem): FileSystem {
  const browserFileSystem: FileSystem = Object.create(fileSystem);
  browserFileSystem.getImageSourceUri = async (uri) => getImageUrl(fileSystem.readFile(uri));
  return browserFileSystem;
}

function createBrowserDevice(fakeDevice: Device): Device {
  return {
    appVersion: fakeDevice.appVersion,
    getLanguageCodes: () => fakeDevice.getLanguageCodes(),
    playSuccessHaptic: () => fakeDevice.playSuccessHaptic(),
    openAppSettings: () => fakeDevice.openAppSettings(),
    hideSplashScreen: () => fakeDevice.hideSplashScreen(),
    setKeepAwake: (isEnabled) => fakeDevice.setKeepAwake(isEnabled),
    setAppearance: (appearance, color) => fakeDevice.setAppearance(appearance, color),
    async copyText(text) {
      await fakeDevice.copyText(text);
      await navigator.clipboard.writeText(text);
    },
  };
}

/** Connects `fakes` to the browser's file dialog, canvas, downloads, clipboard and console. */
export function createBrowserServices(
  fakes: Fakes,
  options: PreviewOptions,
): Partial<PlatformServices> {
  return {
    fileSystem: createBrowserFileSystem(fakes.fileSystem),
    documentPicker: createBrowserDocumentPicker(fakes.documentPicker),
    photoPicker: createBrowserPhotoPicker(fakes.photoPicker),
    directoryPicker: createBrowserDirectoryPicker(fakes),
    fileSharer: createBrowserFileSharer(fakes),
    imageProcessor: createCanvasImageProcessor(fakes.fileSystem),
    device: createBrowserDevice(fakes.device),
    clock: options.clock === 'fixed' ? fakes.clock : systemClock,
    logger: {
      // The app has handled these failures; scripts treat console.error as an unhandled one.
      logError(message, error) {
        fakes.logger.logError(message, error);
        console.warn(message, error);
      },
    },
  };
}
