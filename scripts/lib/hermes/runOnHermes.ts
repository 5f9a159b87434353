import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { FontLibrary } from '@label-designer/generator/text/FontLibrary';
import { resolveFontPath } from '../createNodeFontLibrary';
import { bundleForHermes } from './bundleForHermes';
import type { HermesHost } from './startProgram';

const BINARY_BY_PLATFORM: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

interface TextSample {
  text: string;
  fontId: string;
}

/**
 * Runs the module at `entryPath`, which calls `startProgram`, as optimised Hermes bytecode, and
 * returns the program's output. The program can load the fonts that `textSamples` need.
 */
export async function runOnHermes<Output>(
  entryPath: string,
  input: unknown,
  textSamples: TextSample[],
): Promise<Output> {
  const directory = await mkdtemp(path.join(tmpdir(), 'hermes-'));
  try {
    const host: HermesHost<unknown> = { input, fontFiles: await readFontFiles(textSamples) };
    const bundle = await bundleForHermes(entryPath, directory);
    const programPath = path.join(directory, 'program.js');
    await writeFile(programPath, `var HERMES_HOST = ${JSON.stringify(host)};\n${bundle}`);
    const { stdout } = await promisify(execFile)(resolveHermesPath(), ['-O', '-w', programPath], {
      maxBuffer: MAX_OUTPUT_BYTES,
    });
    const result = JSON.parse(stdout) as { output: Output } | { error: string };
    if ('error' in result) throw new Error(`${entryPath} failed on Hermes: ${result.error}`);
    return result.output;
  } finally {
    await rm(directory, { recursive: true });
  }
}

async function readFontFiles(textSamples: TextSample[]): Promise<Record<string, string>> {
  const fontFiles: Record<string, string> = {};
  const fonts = new FontLibrary(async (fileId) => {
    const bytes = await readFile(resolveFontPath(fileId));
    fontFiles[fileId] = bytes.toString('latin1');
    return bytes;
  });
  for (const { text, fontId } of textSamples) await fonts.loadFonts(text, fontId);
  return fontFiles;
}

function resolveHermesPath(): string {
  const binary = BINARY_BY_PLATFORM[process.platform];
  if (!binary) throw new Error(`hermes-engine-cli has no binary for the platform "${process.platform}"`);
  return createRequire(import.meta.url).resolve(`hermes-engine-cli/${binary}`);
}
