import { Directory, File, Paths } from 'expo-file-system';
import { StorageAccessFramework } from 'expo-file-system/legacy';
import { createAndroidDirectory } from './androidDirectory';

jest.mock('expo-file-system/legacy', () => ({
  StorageAccessFramework: { readDirectoryAsync: jest.fn() },
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) =>
    jest.requireActual('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));

const source = new File(Paths.cache, 'source.bin');
const FILE = { uri: source.uri, fileName: '図面 #2.pdf', fileSize: 7 };

/** Models a document provider: a name is not a URI segment, and a name in use gets a suffix. */
function createProviderDirectory(treeUri, getDocumentId) {
  const directory = new Directory(treeUri);
  const storage = new Directory(treeUri, 'document');
  const namesByUri = new Map();
  storage.create({ intermediates: true, idempotent: true });
  storage.list().forEach((file) => file.delete());
  const findDocument = (name) => storage.list().find((file) => namesByUri.get(file.uri) === name);

  directory.createFile = (requestedName) => {
    const name = findDocument(requestedName) ? `${requestedName} (1)` : requestedName;
    const documentId = encodeURIComponent(getDocumentId(name, namesByUri.size));
    const document = new File(`${treeUri}document/${documentId}`);
    document.create();
    namesByUri.set(document.uri, name);
    return document;
  };
  directory.info = () => ({ files: storage.list().map((file) => namesByUri.get(file.uri)) });
  StorageAccessFramework.readDirectoryAsync.mockImplementation(async () =>
    storage.list().map((file) => file.uri),
  );
  jest.spyOn(File.prototype, 'move').mockImplementation(async function () {
    findDocument(this.name)?.delete();
    const { uri } = directory.createFile(this.name);
    this.delete();
    this.uri = uri;
  });

  return {
    pickedDirectory: createAndroidDirectory(directory),
    readDocuments: () =>
      Object.fromEntries(storage.list().map((file) => [namesByUri.get(file.uri), file.textSync()])),
  };
}

/** Leaves a short file that is not cleaned up, as a terminated process does. */
async function interruptSave(pickedDirectory, file) {
  source.writeSync('con');
  jest.spyOn(File.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('terminated');
  });
  await expect(pickedDirectory.saveFile(file)).rejects.toThrow('terminated');
  source.writeSync('content');
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  {
    provider: 'local storage',
    treeUri: 'content://com.android.externalstorage.documents/tree/primary%3ADocuments%2FBackup/',
    getDocumentId: (name) => `primary:Documents/Backup/${name}`,
    expectedName: 'Backup',
  },
  {
    provider: 'the root of a USB drive',
    treeUri: 'content://com.android.externalstorage.documents/tree/1A2B-3C4D%3A/',
    getDocumentId: (name) => `1A2B-3C4D:${name}`,
    expectedName: '',
  },
  {
    provider: 'a provider with opaque IDs',
    treeUri: 'content://com.example.documents/tree/doc%3D1/',
    getDocumentId: (_name, index) => `doc=${index + 2}`,
    expectedSize: null,
    expectedName: '',
  },
])('$provider', ({ treeUri, getDocumentId, expectedName, expectedSize = 7 }) => {
  let pickedDirectory;
  let readDocuments;

  beforeEach(() => {
    source.writeSync('content');
    ({ pickedDirectory, readDocuments } = createProviderDirectory(treeUri, getDocumentId));
  });

  test('never uses a document ID as the name', () => {
    expect(pickedDirectory.name).toBe(expectedName);
  });

  test('saves under fileName and leaves no marker', async () => {
    await pickedDirectory.saveFile(FILE);
    expect(readDocuments()).toEqual({ '図面 #2.pdf': 'content' });
  });

  test('reports a size only where the provider has readable IDs', async () => {
    await pickedDirectory.saveFile(FILE);
    await pickedDirectory.listFileNames();
    expect(await pickedDirectory.getFileSize(FILE.fileName)).toBe(expectedSize);
  });

  test('leaves no file after a cancelled save', async () => {
    await expect(pickedDirectory.saveFile(FILE, { aborted: true })).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(readDocuments()).toEqual({});
  });

  test('copies a file of several chunks', async () => {
    source.writeSync(`${'a'.repeat(4_999_997)}end`);
    await pickedDirectory.saveFile({ ...FILE, fileSize: 5_000_000 });
    expect(readDocuments()['図面 #2.pdf'].indexOf('end')).toBe(4_999_997);
  });

  test('never replaces a complete file', async () => {
    await pickedDirectory.saveFile(FILE);
    source.writeSync('changed');
    await expect(pickedDirectory.saveFile(FILE)).rejects.toThrow('exists');
    expect(readDocuments()).toEqual({ '図面 #2.pdf': 'content' });
  });

  test('leaves no file when the copy is short', async () => {
    source.writeSync('con');
    await expect(pickedDirectory.saveFile(FILE)).rejects.toThrow('fileSize 3');
    expect(readDocuments()).toEqual({});
  });

  test('lists complete files only', async () => {
    await pickedDirectory.saveFile({ ...FILE, fileName: '完了.zip' });
    await interruptSave(pickedDirectory, FILE);
    expect(await pickedDirectory.listFileNames()).toEqual(['完了.zip']);
  });

  test('replaces an interrupted file', async () => {
    await interruptSave(pickedDirectory, FILE);
    await pickedDirectory.saveFile(FILE);
    expect(readDocuments()).toEqual({ '図面 #2.pdf': 'content' });
  });

  test('uses a short marker name for a 255-byte file name', async () => {
    const fileName = `${'図'.repeat(83)}ab.zip`;
    await interruptSave(pickedDirectory, { ...FILE, fileName });
    expect(Object.keys(readDocuments())).toEqual([
      expect.stringMatching(/^incomplete-\w{16}\.partial$/),
      fileName,
    ]);
  });
});
