import { useEffect, type ReactNode } from 'react';
import type { PlatformServices } from '../../services/services';
import { SystemBars } from '../components/SystemBars';
import { useSettings } from '../hooks/useSettings';
import { useColors } from '../theme/ThemeProvider';

/** Applies the theme to what the system draws: bars, keyboard, sheets and root view. */
export function SystemAppearance({
  platformServices,
}: {
  platformServices: PlatformServices;
}): ReactNode {
  const { device, logger } = platformServices;
  const [{ appearance }] = useSettings();
  const { background } = useColors();

  useEffect(() => {
    device
      .setAppearance(appearance, background)
      .catch((error: unknown) => logger.logError('setAppearance failed', error));
  }, [device, logger, appearance, background]);

  return <SystemBars />;
}
