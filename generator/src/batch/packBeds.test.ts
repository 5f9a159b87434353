import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DEFAULT_PRINTER } from '../print/printer';
import { findBedLayout } from './bedLayout';
import { packBeds } from './packBeds';

const TOLERANCE_MM = 1e-6;

const printers = fc.record({
  bedWidthMm: fc.integer({ min: 180, max: 350 }),
  bedDepthMm: fc.integer({ min: 180, max: 350 }),
  excludedCorner: fc.constantFrom(null, { widthMm: 18, depthMm: 28 }),
});
const labelSizes = fc.record({
  widthMm: fc.double({ min: 10, max: 150, noNaN: true }),
  depthMm: fc.double({ min: 10, max: 60, noNaN: true }),
});

function assertForAnyBatch(checkBatch) {
  const sizeLists = fc.array(labelSizes, { minLength: 1, maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(printers, sizeLists, fc.boolean(), (printer, sizes, needsPrimeTower) => {
      const labels = sizes.map((size, index) => ({ ...size, index, triangleCount: 1000 }));
      const largestSize = {
        widthMm: Math.max(...sizes.map((size) => size.widthMm)),
        depthMm: Math.max(...sizes.map((size) => size.depthMm)),
      };
      const layout = findBedLayout(printer, largestSize, needsPrimeTower);
      checkBatch({ printer, labels, layout, beds: packBeds(labels, layout, printer) });
    }),
    { seed: 1, numRuns: 60 },
  );
}

function measureGap(first, second) {
  return Math.max(
    first.xMm - second.xMm - second.widthMm,
    second.xMm - first.xMm - first.widthMm,
    first.yMm - second.yMm - second.depthMm,
    second.yMm - first.yMm - first.depthMm,
  );
}

describe('packBeds', () => {
  test('places every label once, in order', () => {
    assertForAnyBatch(({ labels, beds }) => expect(beds.flat()).toMatchObject(labels));
  });

  test('keeps every label on the bed', () => {
    assertForAnyBatch(({ printer, beds }) => {
      for (const { xMm, yMm, widthMm, depthMm } of beds.flat()) {
        const margins = [xMm, yMm, printer.bedWidthMm - xMm - widthMm, printer.bedDepthMm - yMm - depthMm];
        expect(Math.min(...margins)).toBeGreaterThan(-TOLERANCE_MM);
      }
    });
  });

  test('keeps 4 mm between labels, and between labels and reserved areas', () => {
    assertForAnyBatch(({ layout, beds }) => {
      const gaps = beds.flatMap((bed) =>
        bed.flatMap((label, index) =>
          [...bed.slice(index + 1), ...layout.reservedAreas].map((other) => measureGap(label, other)),
        ),
      );
      expect(Math.min(...gaps)).toBeGreaterThan(4 - TOLERANCE_MM);
    });
  });

  test('splits a bed that would pass the triangle limit', () => {
    const label = { widthMm: 20, depthMm: 10, triangleCount: 180_000 };
    const beds = packBeds(
      Array(5).fill(label),
      findBedLayout(DEFAULT_PRINTER, label, false),
      DEFAULT_PRINTER,
    );
    expect(beds.map((bed) => bed.length)).toEqual([2, 2, 1]);
  });
});

describe('findBedLayout', () => {
  test('reserves the excluded corner and the prime tower', () => {
    const printer = { ...DEFAULT_PRINTER, excludedCorner: { widthMm: 18, depthMm: 28 } };
    expect(findBedLayout(printer, { widthMm: 50, depthMm: 20 }, true).reservedAreas).toHaveLength(2);
  });

  test('gives up the prime tower for a label that fills the bed', () => {
    expect(findBedLayout(DEFAULT_PRINTER, { widthMm: 240, depthMm: 240 }, true).primeTower).toBeNull();
  });

  test('returns null for a label that is larger than the bed', () => {
    expect(findBedLayout(DEFAULT_PRINTER, { widthMm: 257, depthMm: 20 }, false)).toBeNull();
  });
});
