import { createSeededIdGenerator } from '../../dev/fakes/fakeDevice';
import { encodeBase64 } from '../../dev/fakes/InMemoryFileSystem';
import { getStoredFileUri } from '../../src/storage/fileStore';
import { seedConfirmedVersion, seedDraft, seedPhotoPair, seedProject } from '../support/builders';
import { listReferencedHashes, readStorageState, readTables } from '../support/storageState';
import { createTestContext, type TestContext } from '../support/testContext';

type RunCommand = (context: TestContext) => Promise<unknown>;

export interface CommandCase {
  name: string;
  /** Creates the command's input. The returned function must use only the context it is given. */
  prepareCommand: (fixture: Fixture, context: TestContext) => RunCommand | Promise<RunCommand>;
  /** The codes for an I/O error, in the order of the command's phases. The default is `io_failed`. */
  ioErrorCodes?: string[];
  /** Set when a failure may leave the complete output in the picked directory. */
  keepsSavedFile?: boolean;
}

type Fixture = Awaited<ReturnType<typeof seedFixture>>;

/** Seeds a project on which every command has work to do. */
export async function seedFixture(context: TestContext) {
  const { projectId, docTypeIds } = await seedProject(context, {
    docTypeNames: ['Drawings', 'Other'],
  });
  const [docTypeId, emptyDocTypeId] = docTypeIds;
  const confirmedId = await seedConfirmedVersion(context, docTypeId, { content: 'abc' });
  await seedPhotoPair(context, confirmedId);
  const draftId = await seedDraft(context, docTypeId);
  const photoPairId = await seedPhotoPair(context, draftId);
  return { projectId, docTypeId, emptyDocTypeId, confirmedId, draftId, photoPairId };
}

/** Returns a function that starts a new copy of a phone that is about to run the command. */
export async function createTrialFactory({ prepareCommand }: CommandCase) {
  const template = await createTestContext();
  const runCommand = await prepareCommand(await seedFixture(template), template);
  const databaseBytes = template.fakes.database.exportBytes();

  return async function createTrial() {
    let generateId: () => string;
    const context = await createTestContext({
      databaseBytes,
      createOverrides: () => ({ generateId: () => generateId() }),
    });
    const { fileSystem, faults } = context.fakes;
    for (const [uri, bytes] of template.fakes.fileSystem.files) {
      await fileSystem.createDirectory(uri.slice(0, uri.lastIndexOf('/')));
      fileSystem.files.set(uri, bytes);
    }
    faults.operations.length = 0;

    /** Resolves to the error code, or null on success. Every attempt generates the same IDs. */
    function attemptCommand(): Promise<string | null> {
      generateId = createSeededIdGenerator('attempt');
      return runCommand(context).then(
        () => null,
        (error) => error.code ?? String(error),
      );
    }
    return { context, attemptCommand };
  };
}

/** Returns what the user can observe: the rows, the files they reference and the saved files. */
export async function readVisibleState(context: TestContext) {
  const { tables, fileHashesByUri } = await readStorageState(context);
  const { stored_files: _registry, padding: _padding, ...visibleTables } = tables;
  return {
    visibleTables,
    intactHashes: listReferencedHashes(visibleTables).filter(
      (hash) => fileHashesByUri[getStoredFileUri(context.fakes.fileSystem, hash)] === hash,
    ),
    savedFiles: Array.from(context.fakes.directoryPicker.savedFiles, ([name, bytes]) => [
      name,
      encodeBase64(bytes),
    ]),
  };
}

/** Lists the files that are neither the original nor the derivative of a referenced hash. */
export async function listUnreferencedUris({ fakes }: TestContext) {
  const hashes = listReferencedHashes(await readTables(fakes.database));
  return fakes.fileSystem
    .listFileUris()
    .filter((uri) => !hashes.some((hash) => uri.includes(hash)));
}
