import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { resolveLanguage, type Language, type Settings } from '../../domain/settings';
import type { Device } from '../../services/device';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Android changes its language without restarting the app, so it is read again on each return. */
export function useResolvedLanguage(setting: Settings['language'], device: Device): Language {
  return useSyncExternalStore(subscribeToAppState, () =>
    resolveLanguage(setting, device.getLanguageCodes()),
  );
}
