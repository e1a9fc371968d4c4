import type { DocType } from '../domain/docType';
import { groupBy } from '../domain/groupBy';
import { listPairPhotos } from '../domain/photoPair';
import { listReferencedFiles, type ProjectRows } from '../domain/projectRows';
import { createSearchKey } from '../domain/searchKey';
import type { Version } from '../domain/version';
import { indexRows, requireRule } from './rowRules';
import { validateSnapshots } from './validateSnapshots';

function isStrictlyAscending(values: readonly number[]): boolean {
  return values.every((value, index) => value > (values[index - 1] ?? -Infinity));
}

function validateOwnership(rows: ProjectRows): void {
  for (const row of [...rows.docTypes, ...rows.versions, ...rows.photoPairs, ...rows.snapshots]) {
    requireRule(row.projectId === rows.project.id, `row ${row.id} belongs to another project`);
  }
}

function validateDocTypes({ docTypes }: ProjectRows): void {
  const nameKeys = new Set(docTypes.map((docType) => createSearchKey(docType.name)));
  requireRule(nameKeys.size === docTypes.length, 'docTypes has a duplicate name');
  const sortOrders = docTypes.map((docType) => docType.sortOrder);
  requireRule(isStrictlyAscending(sortOrders), 'sortOrder of docTypes is not ascending');
}

/** Each confirmation supersedes the preceding one, so only the last remains confirmed. */
function validateVersionHistory(docType: DocType, versions: readonly Version[]): void {
  requireRule(
    isStrictlyAscending([...versions.map((version) => version.versionNo), docType.nextVersionNo]),
    `versionNo in docType ${docType.id} is not ascending and below nextVersionNo`,
  );
  for (const { id, state, confirmedAt, supersededAt } of versions) {
    requireRule(
      (confirmedAt === null) === (state === 'draft') &&
        (supersededAt !== null) === (state === 'superseded'),
      `confirmedAt or supersededAt of version ${id} contradicts state ${state}`,
    );
  }
  const lockedVersions = versions.filter((version) => version.state !== 'draft');
  lockedVersions.forEach(({ id, supersededAt }, index) => {
    requireRule(
      supersededAt === (lockedVersions[index + 1]?.confirmedAt ?? null),
      `supersededAt of version ${id} is not confirmedAt of the next confirmed version`,
    );
  });
}

function validateVersions({ docTypes, versions }: ProjectRows): void {
  const getDocType = indexRows(docTypes, 'docTypes');
  const versionsByDocType = groupBy(versions, (version) => getDocType(version.docTypeId));
  versionsByDocType.forEach((history, docType) => validateVersionHistory(docType, history));
  const orderedVersions = docTypes.flatMap((docType) => versionsByDocType.get(docType) ?? []);
  requireRule(
    versions.every((version, index) => version === orderedVersions[index]),
    'versions is not ordered by docType',
  );
}

function validatePhotoPairs({ photoPairs, snapshots, versions }: ProjectRows): void {
  const getVersion = indexRows(versions, 'versions');
  const getSnapshot = indexRows(snapshots, 'snapshots');
  const ids = new Set(photoPairs.map((photoPair) => photoPair.id));
  requireRule(ids.size === photoPairs.length, 'photoPairs has a duplicate id');
  const sequenceNos = photoPairs.map((photoPair) => photoPair.sequenceNo);
  requireRule(isStrictlyAscending(sequenceNos), 'sequenceNo of photoPairs is not ascending');
  for (const { id, versionId, snapshotId } of photoPairs) {
    const version = getVersion(versionId);
    requireRule(
      snapshotId === null || getSnapshot(snapshotId).versionId === version.id,
      `photoPair ${id} is held by a snapshot of another version`,
    );
  }
}

function validateFileSizes(rows: ProjectRows): void {
  const fileSizes = new Map(listReferencedFiles(rows).map((file) => [file.sha256, file.fileSize]));
  for (const file of [...rows.versions, ...rows.photoPairs.flatMap(listPairPhotos)]) {
    requireRule(
      file.fileSize === fileSizes.get(file.sha256),
      `sha256 ${file.sha256} has more than one fileSize`,
    );
  }
}

function validateClosure(rows: ProjectRows): void {
  const { project, docTypes, versions, snapshots, closureBundle } = rows;
  requireRule(
    (project.status === 'closed') === (closureBundle !== null) &&
      project.closedAt === (closureBundle?.closedAt ?? null),
    `closedAt or closureBundle contradicts status ${project.status}`,
  );
  if (closureBundle === null) {
    return;
  }
  const expectedEntries = docTypes.map(({ id, name }) => {
    const version = versions.find((row) => row.docTypeId === id && row.state === 'confirmed');
    // A version's first snapshot is its confirmation.
    const snapshot = snapshots.find((row) => row.versionId === version?.id);
    return { docTypeId: id, docTypeName: name, snapshotId: snapshot?.id ?? null };
  });
  requireRule(
    JSON.stringify(closureBundle.entries) === JSON.stringify(expectedEntries),
    'closureBundle does not list the confirmed version of each docType',
  );
}

/** Throws `archive_invalid_data` when no sequence of commands could have produced `rows`. */
export async function validateProjectRows(rows: ProjectRows): Promise<void> {
  validateOwnership(rows);
  validateDocTypes(rows);
  validateVersions(rows);
  validatePhotoPairs(rows);
  await validateSnapshots(rows);
  validateFileSizes(rows);
  validateClosure(rows);
}
