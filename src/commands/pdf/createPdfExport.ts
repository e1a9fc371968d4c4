import type { ProgressOptions } from '../../domain/progress';
import type { Language } from '../../domain/settings';
import { layoutRecord } from '../../pdf/layoutRecord';
import { PAGE_SIZE, type PdfPage } from '../../pdf/pdfPage';
import { listMissingDocumentHashes, listRecordPhotos, type PdfRecord } from '../../pdf/pdfRecord';
import { createPdfFileName, formatDocumentTitle } from '../../pdf/recordNames';
import { renderHtml } from '../../pdf/renderHtml';
import type { ExportedFile } from '../../services/fileSharer';
import type { Services } from '../../services/services';
import { loadPdfPhotos } from './loadPdfPhotos';
import { printToFile } from './printToFile';

/** The completed fraction at the end of each stage. The printer reports no progress of its own. */
const STAGE_PROGRESS = { photos: 0.6, layout: 0.7, html: 0.75 };

export interface PdfExport {
  file: ExportedFile;
  pageCount: number;
  /** Width divided by height. */
  pageAspectRatio: number;
  /** The elements that were printed, for the preview to draw. */
  pages: readonly PdfPage[];
  /** The URI from which the preview loads each image element, by hash. */
  imageUrisByHash: ReadonlyMap<string, string>;
  /** The printed name, which may differ from the project's live name. */
  recordedProjectName: string;
  hasConfirmation: boolean;
  /** The number of distinct files and photos that are marked as missing or unreadable. */
  missingFileCount: number;
}

/** Lays out and prints `record`. The caller must hold the PDF queue. */
export async function createPdfExport(
  services: Services,
  record: PdfRecord,
  { language, onProgress, signal }: { language: Language } & ProgressOptions,
): Promise<PdfExport> {
  const exportedAt = services.clock.getTimestamp();
  const { jpegsByHash, imageUrisByHash, photoFailures } = await loadPdfPhotos(
    services,
    listRecordPhotos(record),
    { signal, onProgress: (fraction) => onProgress?.(fraction * STAGE_PROGRESS.photos) },
  );
  const input = { record, language, exportedAt, photoFailures };
  const pages = await layoutRecord(input, signal);
  onProgress?.(STAGE_PROGRESS.layout);
  const title = formatDocumentTitle(input);
  const html = await renderHtml({ title, language, pages, jpegsByHash }, signal);
  onProgress?.(STAGE_PROGRESS.html);
  const printJob = { html, pageCount: pages.length, fileName: createPdfFileName(input) };
  return {
    file: await printToFile(services, printJob, signal),
    pageCount: pages.length,
    pageAspectRatio: PAGE_SIZE.width / PAGE_SIZE.height,
    pages,
    imageUrisByHash,
    recordedProjectName: record.project.name,
    hasConfirmation: record.projectRecordedAt !== null,
    missingFileCount: new Set([...listMissingDocumentHashes(record), ...photoFailures.keys()]).size,
  };
}
