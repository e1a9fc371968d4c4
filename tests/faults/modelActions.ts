import { addPhotosToRecord } from '../../src/commands/addPhotosToRecord';
import { confirmVersion } from '../../src/commands/confirmVersion';
import { deletePhotoPair, movePhotoPair } from '../../src/commands/photoPairs';
import { closeProject, deleteProject, updateProject } from '../../src/commands/projects';
import { deleteDraft } from '../../src/commands/versions';
import { seedDraft, seedPhotoPair, seedProject } from '../support/builders';
import { restartTestContext, type TestContext } from '../support/testContext';

interface ModelProject {
  id: string;
  status: 'open' | 'closed';
}
interface ModelDocType {
  id: string;
  project: ModelProject;
  nextVersionNo: number;
}
interface ModelVersion {
  id: string;
  docType: ModelDocType;
  versionNo: number;
  state: string;
  content: string;
  snapshotCount: number;
}
interface ModelPhotoPair {
  id: string;
  version: ModelVersion;
  contents: string[];
  isRecorded: boolean;
}

export interface Model {
  projects: ModelProject[];
  docTypes: ModelDocType[];
  versions: ModelVersion[];
  photoPairs: ModelPhotoPair[];
}

/** One command, with the rules that forbid it and its effect on the model otherwise. */
interface Transition {
  runCommand: () => Promise<unknown>;
  /** The first code whose condition holds is the expected rejection. */
  rejections?: Record<string, boolean>;
  updateModel: (result: any) => unknown;
}

interface ActionInput {
  context: TestContext;
  model: Model;
  content: string;
  /** The randomly selected targets. An action that lacks its target is skipped. */
  docType?: ModelDocType;
  version?: ModelVersion;
  photoPair?: ModelPhotoPair;
}

function isClosed({ project }: ModelDocType) {
  return project.status === 'closed';
}

function recordCompletePairs(model: Model, version: ModelVersion) {
  const photoPairs = model.photoPairs.filter(
    (pair) => pair.version === version && pair.contents.length === 2 && !pair.isRecorded,
  );
  photoPairs.forEach((pair) => (pair.isRecorded = true));
}

function removeVersions(model: Model, isRemoved: (version: ModelVersion) => boolean) {
  model.versions = model.versions.filter((version) => !isRemoved(version));
  model.photoPairs = model.photoPairs.filter((pair) => !isRemoved(pair.version));
}

function planNewPhotoPair({ context, model, version }: ActionInput, contents: string[]) {
  const [before, after = null] = contents.map((content) => ({ content }));
  return (
    version && {
      runCommand: () => seedPhotoPair(context, version.id, { before, after }),
      rejections: { project_closed: isClosed(version.docType) },
      updateModel: (id: string) =>
        model.photoPairs.push({ id, version, contents, isRecorded: false }),
    }
  );
}

export const ACTIONS: Record<string, (input: ActionInput) => Transition | undefined> = {
  createProject: ({ context, model }) => ({
    runCommand: () => seedProject(context, { docTypeNames: ['Drawings', 'Other'] }),
    updateModel({ projectId, docTypeIds }) {
      const project: ModelProject = { id: projectId, status: 'open' };
      model.projects.push(project);
      model.docTypes.push(...docTypeIds.map((id: string) => ({ id, project, nextVersionNo: 1 })));
    },
  }),
  renameProject: ({ context, docType, content }) =>
    docType && {
      runCommand: () =>
        updateProject(context.services, {
          projectId: docType.project.id,
          fields: { name: content, site: '', client: '', notes: '' },
        }),
      rejections: { project_closed: isClosed(docType) },
      updateModel() {},
    },
  closeProject: ({ context, docType }) =>
    docType && {
      runCommand: () => closeProject(context.services, docType.project.id),
      updateModel: () => (docType.project.status = 'closed'),
    },
  deleteProject: ({ context, model, docType }) =>
    docType && {
      runCommand: () => deleteProject(context.services, docType.project.id),
      rejections: {
        project_closed: isClosed(docType),
        project_has_snapshots: model.versions.some(
          (version) => version.docType.project === docType.project && version.state !== 'draft',
        ),
      },
      updateModel() {
        model.projects = model.projects.filter((project) => project !== docType.project);
        model.docTypes = model.docTypes.filter(({ project }) => project !== docType.project);
        removeVersions(model, (version) => version.docType.project === docType.project);
      },
    },
  addVersion: ({ context, model, docType, content }) =>
    docType && {
      runCommand: () => seedDraft(context, docType.id, { content }),
      rejections: { project_closed: isClosed(docType) },
      updateModel(id) {
        const versionNo = docType.nextVersionNo++;
        model.versions.push({ id, docType, versionNo, state: 'draft', content, snapshotCount: 0 });
      },
    },
  deleteDraft: ({ context, model, version }) =>
    version && {
      runCommand: () => deleteDraft(context.services, version.id),
      rejections: {
        project_closed: isClosed(version.docType),
        version_locked: version.state !== 'draft',
      },
      updateModel: () => removeVersions(model, (candidate) => candidate === version),
    },
  confirmVersion({ context, model, version }) {
    if (version === undefined || version.state === 'confirmed') {
      return undefined;
    }
    const siblings = model.versions.filter(({ docType }) => docType === version.docType);
    return {
      runCommand: () => confirmVersion(context.services, version.id),
      rejections: {
        project_closed: isClosed(version.docType),
        version_not_latest: siblings.at(-1) !== version,
      },
      updateModel() {
        siblings
          .filter(({ state }) => state === 'confirmed')
          .forEach((sibling) => (sibling.state = 'superseded'));
        version.state = 'confirmed';
        version.snapshotCount += 1;
        recordCompletePairs(model, version);
      },
    };
  },
  addBeforePhoto: (input) => planNewPhotoPair(input, [input.content]),
  addPhotoPair: (input) => planNewPhotoPair(input, [input.content, `${input.content} corrected`]),
  movePhotoPair: ({ context, version, photoPair }) =>
    version &&
    photoPair && {
      runCommand: () =>
        movePhotoPair(context.services, { photoPairId: photoPair.id, versionId: version.id }),
      rejections: {
        project_closed: isClosed(photoPair.version.docType),
        photo_pair_locked: photoPair.isRecorded,
        invalid_input: version.docType.project !== photoPair.version.docType.project,
      },
      updateModel: () => (photoPair.version = version),
    },
  deletePhotoPair: ({ context, model, photoPair }) =>
    photoPair && {
      runCommand: () => deletePhotoPair(context.services, photoPair.id),
      rejections: {
        project_closed: isClosed(photoPair.version.docType),
        photo_pair_locked: photoPair.isRecorded,
      },
      updateModel: () => (model.photoPairs = model.photoPairs.filter((pair) => pair !== photoPair)),
    },
  addPhotosToRecord: ({ context, model, photoPair }) => {
    if (
      photoPair?.contents.length !== 2 ||
      photoPair.isRecorded ||
      photoPair.version.state === 'draft'
    ) {
      return undefined;
    }
    const { version } = photoPair;
    return {
      runCommand: () => addPhotosToRecord(context.services, [version.id]),
      rejections: { project_closed: isClosed(version.docType) },
      updateModel() {
        version.snapshotCount += 1;
        recordCompletePairs(model, version);
      },
    };
  },
  restartApp: ({ context }) => ({
    runCommand: async () => Object.assign(context, await restartTestContext(context)),
    updateModel() {},
  }),
};
