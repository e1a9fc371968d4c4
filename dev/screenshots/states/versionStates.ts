import type { AppText } from '../appText';
import { pressButton, pressListItem } from '../steps/controls';
import { openLongDrawings } from '../steps/extraProjects';
import { openDrawingsVersion } from '../steps/sampleNavigation';
import { deleteStoredFiles, enqueueDocuments } from '../steps/standIns';
import type { Step } from '../steps/step';
import type { AppStates } from './appState';

function removeFileViewer(): Step {
  return (page) =>
    page.evaluate(() => {
      const error = new preview.AppError('viewer_unavailable', 'no viewer is installed');
      preview.fakes.faults.failOperation(/^fileSharer.openFile/, error);
    });
}

function corruptStoredFiles(): Step {
  return (page) =>
    page.evaluate(() => {
      const { fileSystem } = preview.fakes;
      for (const uri of fileSystem.listFileUris(fileSystem.getDocumentUri())) {
        fileSystem.files.set(uri, new Uint8Array(fileSystem.readFile(uri).length));
      }
    });
}

export function defineVersionStates(text: AppText): AppStates {
  const { common, input, sample, terms, versions, getErrorTitle } = text;
  const openDraft = openDrawingsVersion(text, 'house', 4);
  const openConfirmed = openDrawingsVersion(text, 'house', 3);
  return {
    'version-draft': { steps: [openDraft], expectedText: versions.delete.action },
    'version-edit-memo': {
      steps: [openDraft, pressButton(versions.editMemo)],
      expectedText: common.optional,
    },
    'version-confirmed': {
      steps: [openConfirmed],
      expectedText: terms.docTypeVersion(sample.docTypes.drawings, 3),
    },
    'version-superseded': {
      steps: [openDrawingsVersion(text, 'house', 2)],
      expectedText: versions.confirmedVersionIs(3),
    },
    'version-long-memo': {
      scenario: 'empty',
      steps: [openLongDrawings(text), pressListItem(terms.version(2))],
      expectedText: versions.confirmedVersionIs(1),
    },
    'version-file-missing': {
      steps: [deleteStoredFiles(), openConfirmed],
      expectedText: versions.missingHint,
    },
    'version-repair-mismatch': {
      steps: [
        deleteStoredFiles(),
        openConfirmed,
        enqueueDocuments({ fileName: input.newFileName, content: 'other content' }),
        pressButton(versions.repair),
      ],
      expectedText: getErrorTitle('file_hash_mismatch'),
    },
    'version-file-corrupt': {
      steps: [corruptStoredFiles(), openDraft, pressButton(versions.openFile)],
      expectedText: getErrorTitle('file_corrupt'),
    },
    'version-no-viewer': {
      steps: [openConfirmed, removeFileViewer(), pressButton(versions.openFile)],
      expectedText: getErrorTitle('viewer_unavailable'),
    },
    'version-delete-dialog': {
      steps: [openDrawingsVersion(text, 'office', 1), pressButton(versions.delete.action)],
      expectedText: versions.delete.pairWarning(1),
    },
  };
}
