import { expect, test } from 'vitest';
import bundledLicences from '../../app/src/features/licences/fontLicences.json';
import { readFontLicences } from './readFontLicences';

test('the bundled licences match the font packages; if not, run `npm run font-licences`', () => {
  expect(bundledLicences).toEqual(readFontLicences());
});

test('every font has a copyright notice', () => {
  for (const { copyright } of Object.values(readFontLicences().fonts))
    expect(copyright).toMatch(/^Copyright /);
});
