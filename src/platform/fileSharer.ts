import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { AppError } from '../domain/errors';
import type { ExportedFile, FileSharer } from '../services/fileSharer';
import { getMimeType } from './files';
import { ignoreConcurrentCalls } from './ignoreConcurrentCalls';
import { getNativeErrorCode } from './nativeErrors';

async function openFile({ uri, fileName }: ExportedFile): Promise<void> {
  const mimeType = getMimeType(fileName);
  try {
    await new File(uri).preview({ title: fileName, mimeType });
  } catch (cause) {
    const nativeCode = getNativeErrorCode(cause);
    if (nativeCode === 'ERR_FILE_PREVIEW_UNSUPPORTED') {
      throw new AppError('viewer_unavailable', `no viewer accepts mimeType ${mimeType}`, { cause });
    }
    // `preview` resolves as soon as Quick Look appears, so a repeated tap can find it open.
    if (nativeCode !== 'ERR_FILE_PREVIEW_IN_PROGRESS') {
      throw cause;
    }
  }
}

function shareFile({ uri, fileName }: ExportedFile): Promise<void> {
  // iOS would append the declared type's preferred extension to the file name.
  return shareAsync(uri, Platform.OS === 'android' ? { mimeType: getMimeType(fileName) } : {});
}

export function createFileSharer(): FileSharer {
  return {
    openFile: ignoreConcurrentCalls(openFile, undefined),
    shareFile: ignoreConcurrentCalls(shareFile, undefined),
  };
}
