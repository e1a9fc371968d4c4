import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, useEffect, useState, type ReactElement } from 'react';
import { App } from './src/App';
import { createPlatformServices } from './src/platform/createPlatformServices';
import { deleteStaleCacheFiles } from './src/platform/deleteStaleCacheFiles';
import { logger } from './src/platform/logger';
import { reloadIfLaunchIsPending } from './src/platform/photoPicker';

function Root(): ReactElement {
  // Android remounts the root when it recreates the activity. A picker that was open then never
  // settles, so each mount needs services that do not consider it open.
  const [platformServices] = useState(createPlatformServices);
  useEffect(() => {
    reloadIfLaunchIsPending().catch((error) => logger.logError('reloadAppAsync failed', error));
  }, []);
  return createElement(App, { platformServices });
}

preventAutoHideAsync().catch((error) => logger.logError('preventAutoHideAsync failed', error));
deleteStaleCacheFiles().catch((error) => logger.logError('deleteStaleCacheFiles failed', error));
registerRootComponent(Root);
