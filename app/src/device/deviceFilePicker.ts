import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePicker } from '../services/FilePicker';

export const deviceFilePicker: FilePicker = {
  async pickFile() {
    // Any type can be chosen: Android's providers report CSV under several MIME types, or none.
    const result = await getDocumentAsync({ copyToCacheDirectory: true });
    if (result.canceled) return null;
    const cachedCopy = new File(result.assets[0].uri);
    return {
      sizeBytes: cachedCopy.size,
      readBytes: () => cachedCopy.bytes().finally(() => cachedCopy.delete()),
    };
  },
};
