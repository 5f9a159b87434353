import type { FilePicker } from '@label-designer/app/src/services/FilePicker';
import { getDocumentAsync } from 'expo-document-picker';

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0].file;
    if (!file) return null;
    return { sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },
};
