import type { AppText } from '../appText';
import { pressListItem, scrollToButton } from '../steps/controls';
import { addEmptyProject, addLongProject } from '../steps/extraProjects';
import { openProject, selectTab } from '../steps/sampleNavigation';
import { deleteStoredFiles } from '../steps/standIns';
import { combineSteps } from '../steps/step';
import type { AppStates } from './appState';

export function defineProjectStates(text: AppText): AppStates {
  const { docTypes, history, input, photos, project, sample, terms } = text;
  const { name } = sample.house.fields;
  const openHouse = openProject(text, 'house');
  const openClosed = openProject(text, 'apartments');
  const openEmpty = combineSteps(addEmptyProject(name), pressListItem(name));
  const selectVersions = selectTab(text, 'Versions');
  const selectPhotos = selectTab(text, 'Photos');
  const selectHistory = selectTab(text, 'History');
  return {
    'project-overview': { steps: [openHouse], expectedText: docTypes.alsoConfirmed(3) },
    'project-overview-empty': {
      scenario: 'empty',
      steps: [openEmpty],
      expectedText: docTypes.emptyTitle,
    },
    'project-overview-actions': {
      steps: [openProject(text, 'nursery'), scrollToButton(project.delete.action)],
      expectedText: project.delete.action,
    },
    'project-overview-closed': { steps: [openClosed], expectedText: project.closedHint },
    'project-overview-duplicate': {
      steps: [openProject(text, 'annex')],
      expectedText: project.duplicatedFrom,
    },
    'project-overview-long-names': {
      scenario: 'empty',
      steps: [addLongProject(text), pressListItem(input.longProject.name)],
      expectedText: input.longProject.client,
    },
    'project-versions': {
      steps: [openHouse, selectVersions],
      expectedText: sample.house.calculationV2.memo,
    },
    'project-versions-empty': {
      scenario: 'empty',
      steps: [openEmpty, selectVersions],
      expectedText: docTypes.emptyTitle,
    },
    'project-photos': { steps: [openHouse, selectPhotos], expectedText: photos.photoLabel.before },
    'project-photos-unrecorded': {
      steps: [openHouse, selectPhotos, scrollToButton(photos.addToRecord)],
      expectedText: photos.status.unrecorded,
    },
    'project-photos-recorded': {
      steps: [
        openHouse,
        selectPhotos,
        scrollToButton(`${photos.photoLabel.after}, ${sample.captions.insulationGap}`),
      ],
      expectedText: sample.captions.insulationGap,
    },
    'project-photos-missing': {
      steps: [deleteStoredFiles(), openHouse, selectPhotos],
      expectedText: terms.photoMissing,
    },
    'project-photos-empty': {
      steps: [openProject(text, 'clinic'), selectPhotos],
      expectedText: photos.emptyBody,
    },
    'project-photos-no-versions': {
      scenario: 'empty',
      steps: [openEmpty, selectPhotos],
      expectedText: photos.needsVersion,
    },
    'project-history': {
      steps: [openHouse, selectHistory],
      expectedText: history.kind.confirmation,
    },
    'project-history-empty': {
      scenario: 'empty',
      steps: [openEmpty, selectHistory],
      expectedText: history.emptyTitle,
    },
    'project-closure-bundle': {
      steps: [openClosed, selectHistory],
      expectedText: terms.closureBundle,
    },
    'project-snapshot': {
      steps: [
        openHouse,
        selectHistory,
        pressListItem(terms.docTypeVersion(sample.docTypes.drawings, 3)),
      ],
      expectedText: history.snapshotHint,
    },
  };
}
