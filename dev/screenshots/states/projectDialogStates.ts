import type { AppText } from '../appText';
import {
  pressButton,
  pressControl,
  pressListItem,
  waitForText,
  waitForTextRemoval,
} from '../steps/controls';
import { openProject, selectTab } from '../steps/sampleNavigation';
import { combineSteps } from '../steps/step';
import type { AppStates } from './appState';

export function defineProjectDialogStates(text: AppText): AppStates {
  const { common, docTypes, photos, project, sample, getErrorTitle } = text;
  const { close } = project;
  const { certificate, drawings } = sample.docTypes;
  const openHouse = openProject(text, 'house');
  const openTypeActions = combineSteps(openHouse, pressButton(docTypes.actionsFor(certificate)));
  const openCloseReview = combineSteps(openHouse, pressButton(close.action));
  const openPhotos = combineSteps(openHouse, selectTab(text, 'Photos'));
  const openPairActions = combineSteps(openPhotos, pressListItem(photos.pairActions));
  return {
    'project-type-add': {
      steps: [openHouse, pressButton(docTypes.addType)],
      expectedText: docTypes.addTitle,
    },
    'project-type-actions': { steps: [openTypeActions], expectedText: docTypes.rename },
    'project-type-rename': {
      steps: [openTypeActions, pressButton(docTypes.rename)],
      expectedText: docTypes.renameTitle,
    },
    'project-type-delete': {
      steps: [openTypeActions, pressButton(common.delete)],
      expectedText: docTypes.deleteTitle(certificate),
    },
    'project-type-delete-refused': {
      steps: [openHouse, pressButton(docTypes.actionsFor(drawings)), pressButton(common.delete)],
      expectedText: getErrorTitle('doc_type_has_versions'),
    },
    'project-close-review': { steps: [openCloseReview], expectedText: close.reviewTitle },
    'project-close-final': {
      steps: [openCloseReview, pressButton(close.continue)],
      expectedText: close.finalTitle,
    },
    'project-close-backup-offer': {
      steps: [
        openCloseReview,
        pressButton(close.continue),
        pressControl('checkbox', close.acknowledgement),
        pressButton(close.action),
        waitForText(close.backupTitle),
        waitForTextRemoval(close.done),
      ],
      expectedText: close.backupTitle,
    },
    'project-duplicate': {
      steps: [openHouse, pressButton(project.duplicate.action)],
      expectedText: project.duplicate.title,
    },
    'project-delete': {
      steps: [openProject(text, 'nursery'), pressButton(project.delete.action)],
      expectedText: project.delete.title,
    },
    'project-pair-version-picker': {
      steps: [openPhotos, pressButton(photos.addPair)],
      expectedText: photos.chooseVersion,
    },
    'project-pair-add-to-record': {
      steps: [openPhotos, pressListItem(photos.addToRecord)],
      expectedText: photos.addToRecordTitle(1),
    },
    'project-pair-actions': { steps: [openPairActions], expectedText: photos.edit },
    'project-pair-move': {
      steps: [openPairActions, pressButton(photos.move), waitForTextRemoval(photos.edit)],
      expectedText: photos.move,
    },
    'project-pair-delete': {
      steps: [openPairActions, pressButton(common.delete)],
      expectedText: photos.deleteTitle,
    },
  };
}
