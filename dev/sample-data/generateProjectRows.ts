import type { DocType } from '../../src/domain/docType';
import type { CompletePhotoPair } from '../../src/domain/photoPair';
import type { Project, ProjectFields } from '../../src/domain/project';
import type { ProjectRows } from '../../src/domain/projectRows';
import { serializeSnapshotPayload, type RecordedPhotoPair } from '../../src/domain/snapshot';
import type { Timestamp } from '../../src/domain/timestamp';
import type { Version } from '../../src/domain/version';

export interface VersionTemplate extends Pick<
  Version,
  'state' | 'fileName' | 'fileSize' | 'sha256' | 'memo'
> {
  /** Recorded at confirmation, unless the version is a draft. */
  photoPairs: readonly RecordedPhotoPair[];
}

export interface DocTypeTemplate {
  name: string;
  /** Ordered by ascending version number. */
  versions: readonly VersionTemplate[];
}

export interface ProjectTemplate {
  fields: ProjectFields;
  isClosed: boolean;
  /** The time of every event in the project. */
  timestamp: Timestamp;
  docTypes: readonly DocTypeTemplate[];
}

/** Appends the type's next version to `rows`, with its photo pairs and its snapshot. */
function appendVersionRows(
  rows: ProjectRows,
  docType: DocType,
  { photoPairs: pairTemplates, ...versionFields }: VersionTemplate,
  generateId: () => string,
): void {
  const { project } = rows;
  const { id: projectId, createdAt } = project;
  const version: Version = {
    ...versionFields,
    id: generateId(),
    projectId,
    docTypeId: docType.id,
    versionNo: docType.nextVersionNo,
    addedAt: createdAt,
    confirmedAt: versionFields.state === 'draft' ? null : createdAt,
    supersededAt: versionFields.state === 'superseded' ? createdAt : null,
  };
  const commonFields = { projectId, versionId: version.id, createdAt };
  const snapshotId = version.state === 'draft' ? null : generateId();
  const photoPairs = pairTemplates.map((pair, index): CompletePhotoPair => ({
    ...pair,
    ...commonFields,
    id: generateId(),
    sequenceNo: rows.photoPairs.length + index + 1,
    snapshotId,
  }));
  docType.nextVersionNo += 1;
  rows.versions.push(version);
  rows.photoPairs.push(...photoPairs);
  if (snapshotId !== null) {
    rows.snapshots.push({
      ...commonFields,
      id: snapshotId,
      sequenceNo: rows.snapshots.length + 1,
      kind: 'confirmation',
      payloadJson: serializeSnapshotPayload({ project, docType, version, photoPairs }),
    });
  }
}

function findConfirmationSnapshotId(rows: ProjectRows, docTypeId: string): string | null {
  const confirmedVersion = rows.versions.find(
    (version) => version.docTypeId === docTypeId && version.state === 'confirmed',
  );
  return rows.snapshots.find(({ versionId }) => versionId === confirmedVersion?.id)?.id ?? null;
}

/** Expands `template` into the rows that the commands would have written. */
export function generateProjectRows(
  { fields, isClosed, timestamp, docTypes }: ProjectTemplate,
  generateId: () => string,
): ProjectRows {
  const project: Project = {
    ...fields,
    id: generateId(),
    status: isClosed ? 'closed' : 'open',
    closedAt: isClosed ? timestamp : null,
    duplicatedFromId: null,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  const rows: ProjectRows = {
    project,
    docTypes: [],
    versions: [],
    photoPairs: [],
    snapshots: [],
    closureBundle: null,
  };
  for (const [index, { name, versions }] of docTypes.entries()) {
    const docType = {
      id: generateId(),
      projectId: project.id,
      name,
      sortOrder: index + 1,
      nextVersionNo: 1,
    };
    rows.docTypes.push(docType);
    for (const version of versions) {
      appendVersionRows(rows, docType, version, generateId);
    }
  }
  if (isClosed) {
    const entries = rows.docTypes.map(({ id, name }) => ({
      docTypeId: id,
      docTypeName: name,
      snapshotId: findConfirmationSnapshotId(rows, id),
    }));
    rows.closureBundle = { closedAt: timestamp, entries };
  }
  return rows;
}
