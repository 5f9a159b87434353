import { Color, LinearSRGBColorSpace, Vector3 } from 'three';

/** Towards the light, in view space: it moves with the camera, so the underside is lit as well as the top. */
export const LIGHT_DIRECTION = new Vector3(-0.3, 0.55, 0.78).normalize();

/** A surface at least this aligned with the light shows its true colour. */
export const FULL_LIGHT_COSINE = 0.9;
/** A surface at most this aligned with the light shows its shaded colour. */
export const FULL_SHADE_COSINE = -0.55;

const SHADE_BRIGHTNESS = 0.6;
/** Above 1, so that a shaded colour gains saturation instead of turning grey. */
const SHADE_GAMMA = 1.45;
/** The sheen that keeps the shape of a black part visible. */
const DARK_SHEEN = 0.12;

/** The colours of a part in full light and in full shade, with sRGB components from 0 to 1. */
export interface ShadeRange {
  lit: Color;
  shaded: Color;
}

/** Parses `#RRGGBB` without three's conversion to linear light, because shading works on sRGB values. */
export function parseSrgbColor(hex: string): Color {
  return new Color().setStyle(hex, LinearSRGBColorSpace);
}

export function computeShadeRange(hex: string): ShadeRange {
  const color = parseSrgbColor(hex);
  const darkness = 1 - Math.max(color.r, color.g, color.b);
  const shade = (component: number) => SHADE_BRIGHTNESS * component ** SHADE_GAMMA;
  return {
    shaded: new Color(shade(color.r), shade(color.g), shade(color.b)),
    lit: color.addScalar(DARK_SHEEN * darkness ** 4),
  };
}
