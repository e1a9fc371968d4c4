import pTimeout from 'p-timeout';
import { AppError } from '../../domain/errors';
import { throwIfCancelled } from '../../domain/progress';
import type { ExportedFile } from '../../services/fileSharer';
import type { Services } from '../../services/services';
import {
  attemptCleanup,
  requireFreeSpace,
  translateStorageErrors,
} from '../../storage/storageErrors';
import { createExportUri, discardTemporaryFile } from '../../storage/temporaryFiles';

const BASE_TIMEOUT_MILLISECONDS = 60_000;
const TIMEOUT_MILLISECONDS_PER_PAGE = 1000;

interface PrintJob {
  html: string;
  pageCount: number;
  fileName: string;
}

/** A print call never settles when the system terminates its web view, and cannot be cancelled. */
function printWithTimeout(services: Services, { html, pageCount }: PrintJob): Promise<string> {
  const milliseconds = BASE_TIMEOUT_MILLISECONDS + pageCount * TIMEOUT_MILLISECONDS_PER_PAGE;
  const printedUri = services.pdfPrinter.printHtml(html);
  return pTimeout(printedUri, {
    milliseconds,
    fallback: () => {
      // Deletes the output if the call completes after all.
      void attemptCleanup(services, async () => services.fileSystem.deleteFile(await printedUri));
      throw new AppError(
        'export_timeout',
        `printHtml exceeded ${milliseconds} ms for pageCount ${pageCount}`,
      );
    },
  });
}

/** The caller must hold the PDF queue. A failure or a cancellation leaves no file. */
export async function printToFile(
  services: Services,
  job: PrintJob,
  signal: AbortSignal | undefined,
): Promise<ExportedFile> {
  const { fileSystem } = services;
  const estimatedBytes = job.html.length;
  await requireFreeSpace(services, estimatedBytes);
  throwIfCancelled(signal);
  const printedUri = await translateStorageErrors(
    services,
    'export_failed',
    () => printWithTimeout(services, job),
    estimatedBytes,
  );
  try {
    throwIfCancelled(signal);
    const fileSize = await fileSystem.getFileSize(printedUri);
    if (fileSize === null || fileSize === 0) {
      throw new Error(`printedUri ${printedUri} has fileSize ${fileSize}`);
    }
    const uri = await createExportUri(services, job.fileName);
    await fileSystem.moveFile(printedUri, uri);
    return { uri, fileName: job.fileName, fileSize };
  } catch (error) {
    await discardTemporaryFile(services, printedUri);
    throw error;
  }
}
