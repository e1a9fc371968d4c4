import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { startApp, type StartupResult } from '../../commands/startApp';
import type { PlatformServices } from '../../services/services';
import { ErrorState } from '../components/ErrorState';
import { ScreenFrame } from '../components/Screen';
import { ServicesContext } from '../hooks/useServices';
import { useSettings } from '../hooks/useSettings';
import { AppNavigator } from '../navigation/AppNavigator';
import { createQueryClient } from './createQueryClient';
import { ErrorBoundary } from './ErrorBoundary';
import { SplashScreen } from './SplashScreen';

type StartupState =
  | { status: 'starting' }
  | { status: 'started'; result: StartupResult }
  | { status: 'failed'; error: unknown };

function StartedApp({ services, pendingPhotoPair }: StartupResult): ReactNode {
  const [queryClient] = useState(() => createQueryClient(services.logger));
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <AppNavigator pendingPair={pendingPhotoPair} />
      </QueryClientProvider>
    </ServicesContext>
  );
}

/** Opens the database and then shows the app. A startup or rendering error offers a restart. */
export function Startup({ platformServices }: { platformServices: PlatformServices }): ReactNode {
  const { device, logger } = platformServices;
  const [, applySettings] = useSettings();
  const [state, setState] = useState<StartupState>({ status: 'starting' });

  useEffect(() => {
    if (state.status === 'starting') {
      startApp(platformServices).then(
        (result) => {
          applySettings(result.settings);
          setState({ status: 'started', result });
        },
        (error: unknown) => {
          logger.logError('startApp failed', error);
          setState({ status: 'failed', error });
        },
      );
    } else {
      device
        .hideSplashScreen()
        .catch((error: unknown) => logger.logError('hideSplashScreen failed', error));
    }
  }, [state.status, platformServices, device, logger, applySettings]);

  switch (state.status) {
    case 'starting':
      return <SplashScreen />;
    case 'failed':
      return (
        <ScreenFrame>
          <ErrorState error={state.error} onRetry={() => setState({ status: 'starting' })} />
        </ScreenFrame>
      );
    case 'started':
      return (
        <ErrorBoundary onError={(error) => setState({ status: 'failed', error })}>
          <StartedApp {...state.result} />
        </ErrorBoundary>
      );
  }
}
