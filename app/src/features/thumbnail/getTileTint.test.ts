import { expect, it } from 'vitest';
import { getTileTint } from './getTileTint';

const getTint = (base, text) => getTileTint({ base, text, border: '#000000' });

it('takes the hue of the base', () => {
  expect(getTint('#800000', '#0000FF')).toBe('#f9e0e0');
});

it('takes the hue of the text if the base is grey', () => {
  expect(getTint('#FFFFFF', '#0000FF')).toBe('#e0e0f9');
});

it('gives all grey designs the same tint', () => {
  expect(getTint('#FFFFFF', '#000000')).toBe(getTint('#202020', '#CCCCCC'));
});
