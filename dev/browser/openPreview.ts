import type { Page } from '@playwright/test';
import type { Preview } from '../preview/createPreview';
import type { PreviewOptions } from '../preview/previewOptions';

/** In development mode, the first request waits for Metro to build the bundle. */
const STARTUP_TIMEOUT_MILLISECONDS = 240_000;

export interface OpenPreviewOptions extends Partial<Omit<PreviewOptions, 'frame'>> {
  /** Runs in the page before the app mounts. It is serialized, so it cannot use outer variables. */
  configurePreview?: (preview: Preview) => unknown;
}

export interface OpenedPreview {
  /** Console errors and uncaught exceptions. The array grows for as long as the page is open. */
  consoleErrors: string[];
}

function collectConsoleErrors(page: Page): string[] {
  const consoleErrors: string[] = [];
  page.on('console', (message) => {
    if (message.type() === 'error') {
      consoleErrors.push(message.text());
    }
  });
  page.on('pageerror', (error) => consoleErrors.push(error.stack ?? error.message));
  return consoleErrors;
}

function createQueryString(options: Partial<PreviewOptions>): string {
  const entries = Object.entries(options).filter(([, value]) => value !== undefined);
  return new URLSearchParams(entries.map(([name, value]) => [name, String(value)])).toString();
}

/**
 * Loads the preview without its frame and, by default, with a fixed clock. Resolves once the app
 * has mounted, which can be before its startup completes.
 */
export async function openPreview(
  page: Page,
  url: string,
  { configurePreview, clock = 'fixed', ...options }: OpenPreviewOptions = {},
): Promise<OpenedPreview> {
  const consoleErrors = collectConsoleErrors(page);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write'], { origin: url });
  // tsx wraps named functions in calls to __name, also in those that Playwright sends to the page.
  await page.addInitScript('globalThis.__name = (target) => target;');
  const configurationScript =
    configurePreview &&
    (await page.addInitScript(`globalThis.configurePreview = ${configurePreview.toString()};`));
  await page.goto(`${url}/?${createQueryString({ ...options, clock, frame: 'off' })}`, {
    timeout: STARTUP_TIMEOUT_MILLISECONDS,
  });
  await configurationScript?.dispose();
  const previewState = await page
    .locator('html:not([data-preview-state=starting])')
    .getAttribute('data-preview-state', { timeout: STARTUP_TIMEOUT_MILLISECONDS });
  if (previewState !== 'mounted') {
    throw new Error(
      `previewState is ${previewState}, expected mounted\n${consoleErrors.join('\n')}`,
    );
  }
  return { consoleErrors };
}
