import type { FakeFile, FakePhoto } from '../../dev/fakes/fakePickers';
import { confirmVersion } from '../../src/commands/confirmVersion';
import { savePhotoPair } from '../../src/commands/photoPairs';
import { createProject } from '../../src/commands/projects';
import { stageDocument, stagePhoto } from '../../src/commands/staging';
import { addVersion } from '../../src/commands/versions';
import { listDocTypes } from '../../src/database/docTypes';
import type { ProjectFields } from '../../src/domain/project';
import type { TestContext } from './testContext';

/** Creates a project through the real command. `docTypeId` is the ID of its first type. */
export async function seedProject(
  { services }: TestContext,
  {
    docTypeNames = ['Drawings'],
    ...fields
  }: Partial<ProjectFields> & { docTypeNames?: string[] } = {},
) {
  const projectId = services.generateId();
  await createProject(services, {
    projectId,
    fields: { name: 'Maple Street House', site: '', client: '', notes: '', ...fields },
    docTypeNames,
  });
  const docTypeIds = (await listDocTypes(services.database, projectId)).map(({ id }) => id);
  return { projectId, docTypeId: docTypeIds[0], docTypeIds };
}

/** Stages a document. Its content is unique unless `file` gives one. */
export function stageTestDocument({ services, fakes }: TestContext, file: Partial<FakeFile> = {}) {
  const defaults = { fileName: 'plan.pdf', content: `document ${services.generateId()}` };
  return stageDocument(services, fakes.documentPicker.createPickedFile({ ...defaults, ...file }));
}

/** Stages a photo. Its content is unique unless `photo` gives one. */
export function stageTestPhoto({ services, fakes }: TestContext, photo: Partial<FakePhoto> = {}) {
  const defaults = {
    fileName: 'photo.jpg',
    content: `photo ${services.generateId()}`,
    exif: { DateTimeOriginal: '2026:12:10 10:14:00' },
  };
  return stagePhoto(services, fakes.photoPicker.createPickedPhoto({ ...defaults, ...photo }));
}

type VersionOptions = Partial<FakeFile> & { memo?: string };

/** Adds a draft and returns its ID. */
export async function seedDraft(
  context: TestContext,
  docTypeId: string,
  { memo = '', ...file }: VersionOptions = {},
) {
  const versionId = context.services.generateId();
  const stagedDocument = await stageTestDocument(context, file);
  await addVersion(context.services, { versionId, docTypeId, stagedDocument, memo });
  return versionId;
}

/** Adds and confirms a version, and returns its ID. */
export async function seedConfirmedVersion(
  context: TestContext,
  docTypeId: string,
  options?: VersionOptions,
) {
  const versionId = await seedDraft(context, docTypeId, options);
  await confirmVersion(context.services, versionId);
  return versionId;
}

interface PhotoPairOptions {
  before?: Partial<FakePhoto>;
  /** Null saves the pair with its before photo alone. */
  after?: Partial<FakePhoto> | null;
  caption?: string;
}

/** Adds a photo pair and returns its ID. */
export async function seedPhotoPair(
  context: TestContext,
  versionId: string,
  { before, after, caption = '' }: PhotoPairOptions = {},
) {
  const photoPairId = context.services.generateId();
  await savePhotoPair(context.services, {
    photoPairId,
    versionId,
    before: await stageTestPhoto(context, before),
    after: after === null ? null : await stageTestPhoto(context, after),
    caption,
  });
  return photoPairId;
}
