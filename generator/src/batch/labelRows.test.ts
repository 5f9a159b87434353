import { describe, expect, test } from 'vitest';
import { createBatchList } from './createBatchList';
import { restoreSkippedRows, setColumnRole, splitAtCommas } from './editBatchList';
import { readLabelRows } from './labelRows';
import { parseListText } from './parseList';

const TEXT_DESIGN = { text: 'Anna\nClass 3B', embossMode: 'raised', qrPayload: null };
const QR_DESIGN = { text: 'Scan me', embossMode: 'qr', qrPayload: 'https://example.com' };

function createList(text, design = TEXT_DESIGN) {
  return createBatchList(parseListText(text), design);
}

function readTexts(list) {
  return readLabelRows(list, TEXT_DESIGN).map((row) => row.content.text);
}

describe('createBatchList', () => {
  test.each([
    ['Anna,3B', ['line1', 'line2']],
    ['Qty,Name\n2,Anna', ['quantity', 'line1']],
    ['First name,Surname,Class\nAnna,Lee,3B', ['line1', 'line1', 'line2']],
    ['ID,Name\n1,Anna', ['ignored', 'line1']],
    ['Line 2,Line 1\nb,a', ['line2', 'line1']],
    ['Name,Class,Room,Phone\na,b,c,d', ['line1', 'line2', 'ignored', 'ignored']],
  ])('guesses the roles of %j', (text, expectedRoles) => {
    expect(createList(text).columnRoles).toEqual(expectedRoles);
  });

  test.each(['example.com/a', 'example.com', 'https://a.test'])(
    'maps the link %s to the code of a QR design',
    (link) => {
      expect(createList(`${link},Menu`, QR_DESIGN).columnRoles).toEqual(['qrPayload', 'line1']);
    },
  );
});

describe('readLabelRows', () => {
  test('joins the columns of one line with a space', () => {
    expect(readTexts(createList('First name,Last name\nBen,Lee'))).toEqual(['Ben Lee']);
  });

  test('replaces the whole text of the design by default', () => {
    expect(readTexts(createList('Ben'))).toEqual(['Ben']);
  });

  test('keeps the other lines of the design on request', () => {
    expect(readTexts({ ...createList('Ben'), keepsDesignLines: true })).toEqual(['Ben\nClass 3B']);
  });

  test('keeps the caption when the list holds only links, and completes them', () => {
    const [row] = readLabelRows(createList('example.com/a', QR_DESIGN), QR_DESIGN);
    expect(row.content).toEqual({ text: 'Scan me', qrPayload: 'https://example.com/a' });
  });

  test.each([
    ['3', 3],
    ['', 1],
    ['2.0', 2],
    ['0', 0],
  ])('reads the quantity %j as %d', (cell, expectedQuantity) => {
    const [row] = readLabelRows(createList(`Name;Qty\nAnna;${cell}`), TEXT_DESIGN);
    expect(row).toMatchObject({ quantity: expectedQuantity, error: null });
  });

  test.each(['two', '-1', '1.5', '1,000'])('gives the quantity %j an error', (cell) => {
    const [row] = readLabelRows(createList(`Name;Qty\nAnna;${cell}`), TEXT_DESIGN);
    expect(row.error).toContain('whole number');
  });

  test('gives a row without text an error', () => {
    expect(readLabelRows(createList('Name,Qty\n,2'), TEXT_DESIGN)[0].error).toBe('This row has no text');
  });

  test('points a duplicate at its first row, ignoring case', () => {
    const rows = readLabelRows(createList('Anna\nBen\nANNA'), TEXT_DESIGN);
    expect(rows.map((row) => row.duplicateOfIndex)).toEqual([null, null, 0]);
  });
});

describe('editing', () => {
  test('moves the quantity role instead of sharing it', () => {
    expect(setColumnRole(createList('Name,Qty\nAnna,2'), 0, 'quantity').columnRoles).toEqual([
      'quantity',
      'ignored',
    ]);
  });

  test('restores a skipped row below the header', () => {
    expect(readTexts(restoreSkippedRows(createList('Cher\nQty,Name\n1,Anna')))).toEqual(['Cher', 'Anna']);
  });

  test('splits one column at its commas into two lines', () => {
    expect(readTexts(splitAtCommas(createList('Mint, Mentha\nSage')))).toEqual(['Mint\nMentha', 'Sage']);
  });
});
