import { confirmVersion } from '../../src/commands/confirmVersion';
import { addDocType } from '../../src/commands/docTypes';
import { savePhotoPair } from '../../src/commands/photoPairs';
import { createProject } from '../../src/commands/projects';
import { stageDocument, stagePhoto, type StagedPhoto } from '../../src/commands/staging';
import { addVersion } from '../../src/commands/versions';
import type { ProjectFields } from '../../src/domain/project';
import type { FileSystem } from '../../src/services/fileSystem';
import type { PickedFile } from '../../src/services/pickers';
import type { Services } from '../../src/services/services';
import { createStagingUri } from '../../src/storage/temporaryFiles';
import type { FakeClock } from '../fakes/fakeDevice';
import { createPhotoSvg, type PhotoIllustration } from './photos/createPhotoSvg';

export interface SampleContext {
  services: Services;
  /** The clock that `services` reads. */
  clock: FakeClock;
  renderJpeg(svg: string): Promise<Uint8Array>;
}

/** A wall-clock time in Japan, such as `2026-12-14 13:45`. Where omitted, the clock is unchanged. */
type SampleTime = string;

const SAMPLE_UTC_OFFSET = '+09:00';

/** The time that the sample data treats as the present. */
export const SAMPLE_PRESENT_TIME: SampleTime = '2027-01-08 09:41';

export function setSampleTime({ clock }: SampleContext, time: SampleTime | undefined): void {
  if (time !== undefined) {
    clock.timestamp = `${time.replace(' ', 'T')}:00${SAMPLE_UTC_OFFSET}`;
  }
}

export async function writeFileBytes(
  fileSystem: FileSystem,
  uri: string,
  bytes: Uint8Array,
): Promise<void> {
  const handle = await fileSystem.openForWriting(uri);
  try {
    await handle.writeBytes(bytes);
  } finally {
    await handle.close();
  }
}

async function createPickedFile(
  services: Services,
  fileName: string,
  bytes: Uint8Array,
): Promise<PickedFile> {
  const uri = await createStagingUri(services);
  await writeFileBytes(services.fileSystem, uri, bytes);
  return { uri, fileName, fileSize: bytes.length, isTemporaryCopy: true };
}

interface SampleProject extends Partial<ProjectFields> {
  name: string;
  docTypeNames?: readonly string[];
  createdAt?: SampleTime;
}

/** Returns the project's ID. */
export async function addSampleProject(
  context: SampleContext,
  { docTypeNames = [], createdAt, ...fields }: SampleProject,
): Promise<string> {
  const projectId = context.services.generateId();
  setSampleTime(context, createdAt);
  await createProject(context.services, {
    projectId,
    fields: { site: '', client: '', notes: '', ...fields },
    docTypeNames,
  });
  return projectId;
}

/** Returns the type's ID. */
export async function addSampleDocType(
  { services }: SampleContext,
  projectId: string,
  name: string,
): Promise<string> {
  const docTypeId = services.generateId();
  await addDocType(services, { docTypeId, projectId, name });
  return docTypeId;
}

interface SampleVersion {
  fileName: string;
  bytes: Uint8Array;
  memo?: string;
  addedAt?: SampleTime;
  /** Where omitted, the version stays a draft. */
  confirmedAt?: SampleTime;
}

/** Returns the version's ID. */
export async function addSampleVersion(
  context: SampleContext,
  docTypeId: string,
  { fileName, bytes, memo = '', addedAt, confirmedAt }: SampleVersion,
): Promise<string> {
  const { services } = context;
  const versionId = services.generateId();
  setSampleTime(context, addedAt);
  const pickedFile = await createPickedFile(services, fileName, bytes);
  const stagedDocument = await stageDocument(services, pickedFile);
  await addVersion(services, { versionId, docTypeId, stagedDocument, memo });
  if (confirmedAt !== undefined) {
    setSampleTime(context, confirmedAt);
    await confirmVersion(services, versionId);
  }
  return versionId;
}

interface SamplePhoto {
  takenAt: SampleTime;
  /** False makes the app record `takenAt` as an import time. The default is true. */
  hasExif?: boolean;
}

async function stageSamplePhoto(
  context: SampleContext,
  illustration: PhotoIllustration,
  { takenAt, hasExif = true }: SamplePhoto,
): Promise<StagedPhoto> {
  const bytes = await context.renderJpeg(createPhotoSvg(illustration));
  const exif = {
    DateTimeOriginal: `${takenAt.replaceAll('-', ':')}:00`,
    OffsetTimeOriginal: SAMPLE_UTC_OFFSET,
  };
  setSampleTime(context, takenAt);
  return stagePhoto(context.services, {
    ...(await createPickedFile(context.services, 'photo.jpg', bytes)),
    mimeType: 'image/jpeg',
    exif: hasExif ? exif : null,
  });
}

interface SamplePhotoPair extends Omit<PhotoIllustration, 'side'> {
  caption?: string;
  before: SamplePhoto;
  /** Null saves the pair with its before photo alone. */
  after: SamplePhoto | null;
}

/** Saves the pair at the time of its last photo, and returns its ID. */
export async function addSamplePhotoPair(
  context: SampleContext,
  versionId: string,
  { scene, variant, caption = '', before, after }: SamplePhotoPair,
): Promise<string> {
  const photoPairId = context.services.generateId();
  await savePhotoPair(context.services, {
    photoPairId,
    versionId,
    before: await stageSamplePhoto(context, { scene, variant, side: 'before' }, before),
    after: after && (await stageSamplePhoto(context, { scene, variant, side: 'after' }, after)),
    caption,
  });
  return photoPairId;
}
