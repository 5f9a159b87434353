import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { FontFileReader } from '@label-designer/app/src/services/FontFileReader';
import { getFontModuleName } from '../../scripts/lib/getFontModuleName';

const MODULES_DIRECTORY = join(__dirname, '../../node_modules');

/** Reads synchronously, because fake timers do not wait for the file system. */
export const nodeFontFileReader: FontFileReader = {
  readFontFile: async (fileId) =>
    new Uint8Array(readFileSync(join(MODULES_DIRECTORY, getFontModuleName(fileId)))),
};
