import { z } from 'zod';
import { captureTimeSchema } from './captureTime';
import { MAX_TEXT_LENGTH } from './limits';
import { storedFileSchema } from './storedFile';
import { createTextSchema } from './text';
import type { Timestamp } from './timestamp';
import type { VersionState } from './version';

export const captionSchema = createTextSchema({
  maxLength: MAX_TEXT_LENGTH.caption,
  isMultiline: true,
});

export const photoSchema = storedFileSchema.extend({
  mimeType: z.string(),
  captureTime: captureTimeSchema,
});

export type Photo = z.infer<typeof photoSchema>;

export const PHOTO_SIDES = ['before', 'after'] as const;

export type PhotoSide = (typeof PHOTO_SIDES)[number];

export interface PhotoPair {
  id: string;
  projectId: string;
  versionId: string;
  /** Creation order within the project. */
  sequenceNo: number;
  before: Photo;
  after: Photo | null;
  caption: string;
  /** The snapshot that holds this pair. Once it is set, the pair is immutable. */
  snapshotId: string | null;
  createdAt: Timestamp;
}

export type CompletePhotoPair = PhotoPair & { after: Photo };

/** The unsaved photo form, persisted because Android may terminate the app behind the camera. */
export interface PendingPhotoPair {
  photoPairId: string;
  versionId: string;
  /** The slot for which the picker was launched. */
  targetSide: PhotoSide;
  before: Photo | null;
  after: Photo | null;
  caption: string;
}

export type PhotoPairStatus =
  'recorded' | 'awaiting_after_photo' | 'awaiting_confirmation' | 'awaiting_addendum';

export function isCompletePair(photoPair: PhotoPair): photoPair is CompletePhotoPair {
  return photoPair.after !== null;
}

export function getPhotoPairStatus(
  photoPair: Pick<PhotoPair, 'snapshotId' | 'after'>,
  versionState: VersionState,
): PhotoPairStatus {
  if (photoPair.snapshotId !== null) {
    return 'recorded';
  }
  if (photoPair.after === null) {
    return 'awaiting_after_photo';
  }
  return versionState === 'draft' ? 'awaiting_confirmation' : 'awaiting_addendum';
}

export function listPairPhotos({ before, after }: Pick<PendingPhotoPair, PhotoSide>): Photo[] {
  return [before, after].filter((photo) => photo !== null);
}

/** Returns the file extension for `photo.mimeType`, with its leading dot. */
export function getPhotoExtension(photo: Photo): string {
  const subtype = /^image\/([a-z0-9]{1,8})$/.exec(photo.mimeType)?.[1] ?? 'bin';
  return subtype === 'jpeg' ? '.jpg' : `.${subtype}`;
}
