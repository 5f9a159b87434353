import { expect, test } from 'vitest';
import { getTemplate } from '../design/templates';
import { computeCross } from '../geometry/SweepFront';
import { layoutPlate } from '../plate/layoutPlate';
import { getPlateRegions } from '../plate/plateRegions';
import { stitchContours } from './stitchContours';

test.each([
  { shape: 'heart', mounting: 'none', widthMm: 10, heightMm: 200 },
  { shape: 'heart', mounting: 'none', widthMm: 25, heightMm: 60 },
  { shape: 'bone', mounting: 'none', widthMm: 10, heightMm: 200 },
  { shape: 'hexagon', mounting: 'stand', widthMm: 60, heightMm: 60 },
  { shape: 'oval', mounting: 'stake', widthMm: 14, heightMm: 25 },
])(
  'no triangle faces up in the chamfer of a $widthMm × $heightMm $shape with mounting $mounting',
  (overrides) => {
    const params = { ...getTemplate('nameplate').defaults, ...overrides, chamfer: true };
    const { chamferBottom, silhouette } = getPlateRegions(layoutPlate(params), params).label;
    const points = [...chamferBottom[0], ...silhouette[0]];

    const corners = stitchContours(chamferBottom[0], silhouette[0]).map((index) => points[index]);

    const doubleAreas = points.map((_, index) => computeCross(...corners.slice(3 * index, 3 * index + 3)));
    expect(doubleAreas.filter((doubleArea) => doubleArea > 0)).toEqual([]);
  },
);
