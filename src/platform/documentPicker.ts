import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import type { DocumentPicker, PickedFile } from '../services/pickers';
import { ignoreConcurrentCalls } from './ignoreConcurrentCalls';

async function launchPicker({ multiple }: { multiple: boolean }): Promise<PickedFile[]> {
  // Android would copy on the UI thread, before the size can be checked.
  const copyToCacheDirectory = Platform.OS === 'ios';
  const { assets } = await getDocumentAsync({ type: '*/*', multiple, copyToCacheDirectory });
  return (assets ?? []).map((asset) => ({
    uri: asset.uri,
    fileName: asset.name,
    fileSize: asset.size ?? null,
    isTemporaryCopy: copyToCacheDirectory,
  }));
}

export function createDocumentPicker(): DocumentPicker {
  const pickFiles = ignoreConcurrentCalls(launchPicker, []);
  return {
    pickDocument: async () => (await pickFiles({ multiple: false }))[0] ?? null,
    pickDocuments: () => pickFiles({ multiple: true }),
  };
}
