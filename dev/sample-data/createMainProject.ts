import { addPhotosToRecord } from '../../src/commands/addPhotosToRecord';
import { confirmVersion } from '../../src/commands/confirmVersion';
import { createCalculationWorkbook, createFloorPlanPdf } from './documents/sampleDocuments';
import {
  addSampleDocType,
  addSamplePhotoPair,
  addSampleProject,
  addSampleVersion,
  setSampleTime,
  type SampleContext,
} from './sampleBuilders';
import type { SampleText } from './sampleText';

/** Creates an open project that has every version state and both snapshot kinds. Returns its ID. */
export async function createMainProject(
  context: SampleContext,
  { house, docTypes, captions }: SampleText,
): Promise<string> {
  const jobNumber = '26-031';
  const projectId = await addSampleProject(context, {
    ...house.fields,
    createdAt: '2026-11-02 09:05',
  });
  const calculationId = await addSampleDocType(context, projectId, docTypes.calculation);
  const drawingsId = await addSampleDocType(context, projectId, docTypes.drawings);
  await addSampleDocType(context, projectId, docTypes.certificate);

  await addSampleVersion(context, drawingsId, {
    ...house.drawingsV1,
    bytes: createFloorPlanPdf({ jobNumber, revisionNo: 1 }),
    addedAt: '2026-11-02 09:30',
    confirmedAt: '2026-11-02 17:02',
  });
  await addSampleVersion(context, calculationId, {
    ...house.calculationV1,
    bytes: createCalculationWorkbook({ jobNumber, revisionNo: 1 }),
    addedAt: '2026-11-04 14:20',
    confirmedAt: '2026-11-05 09:15',
  });

  const drawingsV2Id = await addSampleVersion(context, drawingsId, {
    ...house.drawingsV2,
    bytes: createFloorPlanPdf({ jobNumber, revisionNo: 2 }),
    addedAt: '2026-11-20 10:05',
    confirmedAt: '2026-11-20 16:40',
  });
  await addSamplePhotoPair(context, drawingsV2Id, {
    scene: 'floorInsulation',
    variant: 1,
    caption: captions.floorInsulation,
    before: { takenAt: '2026-11-24 11:20' },
    after: { takenAt: '2026-11-27 15:02' },
  });
  setSampleTime(context, '2026-11-27 15:10');
  await addPhotosToRecord(context.services, [drawingsV2Id]);

  const drawingsV3Id = await addSampleVersion(context, drawingsId, {
    ...house.drawingsV3,
    bytes: createFloorPlanPdf({ jobNumber, revisionNo: 3 }),
    addedAt: '2026-12-14 11:18',
  });
  await addSamplePhotoPair(context, drawingsV3Id, {
    scene: 'insulationGap',
    variant: 2,
    caption: captions.insulationGap,
    before: { takenAt: '2026-12-10 10:14' },
    after: { takenAt: '2026-12-14 11:31', hasExif: false },
  });
  await addSamplePhotoPair(context, drawingsV3Id, {
    scene: 'windowTaping',
    variant: 3,
    caption: captions.windowTaping,
    before: { takenAt: '2026-12-10 10:32' },
    after: { takenAt: '2026-12-14 11:48' },
  });
  await addSampleVersion(context, calculationId, {
    ...house.calculationV2,
    bytes: createCalculationWorkbook({ jobNumber, revisionNo: 2 }),
    addedAt: '2026-12-14 13:22',
    confirmedAt: '2026-12-14 13:40',
  });
  setSampleTime(context, '2026-12-14 13:45');
  await confirmVersion(context.services, drawingsV3Id);

  await addSamplePhotoPair(context, drawingsV3Id, {
    scene: 'pipeLagging',
    variant: 4,
    caption: captions.pipeLagging,
    before: { takenAt: '2026-12-22 14:05' },
    after: { takenAt: '2027-01-06 10:26' },
  });
  await addSamplePhotoPair(context, drawingsV3Id, {
    scene: 'ductSealing',
    variant: 5,
    caption: house.openDuctCaption,
    before: { takenAt: '2027-01-08 08:47' },
    after: null,
  });
  await addSampleVersion(context, drawingsId, {
    ...house.drawingsV4,
    bytes: createFloorPlanPdf({ jobNumber, revisionNo: 4 }),
    addedAt: '2027-01-08 09:12',
  });
  return projectId;
}
