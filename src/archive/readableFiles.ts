import Papa from 'papaparse';
import { formatRecordId } from '../domain/project';
import type { Language } from '../domain/settings';
import { mapInTimeSlices } from '../domain/timeSlices';
import { getWallClockTime, type Timestamp, type WallClockTime } from '../domain/timestamp';
import { archiveContentMessages } from '../i18n/messages/archiveContent';
import { termMessages } from '../i18n/messages/terms';
import type { DocumentFile, PhotoFile } from './payloadFiles';
import type { ProjectArchive } from './projectJson';
import { indexRows } from './rowRules';

/** Without it, Excel and older Notepad on Japanese Windows decode a file as Shift_JIS. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Papa Parse's default misses multi-line text, leading spaces and the full-width operators. */
const FORMULA_PATTERN = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

type Column<Row> = [heading: string, getValue: (row: Row) => string | number];

function formatWallClockTime({ localTime, utcOffset }: WallClockTime): string {
  return `${localTime.replace('T', ' ')} ${utcOffset ?? ''}`.trimEnd();
}

function formatTimestamp(timestamp: Timestamp | null): string {
  return timestamp === null ? '' : formatWallClockTime(getWallClockTime(timestamp));
}

function formatWindowsText(lines: readonly string[]): string {
  return `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`;
}

function formatCsvLine(values: (string | number)[]): string {
  return Papa.unparse([values], { escapeFormulae: FORMULA_PATTERN, quotes: true });
}

async function formatCsv<Row>(rows: readonly Row[], columns: Column<Row>[]): Promise<string> {
  const lines = await mapInTimeSlices(rows, (row) =>
    formatCsvLine(columns.map(([, getValue]) => getValue(row))),
  );
  return formatWindowsText([formatCsvLine(columns.map(([heading]) => heading)), ...lines]);
}

function listVersionColumns(language: Language): Column<DocumentFile>[] {
  const terms = termMessages[language];
  const messages = archiveContentMessages[language];
  return [
    [terms.docType, (file) => file.docTypeName],
    [messages.versionNo, (file) => file.version.versionNo],
    [messages.state, (file) => terms.state[file.version.state]],
  ];
}

function listFileColumns(archive: ProjectArchive, language: Language): Column<DocumentFile>[] {
  const { fileMissing } = termMessages[language];
  const messages = archiveContentMessages[language];
  return [
    [messages.fileSize, (file) => file.fileSize],
    ['SHA-256', (file) => file.sha256],
    [messages.path, (file) => (archive.missingHashes.has(file.sha256) ? fileMissing : file.path)],
  ];
}

export function formatVersionRegister(
  archive: ProjectArchive,
  documents: readonly DocumentFile[],
  language: Language,
): Promise<string> {
  const terms = termMessages[language];
  return formatCsv(documents, [
    ...listVersionColumns(language),
    [terms.fileName, ({ version }) => version.fileName],
    [terms.memo, ({ version }) => version.memo],
    [terms.addedAt, ({ version }) => formatTimestamp(version.addedAt)],
    [terms.confirmedAt, ({ version }) => formatTimestamp(version.confirmedAt)],
    [terms.supersededAt, ({ version }) => formatTimestamp(version.supersededAt)],
    ...listFileColumns(archive, language),
  ]);
}

export function formatPhotoRegister(
  archive: ProjectArchive,
  photos: readonly PhotoFile[],
  language: Language,
): Promise<string> {
  const terms = termMessages[language];
  const messages = archiveContentMessages[language];
  const getSnapshot = indexRows(archive.rows.snapshots, 'snapshots');

  function formatCaptureTime({ captureTime }: PhotoFile): string {
    const time = formatWallClockTime(captureTime);
    return captureTime.source === 'import' ? `${time} (${terms.importTime})` : time;
  }

  function formatRecordStatus({ photoPair: { snapshotId } }: PhotoFile): string {
    return messages.recordStatuses[snapshotId === null ? 'none' : getSnapshot(snapshotId).kind];
  }

  return formatCsv(photos, [
    ...listVersionColumns(language),
    [messages.photoPairNo, ({ photoPair }) => photoPair.sequenceNo],
    [messages.side, ({ side }) => terms.side[side]],
    [terms.caption, ({ photoPair }) => photoPair.caption],
    [messages.captureTime, formatCaptureTime],
    [messages.recordStatus, formatRecordStatus],
    ...listFileColumns(archive, language),
  ]);
}

export function formatReadme(
  { rows: { project } }: ProjectArchive,
  missingFiles: readonly DocumentFile[],
  language: Language,
): string {
  const terms = termMessages[language];
  const messages = archiveContentMessages[language];
  const fields = [
    [terms.projectName, project.name],
    [terms.recordId, formatRecordId(project.id)],
    [terms.site, project.site],
    [terms.client, project.client],
    [messages.projectStatus, terms.projectStatus[project.status]],
    [terms.closedAt, formatTimestamp(project.closedAt)],
    [messages.updatedAt, formatTimestamp(project.updatedAt)],
    [terms.notes, project.notes.replaceAll('\n', '\r\n  ')],
  ];
  const missingPaths = missingFiles.map((file) => file.path);
  return formatWindowsText([
    messages.readmeTitle,
    '',
    ...fields.filter(([, value]) => value !== '').map(([label, value]) => `${label}: ${value}`),
    '',
    ...messages.readmeBody,
    ...(missingPaths.length > 0 ? ['', messages.missingFilesHeading, ...missingPaths] : []),
    '',
    terms.disclaimer,
  ]);
}
