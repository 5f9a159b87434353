import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { FONT_ASSETS } from '../features/fonts/fontAssets';
import type { FontFileReader } from '../services/FontFileReader';

export const deviceFontFileReader: FontFileReader = {
  async readFontFile(fileId) {
    // A release build holds the file, so this needs no network: Android copies it out of the package.
    const { localUri } = await Asset.fromModule(FONT_ASSETS[fileId]).downloadAsync();
    if (localUri === null) throw new Error(`The asset of the font "${fileId}" has no localUri`);
    return new File(localUri).bytes();
  },
};
