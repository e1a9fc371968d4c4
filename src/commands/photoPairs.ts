import { deletePendingPhotoPairRow, insertPendingPhotoPair } from '../database/pendingPhotoPair';
import {
  deletePhotoPairRow,
  findPhotoPair,
  getNextPhotoPairSequenceNo,
  getPhotoPair,
  insertPhotoPair,
  updatePhotoPair,
} from '../database/photoPairs';
import { getVersion } from '../database/versions';
import { AppError } from '../domain/errors';
import {
  captionSchema,
  listPairPhotos,
  type PendingPhotoPair,
  type Photo,
  type PhotoPair,
  type PhotoSide,
} from '../domain/photoPair';
import { parseInput, removeNullCharacters } from '../domain/text';
import type { Services } from '../services/services';
import { cacheStagedDerivative } from '../storage/photoDerivatives';
import type { StagedPhoto } from './staging';
import { beginProjectChange, requireOpenProject } from './support/beginProjectChange';
import { executeWrite } from './support/executeWrite';

export interface PhotoPairInput {
  /** The ID of the pair to edit, or an ID that the caller generated for a new pair. */
  photoPairId: string;
  versionId: string;
  before: Photo | StagedPhoto;
  after: Photo | StagedPhoto | null;
  caption: string;
}

function isStagedPhoto(photo: Photo): photo is StagedPhoto {
  return 'stagedUri' in photo;
}

function listStagedPhotos(photos: Pick<PendingPhotoPair, PhotoSide>): StagedPhoto[] {
  return listPairPhotos(photos).filter(isStagedPhoto);
}

function requireUnrecorded({ id, snapshotId }: PhotoPair): void {
  if (snapshotId !== null) {
    throw new AppError('photo_pair_locked', `photoPair ${id} is held by snapshot ${snapshotId}`);
  }
}

/** Creates the pair or replaces its photos and caption, and clears the pending form. */
export function savePhotoPair(services: Services, input: PhotoPairInput): Promise<void> {
  const { photoPairId, before, after } = input;
  const stagedPhotos = listStagedPhotos(input);
  return executeWrite(
    services,
    async (transaction) => {
      const existingPair = await findPhotoPair(transaction, photoPairId);
      const { projectId } = existingPair ?? (await getVersion(transaction, input.versionId));
      const changedAt = await beginProjectChange(services, transaction, projectId);
      const caption = parseInput(captionSchema, input.caption, 'caption');
      if (existingPair === null) {
        await insertPhotoPair(transaction, {
          id: photoPairId,
          projectId,
          versionId: input.versionId,
          sequenceNo: await getNextPhotoPairSequenceNo(transaction, projectId),
          before,
          after,
          caption,
          snapshotId: null,
          createdAt: changedAt,
        });
      } else {
        requireUnrecorded(existingPair);
        await updatePhotoPair(transaction, { ...existingPair, before, after, caption });
      }
      await deletePendingPhotoPairRow(transaction);
    },
    {
      stagedFiles: stagedPhotos,
      releasesFiles: true,
      async onCommitted() {
        for (const photo of stagedPhotos) {
          await cacheStagedDerivative(services, photo);
        }
      },
    },
  );
}

/** Links an unrecorded pair to another version of the same project. */
export function movePhotoPair(
  services: Services,
  { photoPairId, versionId }: { photoPairId: string; versionId: string },
): Promise<void> {
  return executeWrite(services, async (transaction) => {
    const photoPair = await getPhotoPair(transaction, photoPairId);
    await beginProjectChange(services, transaction, photoPair.projectId);
    requireUnrecorded(photoPair);
    if ((await getVersion(transaction, versionId)).projectId !== photoPair.projectId) {
      throw new AppError(
        'invalid_input',
        `versionId ${versionId} is not in project ${photoPair.projectId}`,
      );
    }
    await updatePhotoPair(transaction, { ...photoPair, versionId });
  });
}

export function deletePhotoPair(services: Services, photoPairId: string): Promise<void> {
  return executeWrite(
    services,
    async (transaction) => {
      const photoPair = await findPhotoPair(transaction, photoPairId);
      if (photoPair === null) {
        return;
      }
      await beginProjectChange(services, transaction, photoPair.projectId);
      requireUnrecorded(photoPair);
      await deletePhotoPairRow(transaction, photoPairId);
    },
    { releasesFiles: true },
  );
}

/** Persists the open photo form, unvalidated, so that it survives the termination of the process. */
export function savePendingPhotoPair(
  services: Services,
  pendingPair: PendingPhotoPair,
): Promise<void> {
  const caption = removeNullCharacters(pendingPair.caption);
  return executeWrite(
    services,
    async (transaction) => {
      const { projectId } = await getVersion(transaction, pendingPair.versionId);
      await requireOpenProject(transaction, projectId);
      await deletePendingPhotoPairRow(transaction);
      await insertPendingPhotoPair(transaction, { ...pendingPair, caption });
    },
    { stagedFiles: listStagedPhotos(pendingPair), releasesFiles: true },
  );
}

/** Also deletes the form's unsaved photos, so call it only when the user abandons the form. */
export function discardPendingPhotoPair(services: Services): Promise<void> {
  return executeWrite(services, deletePendingPhotoPairRow, { releasesFiles: true });
}
