import { writeFileSync } from 'node:fs';
import { readFontLicences } from './lib/readFontLicences';

const OUTPUT_URL = new URL('../app/src/features/licences/fontLicences.json', import.meta.url);

writeFileSync(OUTPUT_URL, `${JSON.stringify(readFontLicences(), null, 2)}\n`);
