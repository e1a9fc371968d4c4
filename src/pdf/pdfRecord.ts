import type { DocType } from '../domain/docType';
import { AppError } from '../domain/errors';
import { listPairPhotos, type Photo } from '../domain/photoPair';
import { formatRecordId, getProjectFields, type ProjectFields } from '../domain/project';
import type { ProjectRows } from '../domain/projectRows';
import type { RecordedPhotoPair, Snapshot, SnapshotPayload } from '../domain/snapshot';
import type { Timestamp } from '../domain/timestamp';
import type { Version } from '../domain/version';

export interface ParsedSnapshot extends Snapshot {
  payload: SnapshotPayload;
}

type RecordedField = 'versionNo' | 'fileName' | 'sha256' | 'memo' | 'addedAt' | 'confirmedAt';

export interface RecordedVersion extends Pick<SnapshotPayload, RecordedField> {
  state: 'confirmed' | 'superseded';
  isFileMissing: boolean;
}

/** A draft has no snapshot, so its file name, hash and memo are not part of the record. */
export type PdfVersion =
  RecordedVersion | { state: 'draft'; versionNo: number; addedAt: Timestamp };

/** The photo pairs of one snapshot. */
export interface PdfPhotoGroup {
  versionNo: number;
  isSuperseded: boolean;
  /** The time of the addendum; null for pairs that the confirmation recorded. */
  addendumAt: Timestamp | null;
  photoPairs: RecordedPhotoPair[];
}

interface PdfDocType {
  name: string;
  confirmedVersion: RecordedVersion | null;
  /** Ordered by descending `versionNo`. */
  versions: PdfVersion[];
  /** Ordered by descending `versionNo`, then by the order of recording. */
  photoGroups: PdfPhotoGroup[];
}

export type ConfirmedEntry = Pick<PdfDocType, 'name' | 'confirmedVersion'>;

export interface PdfClosure {
  closedAt: Timestamp;
  entries: ConfirmedEntry[];
}

/** Everything that the PDF states about a project, independent of language and layout. */
export interface PdfRecord {
  recordId: string;
  project: ProjectFields;
  /** The time of the confirmation that recorded `project`; null when the fields are live. */
  projectRecordedAt: Timestamp | null;
  docTypes: PdfDocType[];
  closure: PdfClosure | null;
}

interface RecordSource extends Omit<ProjectRows, 'photoPairs' | 'snapshots'> {
  snapshots: ParsedSnapshot[];
  missingHashes: ReadonlySet<string>;
}

interface VersionWithSnapshots extends Version {
  snapshots: ParsedSnapshot[];
}

function findLatestConfirmation(snapshots: readonly ParsedSnapshot[]): ParsedSnapshot | null {
  return snapshots.findLast(({ kind }) => kind === 'confirmation') ?? null;
}

function createRecordedVersion(
  { payload }: ParsedSnapshot,
  state: RecordedVersion['state'],
  missingHashes: ReadonlySet<string>,
): RecordedVersion {
  const { versionNo, fileName, sha256, memo, addedAt, confirmedAt } = payload;
  const isFileMissing = missingHashes.has(sha256);
  return { state, versionNo, fileName, sha256, memo, addedAt, confirmedAt, isFileMissing };
}

function createPdfVersion(
  { id, state, versionNo, addedAt, snapshots }: VersionWithSnapshots,
  missingHashes: ReadonlySet<string>,
): PdfVersion {
  if (state === 'draft') {
    return { state, versionNo, addedAt };
  }
  const confirmation = findLatestConfirmation(snapshots);
  if (confirmation === null) {
    throw new AppError('snapshot_unreadable', `${state} version ${id} has no confirmation`);
  }
  return createRecordedVersion(confirmation, state, missingHashes);
}

function listPhotoGroups({ versionNo, state, snapshots }: VersionWithSnapshots): PdfPhotoGroup[] {
  return snapshots
    .filter(({ payload }) => payload.photoPairs.length > 0)
    .map(({ kind, createdAt, payload }) => ({
      versionNo,
      isSuperseded: state === 'superseded',
      addendumAt: kind === 'photo_addendum' ? createdAt : null,
      photoPairs: payload.photoPairs,
    }));
}

/** `versions` is ordered by ascending `versionNo`, which is also the order of confirmation. */
function createPdfDocType(
  docType: DocType,
  versions: readonly VersionWithSnapshots[],
  missingHashes: ReadonlySet<string>,
): PdfDocType {
  const confirmation = findLatestConfirmation(versions.flatMap(({ snapshots }) => snapshots));
  const descendingVersions = versions.toReversed();
  return {
    name: confirmation?.payload.docTypeName ?? docType.name,
    confirmedVersion:
      confirmation && createRecordedVersion(confirmation, 'confirmed', missingHashes),
    versions: descendingVersions.map((version) => createPdfVersion(version, missingHashes)),
    photoGroups: descendingVersions.flatMap(listPhotoGroups),
  };
}

function createClosure(source: RecordSource): PdfClosure | null {
  const { closureBundle, snapshots, missingHashes } = source;
  if (closureBundle === null) {
    return null;
  }
  const entries = closureBundle.entries.map(({ docTypeName, snapshotId }) => {
    const snapshot = snapshots.find(({ id }) => id === snapshotId) ?? null;
    return {
      name: snapshot?.payload.docTypeName ?? docTypeName,
      confirmedVersion: snapshot && createRecordedVersion(snapshot, 'confirmed', missingHashes),
    };
  });
  return { closedAt: closureBundle.closedAt, entries };
}

function attachSnapshots({ versions, snapshots }: RecordSource): VersionWithSnapshots[] {
  const versionsById = new Map<string, VersionWithSnapshots>(
    versions.map((version) => [version.id, { ...version, snapshots: [] }]),
  );
  for (const snapshot of snapshots) {
    versionsById.get(snapshot.versionId)?.snapshots.push(snapshot);
  }
  return [...versionsById.values()];
}

export function createPdfRecord(source: RecordSource): PdfRecord {
  const confirmation = findLatestConfirmation(source.snapshots);
  const versions = attachSnapshots(source);
  return {
    recordId: formatRecordId(source.project.id),
    project: getProjectFields(confirmation?.payload.project ?? source.project),
    projectRecordedAt: confirmation?.payload.confirmedAt ?? null,
    docTypes: source.docTypes.map((docType) => {
      const docTypeVersions = versions.filter(({ docTypeId }) => docTypeId === docType.id);
      return createPdfDocType(docType, docTypeVersions, source.missingHashes);
    }),
    closure: createClosure(source),
  };
}

/** Lists a photo once for each time that it is printed. */
export function listRecordPhotos(record: PdfRecord): Photo[] {
  return record.docTypes
    .flatMap(({ photoGroups }) => photoGroups)
    .flatMap(({ photoPairs }) => photoPairs)
    .flatMap(listPairPhotos);
}

export function listMissingDocumentHashes(record: PdfRecord): string[] {
  return record.docTypes
    .flatMap(({ versions }) => versions)
    .flatMap((version) =>
      version.state !== 'draft' && version.isFileMissing ? version.sha256 : [],
    );
}
