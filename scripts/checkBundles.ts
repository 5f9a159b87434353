/** Exports the production bundles, and fails if one contains a module from `dev/` or `test/`. */
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { API_PATH } from './lib/browser/serveWebBuild';
import { runExpo } from './lib/runExpo';

const SERVER_URL = 'https://labels.example.com';

const BUNDLES = [
  { projectDirectory: 'app', platform: 'ios', serverUrl: SERVER_URL },
  { projectDirectory: 'app', platform: 'android', serverUrl: SERVER_URL },
  { projectDirectory: 'web', platform: 'web', serverUrl: API_PATH },
] as const;

/** Source maps name modules by their path from the repository's root. */
const APP_MODULE_PATH = '/app/src/App.tsx';
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test)\/|^\/(?!node_modules\/).*\.test\.tsx?$/;

async function listModulePaths(outputDirectory: string): Promise<string[]> {
  const modulePaths: string[] = [];
  for (const fileName of await readdir(outputDirectory, { recursive: true })) {
    if (!fileName.endsWith('.map')) continue;
    const sourceMap = await readFile(path.join(outputDirectory, fileName), 'utf8');
    modulePaths.push(...(JSON.parse(sourceMap) as { sources: string[] }).sources);
  }
  return modulePaths;
}

for (const { projectDirectory, platform, serverUrl } of BUNDLES) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'label-designer-bundle-'));
  try {
    await runExpo(
      projectDirectory,
      ['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory],
      { EXPO_PUBLIC_SERVER_URL: serverUrl },
    );
    const modulePaths = await listModulePaths(outputDirectory);
    if (!modulePaths.includes(APP_MODULE_PATH)) {
      throw new Error(`The source maps of the ${platform} bundle do not list ${APP_MODULE_PATH}`);
    }
    const developmentPaths = modulePaths.filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath));
    if (developmentPaths.length > 0) {
      throw new Error(`The ${platform} bundle contains ${developmentPaths.join(', ')}`);
    }
    console.log(`${platform}: ${modulePaths.length} modules, none from dev/ or test/`);
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}
