import type { AppText } from '../appText';
import { pressButton } from '../steps/controls';
import { openDrawings, openProject } from '../steps/sampleNavigation';
import { failOperation } from '../steps/standIns';
import { combineSteps, type Step } from '../steps/step';
import type { AppStates } from './appState';

/** Ignores timers of a second or more, so that a toast stays open however long the capture takes. */
function disableLongTimers(): Step {
  return (page) =>
    page.evaluate(() => {
      const startTimer = window.setTimeout.bind(window);
      Object.assign(window, {
        setTimeout: (handler: TimerHandler, delay = 0, ...parameters: unknown[]) =>
          delay < 1000 ? startTimer(handler, delay, ...parameters) : 0,
      });
    });
}

export function defineVersionHistoryStates(text: AppText): AppStates {
  const { sample, versions, getErrorTitle } = text;
  const { confirm } = versions;
  const openConfirmDialog = combineSteps(
    openDrawings(text, 'house'),
    pressButton(versions.confirmLatest),
  );
  return {
    'version-history-empty': {
      steps: [openProject(text, 'house'), pressButton(sample.docTypes.certificate)],
      expectedText: versions.emptyTitle,
    },
    'version-history-draft-on-top': {
      steps: [openDrawings(text, 'house')],
      expectedText: sample.house.drawingsV4.memo,
    },
    'version-history-confirmed-on-top': {
      steps: [openDrawings(text, 'clinic')],
      expectedText: sample.clinic.drawingsV2.memo,
    },
    'version-history-skipped-draft': {
      steps: [openDrawings(text, 'office')],
      expectedText: versions.skippedDraft(2),
    },
    'version-history-confirm-dialog': { steps: [openConfirmDialog], expectedText: confirm.body(4) },
    'version-history-confirm-failed': {
      steps: [openConfirmDialog, failOperation(/^database.commit/), pressButton(confirm.action)],
      expectedText: confirm.failed,
    },
    'version-history-confirmed-toast': {
      steps: [openConfirmDialog, disableLongTimers(), pressButton(confirm.action)],
      expectedText: confirm.done(4),
      requiresReload: true,
    },
    'version-history-closed': {
      steps: [openDrawings(text, 'apartments')],
      expectedText: sample.apartments.drawingsV4.memo,
    },
    'version-history-closed-dialog': {
      steps: [openDrawings(text, 'apartments'), pressButton(versions.newVersion)],
      expectedText: getErrorTitle('project_closed'),
    },
  };
}
