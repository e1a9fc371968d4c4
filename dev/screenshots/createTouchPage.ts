import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { STEP_TIMEOUT_MILLISECONDS } from './steps/controls';

/** Creates a page in its own context. It has a touch screen, so no control shows a hover state. */
export async function createTouchPage(
  browser: Browser,
  options: BrowserContextOptions,
): Promise<Page> {
  const page = await browser.newPage({ ...options, hasTouch: true });
  page.setDefaultTimeout(STEP_TIMEOUT_MILLISECONDS);
  return page;
}
