export type Language = 'en' | 'ja';

export interface Settings {
  language: Language | 'system';
  appearance: 'light' | 'dark' | 'system';
}

export const DEFAULT_SETTINGS: Settings = { language: 'system', appearance: 'system' };

/** `deviceLanguageCodes` lists the phone's languages, most preferred first. */
export function resolveLanguage(
  setting: Settings['language'],
  deviceLanguageCodes: readonly string[],
): Language {
  if (setting !== 'system') {
    return setting;
  }
  return deviceLanguageCodes.find((code) => code === 'en' || code === 'ja') ?? 'en';
}
