import type { Contour } from '@label-designer/generator/geometry/region';
import { LABEL_FONTS } from '@label-designer/generator/text/fontCatalog';
import { expect, test } from 'vitest';
import { buildValidModel } from './buildDesign';

/** Returns the largest change of direction at a vertex of `contour`, in degrees. */
function findSharpestTurn(contour: Contour): number {
  const headings = contour.map((point, index) => {
    const next = contour[(index + 1) % contour.length];
    return (Math.atan2(next.y - point.y, next.x - point.x) * 180) / Math.PI;
  });
  const turns = headings.map((heading, index) => ((heading - headings.at(index - 1)! + 540) % 360) - 180);
  return Math.max(...turns.map(Math.abs));
}

test.each(LABEL_FONTS)('a text outline in $name has no spike or sharp notch', async ({ id: fontId }) => {
  const model = await buildValidModel('name-keychain', { text: 'Mary-Jo Quigley & Ty', fontId });
  expect(findSharpestTurn(model.pieces[0].outline.region[0])).toBeLessThan(60);
});
