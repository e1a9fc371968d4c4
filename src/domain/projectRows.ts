import type { ClosureBundle } from './closureBundle';
import type { DocType } from './docType';
import { listPairPhotos, type PhotoPair } from './photoPair';
import type { Project } from './project';
import type { Snapshot } from './snapshot';
import type { StoredFile } from './storedFile';
import type { Version } from './version';

/** Every row of one project. */
export interface ProjectRows {
  project: Project;
  /** Ordered by `sortOrder`. */
  docTypes: DocType[];
  /** Ordered by their type's `sortOrder`, then by ascending `versionNo`. */
  versions: Version[];
  /** Ordered by ascending `sequenceNo`. */
  photoPairs: PhotoPair[];
  /** Ordered by ascending `sequenceNo`. */
  snapshots: Snapshot[];
  closureBundle: ClosureBundle | null;
}

/** Lists each distinct file that the project's versions and photo pairs reference. */
export function listReferencedFiles(rows: ProjectRows): StoredFile[] {
  const files = [...rows.versions, ...rows.photoPairs.flatMap(listPairPhotos)];
  const fileSizesByHash = new Map(files.map((file) => [file.sha256, file.fileSize]));
  return Array.from(fileSizesByHash, ([sha256, fileSize]) => ({ sha256, fileSize }));
}
