import type { FakeFile } from '../../fakes/fakePickers';
import { createFloorPlanPdf } from '../../sample-data/documents/sampleDocuments';
import type { AppText } from '../appText';
import { fillField, pressButton } from '../steps/controls';
import { openDrawings } from '../steps/sampleNavigation';
import {
  enqueueDocuments,
  enqueueStoredDocument,
  exhaustStorage,
  failOperation,
  suspendOperation,
} from '../steps/standIns';
import { combineSteps, type Step } from '../steps/step';
import type { AppStates } from './appState';

export function defineNewVersionStates(text: AppText): AppStates {
  const { common, input, sample, terms, versions, getErrorTitle } = text;
  const { form } = versions;
  const openForm = combineSteps(openDrawings(text, 'house'), pressButton(versions.newVersion));

  function chooseFile(overrides: Partial<FakeFile> = {}): Step {
    const content = createFloorPlanPdf({ jobNumber: '26-031', revisionNo: 5 });
    return combineSteps(
      enqueueDocuments({ fileName: input.newFileName, content, ...overrides }),
      pressButton(form.chooseFile),
    );
  }

  return {
    'new-version-no-file': { steps: [openForm], expectedText: form.fileHint },
    'new-version-hashing': {
      steps: [openForm, suspendOperation(/^fileSystem.hashFile/), chooseFile()],
      expectedText: common.hashing,
    },
    'new-version-ready': {
      steps: [openForm, fillField(terms.differenceMemo, input.newMemo), chooseFile()],
      expectedText: common.copyHash,
    },
    'new-version-same-file': {
      steps: [
        openForm,
        enqueueStoredDocument(sample.house.drawingsV2.fileName),
        pressButton(form.chooseFile),
      ],
      expectedText: form.identicalTo([terms.version(2)]),
    },
    'new-version-empty-file': {
      steps: [openForm, chooseFile({ content: '' })],
      expectedText: getErrorTitle('file_empty'),
    },
    'new-version-too-large': {
      steps: [openForm, chooseFile({ reportedSize: 120 * 1024 ** 2 })],
      expectedText: getErrorTitle('file_too_large'),
    },
    'new-version-unreadable': {
      steps: [openForm, failOperation(/^fileSystem.copyFile/), chooseFile()],
      expectedText: getErrorTitle('file_unreadable'),
    },
    'new-version-storage-full': {
      steps: [openForm, exhaustStorage(), chooseFile()],
      expectedText: getErrorTitle('storage_full'),
    },
  };
}
