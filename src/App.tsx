import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DEFAULT_SETTINGS } from './domain/settings';
import type { PlatformServices } from './services/services';
import { LanguageContext } from './ui/hooks/useMessages';
import { SettingsContext } from './ui/hooks/useSettings';
import { Startup } from './ui/startup/Startup';
import { SystemAppearance } from './ui/startup/SystemAppearance';
import { useResolvedLanguage } from './ui/startup/useResolvedLanguage';
import { ThemeProvider } from './ui/theme/ThemeProvider';

/** The whole app. The entry point decides whether `platformServices` are real or stand-ins. */
export function App({ platformServices }: { platformServices: PlatformServices }): ReactNode {
  const settingsState = useState(DEFAULT_SETTINGS);
  const [settings] = settingsState;
  const language = useResolvedLanguage(settings.language, platformServices.device);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <SettingsContext value={settingsState}>
            <LanguageContext value={language}>
              <ThemeProvider appearance={settings.appearance}>
                <SystemAppearance platformServices={platformServices} />
                <Startup platformServices={platformServices} />
              </ThemeProvider>
            </LanguageContext>
          </SettingsContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
