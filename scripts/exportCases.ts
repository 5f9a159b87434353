import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createNodeFontLibrary } from './lib/createNodeFontLibrary';
import { exportCaseSchema, runExportCase } from './lib/runExportCase';

async function writeCases(casesPath: string, outputDirectory: string): Promise<void> {
  const exportCases = exportCaseSchema.array().assert(JSON.parse(await readFile(casesPath, 'utf8')));
  const fonts = createNodeFontLibrary();
  await mkdir(outputDirectory, { recursive: true });

  for (const exportCase of exportCases) {
    const { errors, warnings, files } = await runExportCase(exportCase, fonts);
    const outputStem = path.join(outputDirectory, exportCase.name);
    await writeFile(`${outputStem}.json`, `${JSON.stringify({ errors, warnings }, null, 2)}\n`);
    for (const [suffix, bytes] of Object.entries(files)) await writeFile(outputStem + suffix, bytes);
    console.log(`${exportCase.name}: ${errors.length} errors, ${warnings.length} warnings`);
  }
}

// npm runs a script in the project's root, and sets INIT_CWD to the directory that it was started in.
const pathArguments = process.argv
  .slice(2)
  .map((argument) => path.resolve(process.env.INIT_CWD ?? '', argument));
if (pathArguments.length === 2) {
  await writeCases(pathArguments[0], pathArguments[1]);
} else {
  console.error('Usage: npm run export-cases -- CASES.json OUTPUT_DIRECTORY');
  process.exitCode = 2;
}
