import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFileName, createFileStem } from './fileName';

test.each([
  ['ANNA', 'ANNA'],
  ['Anna’s keys', 'Annas-keys'],
  ['Desk 4\r\nSales', 'Desk-4-Sales'],
  ['<a/> & "b"', 'a-b'],
  ['../../etc/passwd', 'etc-passwd'],
  ['Cafe\u0301 東京', 'Café-東京'],
  ['report\u202elts.exe', 'reportlts-exe'],
])('the stem of %j is %j', (title, expectedStem) => {
  expect(createFileStem(title)).toBe(expectedStem);
});

test.each(['', '  \n', '...', '\ud83d'])('%j has the fallback stem', (title) => {
  expect(createFileStem(title)).toBe('label');
});

test.each(['CON', 'nul', 'Com1'])('the Windows device name %s gets a suffix', (title) => {
  expect(createFileStem(title)).toBe(`${title}-label`);
});

test.each([
  ['stl', 'mm', 'Anna.stl'],
  ['stl', 'cm', 'Anna-cm.stl'],
  ['obj', 'inch', 'Anna-inch.obj.zip'],
  ['3mf', 'inch', 'Anna.3mf'],
])('%s in %s is named %s', (format, unit, expectedName) => {
  expect(createFileName('Anna', format, unit)).toBe(expectedName);
});

test('any title gives a name that file systems accept', () => {
  const titles = fc.oneof(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), fc.string());
  fc.assert(
    fc.property(titles, (title) => {
      const name = createFileName(title, 'obj', 'inch');

      expect(name).toMatch(/^[^\s\p{Cc}\p{Cs}<>:"/\\|?*.#%]+\.obj\.zip$/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
    { seed: 1 },
  );
});
