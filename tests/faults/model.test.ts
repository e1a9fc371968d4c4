import * as fc from 'fast-check';
import { readProjectRows } from '../../src/database/projectRows';
import { createArchiveBytes, readRows, restoreArchiveBytes } from '../support/archiveSupport';
import {
  expectConsistentStore,
  expectRejectionWithoutChange,
  listStoredContents,
  readTables,
  selectValues,
} from '../support/storageState';
import { createTestContext, selectRows, type TestContext } from '../support/testContext';
import { ACTIONS, type Model } from './modelActions';

/** Favours the actions that build history, so that sequences reach deep states. */
const ACTION_WEIGHTS: Record<string, number> = {
  addVersion: 8,
  confirmVersion: 7,
  addPhotoPair: 5,
  addPhotosToRecord: 4,
  deleteDraft: 3,
  movePhotoPair: 3,
  deletePhotoPair: 2,
};

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    ...Object.keys(ACTIONS).map((name) => ({
      arbitrary: fc.constant(name),
      weight: ACTION_WEIGHTS[name] ?? 1,
    })),
  ),
  targetIndex: fc.nat(3),
  // Few distinct contents, so that rows share files.
  content: fc.constantFrom('north', 'east', 'south', 'west', 'roof'),
});

async function expectRowsToMatchModel(context: TestContext, model: Model) {
  const tables = await readTables(context.fakes.database);
  const countSnapshotRows = (versionId: string) =>
    tables.snapshots.filter((row) => row.version_id === versionId).length;
  expect({
    projects: tables.projects.map((row) => [row.id, row.status]),
    versions: tables.versions.map((row) => [
      row.id,
      row.doc_type_id,
      row.version_no,
      row.state,
      countSnapshotRows(row.id),
    ]),
    photoPairs: tables.photo_pairs.map((row) => [row.id, row.version_id, row.snapshot_id !== null]),
  }).toEqual({
    projects: model.projects.map(({ id, status }) => [id, status]).sort(),
    versions: model.versions
      .map(({ id, docType, versionNo, state, snapshotCount }) => [
        id,
        docType.id,
        versionNo,
        state,
        snapshotCount,
      ])
      .sort(),
    photoPairs: model.photoPairs
      .map(({ id, version, isRecorded }) => [id, version.id, isRecorded])
      .sort(),
  });
}

async function expectFilesToMatchModel(context: TestContext, { versions, photoPairs }: Model) {
  const contents = [
    ...versions.map(({ content }) => content),
    ...photoPairs.flatMap((pair) => pair.contents),
  ];
  expect(listStoredContents(context)).toEqual([...new Set(contents)].sort());
  await expectConsistentStore(context);
}

/** Returns the JSON of every snapshot and of every closed project's rows, by ID. */
async function readImmutableRecords(context: TestContext) {
  const records: Record<string, string> = {};
  for (const row of await selectRows(context, 'SELECT * FROM snapshots')) {
    records[String(row.id)] = JSON.stringify(row);
  }
  for (const id of await selectValues(context, `SELECT id FROM projects WHERE status = 'closed'`)) {
    records[id] = JSON.stringify(await readProjectRows(context.fakes.database, id));
  }
  return records;
}

async function expectProjectsToRoundTrip(context: TestContext) {
  const target = await createTestContext({ idSeed: 'target' });
  for (const projectId of await selectValues(context, 'SELECT id FROM projects')) {
    await restoreArchiveBytes(target, await createArchiveBytes(context, projectId));
    expect(await readRows(target, projectId)).toEqual(await readRows(context, projectId));
  }
}

it('random command sequences agree with the model', async () => {
  const outcomes = new Set<string>();
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 70, size: 'max' }),
    async (steps) => {
      const context = await createTestContext();
      const model: Model = { projects: [], docTypes: [], versions: [], photoPairs: [] };
      const firstStep = { actionName: 'createProject', targetIndex: 0, content: '' };
      for (const { actionName, targetIndex, content } of [firstStep, ...steps]) {
        const selectTarget = <Item>(items: Item[]) => items.at(-1 - (targetIndex % items.length));
        const transition = ACTIONS[actionName]({
          context,
          model,
          content,
          docType: selectTarget(model.docTypes),
          version: selectTarget(model.versions),
          photoPair: selectTarget(model.photoPairs),
        });
        if (transition === undefined) {
          continue;
        }
        const { runCommand, rejections = {}, updateModel } = transition;
        const immutableRecords = await readImmutableRecords(context);
        const code = Object.keys(rejections).find((candidate) => rejections[candidate]);
        if (code === undefined) {
          updateModel(await runCommand());
        } else {
          await expectRejectionWithoutChange(context, code, runCommand);
        }
        outcomes.add(code ?? actionName);
        await expectRowsToMatchModel(context, model);
        await expectFilesToMatchModel(context, model);
        expect(await readImmutableRecords(context)).toMatchObject(immutableRecords);
      }
      await expectProjectsToRoundTrip(context);
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 40 });

  // The seed must exercise every action and every rejection.
  expect(outcomes).toEqual(
    new Set([
      ...Object.keys(ACTIONS),
      'invalid_input',
      'photo_pair_locked',
      'project_closed',
      'project_has_snapshots',
      'version_locked',
      'version_not_latest',
    ]),
  );
});
