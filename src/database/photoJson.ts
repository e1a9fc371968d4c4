import { photoSchema, type Photo } from '../domain/photoPair';

/** Validates `photo` and drops any property that the stored format does not declare. */
export function serializePhoto(photo: Photo): string {
  return JSON.stringify(photoSchema.parse(photo));
}

/** `photoJson` was validated by `serializePhoto`, so lists do not pay for it again. */
export function deserializePhoto(photoJson: string): Photo {
  return JSON.parse(photoJson) as Photo;
}
