import { getLocalDate, type Timestamp } from '../../domain/timestamp';
import type { Block } from '../layout/paginateBlocks';
import { TEXT_STYLES } from '../layout/styles';
import { generateTableBlocks, type TableCell, type TableRow } from '../layout/tableBlocks';
import {
  createEmptyState,
  createHeading,
  createNote,
  createSubheading,
} from '../layout/textBlocks';
import type { ConfirmedEntry, PdfClosure, PdfVersion, RecordedVersion } from '../pdfRecord';
import { formatIsoDateTime, formatIsoTime } from '../text/formatTime';
import type { RecordContext } from './recordContext';

// The widest column holds the 64 digits of a hash on one line.
const CONFIRMED_COLUMN_WIDTHS = [98, 48, 288, 69];
const HISTORY_COLUMN_WIDTHS = [70, 295, 69, 69];

function createTimeCell(timestamp: Timestamp): TableCell {
  return [
    { text: getLocalDate(timestamp), style: TEXT_STYLES.body },
    { text: formatIsoTime(timestamp), style: TEXT_STYLES.secondary },
  ];
}

function createFileCell({ terms }: RecordContext, version: RecordedVersion): TableCell {
  return [
    { text: version.fileName, style: TEXT_STYLES.body },
    { text: version.sha256, style: TEXT_STYLES.hash },
    ...(version.isFileMissing ? [{ text: terms.fileMissing, style: TEXT_STYLES.error }] : []),
  ];
}

function createFileAndMemoCell(context: RecordContext, version: RecordedVersion): TableCell {
  return [...createFileCell(context, version), { text: version.memo, style: TEXT_STYLES.body }];
}

function createConfirmedRow(
  context: RecordContext,
  { name, confirmedVersion }: ConfirmedEntry,
  rowFormat: { absentText: string; createDetailCell: typeof createFileCell },
): TableRow {
  const versionCells =
    confirmedVersion === null
      ? ['–', rowFormat.absentText].map((text) => [{ text, style: TEXT_STYLES.secondary }])
      : [
          [{ text: context.terms.version(confirmedVersion.versionNo), style: TEXT_STYLES.strong }],
          rowFormat.createDetailCell(context, confirmedVersion),
          createTimeCell(confirmedVersion.confirmedAt),
        ];
  return {
    cells: [[{ text: name, style: TEXT_STYLES.strong }], ...versionCells],
    continuationLabel: context.messages.continued(name),
  };
}

export function* generateConfirmedSection(
  context: RecordContext,
  heading: string,
): Generator<Block> {
  const { record, messages, terms } = context;
  yield createHeading(heading);
  if (record.docTypes.length === 0) {
    yield createEmptyState(messages.noDocTypes);
    return;
  }
  const rowFormat = {
    absentText: terms.noConfirmedVersion,
    createDetailCell: createFileAndMemoCell,
  };
  const { column } = messages;
  yield* generateTableBlocks({
    columnWidths: CONFIRMED_COLUMN_WIDTHS,
    columnHeadings: [terms.docType, column.versionNo, column.fileHashAndMemo, terms.confirmedAt],
    rows: record.docTypes.map((docType) => createConfirmedRow(context, docType, rowFormat)),
    continuationHeadings: [createHeading(messages.continued(heading))],
    note: record.projectRecordedAt === null ? undefined : createNote(messages.hashNote),
  });
}

export function* generateClosureSection(
  context: RecordContext,
  heading: string,
  closure: PdfClosure,
): Generator<Block> {
  const { messages, terms } = context;
  const rowFormat = { absentText: messages.absentAtClosure, createDetailCell: createFileCell };
  const { column } = messages;
  yield createHeading(heading);
  yield* generateTableBlocks({
    columnWidths: CONFIRMED_COLUMN_WIDTHS,
    columnHeadings: [terms.docType, column.versionNo, column.fileAndHash, terms.confirmedAt],
    rows: closure.entries.map((entry) => createConfirmedRow(context, entry, rowFormat)),
    continuationHeadings: [createHeading(messages.continued(heading))],
    note: createNote(messages.closureNote(formatIsoDateTime(closure.closedAt))),
  });
}

function createHistoryRow(context: RecordContext, version: PdfVersion): TableRow {
  const { messages, terms } = context;
  const style = version.state === 'confirmed' ? TEXT_STYLES.strong : TEXT_STYLES.body;
  const versionLabel = terms.version(version.versionNo);
  const isDraft = version.state === 'draft';
  return {
    cells: [
      [versionLabel, terms.state[version.state]].map((text) => ({ text, style })),
      isDraft ? [] : createFileAndMemoCell(context, version),
      createTimeCell(version.addedAt),
      isDraft ? [] : createTimeCell(version.confirmedAt),
    ],
    continuationLabel: messages.continued(versionLabel),
  };
}

export function* generateHistorySection(context: RecordContext, heading: string): Generator<Block> {
  const { record, messages, terms } = context;
  const { column } = messages;
  const continuedHeading = createHeading(messages.continued(heading));
  yield createHeading(heading);
  if (record.docTypes.length === 0) {
    yield createEmptyState(messages.noVersions);
  }
  for (const { name, versions } of record.docTypes) {
    yield { ...createSubheading(name), createContinuation: () => [continuedHeading] };
    const [latestVersion] = versions;
    if (latestVersion === undefined) {
      yield { ...createEmptyState(messages.noVersions), marginTop: 0 };
      continue;
    }
    const hasNumberGap = latestVersion.versionNo > versions.length;
    yield* generateTableBlocks({
      columnWidths: HISTORY_COLUMN_WIDTHS,
      columnHeadings: [
        column.versionAndState,
        column.fileHashAndMemo,
        terms.addedAt,
        terms.confirmedAt,
      ],
      rows: versions.map((version) => createHistoryRow(context, version)),
      continuationHeadings: [continuedHeading, createSubheading(messages.continued(name))],
      note: hasNumberGap ? createNote(messages.numberGapNote) : undefined,
    });
  }
}
