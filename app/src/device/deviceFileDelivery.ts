import type { ExportFile, FileExtension } from '@label-designer/generator/export/exportFile';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { MIME_TYPES, type DeliveryOutcome, type FileDelivery } from '../services/FileDelivery';

const CACHE_DIRECTORY_NAME = 'exports';
const PICKER_CANCELLED_CODE = 'ERR_PICKER_CANCELLED';

/** iOS declares no type for 3MF, so it gets the generic one and apps match it by its extension. */
const UNIFORM_TYPE_IDENTIFIERS: Record<FileExtension, string> = {
  '3mf': 'public.data',
  stl: 'public.standard-tesselated-geometry-format',
  zip: 'public.zip-archive',
};

/**
 * Android appends the extension of a MIME type to a document whose own extension it does not map to
 * that type, and it maps `.stl` and `.3mf` differently by version. This type keeps any name as it is.
 */
const NAME_PRESERVING_MIME_TYPE = 'application/octet-stream';

function getCacheDirectory(): Directory {
  return new Directory(Paths.cache, CACHE_DIRECTORY_NAME);
}

/** The cached copy outlives the share sheet, since the receiving app may read it later. */
async function shareFile({ name, extension, bytes }: ExportFile): Promise<DeliveryOutcome> {
  const cachedFile = new File(getCacheDirectory(), name);
  cachedFile.create({ intermediates: true, overwrite: true });
  cachedFile.write(bytes);
  await shareAsync(cachedFile.uri, {
    mimeType: MIME_TYPES[extension],
    UTI: UNIFORM_TYPE_IDENTIFIERS[extension],
    dialogTitle: name,
  });
  return 'delivered';
}

/** Android numbers the new file if the directory already has one of that name. */
async function saveFile({ name, bytes }: ExportFile): Promise<DeliveryOutcome> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    directory.createFile(name, NAME_PRESERVING_MIME_TYPE).write(bytes);
    return 'delivered';
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === PICKER_CANCELLED_CODE) return 'cancelled';
    throw error;
  }
}

export const deviceFileDelivery: FileDelivery = {
  // The share sheet of iOS has "Save to Files". Android's often has no way to save.
  targets: Platform.OS === 'android' ? ['share', 'save'] : ['share'],

  deliverFile: (file, target) => (target === 'save' ? saveFile(file) : shareFile(file)),

  clearCache() {
    const directory = getCacheDirectory();
    if (directory.exists) directory.delete();
  },
};
