import { createSafeFileName } from '../domain/fileName';
import { getLocalDate } from '../domain/timestamp';
import { pdfMessages } from '../i18n/messages/pdf';
import type { RecordInput } from './sections/recordContext';

export function formatDocumentTitle({ record, language }: RecordInput): string {
  return `${record.project.name} – ${pdfMessages[language].title}`;
}

export function createPdfFileName({ record, language, exportedAt }: RecordInput): string {
  const suffix = `_${pdfMessages[language].fileNameLabel}_${getLocalDate(exportedAt)}.pdf`;
  return createSafeFileName(record.project.name, suffix);
}
