import { createCalculationWorkbook } from '../../sample-data/documents/sampleDocuments';
import type { AppText } from '../appText';
import { enqueueNewArchives, enqueueSavedArchives } from '../steps/archives';
import { pressButton, waitForText } from '../steps/controls';
import {
  deleteStoredFiles,
  enqueueDocuments,
  failOperation,
  suspendOperation,
  suspendOperationDuring,
  waitForOperation,
} from '../steps/standIns';
import { combineSteps, type Step } from '../steps/step';
import type { AppStates } from './appState';

const HASH_FILE = /^fileSystem.hashFile/;

function addMainProjectType(name: string): Step {
  return (page) =>
    page.evaluate(async (name) => {
      const { builders, sampleContext, sampleProjectIds } = preview;
      if (sampleProjectIds === null) {
        throw new Error('sampleProjectIds is null, expected the scenario sample');
      }
      await builders.addSampleDocType(sampleContext, sampleProjectIds.mainProjectId, name);
    }, name);
}

export function defineRestoreStates(text: AppText): AppStates {
  const { backup, common, docTypes, language, restore, settings, getErrorTitle } = text;
  const chooseFiles = combineSteps(pressButton(restore.title), pressButton(restore.chooseFiles));
  const chooseNewArchives = combineSteps(enqueueNewArchives(language), chooseFiles);
  const startRestore = combineSteps(chooseNewArchives, pressButton(restore.restore(2)));
  const reachTenthFile = combineSteps(startRestore, waitForOperation(HASH_FILE, 9));
  const backUpProjects = combineSteps(
    pressButton(settings.title),
    pressButton(backup.allTitle),
    pressButton(backup.chooseDirectory),
    pressButton(common.done),
  );
  const unrelatedZip = createCalculationWorkbook({ jobNumber: '26-031', revisionNo: 1 });
  return {
    'restore-start': {
      scenario: 'empty',
      steps: [pressButton(restore.title)],
      expectedText: restore.introTitle,
    },
    'restore-selection': {
      scenario: 'empty',
      steps: [chooseNewArchives],
      expectedText: restore.restore(2),
    },
    'restore-progress': {
      scenario: 'empty',
      steps: [suspendOperation(HASH_FILE, 9), reachTenthFile],
      expectedText: restore.restoringTitle,
    },
    'restore-cancelled': {
      scenario: 'empty',
      steps: [suspendOperationDuring(HASH_FILE, 9, [reachTenthFile, pressButton(common.cancel)])],
      expectedText: restore.outcome.cancelled,
    },
    'restore-done': {
      scenario: 'empty',
      steps: [startRestore],
      expectedText: restore.summary(2, 2),
    },
    'restore-partly-failed': {
      scenario: 'empty',
      steps: [failOperation(HASH_FILE, 9), startRestore],
      expectedText: restore.outcome.partlyFailed,
    },
    'restore-invalid-archive': {
      scenario: 'empty',
      steps: [enqueueDocuments({ fileName: '26-031.zip', content: unrelatedZip }), chooseFiles],
      expectedText: getErrorTitle('archive_unrelated'),
    },
    'restore-already-present': {
      steps: [
        backUpProjects,
        addMainProjectType(docTypes.presets.other),
        enqueueSavedArchives(2),
        chooseFiles,
      ],
      expectedText: restore.choice.different,
    },
    'restore-missing-files': {
      steps: [
        backUpProjects,
        addMainProjectType(docTypes.presets.other),
        deleteStoredFiles(),
        enqueueSavedArchives(1),
        chooseFiles,
      ],
      expectedText: restore.repairableFiles(15),
    },
    'settings-storage-incomplete-backups': {
      steps: [deleteStoredFiles(), backUpProjects, pressButton(settings.storageTitle)],
      expectedText: settings.totalStorage,
    },
    'restore-already-present-done': {
      steps: [
        backUpProjects,
        enqueueSavedArchives(1),
        chooseFiles,
        pressButton(restore.restore(1)),
        waitForText(restore.summary(1, 1)),
      ],
      expectedText: restore.result.already_present,
    },
  };
}
