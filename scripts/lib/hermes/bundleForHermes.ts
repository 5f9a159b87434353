import { transformAsync } from '@babel/core';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { runExpo } from '../runExpo';

/**
 * Bundles `entryPath` with Metro as a release build of the app is bundled, then lowers the syntax
 * to what Hermes 0.12, the newest engine on npm, can parse. Returns the program's source.
 */
export async function bundleForHermes(entryPath: string, outputDirectory: string): Promise<string> {
  const bundlePath = path.join(outputDirectory, 'metro-bundle.js');
  const options = ['--platform', 'android', '--dev', 'false', '--minify', 'false'];
  await runExpo('app', [
    'export:embed',
    ...options,
    '--entry-file',
    entryPath,
    '--bundle-output',
    bundlePath,
  ]);
  const result = await transformAsync(await readFile(bundlePath, 'utf8'), {
    filename: bundlePath,
    babelrc: false,
    configFile: false,
    sourceType: 'script',
    compact: true,
    presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false }]],
  });
  if (!result?.code) throw new Error(`Babel produced no code for ${bundlePath}`);
  return result.code;
}
