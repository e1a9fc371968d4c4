import { sha256 as computeSha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { insertProjectRows } from '../../src/database/projectRows';
import { runTransaction } from '../../src/database/runTransaction';
import { registerStoredFiles } from '../../src/database/storedFiles';
import type { Photo } from '../../src/domain/photoPair';
import type { ProjectFields } from '../../src/domain/project';
import { listReferencedFiles, type ProjectRows } from '../../src/domain/projectRows';
import type { Language } from '../../src/domain/settings';
import type { RecordedPhotoPair } from '../../src/domain/snapshot';
import type { StoredFile } from '../../src/domain/storedFile';
import { createTimestamp, getWallClockTime } from '../../src/domain/timestamp';
import type { VersionState } from '../../src/domain/version';
import type { Services } from '../../src/services/services';
import { moveIntoStore } from '../../src/storage/fileStore';
import { createStagingUri } from '../../src/storage/temporaryFiles';
import { createCalculationCsv } from './documents/sampleDocuments';
import {
  generateProjectRows,
  type DocTypeTemplate,
  type VersionTemplate,
} from './generateProjectRows';
import { getCyclicItem } from './getCyclicItem';
import { largeDatasetTextCatalog } from './largeDatasetText';
import { createPhotoSvg, type PhotoIllustration } from './photos/createPhotoSvg';
import { getSceneName } from './photos/scenes';
import { writeFileBytes, type SampleContext } from './sampleBuilders';
import { sampleTextCatalog } from './sampleText';

interface LargeDatasetOptions {
  /** Includes the two projects that `longHistoryVersionCount` and `photoPairCount` configure. */
  projectCount: number;
  /** Distributed over three types. Every version has its own hash. */
  versionsPerProject: number;
  /** Gives the first project of the list a single type with this number of versions. */
  longHistoryVersionCount?: number;
  /** Gives the second project of the list this number of recorded pairs. */
  photoPairCount?: number;
  /** False is faster, but leaves every version's file missing. The default is true. */
  storesDocuments?: boolean;
  language?: Language;
}

type DatasetContext = SampleContext & Required<LargeDatasetOptions>;

/** Rendering dominates the cost of a pair, so further pairs repeat these photos. */
const MAX_DISTINCT_PAIR_COUNT = 10;
const PROJECT_INTERVAL_MILLISECONDS = 41 * 60 * 60 * 1000;
const JAPAN_OFFSET_MINUTES = 540;

function describeFile(bytes: Uint8Array): StoredFile {
  return { sha256: bytesToHex(computeSha256(bytes)), fileSize: bytes.length };
}

async function storeFile(services: Services, file: StoredFile, bytes: Uint8Array): Promise<void> {
  const stagedUri = await createStagingUri(services);
  await writeFileBytes(services.fileSystem, stagedUri, bytes);
  await moveIntoStore(services.fileSystem, { ...file, stagedUri });
}

async function storePhoto(context: SampleContext, illustration: PhotoIllustration): Promise<Photo> {
  const bytes = await context.renderJpeg(createPhotoSvg(illustration));
  const file = describeFile(bytes);
  await storeFile(context.services, file, bytes);
  const wallClockTime = getWallClockTime(context.clock.timestamp);
  return { ...file, mimeType: 'image/jpeg', captureTime: { ...wallClockTime, source: 'exif' } };
}

async function createPhotoPairs(context: DatasetContext): Promise<RecordedPhotoPair[]> {
  const { photoPairCount, language } = context;
  const distinctPairs: RecordedPhotoPair[] = [];
  for (let variant = 0; variant < Math.min(photoPairCount, MAX_DISTINCT_PAIR_COUNT); variant += 1) {
    const scene = getSceneName(variant);
    distinctPairs.push({
      before: await storePhoto(context, { scene, variant, side: 'before' }),
      after: await storePhoto(context, { scene, variant, side: 'after' }),
      caption: sampleTextCatalog[language].captions[scene],
    });
  }
  return Array.from({ length: photoPairCount }, (_, index) => getCyclicItem(distinctPairs, index));
}

function getVersionState(versionNo: number, confirmedVersionNo: number): VersionState {
  if (versionNo === confirmedVersionNo) {
    return 'confirmed';
  }
  return versionNo < confirmedVersionNo ? 'superseded' : 'draft';
}

interface DocTypeOptions {
  name: string;
  versionCount: number;
  isLatestDraft: boolean;
  /** The pairs of the confirmed version. */
  photoPairs?: readonly RecordedPhotoPair[];
}

async function createDocTypeTemplate(
  { services, language, storesDocuments }: DatasetContext,
  { name, versionCount, isLatestDraft, photoPairs = [] }: DocTypeOptions,
): Promise<DocTypeTemplate> {
  const jobNumber = services.generateId();
  const confirmedVersionNo = isLatestDraft ? versionCount - 1 : versionCount;
  const versions: VersionTemplate[] = [];
  for (let versionNo = 1; versionNo <= versionCount; versionNo += 1) {
    const bytes = createCalculationCsv({ jobNumber, revisionNo: versionNo });
    const file = describeFile(bytes);
    if (storesDocuments) {
      await storeFile(services, file, bytes);
    }
    versions.push({
      ...file,
      state: getVersionState(versionNo, confirmedVersionNo),
      fileName: `envelope_rev-${versionNo}.csv`,
      memo: largeDatasetTextCatalog[language].memo(versionNo),
      photoPairs: versionNo === confirmedVersionNo ? photoPairs : [],
    });
  }
  return { name, versions };
}

function createProjectFields(language: Language, listIndex: number): ProjectFields {
  const { districts, buildingKinds, clients } = largeDatasetTextCatalog[language];
  const district = getCyclicItem(districts, listIndex);
  return {
    name: `${district} ${getCyclicItem(buildingKinds, listIndex)} ${listIndex + 1}`,
    site: `${district} ${(listIndex % 9) + 1}-${(listIndex % 23) + 1}`,
    client: getCyclicItem(clients, listIndex),
    notes: '',
  };
}

interface ProjectOptions {
  fields: ProjectFields;
  isClosed: boolean;
  docTypes: DocTypeOptions[];
}

async function createProjectOptions(
  context: DatasetContext,
  listIndex: number,
): Promise<ProjectOptions> {
  const { language, versionsPerProject, longHistoryVersionCount, photoPairCount } = context;
  const { calculation, drawings, certificate } = sampleTextCatalog[language].docTypes;
  const text = largeDatasetTextCatalog[language];
  const fields = createProjectFields(language, listIndex);
  if (listIndex === 0 && longHistoryVersionCount > 0) {
    return {
      fields: { ...fields, name: text.manyVersionsProjectName },
      isClosed: false,
      docTypes: [{ name: drawings, versionCount: longHistoryVersionCount, isLatestDraft: true }],
    };
  }
  if (listIndex === 1 && photoPairCount > 0) {
    const photoPairs = await createPhotoPairs(context);
    return {
      fields: { ...fields, name: text.manyPhotosProjectName },
      isClosed: false,
      docTypes: [{ name: drawings, versionCount: 1, isLatestDraft: false, photoPairs }],
    };
  }
  const docTypeNames = [calculation, drawings, certificate];
  return {
    fields,
    isClosed: listIndex % 4 === 3,
    docTypes: docTypeNames.map((name, typeIndex) => ({
      name,
      versionCount: Math.ceil((versionsPerProject - typeIndex) / docTypeNames.length),
      isLatestDraft: name === drawings && listIndex % 2 === 0,
    })),
  };
}

async function createProjectRows(context: DatasetContext, listIndex: number): Promise<ProjectRows> {
  const options = await createProjectOptions(context, listIndex);
  const docTypes = await Promise.all(
    options.docTypes.map((docType) => createDocTypeTemplate(context, docType)),
  );
  const timestamp = createTimestamp(
    Date.parse(context.clock.timestamp) - listIndex * PROJECT_INTERVAL_MILLISECONDS,
    JAPAN_OFFSET_MINUTES,
  );
  return generateProjectRows({ ...options, docTypes, timestamp }, context.services.generateId);
}

/**
 * Inserts generated projects in one transaction, with the schema's triggers in force, and returns
 * their IDs in the order of the project list. Every fourth project is closed, and the projects at
 * even indexes have a draft that can be confirmed.
 */
export async function createLargeDataset(
  sampleContext: SampleContext,
  options: LargeDatasetOptions,
): Promise<{ projectIds: string[] }> {
  const context: DatasetContext = {
    ...sampleContext,
    longHistoryVersionCount: 0,
    photoPairCount: 0,
    storesDocuments: true,
    language: 'en',
    ...options,
  };
  const { database, writeQueue } = context.services;
  const projectIds: string[] = [];
  await writeQueue.runExclusive(() =>
    runTransaction(database, async (transaction) => {
      for (let listIndex = context.projectCount - 1; listIndex >= 0; listIndex -= 1) {
        const rows = await createProjectRows(context, listIndex);
        const hashes = listReferencedFiles(rows).map((file) => file.sha256);
        await registerStoredFiles(transaction, hashes);
        await insertProjectRows(transaction, rows);
        projectIds.unshift(rows.project.id);
      }
    }),
  );
  return { projectIds };
}
