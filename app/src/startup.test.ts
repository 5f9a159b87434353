import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { expect, test } from 'vitest';

/** What a release build evaluates before the Gallery shows. expo-router loads every layout, and screens on demand. */
const STARTUP_ENTRY_POINTS = ['index.tsx', 'src/routes/**/_layout.tsx', 'src/routes/(tabs)/index.tsx'];
const DEFERRED_PACKAGES = ['three', 'fontkit', 'clipper2-ts', 'qrcode', 'fflate', 'bidi-js'];

/** Returns the packages that `entryPoints` import through static imports of the workspaces' own modules. */
async function listImportedPackages(entryPoints: string[]): Promise<string[]> {
  const packageNames = new Set<string>();
  await build({
    entryPoints,
    absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
    bundle: true,
    write: false,
    outdir: 'unused',
    loader: { '.png': 'empty' },
    logLevel: 'silent',
    plugins: [
      {
        name: 'record-packages',
        setup({ onResolve }) {
          onResolve({ filter: /./ }, ({ path, kind }) => {
            if (kind === 'dynamic-import') return { external: true };
            if (kind === 'entry-point' || /^(\.|@label-designer\/)/.test(path)) return undefined;
            packageNames.add(path.split('/')[0]);
            return { external: true };
          });
        },
      },
    ],
  });
  return [...packageNames];
}

test.each(DEFERRED_PACKAGES)('the Gallery opens without evaluating %s', async (packageName) => {
  expect(await listImportedPackages(STARTUP_ENTRY_POINTS)).not.toContain(packageName);
});

test('the check finds a package that a screen imports indirectly', async () => {
  expect(await listImportedPackages(['src/routes/editor.tsx'])).toContain('three');
});
