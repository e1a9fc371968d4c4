import type { DocumentPicker, PhotoPicker, PickedFile } from '../../../src/services/pickers';
import type { FakeDocumentPicker, FakePhotoPicker } from '../../fakes/fakePickers';
import { readBlob } from './blobs';
import { detectImageMimeType, readExifTags } from './imageMetadata';

interface SelectedFile {
  fileName: string;
  content: Uint8Array;
}

/** Shows the browser's file dialog. Resolves to an empty array when the user cancels. */
async function selectFiles(attributes: {
  multiple?: boolean;
  accept?: string;
}): Promise<SelectedFile[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', hidden: true, ...attributes });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.showPicker();
  }).finally(() => input.remove());
  return Promise.all(
    Array.from(input.files ?? [], async (file) => ({
      fileName: file.name,
      content: await readBlob(file),
    })),
  );
}

/** Returns the selection that is queued on `fakePicker`, or else shows the file dialog. */
export function createBrowserDocumentPicker(fakePicker: FakeDocumentPicker): DocumentPicker {
  async function pickFiles(attributes: { multiple: boolean }): Promise<PickedFile[]> {
    const queuedFiles = await fakePicker.pickDocuments();
    if (queuedFiles.length > 0) {
      return queuedFiles;
    }
    return (await selectFiles(attributes)).map((file) => fakePicker.createPickedFile(file));
  }
  return {
    pickDocument: async () => (await pickFiles({ multiple: false }))[0] ?? null,
    pickDocuments: () => pickFiles({ multiple: true }),
  };
}

/** Applies the permissions and the queue of `fakePicker`. The file dialog serves both sources. */
export function createBrowserPhotoPicker(fakePicker: FakePhotoPicker): PhotoPicker {
  return {
    async pickPhoto(source) {
      const queuedPhoto = await fakePicker.pickPhoto(source);
      if (queuedPhoto !== null) {
        return queuedPhoto;
      }
      const [file] = await selectFiles({ accept: 'image/*,.heic,.heif' });
      if (file === undefined) {
        return null;
      }
      return fakePicker.createPickedPhoto({
        ...file,
        mimeType: detectImageMimeType(file.content) ?? 'application/octet-stream',
        exif: await readExifTags(file.content),
      });
    },
    getPendingPhoto: () => fakePicker.getPendingPhoto(),
  };
}
