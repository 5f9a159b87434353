import type { Model } from '@label-designer/generator/model/model';

/** A label on the bed: its model is rotated about the origin, then translated. */
export interface BedLabel {
  model: Model;
  xMm: number;
  yMm: number;
  /** In radians. */
  rotationZ?: number;
}

/** A rectangle of the bed that stays free, given by its front left corner and its size. */
export interface BedArea {
  xMm: number;
  yMm: number;
  widthMm: number;
  depthMm: number;
}

/** A print bed whose front left corner is the origin. */
export interface BedContent {
  kind: 'bed';
  widthMm: number;
  depthMm: number;
  labels: BedLabel[];
  reservedAreas?: BedArea[];
}

export type ViewportContent = { kind: 'model'; model: Model } | BedContent;

/** The filament colour from the height `fromZMm` up to the next band. */
export interface ColorBand {
  fromZMm: number;
  color: string;
}
