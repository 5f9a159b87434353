/** `standard` covers Bambu Studio, OrcaSlicer, Cura, PrusaSlicer 3 and print services. */
export const SLICERS = ['standard', 'prusaSlicer2'] as const;
export type Slicer = (typeof SLICERS)[number];

export interface Printer {
  /** The preset that these values came from, or `null` for a custom printer. */
  presetId: string | null;
  bedWidthMm: number;
  bedDepthMm: number;
  /** The size of an unprintable area in the bed's front left corner. */
  excludedCorner: { widthMm: number; depthMm: number } | null;
  nozzleMm: number;
  layerHeightMm: number;
  slicer: Slicer;
  isMultiColor: boolean;
}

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
