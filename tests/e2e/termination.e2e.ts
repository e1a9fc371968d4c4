import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { isDeepStrictEqual } from 'node:util';
import { expect, test } from '@playwright/test';
import { interceptServices } from '../../dev/fakes/interceptServices';
import { createNodePlatform } from '../../dev/node/createNodePlatform';
import { startApp } from '../../src/commands/startApp';
import type { Services } from '../../src/services/services';
import { getStoredFileUri } from '../../src/storage/fileStore';
import { getDerivativeUri } from '../../src/storage/photoDerivatives';
import { listReferencedHashes, readTables, selectColumn } from '../support/storageState';
import type { ChildOptions } from './termination/childProcess';
import { runSteps, writeInputFiles } from './termination/workload';

const KILL_COUNT = 50;
const SEED = 20270108;

let inputDirectory: string;
let operationCount = 0;
/** The element at index N holds the rows after N steps of an uninterrupted run. */
const referenceStates: Awaited<ReturnType<typeof readTables>>[] = [];

/** Selects a seeded operation within interval `index` of `KILL_COUNT` equal intervals. */
function selectOperationIndex(index: number) {
  const fraction = createHash('sha256').update(`${SEED}:${index}`).digest().readUInt8() / 256;
  return Math.floor(((index + fraction) / KILL_COUNT) * operationCount);
}

/** Returns the number of steps that the child acknowledged before it was killed. */
async function runUntilKilled(options: ChildOptions) {
  const scriptPath = path.join(__dirname, 'termination', 'childProcess.ts');
  const child = spawn(process.execPath, ['--import', 'tsx', scriptPath, JSON.stringify(options)], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const childExit = once(child, 'close');
  let acknowledgedCount = 0;
  for await (const line of createInterface(child.stdout)) {
    if (line === 'kill') {
      child.kill('SIGKILL');
    } else if (line === 'acknowledge') {
      acknowledgedCount += 1;
    }
  }
  expect(await childExit).toEqual([null, 'SIGKILL']);
  return acknowledgedCount;
}

async function listFilePaths(directory: string) {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile() && !entry.name.startsWith('logbook.db'))
    .map((entry) => path.join(entry.parentPath, entry.name));
}

async function expectConsistentStorage(services: Services) {
  const { database, fileSystem } = services;
  expect(await selectColumn(database, 'PRAGMA integrity_check')).toEqual(['ok']);
  expect(await selectColumn(database, 'PRAGMA foreign_key_check')).toEqual([]);
  const hashes = listReferencedHashes(await readTables(database));
  expect(await selectColumn(database, 'SELECT sha256 FROM stored_files ORDER BY 1')).toEqual(
    hashes,
  );
  const strayPaths = new Set([
    ...(await listFilePaths(fileSystem.getDocumentUri())),
    ...(await listFilePaths(fileSystem.getCacheUri())),
  ]);
  for (const sha256 of hashes) {
    expect(await fileSystem.hashFile(getStoredFileUri(fileSystem, sha256))).toBe(sha256);
    strayPaths.delete(getStoredFileUri(fileSystem, sha256));
    strayPaths.delete(getDerivativeUri(services, sha256));
  }
  expect([...strayPaths]).toEqual([]);
}

test.beforeAll(async () => {
  inputDirectory = await mkdtemp(path.join(tmpdir(), 'termination-'));
  await writeInputFiles(inputDirectory);
  const { platformServices, pickedDirectory } = await createNodePlatform(
    path.join(inputDirectory, 'reference'),
  );
  const { services } = await startApp(
    interceptServices(platformServices, async () => {
      operationCount += 1;
    }),
  );
  const uncountedDatabase = await platformServices.openDatabase();
  const recordState = async () => referenceStates.push(await readTables(uncountedDatabase));
  await recordState();
  await runSteps({ services, inputDirectory, pickedDirectory }, 0, recordState);
});

test.afterAll(() => rm(inputDirectory, { recursive: true }));

test('the uninterrupted workload closes one project and restores the other', () => {
  const { projects } = referenceStates.at(-1)!;
  expect(projects.map(({ name, status }) => `${name} ${status}`).sort()).toEqual([
    'Annex open',
    'House closed',
  ]);
});

for (let index = 0; index < KILL_COUNT; index += 1) {
  test(`SIGKILL at point ${index + 1} loses no acknowledged write and leaves no stray file`, async () => {
    const rootDirectory = path.join(inputDirectory, String(index));
    const acknowledgedCount = await runUntilKilled({
      rootDirectory,
      inputDirectory,
      operationIndex: selectOperationIndex(index),
      waitsForSignal: index % 2 === 0,
    });

    const { platformServices, pickedDirectory } = await createNodePlatform(rootDirectory);
    const { services } = await startApp(platformServices);
    await expectConsistentStorage(services);
    const tables = await readTables(services.database);
    // The interrupted step may have committed before it was acknowledged.
    const hasCommitted = isDeepStrictEqual(tables, referenceStates[acknowledgedCount + 1]);
    const completedCount = acknowledgedCount + Number(hasCommitted);
    expect(tables).toEqual(referenceStates[completedCount]);

    await runSteps({ services, inputDirectory, pickedDirectory }, completedCount);
    expect(await readTables(services.database)).toEqual(referenceStates.at(-1));
    await expectConsistentStorage(services);
  });
}
