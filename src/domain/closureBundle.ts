import type { Timestamp } from './timestamp';

export interface ClosureEntry {
  docTypeId: string;
  docTypeName: string;
  /** The confirmation snapshot of the confirmed version; null records the type as absent. */
  snapshotId: string | null;
}

/** One entry for each document type, in the types' sort order. */
export interface ClosureBundle {
  closedAt: Timestamp;
  entries: ClosureEntry[];
}
