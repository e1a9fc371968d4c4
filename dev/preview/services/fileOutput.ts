import { splitFileName } from '../../../src/domain/fileName';
import type { ExportedFile, FileSharer } from '../../../src/services/fileSharer';
import type { DirectoryPicker } from '../../../src/services/pickers';
import type { Fakes } from '../../fakes/createFakePlatform';
import { createBlob } from './blobs';
import { detectImageMimeType } from './imageMetadata';

const VIEWABLE_MIME_TYPES = [
  'text/html',
  'application/pdf',
  'image/jpeg',
  'image/png',
  'image/webp',
];

interface BrowserFile {
  fileName: string;
  blob: Blob;
}

/** The stand-in printer writes HTML under a `.pdf` name, so its output is renamed to `.html`. */
function createBrowserFile(fakes: Fakes, { uri, fileName }: ExportedFile): BrowserFile {
  const bytes = fakes.fileSystem.readFile(uri);
  const { stem, extension } = splitFileName(fileName);
  if (extension.toLowerCase() !== '.pdf') {
    return { fileName, blob: createBlob(bytes, detectImageMimeType(bytes)) };
  }
  if (fakes.pdfPrinter.printedHtml.includes(new TextDecoder().decode(bytes))) {
    return { fileName: `${stem}.html`, blob: createBlob(bytes, 'text/html') };
  }
  return { fileName, blob: createBlob(bytes, 'application/pdf') };
}

function downloadFile({ fileName, blob }: BrowserFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
}

/** Records each call on the fake sharer, then opens a tab or downloads the file. */
export function createBrowserFileSharer(fakes: Fakes): FileSharer {
  return {
    async openFile(file) {
      await fakes.fileSharer.openFile(file);
      const browserFile = createBrowserFile(fakes, file);
      if (VIEWABLE_MIME_TYPES.includes(browserFile.blob.type)) {
        window.open(URL.createObjectURL(browserFile.blob));
      } else {
        downloadFile(browserFile);
      }
    },
    async shareFile(file) {
      await fakes.fileSharer.shareFile(file);
      downloadFile(createBrowserFile(fakes, file));
    },
  };
}

/** Saves into the fake directory, and downloads each saved file. */
export function createBrowserDirectoryPicker(fakes: Fakes): DirectoryPicker {
  return {
    async pickDirectory() {
      const directory = await fakes.directoryPicker.pickDirectory();
      if (directory === null) {
        return null;
      }
      return {
        ...directory,
        async saveFile(file) {
          await directory.saveFile(file);
          downloadFile(createBrowserFile(fakes, file));
        },
      };
    },
  };
}
