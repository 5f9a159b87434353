import { computeContrastRatio } from '@label-designer/generator/color/contrast';
import { DARK_THEME, LIGHT_THEME } from './theme';

const MIN_CONTRAST_RATIO = 4.5;

function listLowContrastPairs(pairs: string[][]) {
  return pairs.filter(([text, ground]) => computeContrastRatio(text, ground) < MIN_CONTRAST_RATIO);
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme', (_name, { colors, tones }) => {
  const grounds = [colors.background, colors.surface, colors.field];

  test('text and secondary text are legible on every ground and tint', () => {
    const allGrounds = [...grounds, ...Object.values(tones).map(({ tint }) => tint)];
    const pairs = allGrounds.flatMap((ground) => [
      [colors.text, ground],
      [colors.secondaryText, ground],
    ]);
    expect(listLowContrastPairs(pairs)).toEqual([]);
  });

  test('each tone is legible on its tint and on every ground', () => {
    const pairs = Object.values(tones).flatMap(({ label, tint }) =>
      [tint, ...grounds].map((ground) => [label, ground]),
    );
    expect(listLowContrastPairs(pairs)).toEqual([]);
  });

  test('the labels of filled controls are legible', () => {
    const pairs = [
      [colors.onAccent, colors.accent],
      [colors.onDanger, colors.danger],
      [colors.text, colors.raised],
    ];
    expect(listLowContrastPairs(pairs)).toEqual([]);
  });
});
