import type { JSHandle, Page } from '@playwright/test';
import { openPreview } from '../browser/openPreview';
import type { PreviewOptions } from '../preview/previewOptions';
import { getAppText } from './appText';
import { waitForText } from './steps/controls';
import { clearOperationLog, restartApp, waitForOperation } from './steps/standIns';
import { runSteps } from './steps/step';
import type { Variant } from './variants';

type Scenario = PreviewOptions['scenario'];

interface Checkpoint {
  /** Restores the files and the stand-ins. Resolves to false when a row has changed since. */
  restoreStandIns(): Promise<boolean>;
}

/** Runs in the page. */
async function createCheckpoint(): Promise<Checkpoint> {
  const { database, directoryPicker, faults, fileSystem, photoPicker } = preview.fakes;
  const getChangeCount = async (): Promise<number | undefined> =>
    (await database.getFirstAsync<{ count: number }>('SELECT total_changes() AS count', []))?.count;
  const changeCount = await getChangeCount();
  const files = new Map(fileSystem.files);
  const { capacityBytes } = fileSystem;
  return {
    async restoreStandIns() {
      fileSystem.files.clear();
      files.forEach((bytes, uri) => fileSystem.files.set(uri, bytes));
      fileSystem.capacityBytes = capacityBytes;
      directoryPicker.savedFiles.clear();
      photoPicker.deniedSources.clear();
      faults.clearRules();
      return (await getChangeCount()) === changeCount;
    },
  };
}

/** Shows one state after another in one page. It reloads, which is slow, only when it has to. */
export class PreviewSession {
  readonly page: Page;
  readonly variant: Variant;
  /** The console errors since the last call of `resetApp`. */
  consoleErrors: string[] = [];
  private readonly previewUrl: string;
  private loaded: { scenario: Scenario; checkpoint: JSHandle<Checkpoint> } | null = null;

  constructor(page: Page, variant: Variant, previewUrl: string) {
    this.page = page;
    this.variant = variant;
    this.previewUrl = previewUrl;
  }

  /** Shows the project list with the unmodified data of `scenario`. */
  async resetApp(scenario: Scenario): Promise<void> {
    const isRestored =
      this.loaded?.scenario === scenario &&
      (await this.loaded.checkpoint.evaluate((checkpoint) => checkpoint.restoreStandIns()));
    if (isRestored) {
      this.consoleErrors.length = 0;
      await runSteps(this.page, [
        clearOperationLog(),
        restartApp(),
        waitForOperation(/^database.open/),
      ]);
    } else {
      await this.loadPreview(scenario);
    }
    const { emptyTitle, search } = getAppText(this.variant.language).projectList;
    await runSteps(this.page, [
      waitForText(scenario === 'empty' ? emptyTitle : search),
      clearOperationLog(),
    ]);
  }

  /** Makes the next call of `resetApp` reload the page. */
  discardCheckpoint(): void {
    this.loaded = null;
  }

  private async loadPreview(scenario: Scenario): Promise<void> {
    const { page, previewUrl } = this;
    const { language, insets, fontScale } = this.variant;
    page.removeAllListeners('console').removeAllListeners('pageerror');
    const opened = await openPreview(page, previewUrl, { scenario, language, insets, fontScale });
    this.consoleErrors = opened.consoleErrors;
    this.loaded = { scenario, checkpoint: await page.evaluateHandle(createCheckpoint) };
  }
}
