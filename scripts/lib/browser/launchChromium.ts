import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_EXECUTABLE_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const pathDirectories = (process.env.PATH ?? '').split(delimiter);
  const candidatePaths = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap((name) => pathDirectories.map((directory) => join(directory, name))).concat(
        MACOS_EXECUTABLE_PATHS,
      );
  const executablePath = candidatePaths.find((path) => existsSync(path));
  if (!executablePath)
    throw new Error('Chromium was not found: install it, or set CHROMIUM_PATH to its executable');
  return executablePath;
}

/** Starts headless Chromium with software WebGL, which needs no GPU. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--use-angle=swiftshader',
      '--enable-unsafe-swiftshader',
      '--disable-gpu-compositing',
      '--disable-quic',
    ],
  });
}
