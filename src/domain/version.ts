import { MAX_TEXT_LENGTH } from './limits';
import type { StoredFile } from './storedFile';
import { createTextSchema } from './text';
import type { Timestamp } from './timestamp';

export const memoSchema = createTextSchema({ maxLength: MAX_TEXT_LENGTH.memo, isMultiline: true });

export type VersionState = 'draft' | 'confirmed' | 'superseded';

export interface Version extends StoredFile {
  id: string;
  projectId: string;
  docTypeId: string;
  versionNo: number;
  state: VersionState;
  /** The name that the picker reported. Display text only; never part of a path. */
  fileName: string;
  memo: string;
  addedAt: Timestamp;
  confirmedAt: Timestamp | null;
  supersededAt: Timestamp | null;
}

/** A draft below the confirmed version can never be confirmed. */
export function isSkippedDraft(version: Version, confirmedVersion: Version | null): boolean {
  return (
    version.state === 'draft' &&
    confirmedVersion !== null &&
    version.versionNo < confirmedVersion.versionNo
  );
}
