import { MAX_TEXT_LENGTH } from '../../../src/domain/limits';
import type { AppText } from '../appText';
import { fillField, pressButton, scrollToButton } from '../steps/controls';
import { openProject } from '../steps/sampleNavigation';
import { failOperation } from '../steps/standIns';
import type { AppStates } from './appState';

export function defineProjectFormStates(text: AppText): AppStates {
  const { common, docTypes, projectForm, projectList, sample, terms, getErrorTitle } = text;
  const { name, client } = sample.house.fields;
  const openForm = pressButton(projectList.newProject);
  const fillName = fillField(terms.projectName, name);
  return {
    'project-form-create': { steps: [openForm], expectedText: docTypes.lineageHint },
    'project-form-create-types': {
      steps: [openForm, fillName, scrollToButton(docTypes.addType)],
      expectedText: docTypes.lineageHint,
    },
    'project-form-edit': {
      steps: [openProject(text, 'house'), pressButton(projectForm.editTitle)],
      expectedText: projectForm.snapshotHint,
    },
    'project-form-invalid': {
      steps: [
        openForm,
        fillField(terms.client, client.padEnd(MAX_TEXT_LENGTH.client + 8, ` ${client}`)),
        pressButton(projectForm.create),
      ],
      expectedText: common.required,
    },
    'project-form-duplicate-type': {
      steps: [
        openForm,
        pressButton(docTypes.addType),
        fillField(docTypes.name, docTypes.presets.drawings),
        pressButton(docTypes.add),
      ],
      expectedText: getErrorTitle('doc_type_name_taken'),
    },
    'project-form-read-only': {
      steps: [openProject(text, 'apartments'), pressButton(projectForm.readOnlyTitle)],
      expectedText: getErrorTitle('project_closed'),
    },
    'project-form-discard': {
      steps: [openForm, fillName, pressButton(common.close)],
      expectedText: common.discardPrompt.title,
    },
    'project-form-save-failed': {
      steps: [
        openForm,
        fillName,
        failOperation(/^database.commit/),
        pressButton(projectForm.create),
      ],
      expectedText: getErrorTitle('io_failed'),
    },
  };
}
