import { expect, test } from 'vitest';
import { MAX_ELEVATION, MAX_ZOOM, MIN_ZOOM, OrbitCamera } from './OrbitCamera';

const FRAME_SECONDS = 1 / 60;
const HOME = {
  azimuth: 0.3,
  elevation: 0.9,
  targetX: 0,
  targetY: 0,
  targetZ: 0,
  distance: 200,
  radius: 40,
  shiftY: 0,
};

function settleCamera(orbit: OrbitCamera) {
  while (orbit.advance(FRAME_SECONDS));
  return orbit.pose;
}

test('a drag is followed gradually', () => {
  const orbit = new OrbitCamera(HOME, false);
  orbit.rotateBy(-100, 0);
  orbit.advance(FRAME_SECONDS);
  const firstAzimuth = orbit.pose.azimuth;
  expect(firstAzimuth).toBeGreaterThan(HOME.azimuth);
  expect(firstAzimuth).toBeLessThan(settleCamera(orbit).azimuth);
});

test('the motion does not depend on the frame rate', () => {
  const [fastOrbit, slowOrbit] = [new OrbitCamera(HOME, false), new OrbitCamera(HOME, false)];
  for (const orbit of [fastOrbit, slowOrbit]) orbit.fling(800, 0);
  for (let frame = 0; frame < 4; frame++) fastOrbit.advance(FRAME_SECONDS);
  slowOrbit.advance(4 * FRAME_SECONDS);
  expect(fastOrbit.pose.azimuth).toBeCloseTo(slowOrbit.pose.azimuth, 6);
});

test('an upward drag shows the underside and stops short of the pole', () => {
  const orbit = new OrbitCamera(HOME, false);
  orbit.rotateBy(0, -10_000);
  expect(settleCamera(orbit).elevation).toBe(-MAX_ELEVATION);
});

test.each([
  [100, MAX_ZOOM],
  [0.01, MIN_ZOOM],
])('a pinch by %d stops at a zoom of %d', (factor, expectedZoom) => {
  const orbit = new OrbitCamera(HOME, false);
  orbit.zoomBy(factor);
  expect(settleCamera(orbit).zoom).toBe(expectedZoom);
});

test('zooming out again centres a view that was moved', () => {
  const orbit = new OrbitCamera(HOME, false);
  orbit.zoomBy(3);
  orbit.panBy(120, -80);
  orbit.zoomBy(1 / 3);
  const { shiftX, shiftY } = settleCamera(orbit);
  expect(Math.hypot(shiftX, shiftY)).toBe(0);
});

test('a reset after several turns goes less than half a turn', () => {
  const orbit = new OrbitCamera(HOME, false);
  orbit.rotateBy(3000, 0);
  const turnedAzimuth = settleCamera(orbit).azimuth;
  orbit.reset();
  const { azimuth } = settleCamera(orbit);
  expect(Math.abs(azimuth - turnedAzimuth)).toBeLessThan(Math.PI);
  expect(Math.cos(azimuth - HOME.azimuth)).toBeCloseTo(1);
});

test("a new size keeps the user's rotation", () => {
  const orbit = new OrbitCamera(HOME, false);
  orbit.rotateBy(50, 20);
  const { azimuth, elevation } = settleCamera(orbit);
  orbit.setHome({ ...HOME, distance: 300 });
  expect(settleCamera(orbit)).toMatchObject({ azimuth, elevation, distance: 300 });
});

test('with reduced motion, a change takes one frame', () => {
  const orbit = new OrbitCamera(HOME, true);
  orbit.zoomBy(2);
  expect(orbit.advance(FRAME_SECONDS)).toBe(false);
  expect(orbit.pose.zoom).toBe(2);
});
