// Prints the rows that the batch screen reads from a file, header included, as JSON.
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { ListError } from '@label-designer/generator/batch/ListError';
import { parseListFile } from '@label-designer/generator/batch/parseList';

const [filePath] = process.argv.slice(2);
if (!filePath) {
  console.error('Usage: npm run parse-list -- FILE');
  process.exit(2);
}

try {
  const { rows, skippedRows } = parseListFile(await readFile(resolve(process.env.INIT_CWD ?? '', filePath)));
  for (const cells of skippedRows) console.error(`Skipped, as it is outside the table: ${cells.join(' ')}`);
  console.log(JSON.stringify(rows));
} catch (error) {
  if (!(error instanceof ListError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
