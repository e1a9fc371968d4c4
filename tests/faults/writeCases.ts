import { addPhotosToRecord } from '../../src/commands/addPhotosToRecord';
import { confirmVersion } from '../../src/commands/confirmVersion';
import { addDocType, deleteDocType, renameDocType } from '../../src/commands/docTypes';
import {
  deletePhotoPair,
  discardPendingPhotoPair,
  movePhotoPair,
  savePendingPhotoPair,
  savePhotoPair,
} from '../../src/commands/photoPairs';
import {
  closeProject,
  createProject,
  deleteProject,
  duplicateProject,
  updateProject,
} from '../../src/commands/projects';
import { updateSettings } from '../../src/commands/updateSettings';
import { addVersion, deleteDraft, updateMemo } from '../../src/commands/versions';
import {
  seedDraft,
  seedPhotoPair,
  seedProject,
  stageTestDocument,
  stageTestPhoto,
} from '../support/builders';
import { type TestContext } from '../support/testContext';
import type { CommandCase } from './commandCase';

const FIELDS = { name: 'Cedar Court', site: '', client: '', notes: '' };

async function stagePendingForm(context: TestContext, versionId: string) {
  const before = await stageTestPhoto(context);
  return {
    photoPairId: 'new',
    versionId,
    targetSide: 'after',
    before,
    after: null,
    caption: '',
  } as const;
}

/** The commands that write to the fixture's project, and that it must reject once it is closed. */
export const PROJECT_WRITE_CASES: CommandCase[] = [
  {
    name: 'updateProject',
    prepareCommand({ projectId }) {
      return ({ services }) => updateProject(services, { projectId, fields: FIELDS });
    },
  },
  {
    name: 'addDocType',
    prepareCommand({ projectId }) {
      return ({ services }) => addDocType(services, { docTypeId: 'new', projectId, name: 'New' });
    },
  },
  {
    name: 'renameDocType',
    prepareCommand({ docTypeId }) {
      return ({ services }) => renameDocType(services, { docTypeId, name: 'Plans' });
    },
  },
  {
    name: 'deleteDocType',
    prepareCommand({ emptyDocTypeId }) {
      return ({ services }) => deleteDocType(services, emptyDocTypeId);
    },
  },
  {
    name: 'addVersion',
    async prepareCommand({ docTypeId }, context) {
      const stagedDocument = await stageTestDocument(context);
      return ({ services }) =>
        addVersion(services, { versionId: 'new', docTypeId, stagedDocument, memo: '' });
    },
  },
  {
    name: 'updateMemo',
    prepareCommand({ draftId }) {
      return ({ services }) => updateMemo(services, { versionId: draftId, memo: 'Edited' });
    },
  },
  {
    name: 'deleteDraft',
    prepareCommand({ draftId }) {
      return ({ services }) => deleteDraft(services, draftId);
    },
  },
  {
    name: 'confirmVersion',
    prepareCommand({ draftId }) {
      return ({ services }) => confirmVersion(services, draftId);
    },
  },
  {
    name: 'addPhotosToRecord',
    prepareCommand({ confirmedId }) {
      return ({ services }) => addPhotosToRecord(services, [confirmedId]);
    },
  },
  {
    name: 'savePhotoPair for a new pair',
    async prepareCommand({ draftId }, context) {
      const input = {
        ...(await stagePendingForm(context, draftId)),
        after: await stageTestPhoto(context),
      };
      return ({ services }) => savePhotoPair(services, input);
    },
  },
  {
    name: 'savePhotoPair for a pending edit of both photos',
    async prepareCommand({ draftId, photoPairId }, context) {
      const form = { ...(await stagePendingForm(context, draftId)), photoPairId };
      await savePendingPhotoPair(context.services, form);
      const after = await stageTestPhoto(context);
      return ({ services }) => savePhotoPair(services, { ...form, after });
    },
  },
  {
    name: 'movePhotoPair',
    prepareCommand({ photoPairId, confirmedId }) {
      return ({ services }) => movePhotoPair(services, { photoPairId, versionId: confirmedId });
    },
  },
  {
    name: 'deletePhotoPair',
    prepareCommand({ photoPairId }) {
      return ({ services }) => deletePhotoPair(services, photoPairId);
    },
  },
  {
    name: 'savePendingPhotoPair',
    async prepareCommand({ draftId }, context) {
      const form = await stagePendingForm(context, draftId);
      return ({ services }) => savePendingPhotoPair(services, form);
    },
  },
];

export const WRITE_CASES: CommandCase[] = [
  ...PROJECT_WRITE_CASES,
  {
    name: 'createProject',
    prepareCommand() {
      const newProject = { projectId: 'new', fields: FIELDS, docTypeNames: ['Drawings', 'Other'] };
      return ({ services }) => createProject(services, newProject);
    },
  },
  {
    name: 'duplicateProject',
    prepareCommand({ projectId: sourceProjectId }) {
      return ({ services }) => duplicateProject(services, { sourceProjectId, projectId: 'new' });
    },
  },
  {
    name: 'closeProject',
    prepareCommand({ projectId }) {
      return ({ services }) => closeProject(services, projectId);
    },
  },
  {
    name: 'deleteProject',
    async prepareCommand(_fixture, context) {
      const { projectId, docTypeId } = await seedProject(context);
      await seedPhotoPair(context, await seedDraft(context, docTypeId, { content: 'abc' }));
      return ({ services }) => deleteProject(services, projectId);
    },
  },
  {
    name: 'discardPendingPhotoPair',
    async prepareCommand({ draftId }, context) {
      await savePendingPhotoPair(context.services, await stagePendingForm(context, draftId));
      return ({ services }) => discardPendingPhotoPair(services);
    },
  },
  {
    name: 'updateSettings',
    prepareCommand() {
      return ({ services }) => updateSettings(services, { language: 'ja', appearance: 'dark' });
    },
  },
];
