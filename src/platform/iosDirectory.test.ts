import { Directory, File, Paths } from 'expo-file-system';
import { createIosDirectory } from './iosDirectory';

const directory = new Directory(Paths.document, 'picked');
const pickedDirectory = createIosDirectory(directory);
const source = new File(Paths.cache, 'source.bin');
const FILE = { uri: source.uri, fileName: 'plan.pdf', fileSize: 7 };

function readDirectory() {
  return Object.fromEntries(directory.list().map((file) => [file.name, file.textSync()]));
}

beforeEach(() => {
  directory.create();
  source.writeSync('content');
});

afterEach(() => {
  jest.restoreAllMocks();
  directory.delete();
});

test("saves under fileName rather than the source's name", async () => {
  await pickedDirectory.saveFile(FILE);
  expect(readDirectory()).toEqual({ 'plan.pdf': 'content' });
});

test('keeps an existing file when the rename is rejected', async () => {
  new File(directory, 'plan.pdf').writeSync('earlier');
  jest.spyOn(File.prototype, 'rename').mockImplementation(() => {
    throw new Error('an item with the same name already exists');
  });
  await expect(pickedDirectory.saveFile(FILE)).rejects.toThrow('already exists');
  expect(readDirectory()).toEqual({ 'plan.pdf': 'earlier' });
});

test('leaves no file when the copy is short', async () => {
  source.writeSync('con');
  await expect(pickedDirectory.saveFile(FILE)).rejects.toThrow('fileSize 3');
  expect(readDirectory()).toEqual({});
});

test('omits an interrupted file from the list', async () => {
  new File(directory, 'energy-docs.partial').writeSync('con');
  expect(await pickedDirectory.listFileNames()).toEqual([]);
});

test('replaces an interrupted file', async () => {
  new File(directory, 'energy-docs.partial').writeSync('con');
  await pickedDirectory.saveFile(FILE);
  expect(readDirectory()).toEqual({ 'plan.pdf': 'content' });
});

test.each([
  ['an iCloud placeholder', '.plan.zip.icloud', 'plan.zip'],
  ['a decomposed name', '\u30D2\u3099\u30EB.zip', 'ビル.zip'],
])('lists %s under the name that was saved', async (_description, storedName, expectedName) => {
  new File(directory, storedName).create();
  expect(await pickedDirectory.listFileNames()).toEqual([expectedName]);
});

test('reports the size of a saved file', async () => {
  await pickedDirectory.saveFile(FILE);
  expect(await pickedDirectory.getFileSize('plan.pdf')).toBe(7);
});

test('reports no size for a file that iCloud Drive has not downloaded', async () => {
  new File(directory, '.plan.pdf.icloud').writeSync('placeholder');
  expect(await pickedDirectory.getFileSize('plan.pdf')).toBeNull();
});
