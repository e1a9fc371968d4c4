import { seedConfirmedVersion, seedDraft, seedPhotoPair, seedProject } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';
import {
  acknowledgeClosure,
  createProjectContext,
  pickDocument,
  pickPhoto,
  renderProject,
  renderVersion,
  renderVersionHistory,
  type ProjectContext,
} from '../support/screenFlows';

interface CommandCase {
  name: string;
  /** Renders the app and navigates to the control that starts the command. */
  prepareCommand: (context: ProjectContext) => Promise<void>;
  role?: 'button' | 'radio';
  controlName: string | RegExp;
  successMessage: string;
  /** The label of a field that the test fills before it starts the command. */
  fieldLabel?: string;
  hapticCount?: number;
}

/** Drawings has the confirmed v1, with an unrecorded pair, and the draft v2. Certificate is empty. */
export async function createCommandContext() {
  const context = await createProjectContext({ docTypeNames: ['Drawings', 'Certificate'] });
  await seedPhotoPair(context, await seedConfirmedVersion(context, context.docTypeId));
  await seedDraft(context, context.docTypeId);
  await seedProject(context, { name: 'Birch House' });
  return context;
}

function createSteps(
  renderScreen: CommandCase['prepareCommand'],
  ...buttonNames: (string | RegExp)[]
) {
  return async (context: ProjectContext) => {
    await renderScreen(context);
    await pressButton(...buttonNames);
  };
}

/** Every command that writes a project's rows from a screen. */
export const COMMAND_CASES: CommandCase[] = [
  {
    name: 'createProject',
    prepareCommand: createSteps(renderApp, 'New project'),
    fieldLabel: 'Project name',
    controlName: 'Create project',
    successMessage: 'Project created',
  },
  {
    name: 'updateProject',
    prepareCommand: createSteps(renderProject, 'Edit project'),
    fieldLabel: 'Notes',
    controlName: 'Save',
    successMessage: 'Project saved',
  },
  {
    name: 'duplicateProject',
    prepareCommand: createSteps(renderProject, 'Duplicate'),
    controlName: 'Duplicate',
    successMessage: 'Duplicate created',
  },
  {
    name: 'deleteProject',
    prepareCommand: createSteps(renderApp, /^Birch House,/, 'Delete project'),
    controlName: 'Delete',
    successMessage: 'Project deleted',
  },
  {
    name: 'closeProject',
    async prepareCommand(context) {
      await renderProject(context);
      await acknowledgeClosure();
    },
    controlName: 'Close project',
    successMessage: 'Project closed',
    hapticCount: 1,
  },
  {
    name: 'addDocType',
    prepareCommand: createSteps(renderProject, 'Add type'),
    fieldLabel: 'Type name',
    controlName: 'Add',
    successMessage: 'Type added',
  },
  {
    name: 'renameDocType',
    prepareCommand: createSteps(renderProject, 'More actions for Certificate', 'Rename'),
    fieldLabel: 'Type name',
    controlName: 'Save',
    successMessage: 'Type renamed',
  },
  {
    name: 'deleteDocType',
    prepareCommand: createSteps(renderProject, 'More actions for Certificate', 'Delete'),
    controlName: 'Delete',
    successMessage: 'Type deleted',
  },
  {
    name: 'addVersion',
    async prepareCommand(context) {
      await renderVersionHistory(context);
      await pressButton('New version');
      await pickDocument(context);
    },
    fieldLabel: 'Difference memo',
    controlName: 'Save as draft',
    successMessage: 'v3 saved as a draft',
  },
  {
    name: 'confirmVersion',
    prepareCommand: createSteps(renderVersionHistory, 'Confirm latest'),
    controlName: 'OK',
    successMessage: 'v2 confirmed',
    hapticCount: 1,
  },
  {
    name: 'updateMemo',
    prepareCommand: createSteps(renderVersionHistory, /^v2,/, 'Edit memo'),
    fieldLabel: 'Difference memo',
    controlName: 'Save',
    successMessage: 'Memo saved',
  },
  {
    name: 'deleteDraft',
    prepareCommand: createSteps(renderVersionHistory, /^v2,/, 'Delete draft'),
    controlName: 'Delete',
    successMessage: 'Draft deleted',
  },
  {
    name: 'savePhotoPair',
    async prepareCommand(context) {
      await renderVersion(context);
      await pressButton('Add photo pair');
      await pickPhoto(context, 'Before photo, Camera');
    },
    fieldLabel: 'Caption',
    controlName: 'Save before photo',
    successMessage: 'Photo pair saved',
  },
  {
    name: 'movePhotoPair',
    prepareCommand: createSteps(renderVersion, 'Photo pair actions', 'Move to another version'),
    role: 'radio',
    controlName: /^v2,/,
    successMessage: 'Photo pair moved',
  },
  {
    name: 'deletePhotoPair',
    prepareCommand: createSteps(renderVersion, 'Photo pair actions', 'Delete'),
    controlName: 'Delete',
    successMessage: 'Photo pair deleted',
  },
  {
    name: 'addPhotosToRecord',
    prepareCommand: createSteps(renderVersion, 'Add to record'),
    controlName: 'Add to record',
    successMessage: 'Added to the record',
  },
  {
    name: 'addPhotosToRecord before closing',
    prepareCommand: createSteps(renderProject, 'Close project'),
    controlName: 'Add to record',
    successMessage: 'Added to the record',
  },
];
