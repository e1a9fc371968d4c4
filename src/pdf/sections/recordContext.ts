import type { Language } from '../../domain/settings';
import type { Timestamp } from '../../domain/timestamp';
import { pdfMessages } from '../../i18n/messages/pdf';
import { termMessages } from '../../i18n/messages/terms';
import type { PdfRecord } from '../pdfRecord';

export type PhotoFailure = 'missing' | 'unreadable';

export interface RecordInput {
  record: PdfRecord;
  language: Language;
  exportedAt: Timestamp;
  /** The photos that cannot be printed, by hash. */
  photoFailures: ReadonlyMap<string, PhotoFailure>;
}

export interface RecordContext extends RecordInput {
  messages: (typeof pdfMessages)[Language];
  terms: (typeof termMessages)[Language];
}

export function createRecordContext(input: RecordInput): RecordContext {
  return { ...input, messages: pdfMessages[input.language], terms: termMessages[input.language] };
}
