import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { STEP_TIMEOUT_MILLISECONDS } from './steps/controls';

/** Creates a page in its own context. It has a touch screen, so no control shows a hover state. */
export async function createTouchPage(
  browser: Browser,
  options: BrowserContextOptions,
): Promise<Page> {
  const page = await browser.newPage({ ...options, hasTouch: true });
  page.setDefaultTimeout(STEP_TIMEOUT_MILLISECONDS);
  await suppressFaviconRequest(page);
  return page;
}

/** The preview has no icon, and Chromium logs its failed request for one as a console error. */
async function suppressFaviconRequest(page: Page): Promise<void> {
  await page.addInitScript(() =>
    addEventListener('DOMContentLoaded', () =>
      document.head.insertAdjacentHTML('beforeend', '<link rel="icon" href="data:,">'),
    ),
  );
}
