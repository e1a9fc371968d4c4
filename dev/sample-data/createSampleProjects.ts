import { addPhotosToRecord } from '../../src/commands/addPhotosToRecord';
import { closeProject, duplicateProject, updateProject } from '../../src/commands/projects';
import { deleteDraft } from '../../src/commands/versions';
import type { Language } from '../../src/domain/settings';
import { createMainProject } from './createMainProject';
import {
  createCalculationCsv,
  createCalculationWorkbook,
  createCertificatePdf,
  createFloorPlanPdf,
} from './documents/sampleDocuments';
import {
  addSampleDocType,
  addSamplePhotoPair,
  addSampleProject,
  addSampleVersion,
  SAMPLE_PRESENT_TIME,
  setSampleTime,
  type SampleContext,
} from './sampleBuilders';
import { sampleTextCatalog, type SampleText } from './sampleText';

export interface SampleProjectIds {
  mainProjectId: string;
  closedProjectId: string;
}

/** Two projects hold this certificate, so that a file check has several matches. */
const SHARED_CERTIFICATE_NUMBER = 'W-2041';

/** Drawings v1 stays a draft below the confirmed v2, and has a photo pair. */
async function createSkippedDraftProject(
  context: SampleContext,
  { office, docTypes, captions }: SampleText,
): Promise<void> {
  const jobNumber = '26-019';
  const projectId = await addSampleProject(context, {
    ...office.fields,
    createdAt: '2026-09-07 10:10',
  });
  const drawingsId = await addSampleDocType(context, projectId, docTypes.drawings);
  const skippedDraftId = await addSampleVersion(context, drawingsId, {
    ...office.drawingsV1,
    bytes: createFloorPlanPdf({ jobNumber, revisionNo: 1 }),
    addedAt: '2026-09-07 10:24',
  });
  await addSamplePhotoPair(context, skippedDraftId, {
    scene: 'ductSealing',
    variant: 6,
    caption: captions.ductSealing,
    before: { takenAt: '2026-10-06 13:15' },
    after: { takenAt: '2026-10-08 09:50' },
  });
  await addSampleVersion(context, drawingsId, {
    ...office.drawingsV2,
    bytes: createFloorPlanPdf({ jobNumber, revisionNo: 2 }),
    addedAt: '2026-10-19 15:30',
    confirmedAt: '2026-10-21 11:05',
  });
}

async function createDraftsOnlyProject(
  context: SampleContext,
  { nursery, docTypes }: SampleText,
): Promise<void> {
  const revision = { jobNumber: '26-036', revisionNo: 1 };
  const projectId = await addSampleProject(context, {
    ...nursery.fields,
    createdAt: '2026-12-01 13:00',
  });
  const calculationId = await addSampleDocType(context, projectId, docTypes.primaryEnergy);
  const drawingsId = await addSampleDocType(context, projectId, docTypes.drawings);
  await addSampleVersion(context, drawingsId, {
    ...nursery.drawingsV1,
    bytes: createFloorPlanPdf(revision),
    addedAt: '2026-12-01 13:12',
  });
  await addSampleVersion(context, calculationId, {
    ...nursery.calculationV1,
    bytes: createCalculationWorkbook(revision),
    addedAt: '2026-12-03 16:45',
  });
}

