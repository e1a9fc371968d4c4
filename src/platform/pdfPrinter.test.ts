import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { pdfPrinter } from './pdfPrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const outputFile = new File(Paths.cache, 'output.pdf');

beforeEach(() => {
  outputFile.writeSync('%PDF');
  printToFileAsync.mockResolvedValue({ uri: outputFile.uri, numberOfPages: 1 });
});

test('prints A4 portrait at a fixed text size', async () => {
  expect(await pdfPrinter.printHtml('<p>')).toBe('file:///mock/cache/output.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test.each([undefined, {}])('rejects when iOS resolves with %j', async (result) => {
  printToFileAsync.mockResolvedValue(result);
  await expect(pdfPrinter.printHtml('<p>')).rejects.toThrow('without a uri');
});

test('rejects and deletes an empty output file', async () => {
  outputFile.writeSync('');
  await expect(pdfPrinter.printHtml('<p>')).rejects.toThrow('wrote no bytes');
  expect(outputFile.exists).toBe(false);
});
