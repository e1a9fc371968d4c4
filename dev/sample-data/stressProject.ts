import { addPhotosToRecord } from '../../src/commands/addPhotosToRecord';
import { confirmVersion } from '../../src/commands/confirmVersion';
import { closeProject } from '../../src/commands/projects';
import { deleteDraft } from '../../src/commands/versions';
import { getPhotoPair } from '../../src/database/photoPairs';
import { getVersion } from '../../src/database/versions';
import { MAX_TEXT_LENGTH } from '../../src/domain/limits';
import { getStoredFileUri } from '../../src/storage/fileStore';
import { getSceneName } from './photos/scenes';
import {
  addSampleDocType,
  addSamplePhotoPair,
  addSampleProject,
  addSampleVersion,
  SAMPLE_PRESENT_TIME,
  setSampleTime,
  type SampleContext,
} from './sampleBuilders';

const MARKUP_TEXT = 'U < 0.87 & "</svg>"';
const JAPANESE_TEXT = '北側外壁の断熱材を「高性能グラスウール16K」90mmから105mmに変更した。';
const ENGLISH_TEXT = 'North wall insulation raised from 90 mm to 105 mm after the first review. ';
const MAX_FILE_NAME_LENGTH = 255;

function repeatToLength(text: string, codePointCount: number): string {
  return Array.from(text.repeat(codePointCount)).slice(0, codePointCount).join('');
}

/** One confirmed version for each of these types. */
const EXTREME_VERSIONS = [
  {
    docTypeName: '一次エネルギー消費量計算書',
    memo: repeatToLength(JAPANESE_TEXT, MAX_TEXT_LENGTH.memo),
  },
  { docTypeName: 'W'.repeat(MAX_TEXT_LENGTH.docTypeName), memo: 'W'.repeat(MAX_TEXT_LENGTH.memo) },
  {
    docTypeName: 'Line breaks',
    memo: repeatToLength(`${'\n'.repeat(196)}Item`, MAX_TEXT_LENGTH.memo),
  },
  { docTypeName: 'Emoji 🏠', memo: repeatToLength('🏠👷🏽‍♀️🇯🇵📐🔥', MAX_TEXT_LENGTH.memo) },
  {
    docTypeName: 'Long file name',
    fileName: `${repeatToLength('A01_平面図_rev-C_', MAX_FILE_NAME_LENGTH - 4)}.pdf`,
  },
  { docTypeName: MARKUP_TEXT, fileName: `${MARKUP_TEXT}.pdf`, memo: `${MARKUP_TEXT} &amp; <b>` },
  {
    docTypeName: 'Other scripts',
    memo: [
      'Wärmedämmung geändert. ',
      'Изменена теплоизоляция. ',
      'تم تغيير العزل ',
      'ｸﾞﾘｰﾝﾊｲﾂＡ棟 ①㎡→η℃ ',
    ]
      .map((text) => text.repeat(6))
      .join('\n'),
  },
];

interface VersionText {
  fileName?: string;
  memo?: string;
}

function addDraft(
  context: SampleContext,
  docTypeId: string,
  text: VersionText = {},
): Promise<string> {
  const { fileName = 'document.pdf', memo = '' } = text;
  const bytes = new TextEncoder().encode(fileName + memo);
  return addSampleVersion(context, docTypeId, { fileName, memo, bytes });
}

async function addConfirmedVersion(
  context: SampleContext,
  docTypeId: string,
  text: VersionText,
): Promise<string> {
  const versionId = await addDraft(context, docTypeId, text);
  await confirmVersion(context.services, versionId);
  return versionId;
}

function deleteStoredFile(
  { services: { fileSystem } }: SampleContext,
  sha256: string,
): Promise<void> {
  return fileSystem.deleteFile(getStoredFileUri(fileSystem, sha256));
}

/** Adds 60 versions: v1 is deleted, v2 to v60 are confirmed in turn, and v61 stays a draft. */
async function addLongHistory(context: SampleContext, docTypeId: string): Promise<void> {
  await deleteDraft(context.services, await addDraft(context, docTypeId));
  for (let versionNo = 2; versionNo <= 60; versionNo += 1) {
    const text = {
      fileName: `A01_plan_rev-${versionNo}.pdf`,
      memo: ENGLISH_TEXT.repeat(versionNo % 4),
    };
    await addConfirmedVersion(context, docTypeId, text);
  }
  await addDraft(context, docTypeId);
}

/** Adds 30 pairs: 23 before the confirmation and 7 in an addendum. One photo is then deleted. */
async function addManyPhotoPairs(context: SampleContext, docTypeId: string): Promise<void> {
  const { services } = context;
  const longCaptions = [JAPANESE_TEXT, 'W', ENGLISH_TEXT, '🏠', 'Joint taped\n'].map((text) =>
    repeatToLength(text, MAX_TEXT_LENGTH.caption),
  );
  const captions = [MARKUP_TEXT, '', ...longCaptions];
  const versionId = await addDraft(context, docTypeId, { fileName: 'supervision_report.pdf' });
  const addPair = (pairIndex: number): Promise<string> =>
    addSamplePhotoPair(context, versionId, {
      scene: getSceneName(pairIndex),
      variant: 100 + pairIndex,
      caption: captions[pairIndex] ?? `Correction ${pairIndex + 1}.`,
      before: { takenAt: '2026-12-10 10:14' },
      after: { takenAt: '2026-12-12 14:31', hasExif: pairIndex % 5 !== 0 },
    });
  const firstPairId = await addPair(0);
  for (let pairIndex = 1; pairIndex < 30; pairIndex += 1) {
    if (pairIndex === 23) {
      await confirmVersion(services, versionId);
    }
    await addPair(pairIndex);
  }
  await addPhotosToRecord(services, [versionId]);
  await deleteStoredFile(
    context,
    (await getPhotoPair(services.database, firstPairId)).before.sha256,
  );
}

/** Creates a closed project of 12 types with every text at its limit, and returns its ID. */
export async function createStressProject(context: SampleContext): Promise<string> {
  const { services } = context;
  const projectId = await addSampleProject(context, {
    name: repeatToLength(`省エネ改修工事 ${MARKUP_TEXT} WWWWW棟`, MAX_TEXT_LENGTH.projectName),
    site: repeatToLength('東京都千代田区丸の内一丁目', MAX_TEXT_LENGTH.site),
    client: 'W'.repeat(MAX_TEXT_LENGTH.client),
    notes: repeatToLength(ENGLISH_TEXT, MAX_TEXT_LENGTH.notes),
    createdAt: '2026-11-02 09:30',
  });
  const addType = (name: string): Promise<string> => addSampleDocType(context, projectId, name);
  await addLongHistory(context, await addType('Drawings'));
  for (const { docTypeName, ...text } of EXTREME_VERSIONS) {
    await addConfirmedVersion(context, await addType(docTypeName), text);
  }
  const certificateId = await addConfirmedVersion(context, await addType('Certificate'), {
    fileName: 'window_certificate.pdf',
    memo: 'Issued by the manufacturer.',
  });
  await deleteStoredFile(context, (await getVersion(services.database, certificateId)).sha256);
  await addManyPhotoPairs(context, await addType('Supervision report'));
  await addType('Conformity notice');
  setSampleTime(context, SAMPLE_PRESENT_TIME);
  await closeProject(services, projectId);
  return projectId;
}
