import { test as baseTest, expect, type Page } from '@playwright/test';
import { openPreview } from '../../../dev/browser/openPreview';
import { startPreviewServer } from '../../../dev/browser/startPreviewServer';
import { createTouchPage } from '../../../dev/screenshots/createTouchPage';

interface TestFixtures {
  /** Opens the app without data in a new browser context, which stands for a separate phone. */
  openEmptyApp: (options?: { timezoneId?: string }) => Promise<Page>;
  /** The URL of every request from the contexts that `openEmptyApp` created. */
  requestUrls: string[];
}

interface WorkerFixtures {
  previewMode: 'development' | 'production';
  previewUrl: string;
}

/** A console error in any opened app fails the test. */
export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  previewMode: ['production', { scope: 'worker', option: true }],
  previewUrl: [
    async ({ previewMode }, provideFixture) => {
      const server = await startPreviewServer({ mode: previewMode });
      await provideFixture(server.url);
      await server.stop();
    },
    { scope: 'worker', timeout: 600_000 },
  ],
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  requestUrls: ({}, provideFixture) => provideFixture([]),
  openEmptyApp: async ({ browser, previewUrl, requestUrls }, provideFixture) => {
    const apps: { page: Page; consoleErrors: string[] }[] = [];
    await provideFixture(async (options) => {
      const viewport = { width: 390, height: 844 };
      const page = await createTouchPage(browser, { ...options, viewport });
      page.context().on('request', (request) => requestUrls.push(request.url()));
      page.on('websocket', (webSocket) => requestUrls.push(webSocket.url()));
      // Without Metro's socket, a source edit cannot remount the app during a test.
      await page.routeWebSocket(/\/hot$/, () => {});
      const { consoleErrors } = await openPreview(page, previewUrl, {
        scenario: 'empty',
        language: 'en',
        // The fixed clock has its own offset, whatever the time zone is.
        clock: options?.timezoneId ? 'real' : 'fixed',
      });
      apps.push({ page, consoleErrors });
      return page;
    });
    await Promise.all(apps.map(({ page }) => page.close()));
    expect(apps.flatMap(({ consoleErrors }) => consoleErrors)).toEqual([]);
  },
});
