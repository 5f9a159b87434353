import { runTask } from '@label-designer/generator/task/task';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { encodePng } from './encodePng';

test('an independent decoder reads back the same pixels', async () => {
  const length = fc.integer({ min: 1, max: 200 });
  await fc.assert(
    fc.asyncProperty(length, length, fc.uint8Array({ minLength: 1 }), async (width, height, pattern) => {
      const pixels = new Uint8ClampedArray(4 * width * height).map(
        (_, index) => pattern[index % pattern.length],
      );
      const decodedPixels = await sharp(runTask(encodePng(pixels, width, height)))
        .raw()
        .toBuffer();
      expect(decodedPixels.equals(Buffer.from(pixels))).toBe(true);
    }),
    { seed: 1, numRuns: 30 },
  );
});
