import { hash } from 'node:crypto';
import { createFloorPlanPdf } from '../../sample-data/documents/sampleDocuments';
import type { AppText } from '../appText';
import { fillField, pressButton } from '../steps/controls';
import { enqueueDocuments, enqueueStoredDocument, suspendOperation } from '../steps/standIns';
import { combineSteps, type Step } from '../steps/step';
import type { AppStates } from './appState';

const CONFIRMED_DRAWINGS_SHA256 = hash(
  'sha256',
  createFloorPlanPdf({ jobNumber: '26-031', revisionNo: 3 }),
);

function enqueueStoredPhoto(): Step {
  return (page) =>
    page.evaluate(async () => {
      const { database, documentPicker } = preview.fakes;
      const sql = 'SELECT before_sha256 AS sha256 FROM photo_pairs ORDER BY id';
      const photo = await database.getFirstAsync<{ sha256: string }>(sql, []);
      if (photo === null) {
        throw new Error('photo_pairs has no rows');
      }
      const content = preview.readStoredFile(photo.sha256);
      documentPicker.enqueueSelection({ fileName: 'IMG_2041.jpg', content });
    });
}

export function defineCheckFileStates({ checkFile, common, input, sample }: AppText): AppStates {
  const { drawingsV2, drawingsV3, drawingsV4 } = sample.house;
  const openScreen = pressButton(checkFile.title);
  const chooseFile = combineSteps(openScreen, pressButton(checkFile.chooseFile));
  const checkHash = pressButton(checkFile.checkHash);
  return {
    'check-file-start': { steps: [openScreen], expectedText: checkFile.chooseFile },
    'check-file-hashing': {
      steps: [
        suspendOperation(/^fileSystem.hashFile/),
        enqueueStoredDocument(drawingsV3.fileName),
        chooseFile,
      ],
      expectedText: common.hashing,
    },
    'check-file-confirmed': {
      steps: [enqueueStoredDocument(drawingsV3.fileName), chooseFile],
      expectedText: checkFile.outcome.confirmed,
    },
    'check-file-superseded': {
      steps: [enqueueStoredDocument(drawingsV2.fileName), chooseFile],
      expectedText: checkFile.outcome.superseded,
    },
    'check-file-draft': {
      steps: [enqueueStoredDocument(drawingsV4.fileName), chooseFile],
      expectedText: checkFile.outcome.draft,
    },
    'check-file-several-matches': {
      steps: [enqueueStoredDocument(sample.windowCertificate.fileName), chooseFile],
      expectedText: checkFile.severalTitle(2),
    },
    'check-file-photo-match': {
      steps: [enqueueStoredPhoto(), chooseFile],
      expectedText: checkFile.outcome.photo,
    },
    'check-file-no-match': {
      steps: [
        enqueueDocuments({
          fileName: input.newFileName,
          content: createFloorPlanPdf({ jobNumber: '26-031', revisionNo: 5 }),
        }),
        chooseFile,
      ],
      expectedText: checkFile.noMatchTitle,
    },
    'check-file-hash-typed': {
      steps: [openScreen, fillField(checkFile.hashLabel, CONFIRMED_DRAWINGS_SHA256)],
      expectedText: checkFile.hashLabel,
    },
    'check-file-hash-result': {
      steps: [
        openScreen,
        fillField(checkFile.hashLabel, CONFIRMED_DRAWINGS_SHA256.slice(0, 8)),
        checkHash,
      ],
      expectedText: checkFile.outcome.confirmed,
    },
    'check-file-hash-invalid': {
      steps: [openScreen, fillField(checkFile.hashLabel, '9f2c41g7'), checkHash],
      expectedText: checkFile.hashInvalid('g'),
    },
  };
}
