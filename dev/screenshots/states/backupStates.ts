import type { AppText } from '../appText';
import { pressButton } from '../steps/controls';
import { openProject } from '../steps/sampleNavigation';
import {
  deleteStoredFiles,
  exhaustStorage,
  failOperation,
  suspendOperation,
  suspendOperationDuring,
  waitForOperation,
} from '../steps/standIns';
import { combineSteps } from '../steps/step';
import type { AppStates } from './appState';

const SAVE_FILE = /^directory.saveFile/;

export function defineBackupStates(text: AppText): AppStates {
  const { backup, common, settings } = text;
  const openProjectBackup = combineSteps(
    openProject(text, 'house'),
    pressButton(backup.projectTitle),
  );
  const openFullBackup = combineSteps(pressButton(settings.title), pressButton(backup.allTitle));
  const startBackup = combineSteps(openFullBackup, pressButton(backup.chooseDirectory));
  const reachThirdProject = combineSteps(startBackup, waitForOperation(SAVE_FILE, 2));
  return {
    'backup-introduction-project': { steps: [openProjectBackup], expectedText: backup.introTitle },
    'backup-introduction-all': { steps: [openFullBackup], expectedText: backup.introTitle },
    'backup-progress': {
      steps: [suspendOperation(SAVE_FILE, 2), reachThirdProject],
      expectedText: backup.progressTitle,
    },
    'backup-stop-dialog': {
      steps: [suspendOperation(SAVE_FILE, 2), reachThirdProject, pressButton(common.back)],
      expectedText: backup.stopPrompt.title,
    },
    'backup-cancelled': {
      steps: [
        suspendOperationDuring(SAVE_FILE, 2, [reachThirdProject, pressButton(common.cancel)]),
      ],
      expectedText: backup.outcome.cancelled,
    },
    'backup-done': { steps: [startBackup], expectedText: backup.outcome.done },
    'backup-partly-failed': {
      steps: [failOperation(SAVE_FILE, 2), startBackup],
      expectedText: backup.outcome.partlyFailed,
    },
    'backup-failed': {
      steps: [openProjectBackup, exhaustStorage(), pressButton(common.save)],
      expectedText: backup.outcome.failed,
    },
    'backup-share-missing-files': {
      steps: [deleteStoredFiles(), openProjectBackup, pressButton(common.share)],
      expectedText: backup.missingFilesHint,
    },
  };
}
