import type { Timestamp } from '../domain/timestamp';

export interface Clock {
  getTimestamp(): Timestamp;
}

export interface Logger {
  /** Reports a failure that the user is not shown in full. Nothing leaves the device. */
  logError(message: string, error: unknown): void;
}

export interface Device {
  readonly appVersion: string;
  /** ISO 639 codes, most preferred first. */
  getLanguageCodes(): string[];
  copyText(text: string): Promise<void>;
  playSuccessHaptic(): Promise<void>;
  openAppSettings(): Promise<void>;
  hideSplashScreen(): Promise<void>;
  /** Keeps the screen on, so that the system does not suspend a long operation. */
  setKeepAwake(isEnabled: boolean): Promise<void>;
  /** Applies the appearance setting to the keyboard, system sheets and the root view. */
  setAppearance(appearance: 'light' | 'dark' | 'system', backgroundColor: string): Promise<void>;
}
