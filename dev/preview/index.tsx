import './page/preview.css';
import { registerRootComponent } from 'expo';
import { useEffect, useReducer, type ReactElement } from 'react';
import { App } from '../../src/App';
import { createPreview, RESTART_EVENT_TYPE } from './createPreview';
import { loadFonts } from './page/loadFonts';
import { isWideWindow, showPhoneFrame } from './page/phoneFrame';
import { simulateFontScale } from './page/simulateFontScale';
import { parsePreviewOptions } from './previewOptions';

/** `openPreview` waits on this attribute. */
function setPreviewState(state: 'starting' | 'mounted' | 'failed'): void {
  document.documentElement.dataset.previewState = state;
}

function PreviewRoot(): ReactElement {
  const [restartCount, restartApp] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    setPreviewState('mounted');
    window.addEventListener(RESTART_EVENT_TYPE, restartApp);
    return () => window.removeEventListener(RESTART_EVENT_TYPE, restartApp);
  }, []);
  return <App key={restartCount} platformServices={globalThis.preview.platformServices} />;
}

async function startPreview(): Promise<void> {
  const options = parsePreviewOptions(location.search);
  if (options.frame === 'auto' && isWideWindow()) {
    showPhoneFrame();
    return;
  }
  document.documentElement.dataset.insets = options.insets;
  simulateFontScale(options.fontScale);
  const [preview] = await Promise.all([createPreview(options), loadFonts()]);
  document.documentElement.lang = preview.language;
  globalThis.preview = preview;
  await globalThis.configurePreview?.(preview);
  registerRootComponent(PreviewRoot);
}

setPreviewState('starting');
startPreview().catch((error: unknown) => {
  console.error(error);
  document.body.textContent = `The preview failed to start: ${String(error)}`;
  setPreviewState('failed');
});
