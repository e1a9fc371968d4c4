import { listPairPhotos } from '../domain/photoPair';
import { listReferencedFiles, type ProjectRows } from '../domain/projectRows';

/** What orders two states of one project. */
export interface Generation {
  isClosed: boolean;
  snapshotIds: string[];
  nextVersionNoByDocTypeId: Map<string, number>;
  updatedAtMilliseconds: number;
  /** The hashes of the project's documents and photos. */
  fileHashes: ReadonlySet<string>;
  /** Types and photos together. */
  itemCount: number;
}

export function getGeneration(rows: ProjectRows): Generation {
  return {
    isClosed: rows.project.status === 'closed',
    snapshotIds: rows.snapshots.map((snapshot) => snapshot.id),
    nextVersionNoByDocTypeId: new Map(rows.docTypes.map((row) => [row.id, row.nextVersionNo])),
    updatedAtMilliseconds: Date.parse(rows.project.updatedAt),
    fileHashes: new Set(listReferencedFiles(rows).map((file) => file.sha256)),
    itemCount: rows.docTypes.length + rows.photoPairs.flatMap(listPairPhotos).length,
  };
}

/** A type that only one side has is ignored: it may have been either added or deleted. */
function compareVersionCounters(left: Generation, right: Generation): number {
  let difference = 0;
  for (const [docTypeId, nextVersionNo] of left.nextVersionNoByDocTypeId) {
    difference += nextVersionNo - (right.nextVersionNoByDocTypeId.get(docTypeId) ?? nextVersionNo);
  }
  return difference;
}

/**
 * Returns a positive number when `left` is newer. Closure, snapshots and version numbers cannot be
 * undone, so they decide before the clock, which can be set back.
 */
export function compareGenerations(left: Generation, right: Generation): number {
  return (
    Number(left.isClosed) - Number(right.isClosed) ||
    left.snapshotIds.length - right.snapshotIds.length ||
    compareVersionCounters(left, right) ||
    left.updatedAtMilliseconds - right.updatedAtMilliseconds ||
    left.itemCount - right.itemCount
  );
}

/** False when `generation` has a snapshot or file that `other` lacks, as after work on two phones. */
export function isSupersededBy(generation: Generation, other: Generation): boolean {
  return (
    compareGenerations(generation, other) < 0 &&
    generation.snapshotIds.every((id, index) => id === other.snapshotIds[index]) &&
    [...generation.fileHashes].every((sha256) => other.fileHashes.has(sha256))
  );
}
