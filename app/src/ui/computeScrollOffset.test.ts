import { expect, it } from 'vitest';
import { computeScrollOffset } from './computeScrollOffset';

it('leaves room for the label above an input', () => {
  expect(computeScrollOffset({ y: 300, height: 48 }, 200)).toBe(268);
});

it('centres an input in a frame that barely holds it', () => {
  expect(computeScrollOffset({ y: 300, height: 48 }, 68)).toBe(290);
});

it('shows the end of an input that is taller than the frame', () => {
  expect(computeScrollOffset({ y: 300, height: 160 }, 100)).toBe(360);
});

it('returns no less than the minimum offset', () => {
  expect(computeScrollOffset({ y: 56, height: 48 }, 200, 44)).toBe(44);
});
