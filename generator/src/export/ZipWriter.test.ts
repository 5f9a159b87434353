import { randomBytes } from 'node:crypto';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { runTask } from '../task/task';
import { ZipWriter } from './ZipWriter';

test.each(['addStoredFile', 'addCompressedFile'])('%s keeps a file that takes many steps', (methodName) => {
  const bytes = randomBytes(300_000);
  const zip = new ZipWriter();

  const stepCount = Array.from(zip[methodName]('bed.stl', bytes)).length;

  expect(bytes.equals(unzipSync(zip.finish())['bed.stl'])).toBe(true);
  expect(stepCount).toBeGreaterThan(4);
});

test('text and paths are stored as UTF-8', () => {
  const zip = new ZipWriter();

  runTask(zip.addTextFile('Café.obj', ['o Café', '\n🏠']));

  expect(strFromU8(unzipSync(zip.finish())['Café.obj'])).toBe('o Café\n🏠');
});
