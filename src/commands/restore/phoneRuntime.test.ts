import { createTestContext } from '../../../tests/support/testContext';

/** Globals of Node or a browser that Hermes lacks, or that React Native implements only in part. */
const UNAVAILABLE_GLOBALS = [
  'AbortController',
  'Blob',
  'Buffer',
  'CompressionStream',
  'DecompressionStream',
  'File',
  'MessageChannel',
  'Response',
  'SharedArrayBuffer',
  'WebAssembly',
  'Worker',
  'crypto',
  'document',
  'fetch',
];

async function runWithoutGlobals<Result>(names: string[], task: () => Promise<Result>) {
  const descriptors = Object.getOwnPropertyDescriptors(globalThis);
  names.forEach((name) => delete globalThis[name]);
  try {
    return await task();
  } finally {
    for (const name of names.filter((name) => name in descriptors)) {
      Object.defineProperty(globalThis, name, descriptors[name]);
    }
  }
}

it("uses Expo's stream polyfill, as the phone does, and not Node's streams", () => {
  expect(TransformStream).not.toBe(jest.requireActual('node:stream/web').TransformStream);
});

it('loads, writes and restores without the globals that the phone lacks', async () => {
  // The SQLite stand-in needs WebAssembly to start.
  const source = await createTestContext();
  const targets = [await createTestContext(), await createTestContext()];

  const results = await runWithoutGlobals(UNAVAILABLE_GLOBALS, async () => {
    const support = jest.requireActual('../../../tests/support/archiveSupport');
    const { projectId } = await support.seedArchiveProject(source);
    const storedArchive = await support.createArchiveBytes(source, projectId);
    const deflatedArchive = support.editArchive(storedArchive, () => {});
    return [
      await support.restoreArchiveBytes(targets[0], storedArchive),
      await support.restoreArchiveBytes(targets[1], deflatedArchive),
    ];
  });

  expect(results).toMatchObject([{ status: 'restored' }, { status: 'restored' }]);
});
