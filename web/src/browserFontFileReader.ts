import { FONT_ASSETS } from '@label-designer/app/src/features/fonts/fontAssets';
import type { FontFileReader } from '@label-designer/app/src/services/FontFileReader';
import { Asset } from 'expo-asset';

export const browserFontFileReader: FontFileReader = {
  async readFontFile(fileId) {
    const response = await fetch(Asset.fromModule(FONT_ASSETS[fileId]).uri);
    if (!response.ok) throw new Error(`Fetching the font "${fileId}" failed with status ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  },
};
