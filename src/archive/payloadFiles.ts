import { createSafeFileName, splitFileName } from '../domain/fileName';
import {
  getPhotoExtension,
  PHOTO_SIDES,
  type Photo,
  type PhotoPair,
  type PhotoSide,
} from '../domain/photoPair';
import type { ProjectRows } from '../domain/projectRows';
import type { Language } from '../domain/settings';
import type { StoredFile } from '../domain/storedFile';
import { mapInTimeSlices } from '../domain/timeSlices';
import type { Version } from '../domain/version';
import { archiveContentMessages } from '../i18n/messages/archiveContent';
import { termMessages } from '../i18n/messages/terms';
import { indexRows } from './rowRules';

// Both are well below 255 bytes, because Windows limits a whole path to 260 characters.
const MAX_DIRECTORY_NAME_BYTES = 80;
const MAX_FILE_NAME_BYTES = 160;

/** bagit.py rejects a path with an environment variable, and `unzip` removes a trailing `;1`. */
const TOOL_METACHARACTERS = /[$;]/g;

export interface DocumentFile extends StoredFile {
  /** Relative to the root of the bag. */
  path: string;
  docTypeName: string;
  version: Version;
}

export interface PhotoFile extends DocumentFile, Photo {
  photoPair: PhotoPair;
  side: PhotoSide;
}

function padNumber(value: number, length: number): string {
  return String(value).padStart(length, '0');
}

function createPathComponent(stem: string, extension: string, maxBytes: number): string {
  return createSafeFileName(stem, extension, maxBytes).replace(TOOL_METACHARACTERS, '_');
}

/** Assigns a readable path to every version and photo. Their numbers make the paths distinct. */
export async function listPayloadFiles(
  rows: ProjectRows,
  language: Language,
): Promise<{ documents: DocumentFile[]; photos: PhotoFile[] }> {
  const terms = termMessages[language];
  const { documentDirectory, photoDirectory } = archiveContentMessages[language];
  const getVersion = indexRows(rows.versions, 'versions');
  const getDocType = indexRows(
    rows.docTypes.map(({ id, name }, index) => {
      const stem = `${padNumber(index + 1, 2)}_${name}`;
      return { id, name, directory: createPathComponent(stem, '', MAX_DIRECTORY_NAME_BYTES) };
    }),
    'docTypes',
  );

  function formatVersionPrefix({ versionNo, state }: Version): string {
    return `v${padNumber(versionNo, 3)}_${terms.state[state]}`;
  }

  function createDocumentFile(version: Version): DocumentFile {
    const { sha256, fileSize } = version;
    const docType = getDocType(version.docTypeId);
    const { stem, extension } = splitFileName(version.fileName);
    const prefixedStem = `${formatVersionPrefix(version)}_${stem}`;
    const fileName = createPathComponent(prefixedStem, extension, MAX_FILE_NAME_BYTES);
    const path = `data/${documentDirectory}/${docType.directory}/${fileName}`;
    return { sha256, fileSize, path, docTypeName: docType.name, version };
  }

  function listPhotoFiles(photoPair: PhotoPair): PhotoFile[] {
    const version = getVersion(photoPair.versionId);
    const docType = getDocType(version.docTypeId);
    const prefix = `${formatVersionPrefix(version)}_${padNumber(photoPair.sequenceNo, 3)}`;
    return PHOTO_SIDES.flatMap((side, sideIndex) => {
      const photo = photoPair[side];
      if (photo === null) {
        return [];
      }
      const fileName = `${prefix}-${sideIndex + 1}_${terms.side[side]}${getPhotoExtension(photo)}`;
      const path = `data/${photoDirectory}/${docType.directory}/${fileName}`;
      return { ...photo, path, docTypeName: docType.name, version, photoPair, side };
    });
  }

  return {
    documents: await mapInTimeSlices(rows.versions, createDocumentFile),
    photos: (await mapInTimeSlices(rows.photoPairs, listPhotoFiles)).flat(),
  };
}
