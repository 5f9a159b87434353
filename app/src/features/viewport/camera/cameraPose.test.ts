import fc from 'fast-check';
import { Box3, PerspectiveCamera, Vector3 } from 'three';
import { expect, test } from 'vitest';
import { applyCameraPose, computeFraming, projectPoint } from './cameraPose';

const VIEW = { width: 390, height: 420 };
const FRAME = { width: 330, height: 260 };
const RUN_OPTIONS = { seed: 1, numRuns: 200 };

const boxCorners = fc
  .tuple(
    fc.integer({ min: 10, max: 200 }),
    fc.integer({ min: 10, max: 320 }),
    fc.integer({ min: 1, max: 200 }),
  )
  .map(([width, depth, height]) =>
    [0, width].flatMap((x) => [0, depth].flatMap((y) => [0, height].map((z) => new Vector3(x, y, z)))),
  );
const viewAngles = fc.record({
  azimuth: fc.double({ min: -3, max: 3, noNaN: true }),
  elevation: fc.double({ min: -1.5, max: 1.5, noNaN: true }),
});

function projectFramedPoints(points, angles) {
  const camera = new PerspectiveCamera();
  const framing = computeFraming(points, angles, FRAME, VIEW.height);
  applyCameraPose(camera, { ...angles, ...framing, zoom: 1, shiftX: 0, shiftY: 0 }, VIEW);
  return new Box3().setFromPoints(points.map((point) => projectPoint(point, camera, VIEW)));
}

test('framed points reach an edge of the frame and never pass one', () => {
  fc.assert(
    fc.property(boxCorners, viewAngles, (points, angles) => {
      const { min, max } = projectFramedPoints(points, angles);
      const horizontalFill = Math.max(VIEW.width / 2 - min.x, max.x - VIEW.width / 2) / (FRAME.width / 2);
      const verticalFill = Math.max(VIEW.height / 2 - min.y, max.y - VIEW.height / 2) / (FRAME.height / 2);
      expect(Math.max(horizontalFill, verticalFill)).toBeCloseTo(1);
    }),
    RUN_OPTIONS,
  );
});

test('framed points lie between the clipping planes', () => {
  fc.assert(
    fc.property(boxCorners, viewAngles, (points, angles) => {
      const { min, max } = projectFramedPoints(points, angles);
      expect(Math.max(-min.z, max.z)).toBeLessThan(1);
    }),
    RUN_OPTIONS,
  );
});
