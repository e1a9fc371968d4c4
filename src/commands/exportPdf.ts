import type { Mutex } from 'async-mutex';
import { AppError } from '../domain/errors';
import { throwIfCancelled, type ProgressOptions } from '../domain/progress';
import type { Language } from '../domain/settings';
import type { PdfRecord } from '../pdf/pdfRecord';
import { getPdfRecord } from '../queries/getPdfRecord';
import type { Services } from '../services/services';
import { translateStorageErrors } from '../storage/storageErrors';
import { createPdfExport, type PdfExport } from './pdf/createPdfExport';

export { PAGE_SIZE, type PdfElement } from '../pdf/pdfPage';
export type { PdfExport };

interface PdfRequest extends ProgressOptions {
  projectId: string;
  language: Language;
}

interface CompletedExport {
  content: { record: PdfRecord; language: Language };
  pdfExport: PdfExport;
}

/** The most recent export of each PDF queue. */
const latestExports = new WeakMap<Mutex, CompletedExport>();

/** Settles as `task` does, or rejects as soon as `signal` is aborted. `task` keeps running. */
function rejectOnAbort<Result>(task: Promise<Result>, signal?: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new AppError('cancelled', 'signal was aborted'));
    signal?.addEventListener('abort', handleAbort);
    task.finally(() => signal?.removeEventListener('abort', handleAbort)).then(resolve, reject);
  });
}

/** Reuses an export of the same content that completed while this request was waiting. */
function enqueueExport(services: Services, request: PdfRequest): Promise<PdfExport> {
  const { pdfQueue } = services;
  const exportBeforeRequest = latestExports.get(pdfQueue);
  return pdfQueue.runExclusive(async () => {
    throwIfCancelled(request.signal);
    const record = await getPdfRecord(services, request.projectId);
    const content = { record, language: request.language };
    const latestExport = latestExports.get(pdfQueue);
    if (
      latestExport !== undefined &&
      latestExport !== exportBeforeRequest &&
      JSON.stringify(latestExport.content) === JSON.stringify(content)
    ) {
      return latestExport.pdfExport;
    }
    const pdfExport = await createPdfExport(services, record, request);
    latestExports.set(pdfQueue, { content, pdfExport });
    return pdfExport;
  });
}

/**
 * Prints the project's record to a temporary file. Exports run one at a time, and a double tap prints
 * once. Cancelling rejects at once, but a running print call holds the queue until it ends or times out.
 */
export async function exportPdf(services: Services, request: PdfRequest): Promise<PdfExport> {
  throwIfCancelled(request.signal);
  const pdfExport = await translateStorageErrors(services, 'export_failed', () =>
    rejectOnAbort(enqueueExport(services, request), request.signal),
  );
  request.onProgress?.(1);
  return pdfExport;
}