/** Drawings v2 is deleted, v4 stays a draft, and one type has no version. Returns the project's ID. */
async function createProjectToClose(
  context: SampleContext,
  { apartments, docTypes, captions, windowCertificate }: SampleText,
): Promise<string> {
  const jobNumber = '26-008';
  const projectId = await addSampleProject(context, {
    ...apartments.fields,
    createdAt: '2026-04-13 09:20',
  });
  const drawingsId = await addSampleDocType(context, projectId, docTypes.drawings);
  const certificateId = await addSampleDocType(context, projectId, docTypes.certificate);
  await addSampleDocType(context, projectId, docTypes.supervisionReport);

  await addSampleVersion(context, drawingsId, {
    ...apartments.drawingsV1,
    bytes: createFloorPlanPdf({ jobNumber, revisionNo: 1 }),
    addedAt: '2026-04-13 09:42',
    confirmedAt: '2026-04-15 14:10',
  });
  const deletedDraftId = await addSampleVersion(context, drawingsId, {
    ...apartments.drawingsV2,
    bytes: createFloorPlanPdf({ jobNumber, revisionNo: 2 }),
    addedAt: '2026-06-08 11:00',
  });
  await deleteDraft(context.services, deletedDraftId);
  const drawingsV3Id = await addSampleVersion(context, drawingsId, {
    ...apartments.drawingsV3,
    bytes: createFloorPlanPdf({ jobNumber, revisionNo: 3 }),
    addedAt: '2026-06-09 10:35',
    confirmedAt: '2026-06-10 16:20',
  });
  await addSamplePhotoPair(context, drawingsV3Id, {
    scene: 'pipeLagging',
    variant: 7,
    caption: captions.pipeLagging,
    before: { takenAt: '2026-09-14 10:40' },
    after: { takenAt: '2026-09-17 15:25' },
  });
  await addPhotosToRecord(context.services, [drawingsV3Id]);
  await addSampleVersion(context, drawingsId, {
    ...apartments.drawingsV4,
    bytes: createFloorPlanPdf({ jobNumber, revisionNo: 4 }),
    addedAt: '2026-10-02 17:08',
  });
  await addSampleVersion(context, certificateId, {
    ...windowCertificate,
    bytes: createCertificatePdf(SHARED_CERTIFICATE_NUMBER),
    addedAt: '2026-11-16 09:55',
    confirmedAt: '2026-11-16 10:02',
  });
  return projectId;
}

async function createDuplicateProject(
  context: SampleContext,
  { annex }: SampleText,
  sourceProjectId: string,
): Promise<void> {
  const projectId = context.services.generateId();
  setSampleTime(context, '2026-12-17 10:30');
  await duplicateProject(context.services, { sourceProjectId, projectId });
  await updateProject(context.services, { projectId, fields: annex.fields });
}

async function createFullyConfirmedProject(
  context: SampleContext,
  { clinic, docTypes, windowCertificate }: SampleText,
): Promise<void> {
  const jobNumber = '26-027';
  const projectId = await addSampleProject(context, {
    ...clinic.fields,
    createdAt: '2026-10-13 11:00',
  });
  const calculationId = await addSampleDocType(context, projectId, docTypes.calculation);
  const drawingsId = await addSampleDocType(context, projectId, docTypes.drawings);
  const certificateId = await addSampleDocType(context, projectId, docTypes.certificate);
  await addSampleVersion(context, drawingsId, {
    ...clinic.drawingsV1,
    bytes: createFloorPlanPdf({ jobNumber, revisionNo: 1 }),
    addedAt: '2026-10-13 11:15',
    confirmedAt: '2026-10-14 09:30',
  });
  await addSampleVersion(context, drawingsId, {
    ...clinic.drawingsV2,
    bytes: createFloorPlanPdf({ jobNumber, revisionNo: 2 }),
    addedAt: '2026-11-25 14:48',
    confirmedAt: '2026-11-26 10:12',
  });
  await addSampleVersion(context, calculationId, {
    ...clinic.calculationV1,
    bytes: createCalculationCsv({ jobNumber, revisionNo: 1 }),
    addedAt: '2026-11-30 16:05',
    confirmedAt: '2026-12-01 09:10',
  });
  await addSampleVersion(context, certificateId, {
    ...windowCertificate,
    bytes: createCertificatePdf(SHARED_CERTIFICATE_NUMBER),
    addedAt: '2027-01-05 15:20',
    confirmedAt: '2027-01-05 15:26',
  });
}

/**
 * Creates six projects through the real commands, and leaves the clock at `SAMPLE_PRESENT_TIME`.
 * The project list orders by write sequence, so the least recently updated project is created first.
 */
export async function createSampleProjects(
  context: SampleContext,
  language: Language,
): Promise<SampleProjectIds> {
  const text = sampleTextCatalog[language];
  await createSkippedDraftProject(context, text);
  await createDraftsOnlyProject(context, text);
  const closedProjectId = await createProjectToClose(context, text);
  await createDuplicateProject(context, text, closedProjectId);
  setSampleTime(context, '2026-12-18 16:30');
  await closeProject(context.services, closedProjectId);
  await createFullyConfirmedProject(context, text);
  const mainProjectId = await createMainProject(context, text);
  setSampleTime(context, SAMPLE_PRESENT_TIME);
  return { mainProjectId, closedProjectId };
}
