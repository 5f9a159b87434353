import type { DesignParams } from '../design/params';
import { CURVE_TOLERANCE_MM, toGridUnits } from '../geometry/grid';
import { isQrInverted } from '../qr/qrRules';

const MARGIN_MM = 2;
const TEXT_OUTLINE_MARGIN_MM = 2.6;
const BORDER_GAP_MM = 1.2;

/** The gap between a code's quiet zone and a contour that it must not touch. */
const QUIET_ZONE_GAP_MM = 0.4;

/** Returns the least distance between letters or Braille and the outline. */
export function getContentMargin({ shape, border, wallMm }: DesignParams): number {
  const marginMm = shape === 'textOutline' ? TEXT_OUTLINE_MARGIN_MM : MARGIN_MM;
  return toGridUnits(Math.max(marginMm, border ? wallMm + BORDER_GAP_MM : 0) + CURVE_TOLERANCE_MM);
}

/** Returns the least distance between a QR code's quiet zone and the outline. A flat one may reach the edge. */
export function getQuietZoneMargin(params: DesignParams): number {
  if (params.shape === 'textOutline') return getContentMargin(params);
  if (params.border) return toGridUnits(params.wallMm + QUIET_ZONE_GAP_MM);
  return isQrInverted(params.colors) ? toGridUnits(QUIET_ZONE_GAP_MM) : 0;
}
