import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Timestamp } from '../../src/domain/timestamp';
import type { Clock, Device, Logger } from '../../src/services/device';
import type { ExportedFile, FileSharer } from '../../src/services/fileSharer';

/** Stands still until `timestamp` is assigned. */
export class FakeClock implements Clock {
  timestamp: Timestamp = '2027-01-08T09:41:00+09:00';

  getTimestamp(): Timestamp {
    return this.timestamp;
  }
}

export class FakeLogger implements Logger {
  readonly entries: { message: string; error: unknown }[] = [];

  logError(message: string, error: unknown): void {
    this.entries.push({ message, error });
  }
}

export class FakeDevice implements Device {
  readonly appVersion = '1.0.0';
  languageCodes = ['en'];
  clipboardText = '';
  hapticCount = 0;
  settingsLaunchCount = 0;
  isSplashScreenVisible = true;
  isKeepAwakeEnabled = false;
  appearance = 'system';

  getLanguageCodes(): string[] {
    return this.languageCodes;
  }

  async copyText(text: string): Promise<void> {
    this.clipboardText = text;
  }

  async playSuccessHaptic(): Promise<void> {
    this.hapticCount += 1;
  }

  async openAppSettings(): Promise<void> {
    this.settingsLaunchCount += 1;
  }

  async hideSplashScreen(): Promise<void> {
    this.isSplashScreenVisible = false;
  }

  async setKeepAwake(isEnabled: boolean): Promise<void> {
    this.isKeepAwakeEnabled = isEnabled;
  }

  async setAppearance(appearance: string): Promise<void> {
    this.appearance = appearance;
  }
}

export class FakeFileSharer implements FileSharer {
  readonly openedFiles: ExportedFile[] = [];
  readonly sharedFiles: ExportedFile[] = [];

  async openFile(file: ExportedFile): Promise<void> {
    this.openedFiles.push(file);
  }

  async shareFile(file: ExportedFile): Promise<void> {
    this.sharedFiles.push(file);
  }
}

/** Returns a generator of version 4 UUIDs whose sequence depends only on `seed`. */
export function createSeededIdGenerator(seed: string): () => string {
  let idCount = 0;
  return () => {
    idCount += 1;
    const digits = bytesToHex(sha256(utf8ToBytes(`${seed}:${idCount}`)));
    return digits.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
  };
}
