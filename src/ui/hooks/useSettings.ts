import { createContext } from 'react';
import type { Settings } from '../../domain/settings';
import { useRequiredContext } from './useRequiredContext';

type SettingsState = [settings: Settings, applySettings: (settings: Settings) => void];

export const SettingsContext = createContext<SettingsState | null>(null);

export function useSettings(): SettingsState {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}
