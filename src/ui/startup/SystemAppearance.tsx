import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import type { PlatformServices } from '../../services/services';
import { useSettings } from '../hooks/useSettings';
import { useColors, useIsDark } from '../theme/ThemeProvider';

/** Applies the theme to what the system draws: status bar, keyboard, sheets and root view. */
export function SystemAppearance({
  platformServices,
}: {
  platformServices: PlatformServices;
}): ReactNode {
  const { device, logger } = platformServices;
  const [{ appearance }] = useSettings();
  const { background } = useColors();
  const isDark = useIsDark();

  useEffect(() => {
    device
      .setAppearance(appearance, background)
      .catch((error: unknown) => logger.logError('setAppearance failed', error));
  }, [device, logger, appearance, background]);

  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}
