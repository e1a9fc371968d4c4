import { docTypeNameSchema } from '../domain/docType';
import { groupBy } from '../domain/groupBy';
import type { PhotoPair } from '../domain/photoPair';
import { projectFieldsSchema } from '../domain/project';
import type { ProjectRows } from '../domain/projectRows';
import { parseSnapshotPayload, type Snapshot } from '../domain/snapshot';
import { mapInTimeSlices } from '../domain/timeSlices';
import type { Version } from '../domain/version';
import { indexRows, parseValue, requireRule, runParser } from './rowRules';

/** The payload's copies of the columns that confirming locks. */
const LOCKED_VERSION_KEYS = [
  'versionNo',
  'fileName',
  'sha256',
  'fileSize',
  'memo',
  'addedAt',
  'confirmedAt',
] as const;

function validatePayload(snapshot: Snapshot, version: Version, pairs: readonly PhotoPair[]): void {
  const payload = runParser(() => parseSnapshotPayload(snapshot));
  // The project and the type may have been renamed since, so only their text rules apply.
  parseValue(projectFieldsSchema, payload.project, `snapshot ${snapshot.id} project`);
  parseValue(docTypeNameSchema, payload.docTypeName, `snapshot ${snapshot.id} docTypeName`);
  for (const key of LOCKED_VERSION_KEYS) {
    requireRule(
      payload[key] === version[key],
      `snapshot ${snapshot.id} differs from its version in ${key}`,
    );
  }
  const expectedPairs = pairs.map(({ before, after, caption }) => ({ before, after, caption }));
  requireRule(
    JSON.stringify(payload.photoPairs) === JSON.stringify(expectedPairs),
    `snapshot ${snapshot.id} differs from the photoPairs that it holds`,
  );
  requireRule(
    snapshot.kind === 'confirmation' || pairs.length > 0,
    `snapshot ${snapshot.id} is a photo_addendum without photoPairs`,
  );
}

/** Replays the snapshots in order, and compares each with the rows that it locked. */
export async function validateSnapshots(rows: ProjectRows): Promise<void> {
  const getVersion = indexRows(rows.versions, 'versions');
  const pairsBySnapshotId = groupBy(rows.photoPairs, (photoPair) => photoPair.snapshotId);
  const confirmedVersionIds = new Set<string>();
  const confirmedVersionNoByDocTypeId = new Map<string, number>();

  function replayConfirmation(snapshot: Snapshot, version: Version): void {
    requireRule(
      version.versionNo > (confirmedVersionNoByDocTypeId.get(version.docTypeId) ?? 0),
      `snapshot ${snapshot.id} confirms versionNo ${version.versionNo} out of order`,
    );
    requireRule(
      snapshot.createdAt === version.confirmedAt,
      `createdAt of snapshot ${snapshot.id} is not confirmedAt of its version`,
    );
    confirmedVersionNoByDocTypeId.set(version.docTypeId, version.versionNo);
    confirmedVersionIds.add(version.id);
  }

  await mapInTimeSlices(rows.snapshots, (snapshot, index) => {
    const { id, sequenceNo, kind } = snapshot;
    const version = getVersion(snapshot.versionId);
    requireRule(
      sequenceNo === index + 1,
      `snapshot ${id} has sequenceNo ${sequenceNo}, expected ${index + 1}`,
    );
    if (kind === 'confirmation') {
      replayConfirmation(snapshot, version);
    }
    requireRule(confirmedVersionIds.has(version.id), `snapshot ${id} precedes the confirmation`);
    validatePayload(snapshot, version, pairsBySnapshotId.get(id) ?? []);
  });
  for (const { id, state } of rows.versions) {
    requireRule(
      state === 'draft' || confirmedVersionIds.has(id),
      `version ${id} has state ${state} and no confirmation snapshot`,
    );
  }
}
