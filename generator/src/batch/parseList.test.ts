import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { parseListFile, parseListText } from './parseList';

const ROWS = [
  ['Name', 'Class', 'Qty'],
  ['Zoë Müller', '3B', '2'],
  ['O’Neil, Sam', '4A', '1'],
  ['007', '3B', '3'],
];
const CSV = 'Name,Class,Qty\nZoë Müller,3B,2\n"O’Neil, Sam",4A,1\n007,3B,3\n';

function joinRows(delimiter, formatCell = (cell) => cell) {
  return ROWS.map((row) => row.map(formatCell).join(delimiter)).join('\n');
}

function readRows(content) {
  return parseListFile(Buffer.from(content)).rows;
}

describe('a table', () => {
  test.each([
    ['commas', CSV],
    ['semicolons', joinRows(';')],
    ['tabs', joinRows('\t')],
    ['every cell quoted', joinRows(',', (cell) => `"${cell}"`)],
    ['a byte order mark', `\ufeff${CSV}`],
    ['CRLF', CSV.replaceAll('\n', '\r\n')],
    ['CR', CSV.replaceAll('\n', '\r')],
    ['Windows-1252', Buffer.from(CSV.replace('’', '\x92'), 'latin1')],
    ['UTF-16LE', Buffer.from(`\ufeff${joinRows('\t')}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${CSV}`, 'utf16le').swap16()],
    ['decomposed accents', CSV.normalize('NFD')],
    ['blank rows', `\n${CSV.replaceAll('\n', '\n\n,,\n')}`],
    ['a title', `Name tags\n${CSV}`],
    ['a padded title and a blank row', `Name tags,,\n,,\n${CSV}`],
    ['a title with a comma', `Name tags, autumn\n${joinRows(';')}`],
    ['a total', `${CSV}Total,,6\n`],
    ['spaces after delimiters', joinRows(', ', (cell) => (cell.includes(',') ? `"${cell}"` : cell))],
    ['spaces around quoted cells', joinRows(';', (cell) => ` "${cell}" `)],
    ['empty columns', CSV.replace(/^(.+)$/gm, ',$1,,')],
    ['a declared delimiter', `sep=;\n${joinRows(';')}`],
    ['a formula that keeps zeros', CSV.replace('007', '="007"')],
    ['a Markdown fence', `\`\`\`csv\n${CSV}\`\`\``],
  ])('gives the same rows with %s', (_, content) => {
    expect(readRows(content)).toEqual(ROWS);
  });

  test('keeps the rows that it sets aside', () => {
    expect(parseListText(`Name tags\n${CSV}Total,,6`).skippedRows).toEqual([['Name tags'], ['Total', '6']]);
  });

  test('recognises a title above a header of unknown words', () => {
    expect(parseListText('Garten\nKraut;Beet\nMinze;Nord').skippedRows).toEqual([['Garten']]);
  });

  test('keeps a first row that only lacks its optional cell', () => {
    expect(readRows('Anna\nBen,2\nCara,3')).toEqual([
      ['Anna', ''],
      ['Ben', '2'],
      ['Cara', '3'],
    ]);
  });

  test('keeps a line break inside a quoted cell', () => {
    expect(readRows('"Anna\r\nLee",2\nBen,1')[0]).toEqual(['Anna\nLee', '2']);
  });

  test('splits typed commas before numbers', () => {
    expect(readRows('Anna, 2\nBen, 3')).toEqual([
      ['Anna', '2'],
      ['Ben', '3'],
    ]);
  });

  test('does not split a Wi-Fi payload at its semicolons', () => {
    expect(readRows('Bar,WIFI:T:WPA;S:Bar;P:x;;')).toEqual([['Bar', 'WIFI:T:WPA;S:Bar;P:x;;']]);
  });
});

describe('a list of one column', () => {
  test.each([
    ['one name with a comma', ['Anna', "O'Neil, Sam", 'Ben']],
    ['only names with a comma', ["O'Neil, Sam", 'Lee, Anna']],
    ['a header above names with a comma', ['Name', "O'Neil, Sam", 'Lee, Anna']],
    ['one comma without its space', ["O'Neil, Sam", 'Lee,Anna', 'Day, Ben']],
    ['a single name with a comma', ["O'Neil, Sam"]],
    ['leading zeros', ['007', '1e3', '2.50']],
    ['quotes inside the text', ['"Big" Jim', '5" nails', 'Anna']],
    ['words that are also headings', ['Table', 'Room', 'Count']],
  ])('keeps each line whole with %s', (_, lines) => {
    expect(readRows(lines.join('\n'))).toEqual(lines.map((line) => [line]));
  });

  test('removes the quotes that a spreadsheet adds', () => {
    expect(readRows('Anna\n"O\'Neil, Sam"')).toEqual([['Anna'], ["O'Neil, Sam"]]);
  });

  test('keeps a first name that a blank row follows', () => {
    expect(readRows('Anna\n\nBen\nCara')).toHaveLength(3);
  });

  test('sets aside a title above its header', () => {
    expect(readRows('Class 3B, autumn\n\nName\nAnna')).toEqual([['Name'], ['Anna']]);
  });
});

describe('header recognition', () => {
  test.each([
    ['Name\nAnna', true],
    ['First name,Last name\nAnna,Lee', true],
    ['Kraut,Stück\nMinze,2\nSalbei,3', true],
    ['Anna\nBen', false],
    ['Anna,2\nBen,3\nCara,1', false],
  ])('%j has a header: %s', (text, expectedHasHeader) => {
    expect(parseListText(text).hasHeader).toBe(expectedHasHeader);
  });
});

describe('refusal', () => {
  test.each([
    ['a workbook', zipSync({ 'xl/workbook.xml': new Uint8Array(8) }), 'Save it as CSV'],
    ['rich text', '{\\rtf1 Anna}', 'Save it as CSV'],
    ['an empty file', '\n \n', 'empty'],
    ['an unclosed quote', 'Anna\n"Ben\nCara', 'Line 2'],
    ['1,001 labels', 'Anna\n'.repeat(1001), '1,000 labels'],
    ['more than 1 MB', 'x'.repeat(1_000_001), '1 MB'],
    ['51 columns', 'x,'.repeat(51), '50 columns'],
  ])('%s gets a message that names the cause', (_, content, expectedMessage) => {
    expect(() => readRows(content)).toThrow(expectedMessage);
  });

  test('1,000 labels under a title and a header are accepted', () => {
    expect(readRows(`Tags\nName\n${'Anna\n'.repeat(1000)}`)).toHaveLength(1001);
  });
});
