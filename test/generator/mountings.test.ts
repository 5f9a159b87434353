import type { DesignParams } from '@label-designer/generator/design/params';
import type { Piece } from '@label-designer/generator/model/model';
import { describe, expect, test } from 'vitest';
import { buildDesign, buildValidModel } from './buildDesign';
import { meshFusedSolid } from './guarantees';
import { withManifold, type ManifoldScope } from './manifold';
import { getBoxSize, sliceOutlines } from './measureModel';

/** Returns the openings at height `z` of a blank 80 × 25 × 3 plate. */
async function sliceOpenings(overrides: Partial<DesignParams>, z = 1) {
  const model = await buildValidModel('nameplate', { text: '', ...overrides });
  return sliceOutlines(model.pieces[0], z).slice(1);
}

describe('holes', () => {
  test('a keyring hole is at the left end', async () => {
    expect(await sliceOpenings({ mounting: 'keyring' })).toEqual([{ x: -35, y: 0, width: 4, height: 4 }]);
  });

  test('a keyring hole can be at the top', async () => {
    expect(await sliceOpenings({ mounting: 'keyring', keyringPosition: 'top' })).toMatchObject([
      { x: 0, y: 7.5 },
    ]);
  });

  test('a hole may leave exactly 2 mm to the edge', async () => {
    const overrides = { mounting: 'keyring', heightMm: 12, holeDiameterMm: 8 } as const;
    expect(await sliceOpenings(overrides)).toMatchObject([{ width: 8 }]);
  });

  test('a hole that leaves less than 2 mm is an error at its diameter', async () => {
    const result = await buildDesign('keychain', { heightMm: 12, holeDiameterMm: 8.2 });
    expect(result).toMatchObject({ errors: [{ field: 'holeDiameterMm' }] });
  });

  test('a hole fits the lobe of a heart whose notch leaves no room in the middle', async () => {
    const overrides = { shape: 'heart', mounting: 'keyring', widthMm: 30, heightMm: 25 } as const;
    expect(await sliceOpenings(overrides)).toMatchObject([{ y: 5, width: 4 }]);
  });

  test('four screws are in the corners', async () => {
    expect((await sliceOpenings({ screwCount: 4 })).map(({ x, y }) => [x, y])).toEqual([
      [-35, -7.5],
      [-35, 7.5],
      [35, -7.5],
      [35, 7.5],
    ]);
  });

  test('a countersink widens at 90° to twice the hole', async () => {
    const slices = await Promise.all([0.5, 2, 2.999].map((z) => sliceOpenings({ countersink: true }, z)));
    expect(slices.map(([hole]) => hole.width)).toEqual([4, 6, 8]);
  });

  test.each([
    [0, 4.6],
    [0.2, 4.4],
  ])('with a fit offset of %f, the slots for a 4 mm tie are %f long', async (fitOffsetMm, height) => {
    expect(await sliceOpenings({ mounting: 'tieSlots', fitOffsetMm })).toMatchObject([
      { height },
      { height },
    ]);
  });
});

describe('magnet pocket', () => {
  const MAGNET = { mounting: 'magnet', magnetDiameterMm: 10, magnetHeightMm: 1.5 } as const;

  test('opens downward, 0.2 wider than the magnet', async () => {
    expect(await sliceOpenings(MAGNET, 0.01)).toMatchObject([{ width: 10.2 }]);
  });

  test('is 0.2 deeper than the magnet', async () => {
    const slices = await Promise.all([1.69, 1.71].map((z) => sliceOpenings(MAGNET, z)));
    expect(slices.map((openings) => openings.length)).toEqual([1, 0]);
  });

  test('is tighter with a positive fit offset', async () => {
    expect(await sliceOpenings({ ...MAGNET, fitOffsetMm: 0.1 })).toMatchObject([{ width: 10.1 }]);
  });
});

test('a stake extends its length below the outline', async () => {
  const model = await buildValidModel('nameplate', { mounting: 'stake', stakeLengthMm: 70 });
  expect(getBoxSize(model.labelBox)).toEqual([80, 95, 4.2]);
});

describe.each<Partial<DesignParams>>([
  {},
  { shape: 'heart', widthMm: 200, heightMm: 200, baseThicknessMm: 10, border: true, reliefMm: 5 },
  { shape: 'textOutline', embossMode: 'raised', baseThicknessMm: 1, fitOffsetMm: 0.28 },
])('stand with %j', (overrides) => {
  function assemblePiece(scope: ManifoldScope, piece: Piece) {
    const { rotationX, translationMm } = piece.assemblyPose!;
    const rotated = scope.track(
      scope.importMesh(meshFusedSolid(piece)).rotate([(rotationX * 180) / Math.PI, 0, 0]),
    );
    return scope.track(rotated.translate(translationMm));
  }

  test('the assembled label does not intersect the foot', async () => {
    const [label, foot] = (await buildValidModel('qr-stand', overrides)).pieces;
    const volume = withManifold((scope) =>
      scope.track(assemblePiece(scope, label).intersect(assemblePiece(scope, foot))).volume(),
    );
    expect(volume).toBeCloseTo(0, 3);
  });

  test('the assembled label rests in the slot', async () => {
    const [label, foot] = (await buildValidModel('qr-stand', overrides)).pieces;
    expect(
      withManifold((scope) => assemblePiece(scope, label).minGap(assemblePiece(scope, foot), 1)),
    ).toBeLessThan(0.002);
  });

  test('the foot hides none of the content', async () => {
    const [label, foot] = (await buildValidModel('qr-stand', overrides)).pieces;
    const text = { ...label, extrusions: label.extrusions.filter(({ part }) => part === 'text') };
    withManifold((scope) => {
      expect(assemblePiece(scope, text).boundingBox().min[2]).toBeGreaterThan(
        assemblePiece(scope, foot).boundingBox().max[2],
      );
    });
  });

  test('the pieces print apart, brims included', async () => {
    const [label, foot] = (await buildValidModel('qr-stand', { ...overrides, brim: true })).pieces;
    const [labelOutline, footOutline] = [label, foot].map((piece) => sliceOutlines(piece, 0.1)[0]);
    expect(labelOutline.y - footOutline.y - (labelOutline.height + footOutline.height) / 2).toBeGreaterThan(
      3,
    );
  });
});
