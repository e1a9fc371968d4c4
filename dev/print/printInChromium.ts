import { pathToFileURL } from 'node:url';
import type { Page } from '@playwright/test';

/** Prints the file at `htmlPath` to `pdfPath` with the engine of Android's web view. */
export async function printInChromium(
  page: Page,
  htmlPath: string,
  pdfPath: string,
): Promise<void> {
  await page.goto(pathToFileURL(htmlPath).href, { timeout: 0 });
  await page.pdf({ path: pdfPath, format: 'A4' });
}
