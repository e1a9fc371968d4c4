import { getPhotoExtension, getPhotoPairStatus, type Photo, type PhotoPair } from './photoPair';

it.each([
  ['recorded', { snapshotId: 'snapshot', after: {} }, 'superseded'],
  ['awaiting_after_photo', { snapshotId: null, after: null }, 'confirmed'],
  ['awaiting_confirmation', { snapshotId: null, after: {} }, 'draft'],
  ['awaiting_addendum', { snapshotId: null, after: {} }, 'confirmed'],
  ['awaiting_addendum', { snapshotId: null, after: {} }, 'superseded'],
] as const)('getPhotoPairStatus returns %s for %j on a %s version', (status, photoPair, state) => {
  expect(getPhotoPairStatus(photoPair as PhotoPair, state)).toBe(status);
});

it.each([
  ['image/jpeg', '.jpg'],
  ['image/heic', '.heic'],
  ['image/../x', '.bin'],
  ['', '.bin'],
])('getPhotoExtension maps %j to %s', (mimeType, extension) => {
  expect(getPhotoExtension({ mimeType } as Photo)).toBe(extension);
});
