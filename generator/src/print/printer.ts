import { type } from 'arktype';

/** `standard` covers Bambu Studio, OrcaSlicer, Cura, PrusaSlicer 3 and print services. */
export const SLICERS = ['standard', 'prusaSlicer2'] as const;
export type Slicer = (typeof SLICERS)[number];

export const BED_SIZE_LIMIT_MM = { min: 50, max: 1000 };
export const NOZZLE_SIZES_MM = [0.2, 0.25, 0.4, 0.6, 0.8] as const;

const bedLength = type.number.atLeast(BED_SIZE_LIMIT_MM.min).atMost(BED_SIZE_LIMIT_MM.max);

export const printerSchema = type({
  /** The preset that the bed came from, or `null` for a custom printer. */
  presetId: 'string | null',
  bedWidthMm: bedLength,
  bedDepthMm: bedLength,
  /** The size of an unprintable area in the bed's front left corner. */
  excludedCorner: type({ widthMm: 'number > 0', depthMm: 'number > 0' }).or('null'),
  nozzleMm: 'number > 0',
  layerHeightMm: 'number > 0',
  slicer: type.enumerated(...SLICERS),
  isMultiColor: 'boolean',
});

export type Printer = typeof printerSchema.infer;

export const DEFAULT_PRINTER: Printer = {
  presetId: null,
  bedWidthMm: 256,
  bedDepthMm: 256,
  excludedCorner: null,
  nozzleMm: 0.4,
  layerHeightMm: 0.2,
  slicer: 'standard',
  isMultiColor: true,
};

/** Returns the layer heights that slicers offer for a nozzle: from a fifth to four fifths of its size. */
export function getLayerHeightLimit(nozzleMm: number): { min: number; max: number } {
  return { min: Math.round(nozzleMm * 20) / 100, max: Math.round(nozzleMm * 80) / 100 };
}
