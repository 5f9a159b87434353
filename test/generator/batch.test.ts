import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { unzipSync } from 'fflate';
import { describe, expect, onTestFinished, test } from 'vitest';
import { exportList, planList } from './buildBatch';
import { createParams } from './buildDesign';
import { read3mf } from './read3mf';

const NAMEPLATE = createParams('nameplate');
const SHORT_AND_LONG = 'Bo\nMaximiliane';
const SMALL_BED = { bedWidthMm: 100, bedDepthMm: 100, isMultiColor: false };

describe('planBatch', () => {
  test('gives every label the size of the one that fits worst', async () => {
    const fitted = await planList(NAMEPLATE, SHORT_AND_LONG, { letterSizing: 'fitted' });
    const same = await planList(NAMEPLATE, SHORT_AND_LONG);
    const longSizeMm = fitted.plan.beds[0][1].fontSizeMm;
    expect(same.plan.beds[0].map((label) => label.fontSizeMm)).toEqual([longSizeMm, longSizeMm]);
  });

  test('fits each label on its own on request', async () => {
    const { plan } = await planList(NAMEPLATE, SHORT_AND_LONG, { letterSizing: 'fitted' });
    const [short, long] = plan.beds[0];
    expect(short.fontSizeMm).toBeGreaterThan(long.fontSizeMm);
  });

  test('repeats a row by its quantity', async () => {
    const { plan } = await planList(NAMEPLATE, 'Name,Qty\nAda,2\nBo,0\nCleo,1');
    expect(plan.beds[0].map((label) => label.name)).toEqual(['Ada', 'Ada', 'Cleo']);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with isMultiColor=%s reserves %d areas', async (isMultiColor, expectedAreaCount) => {
    const { plan } = await planList(NAMEPLATE, 'Ada', { printer: { isMultiColor } });
    expect(plan.layout.reservedAreas).toHaveLength(expectedAreaCount);
  });

  test.each([
    ['a row that does not fit', `Ada\n${'W'.repeat(60)}`, {}, 'Row 2: Text too long'],
    ['a label that is larger than the bed', 'Ada', { bedWidthMm: 70 }, 'too large for your printer'],
    ['quantities over the limit', 'Name,Qty\nAda,600\nBo,401', {}, '1,000 labels'],
  ])('fails on %s instead of leaving it out', async (_, listText, printer, expectedMessage) => {
    expect(await planList(NAMEPLATE, listText, { printer })).toEqual({
      ok: false,
      message: expect.stringContaining(expectedMessage),
    });
  });
});

describe('exportBatch', () => {
  test('writes each label of a 3MF bed as a named object with its colour parts', async () => {
    const { file } = await exportList(NAMEPLATE, 'Ada\nBo & <Co>', '3mf');
    const parts = [{ name: 'base' }, { name: 'text' }, { name: 'border' }];
    expect(read3mf(file.bytes).objects).toMatchObject([
      { name: 'Ada', parts },
      { name: 'Bo & <Co>', parts },
    ]);
  });

  test.each([
    ['3mf', ['Bed-1-Tags.3mf', 'Bed-2-Tags.3mf']],
    ['stl', ['Bed-1-Tags.stl', 'Bed-2-Tags.stl']],
    ['obj', ['Bed-1-Tags.obj.zip', 'Bed-2-Tags.obj.zip']],
  ])('zips one %s file for each bed', async (format, expectedNames) => {
    const { file } = await exportList(NAMEPLATE, 'Ada\nBo\nCleo\nDara', format, { printer: SMALL_BED });
    expect(Object.keys(unzipSync(file.bytes))).toEqual(expectedNames);
  });

  test('splits a bed of more than 500,000 triangles instead of refusing it', async () => {
    const design = createParams('qr-keychain', { widthMm: 90, heightMm: 100, qrPayload: 'x'.repeat(300) });
    const printer = { bedWidthMm: 1000, bedDepthMm: 1000 };

    const result = await exportList(design, 'Name,Qty\nA,50', 'stl', { printer });

    expect(result).toMatchObject({ ok: true, file: { extension: 'zip' } });
    expect(result.triangleCount).toBeGreaterThan(500_000);
  });
});

test('npm run parse-list prints the rows of a file as JSON', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'parse-list-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const filePath = path.join(directory, 'list.csv');
  writeFileSync(filePath, 'Tags\r\nName;Qty\r\nZoë;007\r\n', 'latin1');

  const output = execFileSync('npm', ['run', '-s', 'parse-list', '--', filePath], { stdio: 'pipe' });

  expect(JSON.parse(output)).toEqual([
    ['Name', 'Qty'],
    ['Zoë', '007'],
  ]);
});
