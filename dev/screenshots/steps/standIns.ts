import type { JSHandle, Page } from '@playwright/test';
import type { PhotoSource } from '../../../src/services/pickers';
import type { FakeFile, FakePhoto } from '../../fakes/fakePickers';
import { runSteps, type Step } from './step';

export function restartApp(): Step {
  return (page) => page.evaluate(() => preview.restartApp());
}

/** Fails one operation that matches `pattern`, after `skipCount` such operations have succeeded. */
export function failOperation(pattern: RegExp, skipCount = 0): Step {
  return (page) =>
    page.evaluate(
      ([pattern, skipCount]) =>
        preview.fakes.faults.failOperation(pattern, undefined, { skipCount }),
      [pattern, skipCount] as const,
    );
}

/** Leaves one operation that matches `pattern` pending, after `skipCount` such operations. */
export function suspendOperation(pattern: RegExp, skipCount = 0): Step {
  return (page) => addSuspension(page, pattern, skipCount);
}

/** Suspends an operation as `suspendOperation` does, and resumes it after `steps`. */
export function suspendOperationDuring(pattern: RegExp, skipCount: number, steps: Step[]): Step {
  return async (page) => {
    const resumeHandle = await addSuspension(page, pattern, skipCount);
    await runSteps(page, steps);
    await resumeHandle.evaluate((resumeOperation) => resumeOperation());
  };
}

function addSuspension(
  page: Page,
  pattern: RegExp,
  skipCount: number,
): Promise<JSHandle<() => void>> {
  return page.evaluateHandle(
    ([pattern, skipCount]) => preview.fakes.faults.suspendOperation(pattern, { skipCount }),
    [pattern, skipCount] as const,
  );
}

export function clearOperationLog(): Step {
  return (page) => page.evaluate(() => (preview.fakes.faults.operations.length = 0));
}

/** Waits until the app has started more than `skipCount` operations that match `pattern`. */
export function waitForOperation(pattern: RegExp, skipCount = 0): Step {
  return (page) =>
    page.waitForFunction(
      ([pattern, skipCount]) =>
        preview.fakes.faults.operations.filter((operation) => pattern.test(operation)).length >
        skipCount,
      [pattern, skipCount] as const,
    );
}

export function enqueueDocuments(...files: FakeFile[]): Step {
  return (page) =>
    page.evaluate((files) => preview.fakes.documentPicker.enqueueSelection(...files), files);
}

export function enqueuePhoto(photo: FakePhoto): Step {
  return (page) => page.evaluate((photo) => preview.fakes.photoPicker.enqueuePhoto(photo), photo);
}

export function denyPhotoSource(source: PhotoSource): Step {
  return (page) =>
    page.evaluate((source) => void preview.fakes.photoPicker.deniedSources.add(source), source);
}

export function exhaustStorage(): Step {
  return (page) => page.evaluate(() => (preview.fakes.fileSystem.capacityBytes = 0));
}

/** Deletes every stored document and photo, and keeps their rows. */
export function deleteStoredFiles(): Step {
  return (page) =>
    page.evaluate(async () => {
      const { database, fileSystem } = preview.fakes;
      const sql = 'SELECT sha256 FROM stored_files';
      for (const { sha256 } of await database.getAllAsync<{ sha256: string }>(sql, [])) {
        fileSystem.files.delete(preview.getStoredFileUri(sha256));
      }
    });
}

/** Queues a copy of the stored version whose file is named `fileName` on the document picker. */
export function enqueueStoredDocument(fileName: string): Step {
  return (page) =>
    page.evaluate(async (fileName) => {
      const { database, documentPicker } = preview.fakes;
      const sql = 'SELECT sha256 FROM versions WHERE file_name = ?';
      const version = await database.getFirstAsync<{ sha256: string }>(sql, [fileName]);
      if (version === null) {
        throw new Error(`no version has fileName ${fileName}`);
      }
      documentPicker.enqueueSelection({
        fileName,
        content: preview.readStoredFile(version.sha256),
      });
    }, fileName);
}
