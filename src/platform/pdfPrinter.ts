import { File } from 'expo-file-system';
import { printToFileAsync, type FilePrintResult } from 'expo-print';
import type { PdfPrinter } from '../services/renderers';
import { deleteIfExists } from './files';

const A4_POINTS = { width: 595, height: 842 };

export const pdfPrinter: PdfPrinter = {
  async printHtml(html) {
    // Without `textZoom`, Android scales the text by the system font size.
    const options = { html, ...A4_POINTS, textZoom: 100 };
    // One failure branch on iOS resolves with an exception object instead of rejecting.
    const result: Partial<FilePrintResult> | undefined = await printToFileAsync(options);
    if (typeof result?.uri !== 'string') {
      throw new Error('printToFileAsync resolved without a uri');
    }
    const file = new File(result.uri);
    if (file.size === 0) {
      deleteIfExists(file);
      throw new Error(`printToFileAsync wrote no bytes to uri ${result.uri}`);
    }
    return result.uri;
  },
};
