import type { AppText } from '../appText';
import { fillField, pressButton, pressControl, waitForTextRemoval } from '../steps/controls';
import { addEmptyProject, addLongProject } from '../steps/extraProjects';
import { openProject } from '../steps/sampleNavigation';
import { failOperation, restartApp, suspendOperation, waitForOperation } from '../steps/standIns';
import type { AppStates } from './appState';

const LIST_QUERY = /AS incompletePairCount/;

export function defineProjectListStates(text: AppText): AppStates {
  const { common, input, project, projectList, sample, terms, getErrorTitle } = text;
  return {
    'project-list-same-names': {
      steps: [
        openProject(text, 'house'),
        pressButton(project.duplicate.action),
        pressButton(project.duplicate.confirm),
        waitForTextRemoval(project.duplicate.title),
        waitForTextRemoval(project.duplicate.done),
        pressButton(common.back),
      ],
      expectedText: `${projectList.all} 7`,
    },
    'project-list-loading': {
      scenario: 'empty',
      steps: [suspendOperation(LIST_QUERY), restartApp(), waitForOperation(LIST_QUERY)],
      expectedText: common.loading,
    },
    'project-list-failed': {
      scenario: 'empty',
      steps: [failOperation(LIST_QUERY), restartApp()],
      expectedText: getErrorTitle('unexpected'),
    },
    'project-list-empty': { scenario: 'empty', steps: [], expectedText: projectList.emptyTitle },
    'project-list-populated': { steps: [], expectedText: sample.house.fields.name },
    'project-list-no-match': {
      steps: [fillField(projectList.search, input.unmatchedQuery, 'searchbox')],
      expectedText: projectList.noMatchTitle,
    },
    'project-list-closed-filter': {
      steps: [
        pressControl('radio', `${terms.projectStatus.closed} 1`),
        waitForTextRemoval(sample.house.fields.name),
      ],
      expectedText: sample.apartments.fields.name,
    },
    'project-list-closed-filter-empty': {
      scenario: 'empty',
      steps: [
        addEmptyProject(sample.house.fields.name),
        pressControl('radio', `${terms.projectStatus.closed} 0`),
      ],
      expectedText: projectList.noProjectsWithStatus.closed,
    },
    'project-list-long-names': {
      steps: [addLongProject(text)],
      expectedText: input.longProject.name,
    },
  };
}
