import { rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { chromium, type Browser } from '@playwright/test';
import { findChromium } from '../node/findChromium';
import { auditPage } from './auditPage';
import { createTouchPage } from './createTouchPage';
import { PreviewSession } from './PreviewSession';
import { getScenario, type AppState } from './states/appState';
import { waitForText } from './steps/controls';
import { runSteps } from './steps/step';
import { waitForRendering } from './steps/waitForRendering';
import type { Variant } from './variants';

const WORKER_COUNT = Math.min(4, availableParallelism());

export interface Screenshot {
  /** `<state>.<variant>` */
  name: string;
  state: AppState;
  variant: Variant;
}

interface CaptureOptions {
  previewUrl: string;
  outputDirectory: string;
  /** `failures` is empty when the state was reached and passed every check. */
  onCaptured: (screenshot: Screenshot, failures: string[]) => void;
}

async function createSession(
  browser: Browser,
  variant: Variant,
  previewUrl: string,
): Promise<PreviewSession> {
  const { viewport, colorScheme } = variant;
  const page = await createTouchPage(browser, {
    viewport,
    colorScheme,
    reducedMotion: 'reduce',
    acceptDownloads: false,
  });
  return new PreviewSession(page, variant, previewUrl);
}

/** Returns the failures. A state that is not reached leaves an image in `unreached` instead. */
async function captureScreenshot(
  session: PreviewSession,
  { name, state }: Screenshot,
  outputDirectory: string,
): Promise<string[]> {
  const { page } = session;
  const imagePath = path.join(outputDirectory, `${name}.png`);
  const unreachedImagePath = path.join(outputDirectory, 'unreached', `${name}.png`);
  await rm(imagePath, { force: true });
  await rm(unreachedImagePath, { force: true });
  try {
    await session.resetApp(getScenario(state));
    await runSteps(page, [...state.steps, waitForText(state.expectedText), waitForRendering]);
  } catch (error) {
    session.discardCheckpoint();
    await page.screenshot({ path: unreachedImagePath });
    return [
      `state not reached, see ${unreachedImagePath}: ${String(error)}`,
      ...session.consoleErrors,
    ];
  }
  if (state.requiresReload) {
    session.discardCheckpoint();
  }
  await page.screenshot({ path: imagePath, animations: 'disabled', caret: 'hide' });
  return [
    ...(await auditPage(page)),
    ...session.consoleErrors
      .filter((message) => !state.expectedConsoleError?.test(message))
      .map((message) => `console error: ${message}`),
  ];
}

/** Captures in parallel. Each worker keeps its page for as long as the variant stays the same. */
export async function captureScreenshots(
  screenshots: readonly Screenshot[],
  { previewUrl, outputDirectory, onCaptured }: CaptureOptions,
): Promise<void> {
  await using browser = await chromium.launch({ executablePath: findChromium() });
  const queue = screenshots.values();

  async function runWorker(): Promise<void> {
    let session: PreviewSession | undefined;
    for (const screenshot of queue) {
      if (session?.variant !== screenshot.variant) {
        await session?.page.close();
        session = await createSession(browser, screenshot.variant, previewUrl);
      }
      onCaptured(screenshot, await captureScreenshot(session, screenshot, outputDirectory));
    }
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
}
