import { roundLength } from './length';
import type { DesignParams } from './params';

/** Added to a magnet's diameter and height to give the size of its pocket. */
export const MAGNET_CLEARANCE_MM = 0.2;
const MIN_BRICK_ROOF_MM = 1;

export function getEngravingDepthMm({ embossMode, reliefMm }: DesignParams): number {
  return embossMode === 'engraved' ? reliefMm : 0;
}

export function getPocketDepthMm({ mounting, magnetHeightMm }: DesignParams): number {
  return mounting === 'magnet' ? magnetHeightMm + MAGNET_CLEARANCE_MM : 0;
}

/** A countersunk head is twice as wide as its hole, so a 90° seat is as deep as the hole's radius. */
export function getCountersinkDepthMm({ mounting, countersink, holeDiameterMm }: DesignParams): number {
  return mounting === 'screws' && countersink ? holeDiameterMm / 2 : 0;
}

export function getBrickCavityDepthMm(params: DesignParams): number {
  const roofMm = Math.max(MIN_BRICK_ROOF_MM, params.wallMm) + getEngravingDepthMm(params);
  return roundLength(params.baseThicknessMm - roofMm);
}
