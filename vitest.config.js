import { defineConfig } from 'vitest/config';

const SECOND_MS = 1000;

function defineProject(name, include, options = {}) {
  return { test: { name, include, testTimeout: 120 * SECOND_MS, hookTimeout: 120 * SECOND_MS, ...options } };
}

// Vitest runs every `*.test.ts` file. Jest runs every `*.test.tsx` file, under the React Native presets.
export default defineConfig({
  test: {
    projects: [
      defineProject('unit', [
        '{generator,api,app,web,dev,scripts,bench}/**/*.test.ts',
        'test/{generator,sync}/**/*.test.ts',
      ]),
      defineProject('server', ['server/**/*.test.ts', 'test/server/**/*.test.ts']),
      defineProject('hermes', ['test/hermes/**/*.test.ts'], { hookTimeout: 600 * SECOND_MS }),
      defineProject('browser', ['test/browser/**/*.test.ts'], {
        globalSetup: 'test/browser/support/globalSetup.ts',
        fileParallelism: false,
        expect: { poll: { timeout: 15 * SECOND_MS } },
      }),
      defineProject('slicer', ['test/slicer/**/*.test.ts']),
    ],
  },
});
